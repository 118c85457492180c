mod cancel;
mod concurrency;
mod contact;
mod create;
pub mod fixture;
mod idempotency;
mod party_size;
mod trips;
