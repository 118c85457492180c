use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use sqlx::PgConnection;
use uuid::Uuid;
use validator::Validate;

use super::model::{
    Availability, AvailabilityValues, CreateAvailabilityRequest, UpdateAvailabilityRequest,
};
use super::queries;
use super::rules::{MAX_WINDOW_COUNT, validate_dates};
use crate::accounts::lock_user;
use crate::auth::Adventurer;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::pagination::Page;
use crate::state::AppState;

/// List the caller's windows that have not ended, by start date.
#[utoipa::path(tag = "availability", responses((status = OK, body = Page<Availability>)))]
#[get("/availability")]
pub async fn list_availability(
    adventurer: Adventurer,
    state: Data<AppState>,
) -> Result<Json<Page<Availability>>, ApiError> {
    let windows = queries::fetch_windows(&state.pool, adventurer.user_id, None).await?;
    Ok(Json(Page::from_all(windows)))
}

/// Declare a window. An Adventurer has at most 20 that have not ended.
#[utoipa::path(
    tag = "availability",
    request_body = CreateAvailabilityRequest,
    responses((status = CREATED, body = Availability))
)]
#[post("/availability")]
pub async fn create_availability(
    adventurer: Adventurer,
    state: Data<AppState>,
    ValidJson(request): ValidJson<CreateAvailabilityRequest>,
) -> Result<HttpResponse, ApiError> {
    let user_id = adventurer.user_id;
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    if queries::count_windows(&mut transaction, user_id).await? >= MAX_WINDOW_COUNT {
        return Err(ApiError::conflict(
            "availability_limit_reached",
            format!(
                "You can have up to {MAX_WINDOW_COUNT} sets of free days. Delete one to add another."
            ),
        ));
    }
    let window = save_window(&mut transaction, user_id, Uuid::new_v4(), request.into()).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(window))
}

/// Get one of the caller's windows. One that has ended is not found.
#[utoipa::path(tag = "availability", responses((status = OK, body = Availability)))]
#[get("/availability/{id}")]
pub async fn get_availability(
    adventurer: Adventurer,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> Result<Json<Availability>, ApiError> {
    let window = queries::fetch_window(&state.pool, adventurer.user_id, *id).await?;
    Ok(Json(window))
}

/// Edit a window. This does not reset its notification limits.
#[utoipa::path(
    tag = "availability",
    request_body = UpdateAvailabilityRequest,
    responses((status = OK, body = Availability))
)]
#[patch("/availability/{id}")]
pub async fn update_availability(
    adventurer: Adventurer,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidJson(request): ValidJson<UpdateAvailabilityRequest>,
) -> Result<Json<Availability>, ApiError> {
    let user_id = adventurer.user_id;
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let current = queries::fetch_window(&mut *transaction, user_id, *id).await?;
    let updated = request.apply_to(current);
    updated.validate()?;
    let window = save_window(&mut transaction, user_id, *id, updated.into()).await?;
    transaction.commit().await?;
    Ok(Json(window))
}

/// Delete a window. It leaves the demand counts when they are next computed.
#[utoipa::path(tag = "availability", responses((status = NO_CONTENT)))]
#[delete("/availability/{id}")]
pub async fn delete_availability(
    adventurer: Adventurer,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> Result<HttpResponse, ApiError> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, adventurer.user_id).await?;
    queries::delete_window(&mut transaction, adventurer.user_id, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn save_window(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
    values: AvailabilityValues,
) -> Result<Availability, ApiError> {
    let today = queries::fetch_today(connection, values.time_zone).await?;
    validate_dates(values.start_date, values.end_date, today)?;
    queries::upsert_window(connection, user_id, id, &values).await?;
    queries::fetch_window(connection, user_id, id).await
}
