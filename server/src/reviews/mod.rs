//! Reviews of completed bookings, and the ratings of companies and activities that follow from them.

mod list;
mod model;
mod queries;
mod ratings;
mod reply;
mod write;

pub use model::Review;
pub use queries::{anonymize_user_reviews, fetch_newest_company_reviews};
pub use ratings::set_review_hidden;
pub use reply::delete_company_replies;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(write::create_review)
        .service(write::update_review)
        .service(write::delete_review)
        .service(reply::save_reply)
        .service(reply::delete_reply)
        .service(list::get_review)
        .service(list::list_own_reviews)
        .service(list::list_activity_reviews)
        .service(list::list_company_reviews);
}
