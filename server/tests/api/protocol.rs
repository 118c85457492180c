//! What holds for every operation: input handling, problem documents, CORS and outages.

use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{TestApp, TestResponse, build_registration};

const PREVIEW_ORIGIN: &str = "http://localhost:8082";

async fn post_fields(app: &TestApp, overrides: Value) -> TestResponse {
    app.guest
        .post("/auth/register", build_registration(overrides))
        .await
}

async fn get_allowed_origin(app: &TestApp, origin: &str) -> Option<String> {
    let request = app
        .guest
        .build_request(Method::GET, "/health")
        .header("Origin", origin);
    let headers = TestResponse::receive(request).await.headers;
    Some(
        headers
            .get("access-control-allow-origin")?
            .to_str()
            .unwrap()
            .to_owned(),
    )
}

#[tokio::test]
async fn text_is_trimmed() {
    let app = TestApp::start().await;

    let response = post_fields(&app, json!({ "displayName": "\u{a0}Ana Berg\n" })).await;

    assert_eq!(
        response.expect_status(201)["user"]["displayName"],
        "Ana Berg"
    );
}

#[tokio::test]
async fn lengths_count_code_points() {
    let app = TestApp::start().await;

    let at_limit = post_fields(&app, json!({ "displayName": "🌲".repeat(60) })).await;
    let past_limit = post_fields(&app, json!({ "displayName": "🌲".repeat(61) })).await;

    at_limit.expect_status(201);
    assert_eq!(
        past_limit.expect_field_error("displayName"),
        "Use 1 to 60 characters."
    );
}

#[tokio::test]
async fn every_invalid_field_is_reported() {
    let app = TestApp::start().await;

    let response = post_fields(&app, json!({ "displayName": " ", "email": "ana" })).await;

    let expected_errors =
        json!({ "displayName": "This is required.", "email": "Enter a valid email address." });
    assert_eq!(response.expect_status(422)["errors"], expected_errors);
}

#[tokio::test]
async fn missing_field_is_reported_by_name() {
    let app = TestApp::start().await;

    let response = app
        .guest
        .post("/auth/login", json!({ "email": "ana@example.com" }))
        .await;

    assert_eq!(response.expect_field_error("password"), "This is required.");
}

#[tokio::test]
async fn unknown_enum_value_is_reported_on_its_field() {
    let app = TestApp::start().await;

    post_fields(&app, json!({ "role": "admin" }))
        .await
        .expect_field_error("role");
}

#[tokio::test]
async fn nul_in_a_body_returns_422() {
    let app = TestApp::start().await;

    post_fields(&app, json!({ "displayName": "Ana\0" }))
        .await
        .expect_field_error("displayName");
}

#[tokio::test]
async fn nul_in_a_query_returns_422() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;

    user.get("/geocode?q=ber%00gen")
        .await
        .expect_field_error("q");
}

#[tokio::test]
async fn malformed_json_returns_422() {
    let app = TestApp::start().await;
    let request = app
        .guest
        .build_request(Method::POST, "/auth/login")
        .header("Content-Type", "application/json");

    let response = TestResponse::receive(request.body("{")).await;

    assert_eq!(response.expect_status(422)["code"], "malformed_request");
}

#[tokio::test]
async fn json_over_64_kib_returns_413_with_the_limit() {
    let app = TestApp::start().await;

    let response = post_fields(&app, json!({ "displayName": "a".repeat(64 * 1024) })).await;

    assert_eq!(
        response.expect_status(413)["detail"],
        "That is too large. The limit is 64 KiB."
    );
}

#[tokio::test]
async fn unknown_path_returns_a_problem_document() {
    let app = TestApp::start().await;

    let response = app.guest.get("/no-such-path").await;

    assert_eq!(response.headers["content-type"], "application/problem+json");
    assert_eq!(response.expect_status(404)["code"], "not_found");
}

#[tokio::test]
async fn malformed_id_returns_404() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;

    assert_eq!(
        user.get("/companies/not-a-uuid").await.expect_status(404)["code"],
        "not_found"
    );
}

#[tokio::test]
async fn each_response_has_its_own_request_id() {
    let app = TestApp::start().await;

    let (first, second) = (app.guest.get("/health").await, app.guest.get("/me").await);

    assert_ne!(
        first.headers["x-request-id"],
        second.headers["x-request-id"]
    );
}

#[tokio::test]
async fn database_outage_returns_503_and_not_401() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;

    app.database.delete().await;

    assert_eq!(
        user.get("/me").await.expect_status(503)["code"],
        "unavailable"
    );
    app.guest.get("/health").await.expect_status(503);
}

#[tokio::test]
async fn cors_is_off_by_default() {
    let app = TestApp::start().await;

    assert_eq!(get_allowed_origin(&app, PREVIEW_ORIGIN).await, None);
}

#[tokio::test]
async fn cors_allows_only_configured_origins() {
    let app = TestApp::start_with_config(|config| {
        config.cors_allowed_origins = vec![PREVIEW_ORIGIN.to_owned()]
    })
    .await;

    assert_eq!(
        get_allowed_origin(&app, PREVIEW_ORIGIN).await.unwrap(),
        PREVIEW_ORIGIN
    );
    assert_eq!(
        get_allowed_origin(&app, "http://localhost:9999").await,
        None
    );
}
