use serde_json::{Value, json};

use super::fixture::SessionFixture;
use crate::builders::activities::update_activity;
use crate::builders::bookings::{fetch_booking, get_booking_path, request_cancellation};
use crate::builders::sessions::backdate_session;
use crate::support::TestResponse;

async fn change_party_size(
    fixture: &SessionFixture,
    booking: &Value,
    participants: i32,
) -> TestResponse {
    let request = json!({ "participants": participants });
    fixture
        .adventurer
        .patch(&get_booking_path(booking), request)
        .await
}

#[tokio::test]
async fn larger_party_takes_only_the_additional_places() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(3).await;

    let response = change_party_size(&fixture, &booking, 4).await;

    assert_eq!(response.expect_status(200)["participants"], 4);
    assert_eq!(fixture.fetch_booked_count().await, 4);
}

#[tokio::test]
async fn smaller_party_frees_places() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(4).await;

    change_party_size(&fixture, &booking, 1)
        .await
        .expect_status(200);

    assert_eq!(fixture.fetch_booked_count().await, 1);
}

#[tokio::test]
async fn party_over_capacity_returns_409_and_keeps_the_booking() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_other_booking(1).await;
    let booking = fixture.create_booking(2).await;

    let response = change_party_size(&fixture, &booking, 4).await;

    assert_eq!(response.expect_status(409)["remainingCapacity"], 1);
    assert_eq!(
        fetch_booking(&fixture.adventurer, &booking).await["participants"],
        2
    );
}

async fn change_party_size_after_archiving(participants: i32) -> TestResponse {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(2).await;
    let changes = json!({ "status": "archived" });
    update_activity(&fixture.organizer, &fixture.activity, changes).await;
    change_party_size(&fixture, &booking, participants).await
}

#[tokio::test]
async fn party_of_an_archived_activity_cannot_grow() {
    let response = change_party_size_after_archiving(3).await;

    response.expect_status(409);
}

#[tokio::test]
async fn party_of_an_archived_activity_can_shrink() {
    let response = change_party_size_after_archiving(1).await;

    response.expect_status(200);
}

#[tokio::test]
async fn changing_a_cancelled_booking_returns_409() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(1).await;
    request_cancellation(&fixture.adventurer, &booking)
        .await
        .expect_status(200);

    let response = change_party_size(&fixture, &booking, 2).await;

    assert_eq!(response.expect_status(409)["code"], "booking_cancelled");
}

#[tokio::test]
async fn changing_the_party_after_the_start_returns_409() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(2).await;
    backdate_session(&fixture.app, &fixture.session, 1).await;

    let response = change_party_size(&fixture, &booking, 1).await;

    assert_eq!(response.expect_status(409)["code"], "session_started");
}
