//! An Adventurer's places on a session. `sessions.booked` is the sum of the active bookings and
//! the walk-ins, and all of them change only while the session's row is locked.

mod cancel;
mod contact;
mod create;
mod details;
mod model;
mod offer;
mod queries;
mod update;

pub use cancel::cancel_user_bookings;
pub use contact::erase_user_contacts;
pub use model::BookingStatus;
pub use offer::lock_offer;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create::create_booking)
        .service(details::list_bookings)
        .service(details::get_booking)
        .service(update::update_booking)
        .service(contact::update_booking_contact)
        .service(cancel::cancel_booking);
}
