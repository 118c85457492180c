//! Availability, aggregated into anonymous cells of type, area and week for Organizers.

mod aggregation;
mod area;
mod coverage;
mod handlers;
mod key;
mod model;
mod proposals;
mod queries;
mod ranking;
mod scope;

pub use aggregation::recompute_demand;
pub use key::DemandKey;
pub use proposals::insert_proposal;
pub use scope::count_uncovered_nearby_cells;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(handlers::list_demand)
        .service(handlers::list_demand_weeks)
        .service(handlers::get_demand_cell)
        .service(proposals::list_proposals);
}
