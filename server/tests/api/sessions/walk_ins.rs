use futures::future::join;
use serde_json::json;

use crate::bookings::fixture::SessionFixture;
use crate::builders::bookings::request_booking;
use crate::builders::sessions::{
    backdate_session, cancel_session, get_session_path, request_walk_ins,
};
use crate::support::TestResponse;

async fn set_walk_ins(fixture: &SessionFixture, count: i32) -> TestResponse {
    request_walk_ins(&fixture.organizer, &fixture.session, count).await
}

#[tokio::test]
async fn walk_ins_are_part_of_booked() {
    let fixture = SessionFixture::with_capacity(6).await;
    fixture.create_booking(2).await;

    let session = set_walk_ins(&fixture, 3).await.expect_status(200);

    assert_eq!(session["walkInCount"], 3);
    assert_eq!(session["booked"], 5);
    assert_eq!(session["remainingCapacity"], 1);
}

#[tokio::test]
async fn new_count_replaces_the_previous_one() {
    let fixture = SessionFixture::with_capacity(4).await;
    set_walk_ins(&fixture, 3).await.expect_status(200);

    set_walk_ins(&fixture, 1).await.expect_status(200);

    assert_eq!(fixture.fetch_booked_count().await, 1);
}

#[tokio::test]
async fn booking_cannot_take_the_places_of_walk_ins() {
    let fixture = SessionFixture::with_capacity(4).await;
    set_walk_ins(&fixture, 3).await.expect_status(200);

    let response = request_booking(&fixture.adventurer, &fixture.session, 2).await;

    assert_eq!(response.expect_status(409)["remainingCapacity"], 1);
}

#[tokio::test]
async fn walk_ins_cannot_take_the_places_of_bookings() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(3).await;

    let response = set_walk_ins(&fixture, 2).await;

    assert_eq!(
        response.expect_field_error("walkInCount"),
        "There's only room for 1. Raise the capacity to add more."
    );
}

#[tokio::test]
async fn capacity_cannot_drop_below_the_walk_ins() {
    let fixture = SessionFixture::with_capacity(4).await;
    set_walk_ins(&fixture, 3).await.expect_status(200);

    let path = get_session_path(&fixture.session);
    let response = fixture
        .organizer
        .patch(&path, json!({ "capacity": 2 }))
        .await;

    assert_eq!(
        response.expect_field_error("capacity"),
        "3 places are already booked. Enter 3 or more."
    );
}

#[tokio::test]
async fn capacity_and_walk_ins_can_grow_in_one_request() {
    let fixture = SessionFixture::with_capacity(4).await;

    let request = json!({ "capacity": 6, "walkInCount": 6 });
    let response = fixture
        .organizer
        .patch(&get_session_path(&fixture.session), request)
        .await;

    assert_eq!(response.expect_status(200)["booked"], 6);
}

#[tokio::test]
async fn negative_count_returns_422() {
    let fixture = SessionFixture::with_capacity(4).await;

    let response = set_walk_ins(&fixture, -1).await;

    assert_eq!(
        response.expect_field_error("walkInCount"),
        "This must be 0 to 200."
    );
}

#[tokio::test]
async fn walk_ins_can_join_a_session_that_has_started() {
    let fixture = SessionFixture::with_capacity(4).await;
    backdate_session(&fixture.app, &fixture.session, 5).await;

    let response = set_walk_ins(&fixture, 2).await;

    assert_eq!(response.expect_status(200)["booked"], 2);
}

#[tokio::test]
async fn walk_ins_of_an_ended_session_return_409() {
    let fixture = SessionFixture::with_capacity(4).await;
    backdate_session(&fixture.app, &fixture.session, 24 * 60).await;

    let response = set_walk_ins(&fixture, 2).await;

    assert_eq!(response.expect_status(409)["code"], "session_ended");
}

#[tokio::test]
async fn cancelling_the_session_clears_its_walk_ins() {
    let fixture = SessionFixture::with_capacity(4).await;
    set_walk_ins(&fixture, 2).await.expect_status(200);

    let session = cancel_session(&fixture.organizer, &fixture.session, json!({})).await;

    assert_eq!(session["walkInCount"], 0);
}

#[tokio::test]
async fn walk_in_and_booking_cannot_both_take_the_last_place() {
    let fixture = SessionFixture::with_capacity(1).await;

    let (walk_in, booking) = join(
        set_walk_ins(&fixture, 1),
        request_booking(&fixture.adventurer, &fixture.session, 1),
    )
    .await;

    assert!(matches!(
        (walk_in.status, booking.status),
        (200, 409) | (422, 201)
    ));
    assert_eq!(fixture.fetch_booked_count().await, 1);
}
