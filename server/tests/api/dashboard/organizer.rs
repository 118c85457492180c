use serde_json::json;

use super::fetch_dashboard;
use crate::builders::activities::{create_draft, publish_activity, update_activity};
use crate::builders::availability::{create_demand, publish_matching_activity};
use crate::builders::bookings::{complete_booking, create_booking, request_cancellation};
use crate::builders::reviews::create_review;
use crate::builders::sessions::{format_local_start, publish_session};
use crate::support::TestApp;

#[tokio::test]
async fn new_company_has_taken_none_of_its_first_steps() {
    let app = TestApp::start().await;

    let dashboard = fetch_dashboard(&app.register_new_organizer().await).await;

    let expected = json!({
        "isSetUp": false, "hasPublishedActivity": false, "hasSession": false, "hasBooking": false,
    });
    assert_eq!(dashboard["firstSteps"], expected);
}

#[tokio::test]
async fn published_activity_without_a_session_leaves_two_first_steps() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;

    publish_activity(&organizer, json!({})).await;

    let expected = json!({
        "isSetUp": true, "hasPublishedActivity": true, "hasSession": false, "hasBooking": false,
    });
    assert_eq!(fetch_dashboard(&organizer).await["firstSteps"], expected);
}

#[tokio::test]
async fn archived_draft_does_not_count_as_published() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let draft = create_draft(&organizer, json!({})).await;

    update_activity(&organizer, &draft, json!({ "status": "archived" })).await;

    let dashboard = fetch_dashboard(&organizer).await;
    assert_eq!(dashboard["firstSteps"]["hasPublishedActivity"], false);
}

#[tokio::test]
async fn upcoming_count_holds_the_bookings_of_the_next_7_days() {
    let app = TestApp::start().await;
    let (adventurer, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    complete_booking(
        &app,
        &adventurer,
        &publish_session(&organizer, json!({})).await,
    )
    .await;
    for day_offset in [2, 6, 9] {
        let schedule = json!({ "localStart": format_local_start(day_offset, "09:00") });
        create_booking(&adventurer, &publish_session(&organizer, schedule).await, 3).await;
    }

    assert_eq!(fetch_dashboard(&organizer).await["upcomingBookingCount"], 2);
}

#[tokio::test]
async fn newest_booking_comes_first_with_its_name_and_session() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let session = publish_session(&organizer, json!({})).await;
    create_booking(&app.register_adventurer().await, &session, 1).await;
    let maya = app
        .register_user(json!({ "displayName": "Maya Keller" }))
        .await;
    create_booking(&maya, &session, 2).await;

    let newest = &fetch_dashboard(&organizer).await["newestBookings"][0];

    assert_eq!(newest["displayName"], "Maya Keller");
    assert_eq!(newest["participants"], 2);
    assert_eq!(newest["activityTitle"], "Dawn Ridge Hike");
    assert_eq!(newest["localStart"], session["localStart"]);
}

#[tokio::test]
async fn cancelled_booking_is_left_out() {
    let app = TestApp::start().await;
    let (adventurer, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    let schedule = json!({ "localStart": format_local_start(2, "09:00") });
    let booking =
        create_booking(&adventurer, &publish_session(&organizer, schedule).await, 1).await;
    request_cancellation(&adventurer, &booking)
        .await
        .expect_status(200);

    let dashboard = fetch_dashboard(&organizer).await;

    assert_eq!(dashboard["upcomingBookingCount"], 0);
    assert_eq!(dashboard["newestBookings"], json!([]));
}

#[tokio::test]
async fn review_appears_only_on_the_dashboard_of_its_company() {
    let app = TestApp::start().await;
    let (adventurer, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    let session = publish_session(&organizer, json!({})).await;
    let booking = complete_booking(&app, &adventurer, &session).await;

    let review = create_review(&adventurer, &booking, 4).await;

    let other_organizer = app.register_organizer().await;
    assert_eq!(
        fetch_dashboard(&organizer).await["newReviews"],
        json!([review])
    );
    assert_eq!(
        fetch_dashboard(&other_organizer).await["newReviews"],
        json!([])
    );
}

#[tokio::test]
async fn nearby_demand_is_open_until_a_session_covers_it() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    publish_activity(&organizer, json!({})).await;
    create_demand(&app, 3, json!({})).await;
    assert_eq!(fetch_dashboard(&organizer).await["openDemandCount"], 1);

    publish_matching_activity(&organizer, json!({})).await;

    assert_eq!(fetch_dashboard(&organizer).await["openDemandCount"], 0);
}
