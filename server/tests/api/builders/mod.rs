//! Functions that create valid records through the API, for tests to start from.

pub mod activities;
pub mod announcements;
pub mod availability;
pub mod bookings;
pub mod companies;
pub mod moderation;
pub mod notifications;
pub mod reviews;
pub mod sessions;
pub mod uploads;
pub mod waitlist;
