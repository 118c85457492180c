//! Registration, login, the profile, password reset and account deletion.

mod login;
mod model;
mod profile;
mod queries;
mod register;

pub use queries::lock_user;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(register::register_user)
        .service(login::log_in)
        .service(login::refresh_token)
        .service(profile::get_me);
}
