use futures::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};

use super::fixture::SessionFixture;
use crate::builders::sessions::create_session;
use crate::support::{TestResponse, TestUser};

async fn book_with_key(adventurer: &TestUser, session: &Value, key: &str) -> TestResponse {
    let request = adventurer
        .build_request(Method::POST, "/bookings")
        .header("Idempotency-Key", key)
        .json(&json!({ "sessionId": session["id"], "participants": 2 }));
    TestResponse::receive(request).await
}

#[tokio::test]
async fn retry_returns_the_first_booking_although_the_session_is_full() {
    let fixture = SessionFixture::with_capacity(2).await;
    let first = book_with_key(&fixture.adventurer, &fixture.session, "key").await;

    let retry = book_with_key(&fixture.adventurer, &fixture.session, "key").await;

    assert_eq!(retry.expect_status(201), first.expect_status(201));
}

#[tokio::test]
async fn simultaneous_requests_with_one_key_book_once() {
    let fixture = SessionFixture::with_capacity(20).await;

    let requests = (0..8).map(|_| book_with_key(&fixture.adventurer, &fixture.session, "key"));
    let responses = join_all(requests).await;

    assert!(responses.iter().all(|response| response.status == 201));
    assert_eq!(fixture.fetch_booked_count().await, 2);
    assert_eq!(
        fixture
            .fetch_notification_bodies("booking_confirmed")
            .await
            .len(),
        1
    );
}

#[tokio::test]
async fn key_reused_for_another_session_returns_422() {
    let fixture = SessionFixture::with_capacity(4).await;
    let other_session = create_session(&fixture.organizer, &fixture.activity, json!({})).await;
    book_with_key(&fixture.adventurer, &fixture.session, "key")
        .await
        .expect_status(201);

    let response = book_with_key(&fixture.adventurer, &other_session, "key").await;

    assert_eq!(
        response.expect_field_error("Idempotency-Key"),
        "This key was already used to book another session."
    );
}

#[tokio::test]
async fn two_adventurers_can_use_the_same_key() {
    let fixture = SessionFixture::with_capacity(4).await;
    let other_adventurer = fixture.app.register_adventurer().await;
    book_with_key(&fixture.adventurer, &fixture.session, "key")
        .await
        .expect_status(201);

    let response = book_with_key(&other_adventurer, &fixture.session, "key").await;

    assert_eq!(
        response.expect_status(201)["userId"],
        json!(other_adventurer.id)
    );
}

#[tokio::test]
async fn key_longer_than_128_characters_returns_422() {
    let fixture = SessionFixture::with_capacity(4).await;

    let response = book_with_key(&fixture.adventurer, &fixture.session, &"k".repeat(129)).await;

    assert_eq!(
        response.expect_field_error("Idempotency-Key"),
        "Use 1 to 128 ASCII characters."
    );
}
