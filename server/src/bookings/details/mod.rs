//! Reading bookings. Each comes with all that its screens show, so a cached list works offline.

mod model;
mod query;

use actix_web::get;
use actix_web::web::{Data, Json, Path};
use uuid::Uuid;

use self::model::BookingDetails;
use self::query::{BookingsQuery, DetailsRow, fetch_details_page};
use super::BookingStatus;
use crate::announcements::fetch_announcements;
use crate::auth::Adventurer;
use crate::error::ApiError;
use crate::extract::ValidQuery;
use crate::pagination::Page;
use crate::state::AppState;

/// List the own bookings by start: latest first for the period `past`, otherwise earliest first.
#[utoipa::path(tag = "bookings", params(BookingsQuery), responses((status = OK, body = Page<BookingDetails>)))]
#[get("/bookings")]
pub async fn list_bookings(
    adventurer: Adventurer,
    state: Data<AppState>,
    ValidQuery(query): ValidQuery<BookingsQuery>,
) -> Result<Json<Page<BookingDetails>>, ApiError> {
    let page = fetch_details_page(&state.pool, adventurer.user_id, None, &query).await?;
    Ok(Json(build_details(&state, page).await?))
}

/// Read an own booking, also after its activity was archived or its company deleted.
#[utoipa::path(tag = "bookings", responses((status = OK, body = BookingDetails)))]
#[get("/bookings/{id}")]
pub async fn get_booking(
    adventurer: Adventurer,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> Result<Json<BookingDetails>, ApiError> {
    let query = BookingsQuery::default();
    let page = fetch_details_page(&state.pool, adventurer.user_id, Some(*id), &query).await?;
    let details = build_details(&state, page).await?.items.pop();
    details.map(Json).ok_or(ApiError::NotFound)
}

async fn build_details(
    state: &AppState,
    page: Page<DetailsRow>,
) -> sqlx::Result<Page<BookingDetails>> {
    let session_ids: Vec<_> = page.items.iter().map(|row| row.session.id).collect();
    let mut announcements_by_session = fetch_announcements(&state.pool, &session_ids).await?;
    Ok(page.map(|row| {
        let announcements = match row.status {
            BookingStatus::Cancelled => None,
            _ => announcements_by_session.remove(&row.session.id),
        };
        BookingDetails::new(row, announcements.unwrap_or_default(), &state.upload_urls)
    }))
}
