use std::collections::HashSet;

use serde_json::{Value, json};

use super::list_all_cells;
use crate::builders::availability::{
    create_demand, get_test_date, get_test_demand_key, publish_matching_activity,
};
use crate::support::{TestApp, TestUser};

async fn list_field(organizer: &TestUser, path: &str, field: &str) -> Value {
    let items = organizer.get(path).await.expect_items();
    items.iter().map(|item| item[field].clone()).collect()
}

#[tokio::test]
async fn nearby_uncovered_and_large_cells_come_first() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(
        &app,
        6,
        json!({ "types": ["skiing"], "lat": 45.92, "lng": 6.87 }),
    )
    .await;
    create_demand(&app, 5, json!({ "types": ["kayaking"] })).await;
    create_demand(&app, 4, json!({ "types": ["cycling"] })).await;
    create_demand(&app, 3, json!({ "types": ["hiking"] })).await;
    publish_matching_activity(&organizer, json!({})).await;

    let types = list_field(&organizer, "/demand", "type").await;

    assert_eq!(types, json!(["cycling", "hiking", "kayaking", "skiing"]));
}

#[tokio::test]
async fn distance_is_from_the_nearest_activity_of_the_company() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 3, json!({})).await;
    for lat in [61.5, 60.6] {
        publish_matching_activity(&organizer, json!({ "lat": lat, "lng": 5.5 })).await;
    }

    let cells = organizer.get("/demand").await.expect_items();

    assert_eq!(cells[0]["distanceKm"].as_f64().unwrap().round(), 11.0);
}

#[tokio::test]
async fn company_without_activities_can_measure_from_a_point() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 3, json!({})).await;

    let without_point = organizer.get("/demand").await.expect_status(200);
    let with_point = organizer
        .get("/demand?lat=60.5&lng=5.5")
        .await
        .expect_status(200);

    assert_eq!(without_point["hasOrigin"], false);
    assert_eq!(without_point["items"][0]["distanceKm"], Value::Null);
    assert_eq!(with_point["items"][0]["distanceKm"], 0.0);
}

#[tokio::test]
async fn filters_select_whole_cells() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let two_weeks = json!({ "endDate": get_test_date(7), "types": ["hiking", "kayaking"] });
    create_demand(&app, 3, two_weeks).await;
    // Nobody is free on this Tuesday, and the cell of its week is returned all the same.
    let filter = format!("type=kayaking&from={0}&to={0}", get_test_date(1));

    for origin in ["", "&lat=60.5&lng=5.5"] {
        let keys = list_field(&organizer, &format!("/demand?{filter}{origin}"), "key").await;

        assert_eq!(keys, json!([get_test_demand_key()]));
    }
}

#[tokio::test]
async fn pages_hold_every_nearby_and_distant_cell_once() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    for lat in [60.39, 45.92] {
        let types = ["hiking", "kayaking", "cycling"];
        let twenty_weeks = json!({ "endDate": get_test_date(139), "types": types, "lat": lat });
        create_demand(&app, 3, twenty_weeks).await;
    }

    let cells = list_all_cells(&organizer, "lat=60.5&lng=5.5").await;

    let keys: HashSet<&Value> = cells.iter().map(|cell| &cell["key"]).collect();
    assert_eq!((cells.len(), keys.len()), (120, 120));
    assert!(cells[..60].iter().all(|cell| cell["isNearby"] == true));
}

#[tokio::test]
async fn weeks_total_the_uncovered_nearby_cells() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(
        &app,
        3,
        json!({ "types": ["hiking", "cycling", "kayaking"] }),
    )
    .await;
    create_demand(&app, 2, json!({ "types": ["skiing"] })).await;
    create_demand(&app, 3, json!({ "lat": 45.92 })).await;
    publish_matching_activity(&organizer, json!({})).await;

    let weeks = organizer.get("/demand/weeks").await.expect_items();

    assert_eq!(
        weeks,
        [json!({ "weekStart": get_test_date(0), "adventurerCount": 6 })]
    );
}

#[tokio::test]
async fn hidden_key_and_unknown_key_get_the_same_answer() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 2, json!({})).await;

    let hidden = organizer
        .get(&format!("/demand/{}", get_test_demand_key()))
        .await;
    let unknown = organizer.get("/demand/unknown").await;

    assert_eq!(hidden.expect_status(404), unknown.expect_status(404));
}

#[tokio::test]
async fn latitude_without_longitude_is_refused() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;

    organizer
        .get("/demand?lat=60")
        .await
        .expect_field_error("lat");
}
