use futures::future::{join, join_all};
use serde_json::json;

use super::fixture::SessionFixture;
use crate::builders::bookings::{get_booking_path, request_booking, request_cancellation};
use crate::support::{TestResponse, wait_until_blocked};

/// Commits `sql` after the booking has read the session, and before it takes its place.
async fn book_during_transaction(fixture: &SessionFixture, sql: &'static str) -> TestResponse {
    let mut transaction = fixture.app.pool.begin().await.unwrap();
    sqlx::query(sql).execute(&mut *transaction).await.unwrap();
    let commit = async {
        wait_until_blocked(&fixture.app, 1).await;
        transaction.commit().await.unwrap();
    };
    join(
        request_booking(&fixture.adventurer, &fixture.session, 1),
        commit,
    )
    .await
    .0
}

#[tokio::test]
async fn exactly_5_of_50_racing_clients_get_the_5_places() {
    let fixture = SessionFixture::with_capacity(5).await;
    let adventurers = join_all((0..50).map(|_| fixture.app.register_adventurer())).await;

    let requests = adventurers
        .iter()
        .map(|adventurer| request_booking(adventurer, &fixture.session, 1));
    let responses = join_all(requests).await;

    let (accepted, refused): (Vec<_>, Vec<_>) = responses
        .into_iter()
        .partition(|response| response.status == 201);
    assert_eq!(accepted.len(), 5);
    for response in refused {
        assert_eq!(
            response.expect_status(409)["detail"],
            "This session just filled up"
        );
    }
    assert_eq!(fixture.fetch_booked_count().await, 5);
}

#[tokio::test]
async fn rolled_back_booking_leaves_no_notification_and_no_outbox_row() {
    let fixture = SessionFixture::with_capacity(1).await;

    let response = book_during_transaction(&fixture, "UPDATE sessions SET booked = capacity").await;

    assert_eq!(response.expect_status(409)["code"], "session_full");
    assert!(
        fixture
            .fetch_notification_bodies("booking_confirmed")
            .await
            .is_empty()
    );
    assert_eq!(fixture.count_outbox_rows().await, 0);
}

#[tokio::test]
async fn booking_that_races_the_cancellation_of_its_session_returns_409() {
    let fixture = SessionFixture::with_capacity(4).await;

    let response =
        book_during_transaction(&fixture, "UPDATE sessions SET status = 'cancelled'").await;

    assert_eq!(response.expect_status(409)["code"], "session_cancelled");
}

#[tokio::test]
async fn booking_that_races_a_new_start_returns_409() {
    let fixture = SessionFixture::with_capacity(4).await;

    let sql = "UPDATE sessions SET starts_at = starts_at + interval '1 hour'";
    let response = book_during_transaction(&fixture, sql).await;

    assert_eq!(response.expect_status(409)["code"], "session_changed");
}

#[tokio::test]
async fn booking_that_races_the_deletion_of_its_account_returns_401() {
    let fixture = SessionFixture::with_capacity(4).await;

    let sql = "UPDATE users SET deleted_at = now(), email = NULL, password_hash = NULL
                      WHERE role = 'adventurer'";
    let response = book_during_transaction(&fixture, sql).await;

    response.expect_status(401);
    assert_eq!(fixture.fetch_booked_count().await, 0);
}

#[tokio::test]
async fn booking_ends_a_waitlist_entry_that_was_committed_while_it_waited() {
    let fixture = SessionFixture::with_capacity(4).await;

    let sql = "INSERT INTO waitlist_entries (session_id, user_id, participants)
                    SELECT sessions.id, users.id, 4 FROM sessions, users
                    WHERE role = 'adventurer' FOR NO KEY UPDATE";
    book_during_transaction(&fixture, sql)
        .await
        .expect_status(201);

    let entries = fixture.adventurer.get("/waitlist").await.expect_items();
    assert!(entries.is_empty());
}

#[tokio::test]
async fn simultaneous_requests_without_a_key_book_once() {
    let fixture = SessionFixture::with_capacity(20).await;

    let requests = (0..8).map(|_| request_booking(&fixture.adventurer, &fixture.session, 1));
    let responses = join_all(requests).await;

    for response in responses
        .into_iter()
        .filter(|response| response.status != 201)
    {
        assert_eq!(response.expect_status(409)["code"], "already_booked");
    }
    assert_eq!(fixture.fetch_booked_count().await, 1);
}

#[tokio::test]
async fn simultaneous_cancellations_free_the_places_once() {
    let fixture = SessionFixture::with_capacity(8).await;
    fixture.create_other_booking(5).await;
    let booking = fixture.create_booking(2).await;

    let requests = (0..8).map(|_| request_cancellation(&fixture.adventurer, &booking));
    let responses = join_all(requests).await;

    assert!(responses.iter().all(|response| response.status == 200));
    assert_eq!(fixture.fetch_booked_count().await, 5);
    assert_eq!(
        fixture
            .fetch_notification_bodies("booking_cancelled")
            .await
            .len(),
        1
    );
}

#[tokio::test]
async fn larger_party_and_new_booking_cannot_both_take_the_last_place() {
    let fixture = SessionFixture::with_capacity(2).await;
    let path = get_booking_path(&fixture.create_booking(1).await);
    let other_adventurer = fixture.app.register_adventurer().await;

    let (change, booking) = join(
        fixture
            .adventurer
            .patch(&path, json!({ "participants": 2 })),
        request_booking(&other_adventurer, &fixture.session, 1),
    )
    .await;

    assert!(matches!(
        (change.status, booking.status),
        (200, 409) | (409, 201)
    ));
    assert_eq!(fixture.fetch_booked_count().await, 2);
}
