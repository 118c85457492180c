mod cancel;
mod concurrency;
mod create;
pub mod fixture;
mod idempotency;
mod party_size;
mod trips;
