//! The storefront of an Organizer. Registration creates it, and choosing a currency sets it up.

mod handlers;
mod model;
mod queries;

pub use model::CompanySummary;
pub use queries::{LockedCompany, erase_company, fetch_company, lock_company};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(handlers::get_company)
        .service(handlers::update_company)
        .service(handlers::list_currencies);
}
