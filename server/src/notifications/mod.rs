mod insert;
mod push;

pub use insert::{NewNotification, NotificationKind, format_local_time, insert_notifications};
pub use push::{LoggingPushSender, PushSender};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(_config: &mut ServiceConfig) {}
