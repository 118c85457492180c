mod app;
mod client;
mod database;
mod fakes;
mod users;
mod wait;

pub use app::TestApp;
pub use client::{TestClient, TestResponse};
use serde_json::Value;
pub use users::{PASSWORD, TestUser, build_registration};
use uuid::Uuid;
pub use wait::{wait_until, wait_until_blocked};

/// Returns the object `defaults` with the fields of `overrides` replacing its own.
pub fn merge_json(mut defaults: Value, overrides: Value) -> Value {
    for (name, value) in overrides.as_object().unwrap() {
        defaults[name] = value.clone();
    }
    defaults
}

#[track_caller]
pub fn parse_uuid(value: &Value) -> Uuid {
    value.as_str().unwrap().parse().unwrap()
}
