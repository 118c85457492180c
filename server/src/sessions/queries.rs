use std::collections::HashSet;

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::Session;
use crate::error::ApiError;

pub async fn fetch_session(
    executor: impl PgExecutor<'_>,
    company_id: Uuid,
    session_id: Uuid,
) -> Result<Session, ApiError> {
    sqlx::query_scalar!(
        r#"SELECT session AS "session!: Session" FROM session_details AS session
           WHERE id = $1 AND company_id = $2"#,
        session_id,
        company_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::NotFound)
}

/// Every writer of a session's bookings holds this lock, so they stay as read until the commit.
pub async fn lock_session(
    connection: &mut PgConnection,
    company_id: Uuid,
    session_id: Uuid,
) -> Result<Session, ApiError> {
    sqlx::query!(
        "SELECT FROM sessions WHERE id = $1 AND company_id = $2 FOR NO KEY UPDATE",
        session_id,
        company_id,
    )
    .execute(&mut *connection)
    .await?;
    fetch_session(connection, company_id, session_id).await
}

/// Returns the sessions by start. Fails with `NotFound` unless the company owns every id.
pub async fn fetch_sessions(
    executor: impl PgExecutor<'_>,
    company_id: Uuid,
    session_ids: &[Uuid],
) -> Result<Vec<Session>, ApiError> {
    let sessions = sqlx::query_scalar!(
        r#"SELECT session AS "session!: Session" FROM session_details AS session
           WHERE id = ANY($1) AND company_id = $2 ORDER BY starts_at, id"#,
        session_ids,
        company_id,
    )
    .fetch_all(executor)
    .await?;
    if sessions.len() < HashSet::<&Uuid>::from_iter(session_ids).len() {
        return Err(ApiError::NotFound);
    }
    Ok(sessions)
}

/// [`lock_session`] for several sessions, in ascending order of id.
pub async fn lock_sessions(
    connection: &mut PgConnection,
    company_id: Uuid,
    session_ids: &[Uuid],
) -> Result<Vec<Session>, ApiError> {
    sqlx::query!(
        "SELECT FROM sessions WHERE id = ANY($1) AND company_id = $2 ORDER BY id FOR NO KEY UPDATE",
        session_ids,
        company_id,
    )
    .execute(&mut *connection)
    .await?;
    fetch_sessions(connection, company_id, session_ids).await
}
