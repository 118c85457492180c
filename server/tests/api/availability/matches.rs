use serde_json::{Value, json};

use crate::builders::availability::{
    add_test_session, build_test_schedule, create_demand, create_window, get_test_demand_key,
    get_window_path, publish_matching_activity,
};
use crate::support::{TestApp, TestUser};

async fn list_matches(adventurer: &TestUser, window: &Value) -> Vec<Value> {
    let path = format!("{}/sessions", get_window_path(window));
    adventurer.get(&path).await.expect_items()
}

#[tokio::test]
async fn window_lists_the_sessions_that_fit_its_type_radius_and_dates() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let organizer = app.register_organizer().await;
    let window = create_window(&adventurer, json!({})).await;
    let activity = publish_matching_activity(&organizer, json!({})).await;
    for mismatch in [
        json!({ "type": "hiking" }),
        json!({ "lat": 60.62 }),
        json!({ "firstSession": build_test_schedule(7) }),
        json!({ "status": "draft" }),
    ] {
        publish_matching_activity(&organizer, mismatch).await;
    }

    let matches = list_matches(&adventurer, &window).await;

    assert_eq!(matches.len(), 1);
    assert_eq!(matches[0]["activity"]["id"], activity["id"]);
    assert_eq!(
        matches[0]["localStart"],
        build_test_schedule(5)["localStart"]
    );
    assert_eq!(matches[0]["isResponse"], false);
}

#[tokio::test]
async fn window_counts_activities_not_sessions() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let organizer = app.register_organizer().await;
    let window = create_window(&adventurer, json!({})).await;
    let activity = publish_matching_activity(&organizer, json!({})).await;
    add_test_session(&organizer, &activity, 6).await;

    let windows = adventurer.get("/availability").await.expect_items();

    assert_eq!(windows[0]["matchingActivityCount"], 1);
    assert_eq!(list_matches(&adventurer, &window).await.len(), 2);
}

#[tokio::test]
async fn full_session_is_not_listed() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let organizer = app.register_organizer().await;
    let window = create_window(&adventurer, json!({})).await;
    publish_matching_activity(&organizer, json!({})).await;
    let session_id = &list_matches(&adventurer, &window).await[0]["id"];

    let booking = json!({ "sessionId": session_id, "participants": 8 });
    app.register_adventurer()
        .await
        .post("/bookings", booking)
        .await
        .expect_status(201);

    assert!(list_matches(&adventurer, &window).await.is_empty());
}

#[tokio::test]
async fn response_to_the_cell_is_listed_and_marked_even_outside_the_radius() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let organizer = app.register_organizer().await;
    let window = create_window(&adventurer, json!({})).await;
    create_demand(&app, 2, json!({})).await;
    let response = json!({ "lat": 60.8, "demandKey": get_test_demand_key() });
    publish_matching_activity(&organizer, response).await;

    let matches = list_matches(&adventurer, &window).await;

    assert_eq!(matches.len(), 1);
    assert_eq!(matches[0]["isResponse"], true);
}
