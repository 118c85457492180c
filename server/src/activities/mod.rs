//! Activities: writing, publishing and archiving them, and the Explore search.

mod company_list;
mod create;
mod detail;
mod meeting_point;
mod model;
mod queries;
mod relocation;
mod search;
mod status;
mod summary;
mod update;

pub use model::{ActivityStatus, ActivityType, Difficulty};
pub use queries::{
    LockedActivity, archive_company_activities, lock_activity, require_visible_activity,
};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(search::search_activities)
        // Before `/activities/{id}`, which would match `pins` too.
        .service(search::list_activity_pins)
        .service(detail::get_activity)
        .service(create::create_activity)
        .service(update::update_activity)
        .service(company_list::list_company_activities);
}
