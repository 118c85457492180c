use serde_json::{Value, json};

use crate::builders::activities::{get_activity_path, publish_activity, update_activity};
use crate::builders::bookings::create_booking;
use crate::builders::sessions::{backdate_session, create_session, fetch_session};
use crate::support::TestApp;

fn build_move_to_tokyo() -> Value {
    json!({ "lat": 35.68, "lng": 139.69, "placeName": "Tokyo" })
}

#[tokio::test]
async fn upcoming_session_keeps_its_local_start_in_the_new_time_zone() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_activity(&organizer, json!({})).await;
    let session = create_session(&organizer, &activity, json!({})).await;

    update_activity(&organizer, &activity, build_move_to_tokyo()).await;

    let moved_session = fetch_session(&organizer, &session).await;
    assert_eq!(moved_session["timeZone"], "Asia/Tokyo");
    assert_eq!(moved_session["localStart"], session["localStart"]);
}

#[tokio::test]
async fn notification_names_the_new_time_zone() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let adventurer = app.register_adventurer().await;
    let activity = publish_activity(&organizer, json!({})).await;
    let session = create_session(&organizer, &activity, json!({})).await;
    create_booking(&adventurer, &session, 1).await;

    update_activity(&organizer, &activity, build_move_to_tokyo()).await;

    let notifications = adventurer.get("/notifications").await.expect_items();
    let body = notifications[0]["body"].as_str().unwrap();
    let expected = "09:00. Meet at Tokyo instead of Bergen. Times are now local to Asia/Tokyo.";
    assert!(body.ends_with(expected), "{body}");
}

#[tokio::test]
async fn move_that_puts_a_session_in_the_past_returns_409_and_saves_nothing() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_activity(&organizer, json!({})).await;
    let session = create_session(&organizer, &activity, json!({})).await;
    backdate_session(&app, &session, -60).await;
    let path = get_activity_path(&activity);

    let response = organizer.patch(&path, build_move_to_tokyo()).await;

    assert_eq!(response.expect_status(409)["code"], "session_start_invalid");
    assert_eq!(organizer.get(&path).await.expect_status(200), activity);
}

#[tokio::test]
async fn move_that_puts_a_session_in_a_skipped_hour_returns_409() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_activity(&organizer, build_move_to_tokyo()).await;
    // The last Sunday of March, when clocks in Paris go forward.
    let schedule = json!({ "localStart": "2037-03-29T02:30" });
    create_session(&organizer, &activity, schedule).await;
    let move_to_paris = json!({ "lat": 48.86, "lng": 2.35 });

    let response = organizer
        .patch(&get_activity_path(&activity), move_to_paris)
        .await;

    assert_eq!(response.expect_status(409)["code"], "session_start_invalid");
}
