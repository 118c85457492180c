use serde_json::{Value, json};

use super::{
    SEARCH_BERGEN, build_schedule, get_date_in, list_titles, publish_with_session, set_currency,
};
use crate::builders::activities::{build_activity_request, get_activity_path, publish_activity};
use crate::builders::uploads::upload_photo;
use crate::support::{TestApp, TestResponse, TestUser};

async fn post_activity(organizer: &TestUser, overrides: Value) -> TestResponse {
    organizer
        .post("/activities", build_activity_request(overrides))
        .await
}

async fn post_in_new_app(overrides: Value) -> TestResponse {
    let app = TestApp::start().await;
    post_activity(&app.register_organizer().await, overrides).await
}

#[tokio::test]
async fn created_activity_reads_back_the_same() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;

    let created = publish_activity(&organizer, json!({})).await;

    assert_eq!(created["title"], "Dawn Ridge Hike");
    assert_eq!(created["company"]["name"], "Ridge Trails Co");
    let response = organizer.get(&get_activity_path(&created)).await;
    assert_eq!(response.expect_status(200), created);
}

#[tokio::test]
async fn activity_without_a_status_is_a_draft() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let mut request = build_activity_request(json!({}));
    request.as_object_mut().unwrap().remove("status");

    let activity = organizer
        .post("/activities", request)
        .await
        .expect_status(201);

    assert_eq!(activity["status"], "draft");
}

#[tokio::test]
async fn company_id_in_the_body_is_ignored() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let other_company_id = app.register_organizer().await.get_company_id();

    let activity = publish_activity(&organizer, json!({ "companyId": other_company_id })).await;

    assert_eq!(activity["companyId"], json!(organizer.get_company_id()));
}

#[tokio::test]
async fn posting_before_company_set_up_returns_409() {
    let app = TestApp::start().await;
    let organizer = app.register_new_organizer().await;

    let problem = post_activity(&organizer, json!({}))
        .await
        .expect_status(409);

    assert_eq!(problem["code"], "company_not_set_up");
}

#[tokio::test]
async fn price_is_a_decimal_in_the_currency_of_the_company() {
    let activity = post_in_new_app(json!({ "pricePerPerson": 8.5 }))
        .await
        .expect_status(201);

    assert_eq!(activity["pricePerPerson"], "8.50");
    assert_eq!(activity["currency"], "NOK");
}

#[tokio::test]
async fn fraction_of_a_yen_returns_422() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    set_currency(&organizer, "JPY").await;

    let response = post_activity(&organizer, json!({ "pricePerPerson": "100.50" })).await;

    assert_eq!(
        response.expect_field_error("pricePerPerson"),
        "Prices in JPY have no decimals."
    );
}

#[tokio::test]
async fn time_zone_comes_from_the_meeting_point() {
    let response = post_in_new_app(json!({ "lat": 40.7128, "lng": -74.006 })).await;

    assert_eq!(response.expect_status(201)["timeZone"], "America/New_York");
}

#[tokio::test]
async fn title_is_trimmed_and_counted_in_code_points() {
    let title = "🥾".repeat(80);

    let response = post_in_new_app(json!({ "title": format!("  {title} ") })).await;

    assert_eq!(response.expect_status(201)["title"], title);
}

#[tokio::test]
async fn each_invalid_field_returns_422_under_its_name() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let invalid_values = [
        ("title", json!(" ab ")),
        ("title", json!("a".repeat(81))),
        ("type", json!("surfing")),
        ("description", json!("a".repeat(2001))),
        ("description", json!("a\0b")),
        ("difficulty", json!("extreme")),
        ("pricePerPerson", json!("-1")),
        ("pricePerPerson", json!("free")),
        ("lat", json!(90.1)),
        ("lng", json!(-180.1)),
        ("placeName", json!(" ")),
        ("meetingInstructions", json!("a".repeat(501))),
        ("photoUrls", json!(["https://example.com/photo.jpg"])),
        ("status", json!("archived")),
    ];

    for (field, value) in invalid_values {
        post_activity(&organizer, json!({ field: value }))
            .await
            .expect_field_error(field);
    }
}

#[tokio::test]
async fn photos_keep_their_order_and_the_first_is_the_cover() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let (older, newer) = (
        upload_photo(&organizer).await,
        upload_photo(&organizer).await,
    );
    let photo_urls = json!([newer["url"], older["url"]]);

    let activity = publish_with_session(&organizer, json!({ "photoUrls": photo_urls })).await;

    assert_eq!(activity["photoUrls"], photo_urls);
    assert_eq!(activity["photos"], json!([newer, older]));
    let results = organizer.get(SEARCH_BERGEN).await.expect_items();
    assert_eq!(results[0]["coverPhoto"], newer);
}

#[tokio::test]
async fn seventh_photo_returns_422() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let photo = upload_photo(&organizer).await;

    let response = post_activity(&organizer, json!({ "photoUrls": vec![&photo["url"]; 7] })).await;

    assert_eq!(
        response.expect_field_error("photoUrls"),
        "Choose at most 6."
    );
}

#[tokio::test]
async fn upload_of_another_user_returns_422() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let photo = upload_photo(&app.register_organizer().await).await;

    let response = post_activity(&organizer, json!({ "photoUrls": [photo["url"]] })).await;

    response.expect_field_error("photoUrls");
}

#[tokio::test]
async fn first_session_starts_in_the_zone_of_the_meeting_point() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let date = get_date_in(7);
    let in_tokyo =
        json!({ "lat": 35.68, "lng": 139.69, "firstSession": build_schedule(date, "09:00") });

    publish_activity(&organizer, in_tokyo).await;

    let results = organizer
        .get("/activities?lat=35.68&lng=139.69")
        .await
        .expect_items();
    assert_eq!(
        results[0]["nextSession"]["start"],
        format!("{date}T00:00:00Z")
    );
    assert_eq!(
        results[0]["nextSession"]["localStart"],
        format!("{date}T09:00")
    );
}

#[tokio::test]
async fn first_session_in_the_past_saves_nothing() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let schedule = build_schedule("2020-06-01".parse().unwrap(), "09:00");

    let response = post_activity(&organizer, json!({ "firstSession": schedule })).await;

    response.expect_field_error("firstSession.localStart");
    let path = format!("/companies/{}/activities", organizer.get_company_id());
    assert!(list_titles(&organizer, &path).await.is_empty());
}
