use serde_json::{Value, json};

use super::fixture::Fixture;
use crate::builders::bookings::{create_booking, request_cancellation};
use crate::builders::reviews::{create_review, get_review_path};
use crate::builders::sessions::{backdate_session, create_session};
use crate::support::{TestResponse, merge_json};

async fn request_review(fixture: &Fixture, booking: &Value, overrides: Value) -> TestResponse {
    let request = merge_json(json!({ "bookingId": booking["id"], "stars": 5 }), overrides);
    fixture.adventurer.post("/reviews", request).await
}

#[tokio::test]
async fn completed_booking_can_be_reviewed_with_stars_alone() {
    let fixture = Fixture::create().await;
    let booking = fixture.create_completed_booking().await;

    let review = request_review(&fixture, &booking, json!({}))
        .await
        .expect_status(201);

    assert_eq!(review["activityId"], fixture.activity["id"]);
    assert_eq!(review["stars"], 5);
    assert_eq!(review["text"], "");
}

#[tokio::test]
async fn upcoming_booking_cannot_be_reviewed() {
    let fixture = Fixture::create().await;
    let session = create_session(&fixture.organizer, &fixture.activity, json!({})).await;
    let booking = create_booking(&fixture.adventurer, &session, 1).await;

    let response = request_review(&fixture, &booking, json!({})).await;

    assert_eq!(response.expect_status(409)["code"], "booking_not_completed");
}

#[tokio::test]
async fn cancelled_booking_cannot_be_reviewed_after_the_session() {
    let fixture = Fixture::create().await;
    let session = create_session(&fixture.organizer, &fixture.activity, json!({})).await;
    let booking = create_booking(&fixture.adventurer, &session, 1).await;
    request_cancellation(&fixture.adventurer, &booking)
        .await
        .expect_status(200);
    backdate_session(&fixture.app, &session, 24 * 60).await;

    let response = request_review(&fixture, &booking, json!({})).await;

    assert_eq!(response.expect_status(409)["code"], "booking_not_completed");
}

#[tokio::test]
async fn second_review_of_a_booking_returns_409() {
    let fixture = Fixture::create().await;
    let booking = fixture.create_completed_booking().await;
    create_review(&fixture.adventurer, &booking, 5).await;

    let response = request_review(&fixture, &booking, json!({})).await;

    assert_eq!(response.expect_status(409)["code"], "already_reviewed");
}

#[tokio::test]
async fn stars_outside_1_to_5_return_422() {
    let fixture = Fixture::create().await;
    let booking = fixture.create_completed_booking().await;

    for stars in [0, 6] {
        let response = request_review(&fixture, &booking, json!({ "stars": stars })).await;

        assert_eq!(response.expect_field_error("stars"), "This must be 1 to 5.");
    }
}

#[tokio::test]
async fn text_is_limited_to_1000_code_points() {
    let fixture = Fixture::create().await;
    let booking = fixture.create_completed_booking().await;

    let too_long = request_review(&fixture, &booking, json!({ "text": "🥾".repeat(1001) })).await;
    let longest = request_review(&fixture, &booking, json!({ "text": "🥾".repeat(1000) })).await;

    too_long.expect_field_error("text");
    longest.expect_status(201);
}

#[tokio::test]
async fn editing_the_stars_keeps_the_text() {
    let fixture = Fixture::create().await;
    let review = fixture.review_new_booking(5).await;

    let response = fixture
        .adventurer
        .patch(&get_review_path(&review), json!({ "stars": 3 }))
        .await;

    assert_eq!(
        response.expect_status(200),
        merge_json(review, json!({ "stars": 3 }))
    );
}

#[tokio::test]
async fn booking_can_be_reviewed_again_after_its_review_is_deleted() {
    let fixture = Fixture::create().await;
    let booking = fixture.create_completed_booking().await;
    let review = create_review(&fixture.adventurer, &booking, 1).await;
    fixture
        .adventurer
        .delete(&get_review_path(&review))
        .await
        .expect_status(204);

    let response = request_review(&fixture, &booking, json!({})).await;

    response.expect_status(201);
}
