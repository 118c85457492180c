//! The companies that an Adventurer follows. Every write holds the company's lock, and changes its
//! `follower_count` in the same statement.

mod handlers;
mod queries;

pub use queries::{delete_user_follows, remove_follower};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(handlers::create_follow)
        .service(handlers::delete_follow)
        .service(handlers::list_follows);
}
