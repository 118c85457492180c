use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{ReviewCursor, ReviewRow};
use crate::error::ApiError;
use crate::pagination::FETCH_LIMIT;

/// Sorts after every review, so the first page starts from it.
const FIRST_PAGE_CURSOR: ReviewCursor = (DateTime::<Utc>::MAX_UTC, Uuid::max());

/// Whose reviews a list holds.
#[derive(Clone, Copy)]
pub enum ReviewScope {
    Author(Uuid),
    Activity(Uuid),
    Company(Uuid),
}

pub async fn fetch_review_page(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    scope: ReviewScope,
    cursor: Option<ReviewCursor>,
) -> sqlx::Result<Vec<ReviewRow>> {
    let cursor = cursor.unwrap_or(FIRST_PAGE_CURSOR);
    let ids = fetch_review_ids(connection, viewer_id, scope, cursor, FETCH_LIMIT).await?;
    fetch_reviews(connection, &ids).await
}

pub async fn fetch_newest_company_reviews(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    company_id: Uuid,
    limit: i64,
) -> sqlx::Result<Vec<ReviewRow>> {
    let scope = ReviewScope::Company(company_id);
    let ids = fetch_review_ids(connection, viewer_id, scope, FIRST_PAGE_CURSOR, limit).await?;
    fetch_reviews(connection, &ids).await
}

pub async fn fetch_review(connection: &mut PgConnection, id: Uuid) -> Result<ReviewRow, ApiError> {
    let mut rows = fetch_reviews(connection, &[id]).await?;
    rows.pop().ok_or(ApiError::NotFound)
}

/// The reviews keep their stars and text, so no rating changes.
pub async fn anonymize_user_reviews(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reviews SET user_id = NULL WHERE id IN (
             SELECT id FROM reviews WHERE user_id = $1 ORDER BY id FOR NO KEY UPDATE)",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Each branch reads its own index, and a branch whose parameter is null finds nothing. Only the
/// scope `Author` includes hidden reviews.
async fn fetch_review_ids(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    scope: ReviewScope,
    (cursor_time, cursor_id): ReviewCursor,
    limit: i64,
) -> sqlx::Result<Vec<Uuid>> {
    let (user_id, activity_id, company_id) = match scope {
        ReviewScope::Author(id) => (Some(id), None, None),
        ReviewScope::Activity(id) => (None, Some(id), None),
        ReviewScope::Company(id) => (None, None, Some(id)),
    };
    sqlx::query_scalar!(
        r#"WITH visible_reviews AS NOT MATERIALIZED (
               SELECT * FROM reviews
               WHERE NOT is_hidden AND NOT EXISTS (
                   SELECT FROM blocks WHERE blocks.user_id = $7 AND author_id = reviews.user_id)
           )
           SELECT id AS "id!" FROM (
               (SELECT id FROM reviews WHERE user_id = $1 AND (created_at, id) < ($4, $5)
                ORDER BY created_at DESC, id DESC LIMIT $6)
               UNION ALL
               (SELECT id FROM visible_reviews WHERE activity_id = $2 AND (created_at, id) < ($4, $5)
                ORDER BY created_at DESC, id DESC LIMIT $6)
               UNION ALL
               (SELECT id FROM visible_reviews WHERE company_id = $3 AND (created_at, id) < ($4, $5)
                ORDER BY created_at DESC, id DESC LIMIT $6)
           ) AS page"#,
        user_id,
        activity_id,
        company_id,
        cursor_time,
        cursor_id,
        limit,
        viewer_id,
    )
    .fetch_all(connection)
    .await
}

async fn fetch_reviews(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<ReviewRow>> {
    sqlx::query_as!(
        ReviewRow,
        r#"SELECT reviews.id, booking_id, user_id, reviews.company_id, activity_id, stars, text,
                  reply, reviews.is_hidden, reviews.created_at, users.display_name AS "author_name?",
                  users.avatar_upload_id AS author_avatar_upload_id,
                  CASE WHEN NOT activities.is_hidden THEN activities.title END AS activity_title,
                  companies.name AS company_name
           FROM reviews
           JOIN activities ON activities.id = reviews.activity_id
           JOIN companies ON companies.id = reviews.company_id
           LEFT JOIN users ON users.id = reviews.user_id
           WHERE reviews.id = ANY($1)
           ORDER BY reviews.created_at DESC, reviews.id DESC"#,
        ids,
    )
    .fetch_all(connection)
    .await
}
