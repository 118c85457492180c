use std::collections::HashMap;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Announcement {
    pub id: Uuid,
    pub session_id: Uuid,
    pub text: String,
    pub created_at: DateTime<Utc>,
}

/// Returns the announcements by session id, newest first. A session without any has no key.
pub async fn fetch_announcements(
    executor: impl PgExecutor<'_>,
    session_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<Announcement>>> {
    let rows = sqlx::query_as!(
        Announcement,
        "SELECT id, session_id, text, created_at FROM announcements
         WHERE session_id = ANY($1) ORDER BY created_at DESC",
        session_ids,
    )
    .fetch_all(executor)
    .await?;

    let mut announcements = HashMap::<_, Vec<_>>::new();
    for row in rows {
        announcements.entry(row.session_id).or_default().push(row);
    }
    Ok(announcements)
}

pub async fn insert_announcement(
    connection: &mut PgConnection,
    session_id: Uuid,
    text: &str,
) -> sqlx::Result<Announcement> {
    sqlx::query_as!(
        Announcement,
        "INSERT INTO announcements (session_id, text) VALUES ($1, $2)
         RETURNING id, session_id, text, created_at",
        session_id,
        text,
    )
    .fetch_one(connection)
    .await
}

/// Also deletes their notifications, which quote the text.
pub async fn delete_company_announcements(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted_notifications AS (
             DELETE FROM notifications USING bookings
             WHERE company_id = $1 AND notifications.user_id = bookings.user_id
               AND target_id = bookings.id AND kind = 'announcement'
         )
         DELETE FROM announcements USING sessions WHERE sessions.id = session_id AND company_id = $1",
        company_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
