//! The API over real HTTP. Each test has its own server and its own PostgreSQL database.

mod access;
mod accounts;
mod activities;
mod announcements;
mod availability;
mod binary;
mod bookings;
mod builders;
mod companies;
mod dashboard;
mod demand;
mod follows;
mod geocode;
mod idempotency;
mod matching;
mod moderation;
mod notifications;
mod protected_fields;
mod protocol;
mod reviews;
mod scheduler;
mod season;
mod sessions;
mod support;
mod uploads;
mod waitlist;
