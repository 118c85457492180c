mod cancel;
mod concurrency;
mod contact;
mod create;
mod details;
pub mod fixture;
mod idempotency;
mod party_size;
