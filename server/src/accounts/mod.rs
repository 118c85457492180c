//! Registration, login, the profile, password reset and account deletion.

mod change_password;
mod credentials;
mod deletion;
mod forgot_password;
mod login;
mod model;
mod profile;
mod queries;
mod register;
mod reset_code;
mod reset_password;

pub use deletion::DELETED_USER_NAME;
pub use queries::lock_user;
pub use reset_code::{delete_expired_reset_codes, send_reset_code};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(register::register_user)
        .service(login::log_in)
        .service(login::refresh_token)
        .service(forgot_password::request_reset_code)
        .service(reset_password::reset_password)
        .service(change_password::change_password)
        .service(profile::get_me)
        .service(profile::update_me)
        .service(deletion::get_deletion_preview)
        .service(deletion::delete_account);
}
