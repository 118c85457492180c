use serde_json::json;
use wildweek_server::jobs::Job;

use crate::bookings::fixture::SessionFixture;
use crate::builders::bookings::{complete_booking, fetch_booking, request_cancellation};
use crate::builders::sessions::{backdate_session, cancel_session, fetch_session};

async fn run_job_after_start(fixture: &SessionFixture, minute_count: i32) {
    backdate_session(&fixture.app, &fixture.session, minute_count).await;
    fixture.app.run_job(Job::CompleteSessions).await;
}

#[tokio::test]
async fn ended_session_is_completed_with_its_bookings() {
    let fixture = SessionFixture::with_capacity(4).await;

    let details = complete_booking(&fixture.app, &fixture.adventurer, &fixture.session).await;

    assert_eq!(details["status"], "completed");
    assert_eq!(details["session"]["status"], "completed");
}

#[tokio::test]
async fn session_in_progress_stays_scheduled() {
    let fixture = SessionFixture::with_capacity(4).await;

    run_job_after_start(&fixture, 230).await;

    assert_eq!(
        fetch_session(&fixture.organizer, &fixture.session).await["status"],
        "scheduled"
    );
}

#[tokio::test]
async fn cancelled_booking_stays_cancelled() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(1).await;
    request_cancellation(&fixture.adventurer, &booking)
        .await
        .expect_status(200);

    run_job_after_start(&fixture, 241).await;

    assert_eq!(
        fetch_booking(&fixture.adventurer, &booking).await["status"],
        "cancelled"
    );
}

#[tokio::test]
async fn cancelled_session_stays_cancelled() {
    let fixture = SessionFixture::with_capacity(4).await;
    cancel_session(&fixture.organizer, &fixture.session, json!({})).await;

    run_job_after_start(&fixture, 241).await;

    assert_eq!(
        fetch_session(&fixture.organizer, &fixture.session).await["status"],
        "cancelled"
    );
}
