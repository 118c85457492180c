use actix_web::get;
use actix_web::web::{Data, Json};
use chrono::{DateTime, NaiveDate, Utc, Weekday};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{
    DayOccupancy, NewestBookingRow, fetch_newest_bookings, fetch_overview, fetch_week_occupancy,
};
use crate::auth::Organizer;
use crate::demand::count_uncovered_nearby_cells;
use crate::error::ApiError;
use crate::reviews::{Review, fetch_newest_company_reviews};
use crate::sessions::LocalDateTime;
use crate::state::AppState;
use crate::uploads::UploadUrls;

const NEWEST_BOOKING_LIMIT: i64 = 5;
const NEW_REVIEW_LIMIT: i64 = 3;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Dashboard {
    company_name: String,
    /// In the time zone of the company's newest activity.
    today: NaiveDate,
    week: WeekOccupancy,
    /// Bookings on the sessions that start within the next 7 days.
    upcoming_booking_count: i64,
    /// Demand cells near the company's activities that no session covers.
    open_demand_count: usize,
    newest_bookings: Vec<NewestBooking>,
    new_reviews: Vec<Review>,
    first_steps: FirstSteps,
}

/// Seats in the week of `today`, Monday to Sunday.
#[derive(Serialize, ToSchema)]
struct WeekOccupancy {
    start: NaiveDate,
    booked: i64,
    capacity: i64,
    days: Vec<DayOccupancy>,
}

impl WeekOccupancy {
    fn new(start: NaiveDate, days: Vec<DayOccupancy>) -> Self {
        Self {
            start,
            booked: days.iter().map(|day| day.booked).sum(),
            capacity: days.iter().map(|day| day.capacity).sum(),
            days,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewestBooking {
    id: Uuid,
    session_id: Uuid,
    display_name: String,
    avatar_url: Option<String>,
    participants: i32,
    activity_title: String,
    local_start: LocalDateTime,
    created_at: DateTime<Utc>,
}

impl NewestBooking {
    fn from_row(row: NewestBookingRow, urls: &UploadUrls) -> Self {
        Self {
            id: row.id,
            session_id: row.session_id,
            display_name: row.display_name,
            avatar_url: row.avatar_upload_id.map(|id| urls.build_thumbnail_url(id)),
            participants: row.participants,
            activity_title: row.activity_title,
            local_start: row.local_start,
            created_at: row.created_at,
        }
    }
}

/// What the company has done so far.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FirstSteps {
    is_set_up: bool,
    has_published_activity: bool,
    has_session: bool,
    has_booking: bool,
}

/// Get everything that the caller's Dashboard shows.
#[utoipa::path(tag = "dashboard", responses((status = OK, body = Dashboard)))]
#[get("/dashboard")]
pub async fn get_dashboard(
    Organizer {
        user_id,
        company_id,
    }: Organizer,
    state: Data<AppState>,
) -> Result<Json<Dashboard>, ApiError> {
    let connection = &mut *state.pool.acquire().await?;
    let overview = fetch_overview(connection, company_id).await?;
    let week_start = overview.today.week(Weekday::Mon).first_day();
    let days = fetch_week_occupancy(connection, company_id, week_start).await?;
    let bookings = fetch_newest_bookings(connection, company_id, NEWEST_BOOKING_LIMIT).await?;
    let reviews =
        fetch_newest_company_reviews(connection, user_id, company_id, NEW_REVIEW_LIMIT).await?;
    let open_demand_count = count_uncovered_nearby_cells(connection, company_id).await?;

    let urls = &state.upload_urls;
    Ok(Json(Dashboard {
        company_name: overview.company_name,
        today: overview.today,
        week: WeekOccupancy::new(week_start, days),
        upcoming_booking_count: overview.upcoming_booking_count,
        open_demand_count,
        newest_bookings: bookings
            .into_iter()
            .map(|row| NewestBooking::from_row(row, urls))
            .collect(),
        new_reviews: reviews
            .into_iter()
            .map(|row| Review::from_row(row, urls))
            .collect(),
        first_steps: FirstSteps {
            is_set_up: overview.is_set_up,
            has_published_activity: overview.has_published_activity,
            has_session: overview.has_session,
            has_booking: overview.has_booking,
        },
    }))
}
