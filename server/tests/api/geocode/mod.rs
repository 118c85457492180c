use serde_json::json;

use crate::support::{TestApp, TestResponse};

async fn get_as_adventurer(path: &str) -> TestResponse {
    let app = TestApp::start().await;
    app.register_adventurer().await.get(path).await
}

#[tokio::test]
async fn search_result_names_its_region_and_country() {
    let towns = get_as_adventurer("/geocode?q=tromso").await.expect_items();

    let expected = json!({
        "name": "Tromsø",
        "lat": 69.6489,
        "lng": 18.9551,
        "region": "Troms",
        "country": "Norway",
        "countryCode": "NO",
    });
    assert_eq!(towns[0], expected);
}

#[tokio::test]
async fn search_returns_at_most_ten_towns() {
    let towns = get_as_adventurer("/geocode?q=san").await.expect_items();

    assert_eq!(towns.len(), 10);
}

#[tokio::test]
async fn unknown_name_returns_an_empty_list() {
    let towns = get_as_adventurer("/geocode?q=xqzzy").await.expect_items();

    assert!(towns.is_empty());
}

#[tokio::test]
async fn query_over_the_limit_returns_422() {
    let response = get_as_adventurer(&format!("/geocode?q={}", "a".repeat(101))).await;

    assert_eq!(
        response.expect_field_error("q"),
        "Use at most 100 characters."
    );
}

#[tokio::test]
async fn reverse_lookup_returns_the_nearest_town_with_its_distance() {
    let response = get_as_adventurer("/geocode/reverse?lat=60.6377&lng=6.4147").await;

    let town = response.expect_status(200);
    assert_eq!(town["name"], "Voss");
    assert_eq!(town["distanceKm"].as_f64().unwrap().round(), 1.0);
}

#[tokio::test]
async fn reverse_lookup_of_nan_returns_422() {
    let response = get_as_adventurer("/geocode/reverse?lat=NaN&lng=5").await;

    response.expect_field_error("lat");
}
