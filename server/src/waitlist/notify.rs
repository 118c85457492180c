//! Tells the Adventurers who wait for a session what happened to it. The session must be locked.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::notifications::{NewNotification, NotificationKind, insert_notifications};
use crate::sessions::Session;

struct Recipient {
    user_id: Uuid,
    session: Session,
}

/// Call this after every change that can raise the session's remaining capacity. It notifies the
/// parties that fit now and did not fit before it rose by `capacity_delta`.
pub async fn notify_opening(
    connection: &mut PgConnection,
    session_id: Uuid,
    capacity_delta: i32,
) -> sqlx::Result<()> {
    if capacity_delta <= 0 {
        return Ok(());
    }
    // An unread notification from the last hour stands in for a new one, so that a place that is
    // booked and cancelled repeatedly does not flood the waitlist.
    let recipients = sqlx::query_as!(
        Recipient,
        r#"UPDATE waitlist_entries AS entry SET notified_at = now()
           FROM session_details AS session JOIN activities ON activities.id = activity_id
           WHERE session_id = $1 AND session.id = $1
             AND activities.status = 'published' AND starts_at > now()
             AND participants <= remaining_capacity AND participants > remaining_capacity - $2
             AND NOT EXISTS (
                 SELECT FROM notifications
                 WHERE user_id = entry.user_id AND created_at = entry.notified_at
                   AND created_at > now() - interval '1 hour' AND NOT read)
           RETURNING user_id, session AS "session!: Session""#,
        session_id,
        capacity_delta,
    )
    .fetch_all(&mut *connection)
    .await?;
    notify_recipients(
        connection,
        &recipients,
        NotificationKind::WaitlistOpening,
        "There's room for you",
        "The first to book gets the places.",
    )
    .await
}

/// Call this when activities are published again: places may have been freed while nobody could
/// book them. It locks the sessions that have entries.
pub async fn notify_activity_openings(
    connection: &mut PgConnection,
    activity_ids: &[Uuid],
) -> sqlx::Result<()> {
    let sessions = sqlx::query!(
        r#"SELECT id, capacity - booked AS "remaining_capacity!" FROM sessions
           WHERE activity_id = ANY($1) AND status = 'scheduled' AND starts_at > now()
             AND EXISTS (SELECT FROM waitlist_entries WHERE session_id = sessions.id)
           ORDER BY id FOR NO KEY UPDATE"#,
        activity_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    for session in sessions {
        notify_opening(connection, session.id, session.remaining_capacity).await?;
    }
    Ok(())
}

/// Deletes the entries of sessions that are being cancelled, and notifies their users.
pub async fn close_waitlists(
    connection: &mut PgConnection,
    session_ids: &[Uuid],
) -> sqlx::Result<()> {
    let recipients = sqlx::query_as!(
        Recipient,
        r#"WITH deleted AS (
               DELETE FROM waitlist_entries WHERE session_id = ANY($1) RETURNING user_id, session_id
           )
           SELECT user_id, session AS "session!: Session"
           FROM deleted JOIN session_details AS session ON session.id = session_id
           WHERE starts_at > now()"#,
        session_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    notify_recipients(
        connection,
        &recipients,
        NotificationKind::WaitlistCancelled,
        "Session cancelled",
        "You're no longer on its waitlist.",
    )
    .await
}

async fn notify_recipients(
    connection: &mut PgConnection,
    recipients: &[Recipient],
    kind: NotificationKind,
    title: &str,
    message: &str,
) -> sqlx::Result<()> {
    if recipients.is_empty() {
        return Ok(());
    }
    let notifications: Vec<_> = recipients
        .iter()
        .map(|Recipient { user_id, session }| NewNotification {
            user_id: *user_id,
            kind,
            target_id: session.activity_id,
            title: title.to_owned(),
            body: format!("{}. {message}", session.describe()),
        })
        .collect();
    insert_notifications(connection, &notifications).await
}
