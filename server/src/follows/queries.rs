use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::pagination::FETCH_LIMIT;

pub struct FollowedCompanyRow {
    pub id: Uuid,
    pub name: String,
    pub logo_upload_id: Option<Uuid>,
    pub rating_avg: f64,
    pub rating_count: i32,
    pub follower_count: i32,
    pub followed_at: DateTime<Utc>,
}

/// Returns the creation time of the follow, whether it is new or not.
pub async fn add_follower(
    connection: &mut PgConnection,
    company_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<DateTime<Utc>> {
    sqlx::query!(
        "WITH inserted AS (
             INSERT INTO follows (company_id, user_id) VALUES ($1, $2)
             ON CONFLICT DO NOTHING RETURNING company_id
         )
         UPDATE companies SET follower_count = follower_count + 1
         FROM inserted WHERE companies.id = inserted.company_id",
        company_id,
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_scalar!(
        "SELECT created_at FROM follows WHERE company_id = $1 AND user_id = $2",
        company_id,
        user_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn remove_follower(
    connection: &mut PgConnection,
    company_ids: &[Uuid],
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted AS (
             DELETE FROM follows WHERE company_id = ANY($1) AND user_id = $2 RETURNING company_id
         )
         UPDATE companies SET follower_count = follower_count - 1
         FROM deleted WHERE companies.id = deleted.company_id",
        company_ids,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Locks the followed companies, so it must run before any activity or session is locked.
pub async fn delete_user_follows(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    let company_ids = sqlx::query_scalar!(
        "SELECT id FROM companies
         WHERE id IN (SELECT company_id FROM follows WHERE user_id = $1)
         ORDER BY id FOR NO KEY UPDATE",
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    remove_follower(connection, &company_ids, user_id).await
}

pub async fn fetch_followed_companies(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    cursor: Option<(DateTime<Utc>, Uuid)>,
) -> sqlx::Result<Vec<FollowedCompanyRow>> {
    let (cursor_time, cursor_id) = cursor.unzip();
    sqlx::query_as!(
        FollowedCompanyRow,
        "SELECT companies.id, name, logo_upload_id, rating_avg, rating_count, follower_count,
                follows.created_at AS followed_at
         FROM follows JOIN companies ON companies.id = follows.company_id
         WHERE user_id = $1 AND NOT is_hidden
           AND ($2::timestamptz IS NULL OR (follows.created_at, company_id) < ($2, $3))
         ORDER BY follows.created_at DESC, company_id DESC
         LIMIT $4",
        user_id,
        cursor_time,
        cursor_id,
        FETCH_LIMIT,
    )
    .fetch_all(executor)
    .await
}
