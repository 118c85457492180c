use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde::Deserialize;
use sqlx::PgPool;
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::model::BookingReview;
use crate::bookings::BookingStatus;
use crate::error::ApiError;
use crate::pagination::{FETCH_LIMIT, Page, decode_cursor};
use crate::sessions::Session;
use crate::uploads::StoredPhoto;

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum Period {
    Upcoming,
    Past,
}

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct BookingsQuery {
    /// `upcoming` is the confirmed bookings whose session has not ended, and `past` is all others.
    #[param(inline)]
    period: Option<Period>,
    /// The first start date, in each session's own time zone.
    from: Option<NaiveDate>,
    /// The last start date, inclusive.
    to: Option<NaiveDate>,
    /// The `nextCursor` of the previous page.
    cursor: Option<String>,
}

pub struct DetailsRow {
    pub id: Uuid,
    pub user_id: Uuid,
    pub participants: i32,
    pub price_per_person: Decimal,
    pub currency: String,
    pub status: BookingStatus,
    pub note: Option<String>,
    pub phone: Option<String>,
    pub created_at: DateTime<Utc>,
    pub session: Session,
    pub lat: f64,
    pub lng: f64,
    pub place_name: String,
    pub meeting_instructions: Option<String>,
    pub cover_photo: Option<Json<StoredPhoto>>,
    pub company_name: String,
    pub logo_upload_id: Option<Uuid>,
    pub contact_email: Option<String>,
    pub is_company_deleted: bool,
    pub review: Option<Json<BookingReview>>,
    /// The start in epoch seconds, negated for the period `past`.
    sort_key: i64,
}

/// `booking_id` narrows the page to that one booking.
pub async fn fetch_details_page(
    pool: &PgPool,
    user_id: Uuid,
    booking_id: Option<Uuid>,
    query: &BookingsQuery,
) -> Result<Page<DetailsRow>, ApiError> {
    let (after_key, after_id) = decode_cursor::<(i64, Uuid)>(query.cursor.as_deref())?.unzip();
    let is_upcoming = query.period.map(|period| period == Period::Upcoming);
    let rows = sqlx::query_as!(
        DetailsRow,
        r#"SELECT bookings.id, bookings.user_id, participants, bookings.price_per_person,
                  bookings.currency, bookings.status AS "status: BookingStatus", bookings.created_at,
                  note, phone, session AS "session!: Session",
                  lat, lng, place_name, meeting_instructions,
                  photos -> 0 AS "cover_photo: Json<StoredPhoto>",
                  companies.name AS company_name, logo_upload_id, contact_email,
                  companies.deleted_at IS NOT NULL AS "is_company_deleted!",
                  (SELECT jsonb_build_object('id', id, 'stars', stars, 'text', text)
                   FROM reviews WHERE booking_id = bookings.id) AS "review: Json<BookingReview>",
                  sort_key AS "sort_key!"
           FROM bookings
           JOIN session_details AS session ON session.id = bookings.session_id
           JOIN activities ON activities.id = session.activity_id
           JOIN companies ON companies.id = session.company_id
           CROSS JOIN LATERAL (
               SELECT extract(epoch FROM starts_at)::bigint
                      * CASE WHEN $3::bool IS FALSE THEN -1 ELSE 1 END AS sort_key
           ) AS ordering
           WHERE bookings.user_id = $1
             AND ($2::uuid IS NULL OR bookings.id = $2)
             AND ($3 IS NULL OR $3 = (bookings.status = 'confirmed'
                                      AND session_end(starts_at, duration_min) > now()))
             AND ($4::date IS NULL OR local_start::date >= $4)
             AND ($5::date IS NULL OR local_start::date <= $5)
             AND ($6::bigint IS NULL OR (sort_key, bookings.id) > ($6, $7))
           ORDER BY sort_key, bookings.id LIMIT $8"#,
        user_id,
        booking_id,
        is_upcoming,
        query.from,
        query.to,
        after_key,
        after_id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(rows, |row| (row.sort_key, row.id)))
}
