//! Availability windows: the dates, activity types and area in which an Adventurer is free.

mod handlers;
mod matches;
mod model;
mod queries;
mod rules;

pub use queries::{delete_ended_availability, delete_user_availability};
pub use rules::MAX_RADIUS_KM;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(handlers::list_availability)
        .service(handlers::create_availability)
        .service(handlers::get_availability)
        .service(handlers::update_availability)
        .service(handlers::delete_availability)
        .service(matches::list_matching_sessions);
}
