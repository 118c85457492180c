use futures::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};

use crate::accounts::delete_account;
use crate::builders::activities::{build_activity_request, publish_activity};
use crate::builders::availability::build_test_schedule;
use crate::builders::sessions::{
    build_daily_repeat, build_session_request, format_local_start, list_session_values,
};
use crate::support::{TestApp, TestResponse, TestUser, merge_json};

const KEY: &str = "attempt-7f3a";

async fn post_with_key(organizer: &TestUser, path: &str, body: &Value) -> TestResponse {
    let request = organizer.build_request(Method::POST, path);
    TestResponse::receive(request.header("Idempotency-Key", KEY).json(body)).await
}

/// Returns a new Organizer and the request for a series of three sessions.
async fn prepare_series(app: &TestApp) -> (TestUser, Value) {
    let organizer = app.register_organizer().await;
    let activity = publish_activity(&organizer, json!({})).await;
    (
        organizer,
        build_session_request(&activity, build_daily_repeat(3)),
    )
}

#[tokio::test]
async fn retry_of_a_series_returns_the_first_answer() {
    let app = TestApp::start().await;
    let (organizer, request) = prepare_series(&app).await;
    let first = post_with_key(&organizer, "/sessions", &request).await;

    let retry = post_with_key(&organizer, "/sessions", &request).await;

    assert_eq!(retry.expect_status(201), first.expect_status(201));
}

#[tokio::test]
async fn simultaneous_requests_with_one_key_create_the_series_once() {
    let app = TestApp::start().await;
    let (organizer, request) = prepare_series(&app).await;

    let responses =
        join_all((0..6).map(|_| post_with_key(&organizer, "/sessions", &request))).await;

    assert!(responses.iter().all(|response| response.status == 201));
    assert_eq!(list_session_values(&organizer, "id").await.len(), 3);
}

#[tokio::test]
async fn retry_of_an_activity_creates_it_and_its_first_session_once() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let request = build_activity_request(json!({ "firstSession": build_test_schedule(5) }));
    let first = post_with_key(&organizer, "/activities", &request).await;

    let retry = post_with_key(&organizer, "/activities", &request).await;

    assert_eq!(retry.expect_status(201), first.expect_status(201));
    assert_eq!(list_session_values(&organizer, "id").await.len(), 1);
}

#[tokio::test]
async fn key_reused_with_another_body_returns_422() {
    let app = TestApp::start().await;
    let (organizer, request) = prepare_series(&app).await;
    post_with_key(&organizer, "/sessions", &request)
        .await
        .expect_status(201);

    let changed_request = merge_json(request, json!({ "capacity": 9 }));
    let response = post_with_key(&organizer, "/sessions", &changed_request).await;

    assert_eq!(
        response.expect_field_error("Idempotency-Key"),
        "Your earlier attempt was saved, without these changes. Go back to edit it."
    );
}

#[tokio::test]
async fn key_of_a_refused_request_can_be_used_again() {
    let app = TestApp::start().await;
    let (organizer, request) = prepare_series(&app).await;
    let past_start = json!({ "localStart": format_local_start(-2, "09:00") });
    let refused_request = merge_json(request.clone(), past_start);
    post_with_key(&organizer, "/sessions", &refused_request)
        .await
        .expect_status(422);

    let response = post_with_key(&organizer, "/sessions", &request).await;

    response.expect_status(201);
}

#[tokio::test]
async fn two_organizers_can_use_the_same_key() {
    let app = TestApp::start().await;
    let (organizer, request) = prepare_series(&app).await;
    let (other_organizer, other_request) = prepare_series(&app).await;
    post_with_key(&organizer, "/sessions", &request)
        .await
        .expect_status(201);

    let response = post_with_key(&other_organizer, "/sessions", &other_request).await;

    assert_eq!(
        response.expect_status(201)["activityId"],
        other_request["activityId"]
    );
}

#[tokio::test]
async fn deleting_the_account_deletes_its_keys() {
    let app = TestApp::start().await;
    let (organizer, request) = prepare_series(&app).await;
    post_with_key(&organizer, "/sessions", &request)
        .await
        .expect_status(201);

    delete_account(&organizer).await;

    assert!(app.find_tables_containing(KEY).await.is_empty());
}
