use serde_json::{Value, json};
use wildweek_server::jobs::Job;

use super::sessions::backdate_session;
use crate::support::{TestApp, TestResponse, TestUser, parse_uuid};

pub async fn request_booking(
    adventurer: &TestUser,
    session: &Value,
    participants: i32,
) -> TestResponse {
    let request = json!({ "sessionId": session["id"], "participants": participants });
    adventurer.post("/bookings", request).await
}

pub async fn create_booking(adventurer: &TestUser, session: &Value, participants: i32) -> Value {
    request_booking(adventurer, session, participants)
        .await
        .expect_status(201)
}

/// Books one place, moves the session into the past and completes it.
pub async fn complete_booking(app: &TestApp, adventurer: &TestUser, session: &Value) -> Value {
    let booking = create_booking(adventurer, session, 1).await;
    backdate_session(app, session, 24 * 60).await;
    app.run_job(Job::CompleteSessions).await;
    fetch_booking(adventurer, &booking).await
}

/// Reads the booking again, with its session, activity and company.
pub async fn fetch_booking(adventurer: &TestUser, booking: &Value) -> Value {
    adventurer
        .get(&get_booking_path(booking))
        .await
        .expect_status(200)
}

pub async fn request_cancellation(adventurer: &TestUser, booking: &Value) -> TestResponse {
    let path = format!("{}/cancel", get_booking_path(booking));
    adventurer.post(&path, json!({})).await
}

pub async fn update_contact(adventurer: &TestUser, booking: &Value, contact: Value) -> Value {
    let path = format!("{}/contact", get_booking_path(booking));
    adventurer.put(&path, contact).await.expect_status(200)
}

pub fn get_booking_path(booking: &Value) -> String {
    format!("/bookings/{}", parse_uuid(&booking["id"]))
}
