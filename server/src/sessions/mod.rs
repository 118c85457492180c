//! The scheduled occurrences of an activity, each with a capacity.

mod cancel;
mod complete;
mod create;
mod following;
mod list;
mod local_time;
mod model;
mod notify;
mod queries;
mod repeat;
mod roster;
mod update;

pub use cancel::cancel_company_sessions;
pub use complete::complete_ended_sessions;
pub use create::{SessionSchedule, insert_sessions};
pub use local_time::{LocalDateTime, resolve_start, resolve_starts};
pub use model::{Session, SessionStatus};
pub use notify::{notify_meeting_point_changed, notify_participants};
pub use queries::lock_session;
pub use repeat::RepeatRule;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create::create_session)
        .service(list::list_company_sessions)
        .service(list::list_activity_sessions)
        .service(roster::get_session)
        .service(roster::list_rosters)
        .service(update::update_session)
        .service(following::count_following_sessions)
        .service(cancel::cancel_sessions)
        .service(cancel::cancel_session);
}
