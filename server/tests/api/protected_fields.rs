//! Fields that only the server sets have no effect in a request body.

use serde_json::json;

use crate::builders::activities::{publish_activity, update_activity};
use crate::builders::availability::create_window;
use crate::builders::sessions::{get_session_path, publish_session};
use crate::support::TestApp;

#[tokio::test]
async fn new_booking_ignores_user_id_status_and_price() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let session = publish_session(&app.register_organizer().await, json!({})).await;
    let request = json!({
        "sessionId": session["id"],
        "participants": 1,
        "userId": app.register_adventurer().await.id,
        "status": "completed",
        "pricePerPerson": "0",
    });

    let response = adventurer.post("/bookings", request).await;

    let booking = response.expect_status(201);
    assert_eq!(booking["userId"], json!(adventurer.id));
    assert_eq!(booking["status"], "confirmed");
    assert_eq!(booking["pricePerPerson"], "450.00");
}

#[tokio::test]
async fn new_window_ignores_user_id() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let other_adventurer = app.register_adventurer().await;

    let window = create_window(&adventurer, json!({ "userId": other_adventurer.id })).await;

    assert_eq!(window["userId"], json!(adventurer.id));
}

#[tokio::test]
async fn session_update_ignores_booked_status_and_company_id() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let session = publish_session(&organizer, json!({})).await;
    let other_company_id = app.register_organizer().await.get_company_id();
    let changes = json!({ "booked": 3, "status": "completed", "companyId": other_company_id });

    let response = organizer.patch(&get_session_path(&session), changes).await;

    assert_eq!(response.expect_status(200), session);
}

#[tokio::test]
async fn activity_update_ignores_rating_currency_and_company_id() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_activity(&organizer, json!({})).await;
    let other_company_id = app.register_organizer().await.get_company_id();
    let changes = json!({ "ratingAvg": 5, "currency": "JPY", "companyId": other_company_id });

    let updated = update_activity(&organizer, &activity, changes).await;

    assert_eq!(updated, activity);
}
