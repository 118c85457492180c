use serde_json::json;

use crate::bookings::fixture::SessionFixture;
use crate::builders::activities::publish_activity;
use crate::builders::bookings::request_cancellation;
use crate::builders::sessions::{backdate_session, fetch_session, format_local_start};

#[tokio::test]
async fn capacity_below_booked_returns_422_and_is_not_saved() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(3).await;

    let response = fixture.update_session(json!({ "capacity": 2 })).await;

    assert_eq!(
        response.expect_field_error("capacity"),
        "3 places are already booked. Enter 3 or more."
    );
    assert_eq!(
        fetch_session(&fixture.organizer, &fixture.session).await["capacity"],
        4
    );
}

#[tokio::test]
async fn capacity_can_be_reduced_to_booked() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(3).await;

    let response = fixture.update_session(json!({ "capacity": 3 })).await;

    assert_eq!(response.expect_status(200)["remainingCapacity"], 0);
}

#[tokio::test]
async fn new_start_notifies_with_the_old_and_new_time() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(1).await;

    let changes = json!({ "localStart": format_local_start(7, "10:30") });
    fixture.update_session(changes).await.expect_status(200);

    let day = fixture.format_session_day();
    assert_eq!(
        fixture.fetch_notification_bodies("session_changed").await,
        [format!(
            "Dawn Ridge Hike now starts {day}, 10:30 instead of {day}, 09:00."
        )]
    );
}

#[tokio::test]
async fn new_duration_notifies_with_the_old_and_new_duration() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(1).await;

    fixture
        .update_session(json!({ "durationMin": 90 }))
        .await
        .expect_status(200);

    let day = fixture.format_session_day();
    assert_eq!(
        fixture.fetch_notification_bodies("session_changed").await,
        [format!(
            "Dawn Ridge Hike, {day}, 09:00. It now lasts 1 h 30 min instead of 4 h."
        )]
    );
}

#[tokio::test]
async fn new_capacity_with_the_same_schedule_notifies_nobody() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(1).await;

    let changes =
        json!({ "localStart": fixture.session["localStart"], "durationMin": 240, "capacity": 9 });
    fixture.update_session(changes).await.expect_status(200);

    assert!(
        fixture
            .fetch_notification_bodies("session_changed")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn adventurer_who_cancelled_is_not_notified_of_a_change() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(1).await;
    request_cancellation(&fixture.adventurer, &booking)
        .await
        .expect_status(200);

    fixture
        .update_session(json!({ "durationMin": 90 }))
        .await
        .expect_status(200);

    assert!(
        fixture
            .fetch_notification_bodies("session_changed")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn moving_the_start_into_the_past_returns_422() {
    let fixture = SessionFixture::with_capacity(4).await;

    let changes = json!({ "localStart": format_local_start(-1, "09:00") });

    fixture
        .update_session(changes)
        .await
        .expect_field_error("localStart");
}

#[tokio::test]
async fn moving_to_another_activity_returns_422() {
    let fixture = SessionFixture::with_capacity(4).await;
    let other_activity = publish_activity(&fixture.organizer, json!({})).await;

    let changes = json!({ "activityId": other_activity["id"] });

    fixture
        .update_session(changes)
        .await
        .expect_field_error("activityId");
}

#[tokio::test]
async fn editing_a_started_session_returns_409() {
    let fixture = SessionFixture::with_capacity(4).await;
    backdate_session(&fixture.app, &fixture.session, 1).await;

    let response = fixture.update_session(json!({ "capacity": 6 })).await;

    assert_eq!(response.expect_status(409)["code"], "session_started");
}
