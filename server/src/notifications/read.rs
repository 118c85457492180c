use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, post};
use uuid::Uuid;

use crate::auth::AuthenticatedUser;
use crate::error::ApiError;
use crate::state::AppState;

/// Mark one of the caller's notifications as read.
#[utoipa::path(tag = "notifications", responses((status = NO_CONTENT)))]
#[post("/notifications/{id}/read")]
pub async fn mark_notification_read(
    caller: AuthenticatedUser,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> Result<HttpResponse, ApiError> {
    sqlx::query!(
        "UPDATE notifications SET read = true WHERE id = $1 AND user_id = $2 RETURNING id",
        *id,
        caller.user_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(HttpResponse::NoContent().finish())
}

/// Mark all of the caller's notifications as read.
#[utoipa::path(tag = "notifications", responses((status = NO_CONTENT)))]
#[post("/notifications/read-all")]
pub async fn mark_all_notifications_read(
    caller: AuthenticatedUser,
    state: Data<AppState>,
) -> Result<HttpResponse, ApiError> {
    sqlx::query!(
        "UPDATE notifications SET read = true WHERE user_id = $1 AND NOT read",
        caller.user_id,
    )
    .execute(&state.pool)
    .await?;
    Ok(HttpResponse::NoContent().finish())
}
