//! Tells the Adventurers who are booked on a session what happened to it.

use sqlx::PgConnection;
use uuid::Uuid;

use super::Session;
use crate::notifications::{NewNotification, NotificationKind, insert_notifications};

/// Call this before the bookings are cancelled.
pub async fn notify_sessions_cancelled(
    connection: &mut PgConnection,
    session_ids: &[Uuid],
    reason: Option<&str>,
) -> sqlx::Result<()> {
    let quoted_reason = reason.map_or(String::new(), |reason| format!(" “{reason}”"));
    let kind = NotificationKind::SessionCancelled;
    notify_participants(
        connection,
        session_ids,
        kind,
        "Session cancelled",
        |session| format!("{}.{quoted_reason}", session.describe()),
    )
    .await
}

/// Does nothing when the start and the duration are unchanged.
pub async fn notify_schedule_changed(
    connection: &mut PgConnection,
    previous: &Session,
    current: &Session,
) -> sqlx::Result<()> {
    let Some(body) = describe_schedule_change(previous, current) else {
        return Ok(());
    };
    let kind = NotificationKind::SessionChanged;
    notify_participants(connection, &[current.id], kind, "Session changed", |_| {
        body.clone()
    })
    .await
}

/// Sends the sentence `change` to everyone who is booked on a future session of the activity.
pub async fn notify_meeting_point_changed(
    connection: &mut PgConnection,
    activity_id: Uuid,
    change: &str,
) -> sqlx::Result<()> {
    let session_ids = sqlx::query_scalar!(
        "SELECT id FROM sessions
         WHERE activity_id = $1 AND status = 'scheduled' AND starts_at > now()",
        activity_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let kind = NotificationKind::SessionChanged;
    notify_participants(
        connection,
        &session_ids,
        kind,
        "New meeting point",
        |session| format!("{}. {change}", session.describe()),
    )
    .await
}

pub async fn notify_participants(
    connection: &mut PgConnection,
    session_ids: &[Uuid],
    kind: NotificationKind,
    title: &str,
    build_body: impl Fn(&Session) -> String,
) -> sqlx::Result<()> {
    let bookings = sqlx::query!(
        r#"SELECT bookings.id, user_id, session AS "session!: Session"
           FROM bookings JOIN session_details AS session ON session.id = session_id
           WHERE session_id = ANY($1) AND bookings.status = 'confirmed'"#,
        session_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let notifications: Vec<_> = bookings
        .iter()
        .map(|booking| NewNotification {
            user_id: booking.user_id,
            kind,
            target_id: booking.id,
            title: title.to_owned(),
            body: build_body(&booking.session),
        })
        .collect();
    insert_notifications(connection, &notifications).await
}

fn describe_schedule_change(previous: &Session, current: &Session) -> Option<String> {
    let title = &current.activity_title;
    let old_start = previous.local_start.format_short();
    let new_start = current.local_start.format_short();
    let old_duration = format_duration(previous.duration_min);
    let new_duration = format_duration(current.duration_min);
    let start_change = format!("{title} now starts {new_start} instead of {old_start}.");
    let duration_change = format!("It now lasts {new_duration} instead of {old_duration}.");

    match (
        previous.start != current.start,
        old_duration != new_duration,
    ) {
        (true, true) => Some(format!("{start_change} {duration_change}")),
        (true, false) => Some(start_change),
        (false, true) => Some(format!("{}. {duration_change}", current.describe())),
        (false, false) => None,
    }
}

fn format_duration(duration_min: i32) -> String {
    match (duration_min / 60, duration_min % 60) {
        (0, minutes) => format!("{minutes} min"),
        (hours, 0) => format!("{hours} h"),
        (hours, minutes) => format!("{hours} h {minutes} min"),
    }
}
