use serde_json::{Value, json};

use super::bookings::complete_booking;
use super::sessions::create_session;
use crate::support::{TestApp, TestResponse, TestUser, parse_uuid};

/// Returns a completed booking of `adventurer` on a new session of `activity`.
pub async fn create_completed_booking(
    app: &TestApp,
    organizer: &TestUser,
    activity: &Value,
    adventurer: &TestUser,
) -> Value {
    let session = create_session(organizer, activity, json!({})).await;
    complete_booking(app, adventurer, &session).await
}

pub async fn create_review(adventurer: &TestUser, booking: &Value, stars: i32) -> Value {
    let request = json!({ "bookingId": booking["id"], "stars": stars, "text": "Worth the climb." });
    adventurer
        .post("/reviews", request)
        .await
        .expect_status(201)
}

pub async fn request_reply(organizer: &TestUser, review: &Value, text: &str) -> TestResponse {
    let path = format!("{}/reply", get_review_path(review));
    organizer.put(&path, json!({ "text": text })).await
}

pub fn get_review_path(review: &Value) -> String {
    format!("/reviews/{}", parse_uuid(&review["id"]))
}
