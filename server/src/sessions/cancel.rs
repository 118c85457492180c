use actix_web::post;
use actix_web::web::{Data, Json, Path};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::notices::notify_sessions_cancelled;
use super::queries::{fetch_session, lock_session};
use super::{Session, SessionStatus};
use crate::accounts::lock_user;
use crate::auth::Organizer;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::state::AppState;

const COMPANY_DELETED_REASON: &str = "The organizer has left Wildweek.";

#[derive(Deserialize, Validate, ToSchema)]
struct CancelSessionRequest {
    /// Shown to the booked Adventurers.
    #[validate(length(max = 300))]
    #[schema(max_length = 300)]
    reason: Option<String>,
}

/// Cancel a session that has not ended, with its bookings. Repeating the request changes nothing.
#[utoipa::path(
    tag = "sessions",
    request_body = CancelSessionRequest,
    responses((status = OK, body = Session))
)]
#[post("/sessions/{id}/cancel")]
pub async fn cancel_session(
    organizer: Organizer,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidJson(request): ValidJson<CancelSessionRequest>,
) -> Result<Json<Session>, ApiError> {
    let reason = request.reason.filter(|reason| !reason.is_empty());

    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, organizer.user_id).await?;
    let session = lock_session(&mut transaction, organizer.company_id, *id).await?;
    if session.status == SessionStatus::Cancelled {
        return Ok(Json(session));
    }
    if session.has_ended() {
        return Err(ApiError::conflict(
            "session_ended",
            "This session has already ended.",
        ));
    }
    cancel_locked_sessions(&mut transaction, &[*id], reason.as_deref()).await?;
    let session = fetch_session(&mut *transaction, organizer.company_id, *id).await?;
    transaction.commit().await?;

    Ok(Json(session))
}

/// Cancels the future sessions of a company whose owner is deleting their account.
pub async fn cancel_company_sessions(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<()> {
    let session_ids = sqlx::query_scalar!(
        "SELECT id FROM sessions
         WHERE company_id = $1 AND starts_at > now() AND status = 'scheduled'
         ORDER BY id FOR NO KEY UPDATE",
        company_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    cancel_locked_sessions(connection, &session_ids, Some(COMPANY_DELETED_REASON)).await
}

async fn cancel_locked_sessions(
    connection: &mut PgConnection,
    session_ids: &[Uuid],
    reason: Option<&str>,
) -> sqlx::Result<()> {
    notify_sessions_cancelled(connection, session_ids, reason).await?;
    sqlx::query!(
        "WITH cancelled_bookings AS (
             UPDATE bookings SET status = 'cancelled'
             WHERE session_id = ANY($1) AND status = 'confirmed'
         )
         UPDATE sessions SET status = 'cancelled', booked = 0, cancellation_reason = $2
         WHERE id = ANY($1)",
        session_ids,
        reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}
