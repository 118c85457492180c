use serde_json::{Value, json};

use crate::support::{TestUser, merge_json};

/// Returns a valid body for `POST /activities`: a published hike in Bergen, with no session.
pub fn build_activity_request(overrides: Value) -> Value {
    let defaults = json!({
        "title": "Dawn Ridge Hike",
        "type": "hiking",
        "description": "Along the ridge to the summit, in time for the sunrise.",
        "difficulty": "moderate",
        "pricePerPerson": "450",
        "lat": 60.393,
        "lng": 5.3242,
        "placeName": "Bergen",
        "status": "published",
    });
    merge_json(defaults, overrides)
}

pub async fn publish_activity(organizer: &TestUser, overrides: Value) -> Value {
    let request = build_activity_request(overrides);
    organizer
        .post("/activities", request)
        .await
        .expect_status(201)
}

pub async fn create_draft(organizer: &TestUser, overrides: Value) -> Value {
    publish_activity(
        organizer,
        merge_json(json!({ "status": "draft" }), overrides),
    )
    .await
}

pub async fn update_activity(organizer: &TestUser, activity: &Value, changes: Value) -> Value {
    let path = get_activity_path(activity);
    organizer.patch(&path, changes).await.expect_status(200)
}

pub fn get_activity_path(activity: &Value) -> String {
    format!("/activities/{}", activity["id"].as_str().unwrap())
}
