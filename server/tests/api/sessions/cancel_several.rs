use serde_json::json;

use crate::bookings::fixture::SessionFixture;
use crate::builders::bookings::create_booking;
use crate::builders::sessions::{
    backdate_session, list_session_values, publish_session, request_bulk_cancellation,
};

#[tokio::test]
async fn only_the_selected_sessions_are_cancelled() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.add_session(7, "12:00").await;
    let selection = [&fixture.session, &fixture.add_session(7, "15:00").await];

    let response = request_bulk_cancellation(&fixture.organizer, &selection, "Storms.").await;

    assert_eq!(response.expect_items().len(), 2);
    assert_eq!(
        list_session_values(&fixture.organizer, "status").await,
        ["cancelled", "scheduled", "cancelled"]
    );
}

#[tokio::test]
async fn each_booked_adventurer_is_told_their_session_and_the_reason() {
    let fixture = SessionFixture::with_capacity(4).await;
    let afternoon = fixture.add_session(7, "15:00").await;
    fixture.create_other_booking(1).await;
    create_booking(&fixture.adventurer, &afternoon, 2).await;

    request_bulk_cancellation(
        &fixture.organizer,
        &[&fixture.session, &afternoon],
        "Storms.",
    )
    .await;

    let mut bodies = fixture.fetch_notification_bodies("session_cancelled").await;
    bodies.sort();
    let day = fixture.format_session_day();
    let expected =
        ["09:00", "15:00"].map(|time| format!("Dawn Ridge Hike, {day}, {time}. “Storms.”"));
    assert_eq!(bodies, expected);
}

#[tokio::test]
async fn retry_keeps_the_first_reason() {
    let fixture = SessionFixture::with_capacity(4).await;
    request_bulk_cancellation(&fixture.organizer, &[&fixture.session], "Storms.").await;

    let retry = request_bulk_cancellation(&fixture.organizer, &[&fixture.session], "Fog.").await;

    assert_eq!(retry.expect_items()[0]["cancellationReason"], "Storms.");
}

#[tokio::test]
async fn session_that_is_listed_twice_is_cancelled_once() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(1).await;

    request_bulk_cancellation(&fixture.organizer, &[&fixture.session; 2], "Storms.").await;

    assert_eq!(
        fixture
            .fetch_notification_bodies("session_cancelled")
            .await
            .len(),
        1
    );
}

#[tokio::test]
async fn one_ended_session_returns_409_and_cancels_nothing() {
    let fixture = SessionFixture::with_capacity(4).await;
    let ended = fixture.add_session(7, "15:00").await;
    backdate_session(&fixture.app, &ended, 24 * 60).await;

    let response =
        request_bulk_cancellation(&fixture.organizer, &[&fixture.session, &ended], "").await;

    assert_eq!(response.expect_status(409)["code"], "session_ended");
    assert!(
        !list_session_values(&fixture.organizer, "status")
            .await
            .contains(&json!("cancelled"))
    );
}

#[tokio::test]
async fn one_session_of_another_company_returns_404_and_cancels_nothing() {
    let fixture = SessionFixture::with_capacity(4).await;
    let other_organizer = fixture.app.register_organizer().await;
    let selection = [
        &fixture.session,
        &publish_session(&other_organizer, json!({})).await,
    ];

    let response = request_bulk_cancellation(&fixture.organizer, &selection, "").await;

    response.expect_status(404);
    for organizer in [&fixture.organizer, &other_organizer] {
        assert_eq!(
            list_session_values(organizer, "status").await,
            ["scheduled"]
        );
    }
}

#[tokio::test]
async fn empty_selection_returns_422() {
    let fixture = SessionFixture::with_capacity(4).await;

    let response = request_bulk_cancellation(&fixture.organizer, &[], "").await;

    assert_eq!(
        response.expect_field_error("sessionIds"),
        "Choose 1 to 400."
    );
}
