use super::fixture::SessionFixture;
use crate::builders::bookings::request_cancellation;
use crate::builders::sessions::backdate_session;

#[tokio::test]
async fn cancelling_frees_the_places() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(3).await;

    let response = request_cancellation(&fixture.adventurer, &booking).await;

    assert_eq!(response.expect_status(200)["status"], "cancelled");
    assert_eq!(fixture.fetch_booked_count().await, 0);
}

#[tokio::test]
async fn cancelling_notifies_the_adventurer() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(1).await;

    request_cancellation(&fixture.adventurer, &booking)
        .await
        .expect_status(200);

    let day = fixture.format_session_day();
    assert_eq!(
        fixture.fetch_notification_bodies("booking_cancelled").await,
        [format!("Dawn Ridge Hike, {day}, 09:00, 1 place")]
    );
}

#[tokio::test]
async fn repeated_cancellation_leaves_a_newer_booking_of_the_session() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(3).await;
    request_cancellation(&fixture.adventurer, &booking)
        .await
        .expect_status(200);
    fixture.create_booking(2).await;

    request_cancellation(&fixture.adventurer, &booking)
        .await
        .expect_status(200);

    assert_eq!(fixture.fetch_booked_count().await, 2);
}

#[tokio::test]
async fn cancelling_after_the_start_returns_409_without_the_completion_job() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(1).await;
    backdate_session(&fixture.app, &fixture.session, 1).await;

    let response = request_cancellation(&fixture.adventurer, &booking).await;

    assert_eq!(response.expect_status(409)["code"], "session_started");
}
