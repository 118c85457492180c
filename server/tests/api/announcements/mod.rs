use serde_json::json;

use crate::accounts::delete_account;
use crate::bookings::fixture::SessionFixture;
use crate::builders::announcements::{request_announcement, send_announcement};
use crate::builders::bookings::{fetch_booking, request_cancellation};
use crate::builders::sessions::{backdate_session, cancel_session, fetch_session};
use crate::support::parse_uuid;

const TEXT: &str = "Meet at the upper car park";

#[tokio::test]
async fn each_participant_gets_one_notification() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(2).await;
    fixture.create_other_booking(1).await;

    send_announcement(&fixture.organizer, &fixture.session, TEXT).await;

    let day = fixture.format_session_day();
    let expected = format!("Dawn Ridge Hike, {day}, 09:00. “{TEXT}”");
    assert_eq!(
        fixture.fetch_notification_bodies("announcement").await,
        vec![expected; 2]
    );
}

#[tokio::test]
async fn announcement_is_also_emailed() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(1).await;

    send_announcement(&fixture.organizer, &fixture.session, TEXT).await;
    fixture.app.drain_outbox().await;

    assert!(fixture.app.mailer.get_messages()[0].body.contains(TEXT));
}

#[tokio::test]
async fn booking_and_roster_list_announcements_newest_first() {
    let fixture = SessionFixture::with_capacity(4).await;
    let first = send_announcement(&fixture.organizer, &fixture.session, TEXT).await;
    fixture.create_booking(1).await;
    let second = send_announcement(&fixture.organizer, &fixture.session, "Bring gloves").await;

    let bookings = fixture.adventurer.get("/bookings").await.expect_items();
    let session = fetch_session(&fixture.organizer, &fixture.session).await;

    assert_eq!(bookings[0]["announcements"], json!([second, first]));
    assert_eq!(session["announcements"], json!([second, first]));
}

#[tokio::test]
async fn cancelled_booking_receives_nothing() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(1).await;
    request_cancellation(&fixture.adventurer, &booking)
        .await
        .expect_status(200);

    send_announcement(&fixture.organizer, &fixture.session, TEXT).await;

    let details = fetch_booking(&fixture.adventurer, &booking).await;
    assert_eq!(details["announcements"], json!([]));
    assert!(
        fixture
            .fetch_notification_bodies("announcement")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn repeated_text_is_sent_once() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(1).await;

    let first = send_announcement(&fixture.organizer, &fixture.session, TEXT).await;
    let second = send_announcement(&fixture.organizer, &fixture.session, TEXT).await;

    assert_eq!(first, second);
    assert_eq!(
        fixture
            .fetch_notification_bodies("announcement")
            .await
            .len(),
        1
    );
}

#[tokio::test]
async fn text_that_is_repeated_an_hour_later_is_sent_again() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(1).await;
    send_announcement(&fixture.organizer, &fixture.session, TEXT).await;
    sqlx::query("UPDATE announcements SET created_at = now() - interval '1 hour'")
        .execute(&fixture.app.pool)
        .await
        .unwrap();

    send_announcement(&fixture.organizer, &fixture.session, TEXT).await;

    let bodies = fixture.fetch_notification_bodies("announcement").await;
    assert_eq!(bodies.len(), 2);
}

#[tokio::test]
async fn deleting_the_organizer_deletes_the_notifications_of_announcements() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(1).await;
    send_announcement(&fixture.organizer, &fixture.session, TEXT).await;

    delete_account(&fixture.organizer).await;

    let bodies = fixture.fetch_notification_bodies("announcement").await;
    assert_eq!(bodies, Vec::<String>::new());
}

#[tokio::test]
async fn sixth_announcement_in_an_hour_returns_429() {
    let fixture = SessionFixture::with_capacity(4).await;
    for number in 1..=5 {
        send_announcement(
            &fixture.organizer,
            &fixture.session,
            &format!("Update {number}"),
        )
        .await;
    }

    let response = request_announcement(&fixture.organizer, &fixture.session, TEXT).await;

    assert!(response.headers.contains_key("retry-after"));
    response.expect_status(429);
}

#[tokio::test]
async fn twenty_first_announcement_returns_409() {
    let fixture = SessionFixture::with_capacity(4).await;
    sqlx::query("INSERT INTO announcements (session_id, text) SELECT $1, generate_series(1, 20)")
        .bind(parse_uuid(&fixture.session["id"]))
        .execute(&fixture.app.pool)
        .await
        .unwrap();

    let response = request_announcement(&fixture.organizer, &fixture.session, TEXT).await;

    assert_eq!(
        response.expect_status(409)["code"],
        "too_many_announcements"
    );
}

#[tokio::test]
async fn blank_text_returns_422() {
    let fixture = SessionFixture::with_capacity(4).await;

    let response = request_announcement(&fixture.organizer, &fixture.session, "  ").await;

    assert_eq!(response.expect_field_error("text"), "This is required.");
}

#[tokio::test]
async fn session_takes_announcements_until_it_ends() {
    let fixture = SessionFixture::with_capacity(4).await;

    backdate_session(&fixture.app, &fixture.session, 1).await;
    send_announcement(
        &fixture.organizer,
        &fixture.session,
        "We leave in five minutes",
    )
    .await;

    backdate_session(&fixture.app, &fixture.session, 24 * 60).await;
    request_announcement(&fixture.organizer, &fixture.session, TEXT)
        .await
        .expect_status(409);
}

#[tokio::test]
async fn cancelled_session_returns_409() {
    let fixture = SessionFixture::with_capacity(4).await;
    cancel_session(&fixture.organizer, &fixture.session, json!({})).await;

    let response = request_announcement(&fixture.organizer, &fixture.session, TEXT).await;

    assert_eq!(response.expect_status(409)["code"], "session_cancelled");
}
