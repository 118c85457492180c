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
