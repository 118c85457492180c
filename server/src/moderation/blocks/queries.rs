use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::Block;
use crate::error::ApiError;
use crate::pagination::FETCH_LIMIT;

/// Returns the block, whether it is new or not. The caller holds the lock of `user_id`.
pub(super) async fn insert_block(
    connection: &mut PgConnection,
    user_id: Uuid,
    company_id: Option<Uuid>,
    author_id: Option<Uuid>,
) -> sqlx::Result<Block> {
    sqlx::query!(
        "INSERT INTO blocks (user_id, company_id, author_id) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        user_id,
        company_id,
        author_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_as!(
        Block,
        r#"SELECT id AS "id!", company_id, name AS "name!", created_at AS "created_at!"
           FROM block_details WHERE user_id = $1 AND (company_id = $2 OR author_id = $3)"#,
        user_id,
        company_id,
        author_id,
    )
    .fetch_one(connection)
    .await
}

pub(super) async fn fetch_blocks(
    pool: &PgPool,
    user_id: Uuid,
    cursor: Option<(DateTime<Utc>, Uuid)>,
) -> sqlx::Result<Vec<Block>> {
    let (cursor_time, cursor_id) = cursor.unzip();
    sqlx::query_as!(
        Block,
        r#"SELECT id AS "id!", company_id, name AS "name!", created_at AS "created_at!"
           FROM block_details
           WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
           ORDER BY created_at DESC, id DESC
           LIMIT $4"#,
        user_id,
        cursor_time,
        cursor_id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}

pub async fn remove_block(pool: &PgPool, user_id: Uuid, id: Uuid) -> Result<(), ApiError> {
    sqlx::query!(
        "DELETE FROM blocks WHERE id = $1 AND user_id = $2 RETURNING id",
        id,
        user_id,
    )
    .fetch_optional(pool)
    .await?
    .map(|_| ())
    .ok_or(ApiError::NotFound)
}

/// The lock on the review delays the deletion of its author's account until the block is committed.
pub async fn lock_review_author(
    connection: &mut PgConnection,
    review_id: Uuid,
) -> Result<Uuid, ApiError> {
    sqlx::query_scalar!(
        "SELECT user_id FROM reviews WHERE id = $1 AND NOT is_hidden FOR SHARE",
        review_id,
    )
    .fetch_optional(connection)
    .await?
    .flatten()
    .ok_or(ApiError::NotFound)
}

/// Deletes the user's notifications that target an activity of the company. Those of trips stay.
pub async fn delete_company_notifications(
    connection: &mut PgConnection,
    user_id: Uuid,
    company_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM notifications
         WHERE user_id = $1 AND target_id IN (SELECT id FROM activities WHERE company_id = $2)",
        user_id,
        company_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
