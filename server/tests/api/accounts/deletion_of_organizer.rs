use serde_json::{Value, json};

use super::delete_account;
use crate::builders::bookings::{complete_booking, create_booking, fetch_booking, request_booking};
use crate::builders::companies::follow_company;
use crate::builders::sessions::publish_session;
use crate::support::{TestApp, TestUser};

async fn start_with_session() -> (TestApp, TestUser, TestUser, Value) {
    let app = TestApp::start().await;
    let (adventurer, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    let session = publish_session(&organizer, json!({})).await;
    (app, adventurer, organizer, session)
}

#[tokio::test]
async fn future_booking_is_cancelled() {
    let (_app, adventurer, organizer, session) = start_with_session().await;
    let booking = create_booking(&adventurer, &session, 2).await;

    delete_account(&organizer).await;

    assert_eq!(
        fetch_booking(&adventurer, &booking).await["status"],
        "cancelled"
    );
}

#[tokio::test]
async fn booked_adventurer_is_notified_in_the_app_and_by_email() {
    let (app, adventurer, organizer, session) = start_with_session().await;
    create_booking(&adventurer, &session, 2).await;

    delete_account(&organizer).await;
    app.drain_outbox().await;

    let notifications = adventurer.get("/notifications").await.expect_items();
    assert_eq!(notifications[0]["kind"], "session_cancelled");
    assert_eq!(app.mailer.get_messages()[0].to, adventurer.email);
}

#[tokio::test]
async fn activity_is_hidden_and_cannot_be_booked() {
    let (_app, adventurer, organizer, session) = start_with_session().await;

    delete_account(&organizer).await;

    let activity_path = format!("/activities/{}", session["activityId"].as_str().unwrap());
    adventurer.get(&activity_path).await.expect_status(404);
    request_booking(&adventurer, &session, 1)
        .await
        .expect_status(409);
}

#[tokio::test]
async fn past_booking_stays_readable() {
    let (app, adventurer, organizer, session) = start_with_session().await;
    let booking = complete_booking(&app, &adventurer, &session).await;

    delete_account(&organizer).await;

    let details = fetch_booking(&adventurer, &booking).await;
    assert_eq!(details["status"], "completed");
    assert_eq!(details["company"]["name"], "Ridge Trails Co");
}

#[tokio::test]
async fn company_leaves_the_lists_of_its_followers() {
    let (_app, adventurer, organizer, _) = start_with_session().await;
    follow_company(&adventurer, &organizer).await;

    delete_account(&organizer).await;

    assert!(adventurer.get("/follows").await.expect_items().is_empty());
}
