use actix_web::post;
use actix_web::web::{Data, Json, Path};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::following::find_ids_with_following;
use super::notify::notify_sessions_cancelled;
use super::queries::{fetch_session, fetch_sessions, lock_sessions};
use super::{Session, SessionStatus};
use crate::accounts::lock_user;
use crate::auth::Organizer;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::pagination::Page;
use crate::state::AppState;
use crate::waitlist::close_waitlists;

const COMPANY_DELETED_REASON: &str = "The organizer has left Wildweek.";

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CancelSessionRequest {
    /// Shown to the booked Adventurers.
    #[validate(length(max = 300))]
    #[schema(max_length = 300)]
    reason: Option<String>,
    /// Also cancels the later sessions of its series.
    #[serde(default)]
    include_following: bool,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CancelSessionsRequest {
    #[validate(length(min = 1, max = 400))]
    #[schema(min_items = 1, max_items = 400)]
    session_ids: Vec<Uuid>,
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
    let company_id = organizer.company_id;

    let mut transaction = state.pool.begin().await?;
    // Only the owner adds or moves sessions, so this lock also keeps the series as it is read.
    lock_user(&mut transaction, organizer.user_id).await?;
    let session_ids = if request.include_following {
        let session = fetch_session(&mut *transaction, company_id, *id).await?;
        find_ids_with_following(&mut *transaction, &session).await?
    } else {
        vec![*id]
    };
    cancel_own_sessions(&mut transaction, company_id, &session_ids, request.reason).await?;
    let session = fetch_session(&mut *transaction, company_id, *id).await?;
    transaction.commit().await?;

    Ok(Json(session))
}

/// Cancel several sessions with one reason: all of them or none. Those that are already cancelled
/// stay as they are.
#[utoipa::path(
    tag = "sessions",
    request_body = CancelSessionsRequest,
    responses((status = OK, body = Page<Session>))
)]
#[post("/sessions/cancel")]
pub async fn cancel_sessions(
    organizer: Organizer,
    state: Data<AppState>,
    ValidJson(request): ValidJson<CancelSessionsRequest>,
) -> Result<Json<Page<Session>>, ApiError> {
    let company_id = organizer.company_id;
    let session_ids = &request.session_ids;

    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, organizer.user_id).await?;
    cancel_own_sessions(&mut transaction, company_id, session_ids, request.reason).await?;
    let sessions = fetch_sessions(&mut *transaction, company_id, session_ids).await?;
    transaction.commit().await?;

    Ok(Json(Page::from_all(sessions)))
}

/// Skips the sessions that are already cancelled, and fails if another one has ended.
async fn cancel_own_sessions(
    connection: &mut PgConnection,
    company_id: Uuid,
    session_ids: &[Uuid],
    reason: Option<String>,
) -> Result<(), ApiError> {
    let reason = reason.filter(|reason| !reason.is_empty());
    let mut sessions = lock_sessions(connection, company_id, session_ids).await?;
    sessions.retain(|session| session.status != SessionStatus::Cancelled);
    sessions.iter().try_for_each(Session::check_active)?;

    let active_ids: Vec<_> = sessions.iter().map(|session| session.id).collect();
    Ok(cancel_locked_sessions(connection, &active_ids, reason.as_deref()).await?)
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
    close_waitlists(connection, session_ids).await?;
    sqlx::query!(
        "WITH cancelled_bookings AS (
             UPDATE bookings SET status = 'cancelled'
             WHERE session_id = ANY($1) AND status = 'confirmed'
         )
         UPDATE sessions
         SET status = 'cancelled', booked = 0, walk_in_count = 0, cancellation_reason = $2
         WHERE id = ANY($1)",
        session_ids,
        reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}
