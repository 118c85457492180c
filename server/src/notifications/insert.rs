use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_kind", rename_all = "snake_case")]
pub enum NotificationKind {
    BookingConfirmed,
    BookingCancelled,
    SessionCancelled,
    SessionChanged,
    ReviewReply,
    NewActivity,
    AvailabilityMatch,
    Announcement,
    WaitlistOpening,
    WaitlistCancelled,
}

pub struct NewNotification {
    pub user_id: Uuid,
    pub kind: NotificationKind,
    pub target_id: Uuid,
    pub title: String,
    pub body: String,
}

/// Call this in the transaction of the event. A trigger queues each row in the outbox.
pub async fn insert_notifications(
    connection: &mut PgConnection,
    notifications: &[NewNotification],
) -> sqlx::Result<()> {
    let (user_ids, kinds, target_ids, titles, bodies): (Vec<_>, Vec<_>, Vec<_>, Vec<_>, Vec<_>) =
        notifications
            .iter()
            .map(|row| {
                (
                    row.user_id,
                    row.kind,
                    row.target_id,
                    &*row.title,
                    &*row.body,
                )
            })
            .collect();
    sqlx::query!(
        "INSERT INTO notifications (user_id, kind, target_id, title, body)
         SELECT * FROM unnest($1::uuid[], $2::notification_kind[], $3::uuid[], $4::text[], $5::text[])",
        &user_ids,
        &kinds as &[NotificationKind],
        &target_ids,
        &titles as &[&str],
        &bodies as &[&str],
    )
    .execute(connection)
    .await?;
    Ok(())
}
