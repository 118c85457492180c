use serde_json::json;

use super::publish_with_session;
use crate::support::TestApp;

/// Publishes an activity at `meeting_point`, and returns the distances of a search from `center`.
async fn search_distances_km(center: (f64, f64), meeting_point: (f64, f64)) -> Vec<String> {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let (lat, lng) = meeting_point;
    publish_with_session(&organizer, json!({ "lat": lat, "lng": lng })).await;

    let path = format!("/activities?lat={}&lng={}", center.0, center.1);
    let results = organizer.get(&path).await.expect_items();
    results
        .iter()
        .map(|result| format!("{:.1}", result["distanceKm"].as_f64().unwrap()))
        .collect()
}

#[tokio::test]
async fn search_reaches_east_across_the_antimeridian() {
    assert_eq!(
        search_distances_km((-16.8, 179.95), (-16.8, -179.95)).await,
        ["10.6"]
    );
}

#[tokio::test]
async fn search_reaches_west_across_the_antimeridian() {
    assert_eq!(
        search_distances_km((-16.8, -179.95), (-16.8, 179.95)).await,
        ["10.6"]
    );
}

#[tokio::test]
async fn tiny_coordinate_difference_does_not_underflow() {
    assert_eq!(
        search_distances_km((1e-200, 1e-200), (0.0, 0.0)).await,
        ["0.0"]
    );
}

#[tokio::test]
async fn activity_on_the_antimeridian_is_listed_once() {
    assert_eq!(
        search_distances_km((-16.8, -180.0), (-16.8, 180.0)).await,
        ["0.0"]
    );
}

#[tokio::test]
async fn search_reaches_across_the_pole() {
    assert_eq!(
        search_distances_km((89.95, 10.0), (89.95, -170.0)).await,
        ["11.1"]
    );
}

#[tokio::test]
async fn search_can_be_centered_on_the_pole() {
    assert_eq!(
        search_distances_km((-90.0, 0.0), (-89.9, 120.0)).await,
        ["11.1"]
    );
}

#[tokio::test]
async fn search_near_the_pole_spans_many_degrees_of_longitude() {
    assert_eq!(
        search_distances_km((89.7, 0.0), (89.8, 47.0)).await,
        ["24.4"]
    );
}
