use serde_json::{Value, json};

use super::bookings::create_booking;
use super::sessions::publish_session;
use crate::support::{TestApp, TestResponse, TestUser, parse_uuid};

/// Creates a session whose four places are booked by a new Adventurer.
pub async fn publish_full_session(app: &TestApp, organizer: &TestUser) -> Value {
    let session = publish_session(organizer, json!({ "capacity": 4 })).await;
    create_booking(&app.register_adventurer().await, &session, 4).await;
    session
}

pub async fn request_waitlist_entry(
    adventurer: &TestUser,
    session: &Value,
    participants: i32,
) -> TestResponse {
    let request = json!({ "sessionId": session["id"], "participants": participants });
    adventurer.post("/waitlist", request).await
}

pub async fn join_waitlist(adventurer: &TestUser, session: &Value, participants: i32) -> Value {
    request_waitlist_entry(adventurer, session, participants)
        .await
        .expect_status(201)
}

pub fn get_entry_path(entry: &Value) -> String {
    format!("/waitlist/{}", parse_uuid(&entry["id"]))
}
