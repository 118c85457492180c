use serde_json::{Value, json};

use crate::support::{TestApp, TestResponse, build_registration};

async fn register(app: &TestApp, overrides: Value) -> TestResponse {
    app.guest
        .post("/auth/register", build_registration(overrides))
        .await
}

#[tokio::test]
async fn registration_returns_a_token_for_the_new_user() {
    let app = TestApp::start().await;

    let body = register(&app, json!({})).await.expect_status(201);

    let client = app.guest.with_token(body["token"].as_str().unwrap());
    assert_eq!(client.get("/me").await.expect_status(200), body["user"]);
}

#[tokio::test]
async fn organizer_without_company_name_returns_422() {
    let app = TestApp::start().await;

    let response = register(&app, json!({ "role": "organizer", "companyName": " " })).await;

    assert_eq!(
        response.expect_field_error("companyName"),
        "Enter your company's name."
    );
}
