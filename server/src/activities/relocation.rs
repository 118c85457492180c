//! What a changed meeting point does to the upcoming sessions of an activity.

use sqlx::PgConnection;
use uuid::Uuid;

use super::detail::Activity;
use super::meeting_point::{MeetingPoint, describe_change};
use crate::error::ApiError;
use crate::sessions::{LocalDateTime, notify_meeting_point_changed};

/// Keeps the local start of each upcoming session, and notifies its Adventurers. Does nothing if
/// the meeting point is unchanged. It locks sessions, so call it before matching locks windows.
pub async fn relocate_sessions(
    connection: &mut PgConnection,
    previous: &Activity,
    updated: &Activity,
) -> Result<(), ApiError> {
    let Some(change) = describe_change(MeetingPoint::from(previous), MeetingPoint::from(updated))
    else {
        return Ok(());
    };
    let session_ids = lock_upcoming_sessions(connection, updated.id).await?;
    let (old_time_zone, new_time_zone) = (&previous.time_zone, &updated.time_zone);
    if old_time_zone != new_time_zone {
        convert_starts(connection, &session_ids, old_time_zone, new_time_zone).await?;
    }
    Ok(notify_meeting_point_changed(connection, updated.id, &change).await?)
}

/// Without this lock, notifying an Adventurer can deadlock with the deletion of their account.
async fn lock_upcoming_sessions(
    connection: &mut PgConnection,
    activity_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM sessions
         WHERE activity_id = $1 AND status = 'scheduled' AND starts_at > now()
         ORDER BY id FOR NO KEY UPDATE",
        activity_id,
    )
    .fetch_all(connection)
    .await
}

/// Gives each session the same local start in `new_time_zone`. Fails if one of those has passed or
/// does not exist there.
async fn convert_starts(
    connection: &mut PgConnection,
    session_ids: &[Uuid],
    old_time_zone: &str,
    new_time_zone: &str,
) -> Result<(), ApiError> {
    let invalid_local_start = sqlx::query_scalar!(
        "WITH previous AS (
             SELECT id, starts_at AT TIME ZONE $2 AS local_start FROM sessions WHERE id = ANY($1)
         ), converted AS (
             UPDATE sessions SET starts_at = local_start AT TIME ZONE $3
             FROM previous WHERE sessions.id = previous.id
             RETURNING local_start, starts_at
         )
         SELECT min(local_start) FROM converted
         WHERE starts_at <= now() OR starts_at AT TIME ZONE $3 <> local_start",
        session_ids,
        old_time_zone,
        new_time_zone,
    )
    .fetch_one(connection)
    .await?;

    match invalid_local_start.map(|start| LocalDateTime(start).format_short()) {
        None => Ok(()),
        Some(local_start) => Err(ApiError::conflict(
            "session_start_invalid",
            format!(
                "{local_start} has passed or doesn't exist in the new time zone. \
                 Move or cancel that session first."
            ),
        )),
    }
}
