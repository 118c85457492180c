//! Reading bookings. Each comes with all that its screens show, so a cached list works offline.

mod model;
mod query;

use actix_web::get;
use actix_web::web::{Data, Json, Path};
use uuid::Uuid;

use self::model::Trip;
use self::query::{TripRow, TripsQuery, fetch_trips};
use super::BookingStatus;
use crate::announcements::fetch_announcements;
use crate::auth::Adventurer;
use crate::error::ApiError;
use crate::extract::ValidQuery;
use crate::pagination::Page;
use crate::state::AppState;

/// List the own bookings by start: latest first for the period `past`, otherwise earliest first.
#[utoipa::path(tag = "bookings", params(TripsQuery), responses((status = OK, body = Page<Trip>)))]
#[get("/bookings")]
pub async fn list_trips(
    adventurer: Adventurer,
    state: Data<AppState>,
    ValidQuery(query): ValidQuery<TripsQuery>,
) -> Result<Json<Page<Trip>>, ApiError> {
    let page = fetch_trips(&state.pool, adventurer.user_id, None, &query).await?;
    Ok(Json(build_trips(&state, page).await?))
}

/// Read an own booking, also after its activity was archived or its company deleted.
#[utoipa::path(tag = "bookings", responses((status = OK, body = Trip)))]
#[get("/bookings/{id}")]
pub async fn get_trip(
    adventurer: Adventurer,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> Result<Json<Trip>, ApiError> {
    let query = TripsQuery::default();
    let page = fetch_trips(&state.pool, adventurer.user_id, Some(*id), &query).await?;
    let trip = build_trips(&state, page).await?.items.pop();
    trip.map(Json).ok_or(ApiError::NotFound)
}

async fn build_trips(state: &AppState, page: Page<TripRow>) -> sqlx::Result<Page<Trip>> {
    let session_ids: Vec<_> = page.items.iter().map(|row| row.session.id).collect();
    let mut announcements_by_session = fetch_announcements(&state.pool, &session_ids).await?;
    Ok(page.map(|row| {
        let announcements = match row.status {
            BookingStatus::Cancelled => None,
            _ => announcements_by_session.remove(&row.session.id),
        };
        Trip::new(row, announcements.unwrap_or_default(), &state.upload_urls)
    }))
}
