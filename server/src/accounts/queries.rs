use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::model::UserRow;
use crate::auth::Role;
use crate::error::ApiError;

/// The first lock of a write transaction. It serializes one user's writes, and fails with 401 if
/// the account was deleted after the request was authenticated.
pub async fn lock_user(connection: &mut PgConnection, user_id: Uuid) -> Result<(), ApiError> {
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE",
        user_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    Ok(())
}

pub async fn fetch_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> Result<UserRow, ApiError> {
    sqlx::query_as!(
        UserRow,
        r#"SELECT users.id, role AS "role: Role", email AS "email!", display_name, avatar_upload_id,
                  companies.id AS "company_id?", push_enabled, users.created_at
           FROM users LEFT JOIN companies ON companies.owner_id = users.id
           WHERE users.id = $1 AND users.deleted_at IS NULL"#,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::Unauthorized)
}
