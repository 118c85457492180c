//! Adventurers who wait for places on a session. An entry reserves nothing: everyone whose party
//! fits is notified, and the first to book gets the places.

mod handlers;
mod notify;
mod queries;

pub use notify::{close_waitlists, notify_activity_openings, notify_opening};
pub use queries::{
    WaitlistSize, delete_user_waitlist_entries, fetch_waitlist_sizes, leave_company_waitlists,
};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(handlers::join_waitlist)
        .service(handlers::list_waitlist_entries)
        .service(handlers::leave_waitlist);
}
