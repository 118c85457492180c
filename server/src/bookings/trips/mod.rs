//! Reading bookings. Each comes with all that its screens show, so a cached list works offline.

mod model;
mod query;

use actix_web::get;
use actix_web::web::{Data, Json, Path};
use uuid::Uuid;

use self::model::Trip;
use self::query::{TripsQuery, fetch_trips};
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
    Ok(Json(page.map(|row| Trip::new(row, &state.upload_urls))))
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
    let mut page = fetch_trips(&state.pool, adventurer.user_id, Some(*id), &query).await?;
    let row = page.items.pop().ok_or(ApiError::NotFound)?;
    Ok(Json(Trip::new(row, &state.upload_urls)))
}
