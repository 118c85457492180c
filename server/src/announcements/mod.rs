//! One-way messages from an Organizer to the Adventurers who are booked on a session. They are
//! read as part of a trip or a roster.

mod queries;
mod send;

pub use queries::{Announcement, delete_company_announcements, fetch_announcements};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config.service(send::send_announcement);
}
