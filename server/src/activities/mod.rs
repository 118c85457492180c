mod model;
mod queries;

pub use model::{ActivityStatus, ActivityType, Difficulty};
pub use queries::{
    LockedActivity, archive_company_activities, lock_activity, require_visible_activity,
};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(_config: &mut ServiceConfig) {}
