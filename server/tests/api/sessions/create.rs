use serde_json::{Value, json};

use crate::builders::activities::publish_activity;
use crate::builders::sessions::{build_session_request, create_session, format_local_start};
use crate::support::{TestApp, TestResponse};

async fn request_session(overrides: Value) -> TestResponse {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_activity(&organizer, json!({})).await;
    organizer
        .post("/sessions", build_session_request(&activity, overrides))
        .await
}

#[tokio::test]
async fn new_session_is_scheduled_with_every_place_free() {
    let session = request_session(json!({ "capacity": 200 }))
        .await
        .expect_status(201);

    assert_eq!(session["status"], "scheduled");
    assert_eq!(session["booked"], 0);
    assert_eq!(session["remainingCapacity"], 200);
}

#[tokio::test]
async fn start_is_read_in_the_time_zone_of_the_meeting_point() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let tokyo = json!({ "lat": 35.68, "lng": 139.69, "placeName": "Tokyo" });
    let activity = publish_activity(&organizer, tokyo).await;

    let overrides = json!({ "localStart": format_local_start(7, "22:00"), "durationMin": 180 });
    let session = create_session(&organizer, &activity, overrides).await;

    assert_eq!(session["timeZone"], "Asia/Tokyo");
    assert_eq!(session["start"], format_local_start(7, "13:00:00Z"));
    assert_eq!(session["localStart"], format_local_start(7, "22:00"));
    assert_eq!(session["localEnd"], format_local_start(8, "01:00"));
}

#[tokio::test]
async fn start_in_the_past_returns_422() {
    let response = request_session(json!({ "localStart": format_local_start(-1, "09:00") })).await;

    assert_eq!(
        response.expect_field_error("localStart"),
        "That time has already passed. Pick a later one."
    );
}

#[tokio::test]
async fn malformed_start_returns_422() {
    for local_start in [
        "2099-02-30T09:00",
        "2099-03-21T09:00:00Z",
        "-9999-03-21T09:00",
    ] {
        let response = request_session(json!({ "localStart": local_start })).await;

        assert_eq!(
            response.expect_field_error("localStart"),
            "This isn't a valid value."
        );
    }
}

#[tokio::test]
async fn capacity_outside_1_to_200_returns_422() {
    for capacity in [0, 201] {
        let response = request_session(json!({ "capacity": capacity })).await;

        assert_eq!(
            response.expect_field_error("capacity"),
            "This must be 1 to 200."
        );
    }
}

#[tokio::test]
async fn duration_of_zero_returns_422() {
    let response = request_session(json!({ "durationMin": 0 })).await;

    assert_eq!(
        response.expect_field_error("durationMin"),
        "This must be 1 to 20160."
    );
}
