use serde_json::json;
use wildweek_server::jobs::Job;

use super::WaitlistFixture;
use crate::bookings::fixture::SessionFixture;
use crate::builders::bookings::{create_booking, request_booking, request_cancellation};
use crate::builders::sessions::{backdate_session, cancel_session, fetch_session};
use crate::builders::waitlist::{get_entry_path, join_waitlist, request_waitlist_entry};

#[tokio::test]
async fn entry_is_listed_with_its_party_size_and_session() {
    let fixture = WaitlistFixture::with_party_size(2).await;

    let entries = fixture.fetch_entries().await;

    assert_eq!(entries[0]["participants"], 2);
    assert_eq!(entries[0]["session"]["id"], fixture.base.session["id"]);
}

#[tokio::test]
async fn joining_again_replaces_the_party_size() {
    let fixture = WaitlistFixture::with_party_size(2).await;

    let entry = join_waitlist(&fixture.waiting_adventurer, &fixture.base.session, 3).await;

    assert_eq!(entry["participants"], 3);
    assert_eq!(fixture.fetch_entries().await, [entry]);
}

#[tokio::test]
async fn party_that_fits_cannot_join() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_other_booking(2).await;

    let response = request_waitlist_entry(&fixture.adventurer, &fixture.session, 2).await;

    assert_eq!(response.expect_status(409)["code"], "places_available");
}

#[tokio::test]
async fn party_over_the_remaining_capacity_can_join() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_other_booking(2).await;

    let response = request_waitlist_entry(&fixture.adventurer, &fixture.session, 3).await;

    response.expect_status(201);
}

#[tokio::test]
async fn party_over_the_capacity_returns_422() {
    let fixture = SessionFixture::with_capacity(4).await;

    let response = request_waitlist_entry(&fixture.adventurer, &fixture.session, 5).await;

    assert_eq!(
        response.expect_field_error("participants"),
        "This session takes at most 4."
    );
}

#[tokio::test]
async fn booked_adventurer_cannot_join() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(4).await;

    let response = request_waitlist_entry(&fixture.adventurer, &fixture.session, 1).await;

    assert_eq!(response.expect_status(409)["code"], "already_booked");
}

#[tokio::test]
async fn leaving_ends_the_entry() {
    let fixture = WaitlistFixture::with_party_size(2).await;

    let path = get_entry_path(&fixture.entry);
    fixture
        .waiting_adventurer
        .delete(&path)
        .await
        .expect_status(204);
    fixture.cancel_booking().await;

    assert!(fixture.fetch_entries().await.is_empty());
    assert_eq!(fixture.count_opening_notifications().await, 0);
}

#[tokio::test]
async fn booking_ends_the_entry_even_if_it_is_cancelled_later() {
    let fixture = WaitlistFixture::with_party_size(2).await;
    fixture.resize_booking(3).await;

    let booking = create_booking(&fixture.waiting_adventurer, &fixture.base.session, 1).await;
    request_cancellation(&fixture.waiting_adventurer, &booking)
        .await
        .expect_status(200);
    fixture.cancel_booking().await;

    assert!(fixture.fetch_entries().await.is_empty());
    assert_eq!(fixture.count_opening_notifications().await, 0);
}

#[tokio::test]
async fn first_to_book_gets_the_places_and_the_entry_stays() {
    let fixture = WaitlistFixture::with_party_size(2).await;
    fixture.resize_booking(2).await;

    fixture.base.create_other_booking(2).await;

    request_booking(&fixture.waiting_adventurer, &fixture.base.session, 2)
        .await
        .expect_status(409);
    assert_eq!(fixture.fetch_entries().await.len(), 1);
}

#[tokio::test]
async fn cancelled_session_ends_the_entry_with_a_notification() {
    let fixture = WaitlistFixture::with_party_size(2).await;

    cancel_session(&fixture.base.organizer, &fixture.base.session, json!({})).await;

    let notifications = fixture
        .waiting_adventurer
        .get("/notifications")
        .await
        .expect_items();
    assert_eq!(notifications.len(), 1);
    assert_eq!(notifications[0]["kind"], "waitlist_cancelled");
    assert!(fixture.fetch_entries().await.is_empty());
}

#[tokio::test]
async fn completed_session_leaves_no_entry() {
    let WaitlistFixture { base, entry, .. } = WaitlistFixture::with_party_size(2).await;
    backdate_session(&base.app, &base.session, 24 * 60).await;

    base.app.run_job(Job::CompleteSessions).await;

    let entry_id = entry["id"].as_str().unwrap();
    assert!(base.app.find_tables_containing(entry_id).await.is_empty());
}

#[tokio::test]
async fn roster_counts_the_waiting_parties_and_places() {
    let WaitlistFixture { base, .. } = WaitlistFixture::with_party_size(2).await;
    join_waitlist(&base.app.register_adventurer().await, &base.session, 3).await;

    let session = fetch_session(&base.organizer, &base.session).await;

    assert_eq!(
        session["waitlist"],
        json!({ "partyCount": 2, "participantCount": 5 })
    );
}
