use serde_json::json;

use crate::bookings::fixture::SessionFixture;
use crate::builders::bookings::fetch_booking;
use crate::builders::sessions::{backdate_session, cancel_session, get_session_path};

#[tokio::test]
async fn cancelling_a_session_cancels_its_bookings() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(3).await;

    cancel_session(
        &fixture.organizer,
        &fixture.session,
        json!({ "reason": "Storms." }),
    )
    .await;

    let details = fetch_booking(&fixture.adventurer, &booking).await;
    assert_eq!(details["status"], "cancelled");
    assert_eq!(details["session"]["cancellationReason"], "Storms.");
    assert_eq!(details["session"]["booked"], 0);
}

#[tokio::test]
async fn each_booked_adventurer_is_notified_with_the_reason() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(2).await;
    fixture.create_other_booking(1).await;

    cancel_session(
        &fixture.organizer,
        &fixture.session,
        json!({ "reason": "Storms." }),
    )
    .await;

    let expected = format!(
        "Dawn Ridge Hike, {}, 09:00. “Storms.”",
        fixture.format_session_day()
    );
    assert_eq!(
        fixture.fetch_notification_bodies("session_cancelled").await,
        [expected.as_str(); 2]
    );
}

#[tokio::test]
async fn blank_reason_is_stored_as_no_reason() {
    let fixture = SessionFixture::with_capacity(4).await;

    let session = cancel_session(
        &fixture.organizer,
        &fixture.session,
        json!({ "reason": " " }),
    )
    .await;

    assert_eq!(session["cancellationReason"], json!(null));
}

#[tokio::test]
async fn repeated_cancellation_changes_nothing() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(1).await;
    let first = cancel_session(
        &fixture.organizer,
        &fixture.session,
        json!({ "reason": "Storms." }),
    )
    .await;

    let second = cancel_session(&fixture.organizer, &fixture.session, json!({})).await;

    assert_eq!(second, first);
    assert_eq!(
        fixture
            .fetch_notification_bodies("session_cancelled")
            .await
            .len(),
        1
    );
}

#[tokio::test]
async fn session_in_progress_can_be_cancelled() {
    let fixture = SessionFixture::with_capacity(4).await;
    backdate_session(&fixture.app, &fixture.session, 10).await;

    let session = cancel_session(&fixture.organizer, &fixture.session, json!({})).await;

    assert_eq!(session["status"], "cancelled");
}

#[tokio::test]
async fn cancelling_an_ended_session_returns_409_without_the_completion_job() {
    let fixture = SessionFixture::with_capacity(4).await;
    backdate_session(&fixture.app, &fixture.session, 241).await;

    let path = format!("{}/cancel", get_session_path(&fixture.session));
    let response = fixture.organizer.post(&path, json!({})).await;

    assert_eq!(response.expect_status(409)["code"], "session_ended");
}
