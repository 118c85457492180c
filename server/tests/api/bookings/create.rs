use serde_json::json;

use super::fixture::SessionFixture;
use crate::builders::activities::{create_draft, update_activity};
use crate::builders::bookings::{fetch_booking, request_booking, request_cancellation};
use crate::builders::sessions::{backdate_session, cancel_session, create_session};
use crate::support::TestResponse;

async fn book_at_price(fixture: &SessionFixture, expected_price: &str) -> TestResponse {
    let request = json!({
        "sessionId": fixture.session["id"],
        "participants": 1,
        "expectedPricePerPerson": expected_price,
    });
    fixture.adventurer.post("/bookings", request).await
}

#[tokio::test]
async fn booking_takes_its_places() {
    let fixture = SessionFixture::with_capacity(4).await;

    let booking = fixture.create_booking(3).await;

    assert_eq!(booking["status"], "confirmed");
    assert_eq!(booking["participants"], 3);
    assert_eq!(fixture.fetch_booked_count().await, 3);
}

#[tokio::test]
async fn booking_notifies_the_adventurer_with_the_local_start() {
    let fixture = SessionFixture::with_capacity(4).await;

    fixture.create_booking(2).await;

    let day = fixture.format_session_day();
    assert_eq!(
        fixture.fetch_notification_bodies("booking_confirmed").await,
        [format!("Dawn Ridge Hike, {day}, 09:00, 2 places")]
    );
}

#[tokio::test]
async fn booking_over_capacity_returns_409_with_the_remaining_capacity() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_other_booking(3).await;

    let response = request_booking(&fixture.adventurer, &fixture.session, 2).await;

    let problem = response.expect_status(409);
    assert_eq!(problem["detail"], "This session just filled up");
    assert_eq!(problem["remainingCapacity"], 1);
}

#[tokio::test]
async fn booking_for_no_participants_returns_422() {
    let fixture = SessionFixture::with_capacity(4).await;

    let response = request_booking(&fixture.adventurer, &fixture.session, 0).await;

    assert_eq!(
        response.expect_field_error("participants"),
        "This must be 1 to 200."
    );
}

#[tokio::test]
async fn second_booking_of_a_session_returns_409() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(1).await;

    let response = request_booking(&fixture.adventurer, &fixture.session, 1).await;

    assert_eq!(response.expect_status(409)["code"], "already_booked");
}

#[tokio::test]
async fn session_can_be_booked_again_after_cancelling() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(4).await;
    request_cancellation(&fixture.adventurer, &booking)
        .await
        .expect_status(200);

    fixture.create_booking(2).await;

    assert_eq!(fixture.fetch_booked_count().await, 2);
}

#[tokio::test]
async fn booking_a_started_session_returns_409_without_the_completion_job() {
    let fixture = SessionFixture::with_capacity(4).await;
    backdate_session(&fixture.app, &fixture.session, 1).await;

    let response = request_booking(&fixture.adventurer, &fixture.session, 1).await;

    assert_eq!(response.expect_status(409)["code"], "session_started");
}

#[tokio::test]
async fn booking_a_cancelled_session_returns_409() {
    let fixture = SessionFixture::with_capacity(4).await;
    cancel_session(&fixture.organizer, &fixture.session, json!({})).await;

    let response = request_booking(&fixture.adventurer, &fixture.session, 1).await;

    assert_eq!(response.expect_status(409)["code"], "session_cancelled");
}

#[tokio::test]
async fn booking_an_archived_activity_returns_409() {
    let fixture = SessionFixture::with_capacity(4).await;
    update_activity(
        &fixture.organizer,
        &fixture.activity,
        json!({ "status": "archived" }),
    )
    .await;

    let response = request_booking(&fixture.adventurer, &fixture.session, 1).await;

    assert_eq!(response.expect_status(409)["code"], "activity_archived");
}

#[tokio::test]
async fn booking_a_draft_returns_404() {
    let fixture = SessionFixture::with_capacity(4).await;
    let draft = create_draft(&fixture.organizer, json!({})).await;
    let session = create_session(&fixture.organizer, &draft, json!({})).await;

    request_booking(&fixture.adventurer, &session, 1)
        .await
        .expect_status(404);
}

#[tokio::test]
async fn booking_keeps_its_price_when_the_price_of_the_activity_changes() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(1).await;

    update_activity(
        &fixture.organizer,
        &fixture.activity,
        json!({ "pricePerPerson": "600" }),
    )
    .await;

    let details = fetch_booking(&fixture.adventurer, &booking).await;
    assert_eq!(
        details["pricePerPerson"],
        fixture.activity["pricePerPerson"]
    );
    assert_eq!(details["currency"], "NOK");
}

#[tokio::test]
async fn outdated_expected_price_returns_409_with_the_current_price() {
    let fixture = SessionFixture::with_capacity(4).await;

    let problem = book_at_price(&fixture, "400").await.expect_status(409);

    assert_eq!(problem["code"], "price_changed");
    assert_eq!(
        problem["pricePerPerson"],
        fixture.activity["pricePerPerson"]
    );
}

#[tokio::test]
async fn expected_price_is_compared_as_a_number() {
    let fixture = SessionFixture::with_capacity(4).await;

    book_at_price(&fixture, "450.000").await.expect_status(201);
}
