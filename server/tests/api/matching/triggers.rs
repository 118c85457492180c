use serde_json::json;

use super::{count_matches, patch_record};
use crate::builders::availability::{
    add_test_session, build_test_schedule, create_demand, get_test_date, get_test_demand_key,
    publish_matching_activity, register_free_adventurer,
};
use crate::support::TestApp;

#[tokio::test]
async fn publishing_notifies_a_matching_window_with_date_and_distance() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let adventurer = register_free_adventurer(&app, json!({})).await;

    let activity = publish_matching_activity(&organizer, json!({})).await;

    let notifications = adventurer.get("/notifications").await.expect_items();
    let date = get_test_date(5).format("%a %-d %b");
    assert_eq!(notifications[0]["kind"], "availability_match");
    assert_eq!(notifications[0]["targetId"], activity["id"]);
    assert_eq!(
        notifications[0]["body"],
        format!("Fjord Kayak Run, {date}, 9 km from Bergen")
    );
}

#[tokio::test]
async fn another_type_distance_or_date_and_a_draft_notify_nobody() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let adventurer = register_free_adventurer(&app, json!({})).await;

    for mismatch in [
        json!({ "type": "hiking" }),
        json!({ "lat": 60.62 }),
        json!({ "firstSession": build_test_schedule(4) }),
        json!({ "status": "draft" }),
    ] {
        publish_matching_activity(&organizer, mismatch).await;
    }

    assert_eq!(count_matches(&adventurer).await, 0);
}

#[tokio::test]
async fn adding_a_session_notifies() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let adventurer = register_free_adventurer(&app, json!({})).await;
    let activity = publish_matching_activity(&organizer, json!({ "firstSession": null })).await;

    add_test_session(&organizer, &activity, 6).await;

    assert_eq!(count_matches(&adventurer).await, 1);
}

#[tokio::test]
async fn moving_a_session_into_the_window_notifies() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let adventurer = register_free_adventurer(&app, json!({})).await;
    let activity = publish_matching_activity(&organizer, json!({ "firstSession": null })).await;
    let session = add_test_session(&organizer, &activity, 1).await;

    patch_record(&organizer, "sessions", &session, build_test_schedule(5)).await;

    assert_eq!(count_matches(&adventurer).await, 1);
}

#[tokio::test]
async fn moving_a_booked_session_is_no_match_for_its_participant() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let adventurer = register_free_adventurer(&app, json!({})).await;
    let activity = publish_matching_activity(&organizer, json!({ "firstSession": null })).await;
    let session = add_test_session(&organizer, &activity, 1).await;
    let booking = json!({ "sessionId": session["id"], "participants": 1 });
    adventurer
        .post("/bookings", booking)
        .await
        .expect_status(201);

    patch_record(&organizer, "sessions", &session, build_test_schedule(5)).await;

    assert_eq!(count_matches(&adventurer).await, 0);
}

#[tokio::test]
async fn moving_the_meeting_point_into_the_radius_notifies() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let adventurer = register_free_adventurer(&app, json!({})).await;
    let activity = publish_matching_activity(&organizer, json!({ "lat": 60.9 })).await;

    patch_record(
        &organizer,
        "activities",
        &activity,
        json!({ "lat": 60.4, "lng": 5.32 }),
    )
    .await;

    assert_eq!(count_matches(&adventurer).await, 1);
}

#[tokio::test]
async fn window_matches_across_the_antimeridian() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let adventurer = register_free_adventurer(&app, json!({ "lat": -16.8, "lng": 179.95 })).await;

    publish_matching_activity(&organizer, json!({ "lat": -16.8, "lng": -179.95 })).await;

    assert_eq!(count_matches(&adventurer).await, 1);
}

#[tokio::test]
async fn proposal_notifies_everyone_counted_in_its_cell_and_nobody_else() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let counted = create_demand(&app, 3, json!({ "radiusKm": 5 })).await;
    let in_next_area = register_free_adventurer(&app, json!({ "lng": 5.2, "radiusKm": 5 })).await;

    let outside_radius_and_dates = json!({
        "demandKey": get_test_demand_key(), "firstSession": build_test_schedule(1),
    });
    publish_matching_activity(&organizer, outside_radius_and_dates).await;

    for adventurer in &counted {
        assert_eq!(count_matches(adventurer).await, 1);
    }
    assert_eq!(count_matches(&in_next_area).await, 0);
}
