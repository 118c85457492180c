//! Town search, reverse geocoding and time zones, all from data that is compiled into the binary.

mod gazetteer;
mod handlers;
mod name_index;
mod reverse;
mod search;
mod time_zone;

use std::sync::LazyLock;

pub use gazetteer::Town;
pub use reverse::{find_nearest_town, find_recognizable_town};
pub use time_zone::find_time_zone;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(handlers::geocode_name)
        .service(handlers::geocode_point);
}

/// Loads the data on a thread of its own, so that neither start-up nor the first request waits.
pub fn preload_in_background() {
    std::thread::spawn(|| {
        LazyLock::force(&time_zone::FINDER);
        LazyLock::force(&name_index::BUCKETS);
    });
}
