//! The figures that open a tab: an Organizer's Dashboard and an Adventurer's Profile.

mod organizer;
mod queries;
mod statistics;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(organizer::get_dashboard)
        .service(statistics::get_statistics);
}
