use serde_json::{Value, json};

use crate::builders::availability::{
    add_test_session, build_test_schedule, create_demand, get_test_date, get_test_demand_key,
    publish_matching_activity,
};
use crate::support::{TestApp, TestUser};

async fn get_cell(organizer: &TestUser) -> Value {
    let path = format!("/demand/{}", get_test_demand_key());
    organizer.get(&path).await.expect_status(200)
}

#[tokio::test]
async fn cell_is_covered_for_every_company_straight_after_publishing() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 3, json!({})).await;
    let competitor = app.register_organizer().await;

    publish_matching_activity(&organizer, json!({})).await;

    let (own_view, other_view) = (get_cell(&organizer).await, get_cell(&competitor).await);
    assert_eq!(
        [&own_view["covered"], &own_view["coveredByOwnCompany"]],
        [true, true]
    );
    assert_eq!(
        [&other_view["covered"], &other_view["coveredByOwnCompany"]],
        [true, false]
    );
}

#[tokio::test]
async fn session_covers_a_cell_up_to_50_km_from_its_centre() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 3, json!({})).await;

    publish_matching_activity(&organizer, json!({ "lat": 60.955, "lng": 5.5 })).await;
    assert_eq!(get_cell(&organizer).await["covered"], false);

    publish_matching_activity(&organizer, json!({ "lat": 60.945, "lng": 5.5 })).await;
    assert_eq!(get_cell(&organizer).await["covered"], true);
}

#[tokio::test]
async fn another_type_another_week_or_a_draft_does_not_cover() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 3, json!({})).await;

    for mismatch in [
        json!({ "type": "hiking" }),
        json!({ "firstSession": build_test_schedule(7) }),
        json!({ "status": "draft" }),
    ] {
        publish_matching_activity(&organizer, mismatch).await;
    }

    assert_eq!(get_cell(&organizer).await["covered"], false);
}

#[tokio::test]
async fn cancelled_session_does_not_cover() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 3, json!({})).await;
    let activity = publish_matching_activity(&organizer, json!({ "firstSession": null })).await;
    let session = add_test_session(&organizer, &activity, 5).await;

    let path = format!("/sessions/{}/cancel", session["id"].as_str().unwrap());
    organizer.post(&path, json!({})).await.expect_status(200);

    assert_eq!(get_cell(&organizer).await["covered"], false);
}

#[tokio::test]
async fn session_belongs_to_the_week_of_its_own_time_zone() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 3, json!({})).await;
    // 00:30 on Monday in Bergen is still Sunday in UTC.
    let mut schedule = build_test_schedule(0);
    schedule["localStart"] = json!(format!("{}T00:30", get_test_date(0)));

    publish_matching_activity(&organizer, json!({ "firstSession": schedule })).await;

    assert_eq!(get_cell(&organizer).await["covered"], true);
}
