use actix_web::get;
use actix_web::web::{Data, Json};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::NotificationKind;
use crate::auth::AuthenticatedUser;
use crate::error::ApiError;
use crate::extract::ValidQuery;
use crate::pagination::{FETCH_LIMIT, Page, PageQuery, decode_cursor};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Notification {
    id: Uuid,
    user_id: Uuid,
    kind: NotificationKind,
    /// A review for `review_reply`. An activity for `new_activity`, `availability_match` and the
    /// waitlist kinds. Otherwise a booking.
    target_id: Uuid,
    title: String,
    body: String,
    read: bool,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NotificationPage {
    #[serde(flatten)]
    page: Page<Notification>,
    unread_count: i64,
    /// The user's toggle, so that a polling device knows whether to show these events.
    push_enabled: bool,
}

struct InboxSummary {
    unread_count: i64,
    push_enabled: bool,
}

/// List the caller's notifications, newest first.
#[utoipa::path(
    tag = "notifications",
    params(PageQuery),
    responses((status = OK, body = NotificationPage))
)]
#[get("/notifications")]
pub async fn list_notifications(
    caller: AuthenticatedUser,
    state: Data<AppState>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> Result<Json<NotificationPage>, ApiError> {
    let cursor = decode_cursor(query.cursor.as_deref())?;
    let rows = fetch_notifications(&state.pool, caller.user_id, cursor).await?;
    let summary = fetch_summary(&state.pool, caller.user_id).await?;
    Ok(Json(NotificationPage {
        page: Page::from_rows(rows, |row| (row.created_at, row.id)),
        unread_count: summary.unread_count,
        push_enabled: summary.push_enabled,
    }))
}

async fn fetch_notifications(
    pool: &PgPool,
    user_id: Uuid,
    cursor: Option<(DateTime<Utc>, Uuid)>,
) -> sqlx::Result<Vec<Notification>> {
    let (cursor_time, cursor_id) = cursor.unzip();
    sqlx::query_as!(
        Notification,
        r#"SELECT id, user_id, kind AS "kind: _", target_id, title, body, read, created_at
           FROM notifications
           WHERE user_id = $1 AND (created_at, id) < (coalesce($2::timestamptz, 'infinity'), $3)
           ORDER BY created_at DESC, id DESC
           LIMIT $4"#,
        user_id,
        cursor_time,
        cursor_id.unwrap_or_default(),
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}

async fn fetch_summary(pool: &PgPool, user_id: Uuid) -> sqlx::Result<InboxSummary> {
    sqlx::query_as!(
        InboxSummary,
        r#"SELECT push_enabled,
                  (SELECT count(*) FROM notifications WHERE user_id = $1 AND NOT read)
                      AS "unread_count!"
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_one(pool)
    .await
}
