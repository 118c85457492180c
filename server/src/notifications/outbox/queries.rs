use std::time::Duration;

use sqlx::PgPool;
use uuid::Uuid;

use super::channel::Channel;

/// Longer than `delivery::SEND_TIMEOUT`, so that a row is never claimed during its send.
pub const LEASE: Duration = Duration::from_secs(60);

/// An outbox row with the user's and the notification's current values. The notification's are
/// `None` for a reset code, and when the account has been deleted.
pub struct Entry {
    pub id: i64,
    pub user_id: Uuid,
    /// Includes the attempt that this claim is for.
    pub attempt_count: i32,
    pub push_enabled: bool,
    title: Option<String>,
    body: Option<String>,
    target_id: Option<Uuid>,
}

impl Entry {
    /// Returns the notification's title, body and target.
    pub fn get_message(&self) -> Option<(&str, &str, Uuid)> {
        Some((
            self.title.as_deref()?,
            self.body.as_deref()?,
            self.target_id?,
        ))
    }
}

/// What an email says beyond the text of its notification.
pub struct EmailDetails {
    pub email_address: String,
    pub display_name: String,
    pub activity_title: String,
    pub time_zone: String,
    pub company_name: String,
}

pub async fn claim_entries(pool: &PgPool, channel: Channel) -> sqlx::Result<Vec<Entry>> {
    sqlx::query_as!(
        Entry,
        r#"WITH due AS MATERIALIZED (
               SELECT id FROM outbox
               WHERE channel = $1 AND next_attempt_at <= now()
               ORDER BY next_attempt_at
               LIMIT $2
               FOR UPDATE SKIP LOCKED
           ), claimed AS (
               UPDATE outbox
               SET attempt_count = attempt_count + 1,
                   next_attempt_at = now() + make_interval(secs => $3)
               WHERE id = ANY (ARRAY (SELECT id FROM due))
               RETURNING id, user_id, notification_id, attempt_count
           )
           SELECT claimed.id AS "id!", claimed.user_id AS "user_id!",
                  attempt_count AS "attempt_count!", push_enabled IS TRUE AS "push_enabled!",
                  title AS "title?", body AS "body?", target_id AS "target_id?"
           FROM claimed
           LEFT JOIN users ON users.id = claimed.user_id AND deleted_at IS NULL
           LEFT JOIN notifications ON notifications.id = notification_id"#,
        channel as Channel,
        channel.get_batch_size(),
        LEASE.as_secs_f64(),
    )
    .fetch_all(pool)
    .await
}

pub async fn postpone_entry(pool: &PgPool, id: i64, delay: Duration) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE outbox SET next_attempt_at = now() + make_interval(secs => $2) WHERE id = $1",
        id,
        delay.as_secs_f64(),
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_entries(pool: &PgPool, ids: &[i64]) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM outbox WHERE id = ANY ($1)", ids)
        .execute(pool)
        .await?;
    Ok(())
}

/// Returns `None` if the booking's user has been deleted.
pub async fn find_email_details(
    pool: &PgPool,
    booking_id: Uuid,
) -> sqlx::Result<Option<EmailDetails>> {
    sqlx::query_as!(
        EmailDetails,
        r#"SELECT users.email AS "email_address!", display_name, title AS activity_title,
                  time_zone, companies.name AS company_name
           FROM bookings
           JOIN users ON users.id = bookings.user_id
           JOIN sessions ON sessions.id = bookings.session_id
           JOIN activities ON activities.id = sessions.activity_id
           JOIN companies ON companies.id = activities.company_id
           WHERE bookings.id = $1 AND users.deleted_at IS NULL"#,
        booking_id,
    )
    .fetch_optional(pool)
    .await
}
