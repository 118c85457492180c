//! The in-app list, push tokens, and the delivery of push and mail through the outbox.

mod insert;
mod list;
mod outbox;
mod push;
mod push_tokens;
mod read;

pub use insert::{NewNotification, NotificationKind, insert_notifications};
pub use outbox::{drain_outbox, start_outbox_workers};
pub use push::{LoggingPushSender, PushSender};
pub use push_tokens::delete_user_push_tokens;
use sqlx::PgConnection;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list::list_notifications)
        .service(read::mark_all_notifications_read)
        .service(read::mark_notification_read)
        .service(push_tokens::register_push_token)
        .service(push_tokens::unregister_push_token);
}

/// Deletes the user's notifications and push tokens. The worker drops their queued deliveries.
pub async fn delete_user_notifications(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM notifications WHERE user_id = $1", user_id)
        .execute(&mut *connection)
        .await?;
    delete_user_push_tokens(connection, user_id).await
}
