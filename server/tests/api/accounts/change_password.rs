use serde_json::json;

use super::{NEW_PASSWORD, log_in, request_reset_code, reset_password};
use crate::support::{PASSWORD, TestApp, TestResponse, TestUser};

async fn change_password(
    user: &TestUser,
    current_password: &str,
    new_password: &str,
) -> TestResponse {
    let body = json!({ "currentPassword": current_password, "newPassword": new_password });
    user.post("/me/password", body).await
}

#[tokio::test]
async fn only_the_new_password_logs_in() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;

    change_password(&user, PASSWORD, NEW_PASSWORD)
        .await
        .expect_status(200);

    log_in(&app, &user.email, PASSWORD).await.expect_status(401);
    log_in(&app, &user.email, NEW_PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn only_the_returned_token_stays_valid() {
    let app = TestApp::start().await;
    let user = app.register_organizer().await;

    let body = change_password(&user, PASSWORD, NEW_PASSWORD)
        .await
        .expect_status(200);

    user.get("/me").await.expect_status(401);
    user.with_token(body["token"].as_str().unwrap())
        .get("/me")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn wrong_current_password_returns_422_and_keeps_the_token() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;

    let response = change_password(&user, "wrong", NEW_PASSWORD).await;

    response.expect_field_error("currentPassword");
    user.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn weak_new_password_returns_422() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;

    change_password(&user, PASSWORD, "short1")
        .await
        .expect_field_error("newPassword");
}

#[tokio::test]
async fn pending_reset_code_stops_working() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    let code = request_reset_code(&app, &user.email).await;

    change_password(&user, PASSWORD, NEW_PASSWORD)
        .await
        .expect_status(200);

    reset_password(&app, &user.email, &code)
        .await
        .expect_field_error("code");
}

#[tokio::test]
async fn push_tokens_of_logged_out_devices_are_deleted() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    user.post("/me/push-token", json!({ "token": "old-phone" }))
        .await
        .expect_status(204);

    change_password(&user, PASSWORD, NEW_PASSWORD)
        .await
        .expect_status(200);

    assert_eq!(app.find_tables_containing("old-phone").await, [""; 0]);
}
