use futures::future::join_all;
use serde_json::json;

use super::{NEW_PASSWORD, log_in, request_reset_code, reset_password};
use crate::support::{PASSWORD, TestApp, TestUser};

const WRONG_CODE: &str = "wrong";

async fn start_reset() -> (TestApp, TestUser, String) {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    let code = request_reset_code(&app, &user.email).await;
    (app, user, code)
}

async fn submit_wrong_codes(app: &TestApp, email: &str, attempt_count: usize) {
    for response in
        join_all((0..attempt_count).map(|_| reset_password(app, email, WRONG_CODE))).await
    {
        response.expect_field_error("code");
    }
}

async fn backdate_code(app: &TestApp, minutes: i32) {
    sqlx::query(
        "UPDATE password_reset_codes SET expires_at = expires_at - make_interval(mins => $1)",
    )
    .bind(minutes)
    .execute(&app.pool)
    .await
    .unwrap();
}

#[tokio::test]
async fn only_the_new_password_logs_in() {
    let (app, user, code) = start_reset().await;

    reset_password(&app, &user.email, &code)
        .await
        .expect_status(200);

    log_in(&app, &user.email, PASSWORD).await.expect_status(401);
    log_in(&app, &user.email, NEW_PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn reset_revokes_earlier_tokens() {
    let (app, user, code) = start_reset().await;

    reset_password(&app, &user.email, &code)
        .await
        .expect_status(200);

    user.get("/me").await.expect_status(401);
}

#[tokio::test]
async fn email_case_is_ignored() {
    let (app, user, code) = start_reset().await;

    reset_password(&app, &user.email.to_uppercase(), &code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn spaces_in_the_code_are_ignored() {
    let (app, user, code) = start_reset().await;
    let spaced_code = format!("{} {}", &code[..3], &code[3..]);

    reset_password(&app, &user.email, &spaced_code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn code_works_once_even_concurrently() {
    let (app, user, code) = start_reset().await;

    let responses = join_all((0..4).map(|_| reset_password(&app, &user.email, &code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
}

#[tokio::test]
async fn code_is_bound_to_its_email() {
    let (app, _, code) = start_reset().await;
    let other_user = app.register_adventurer().await;
    request_reset_code(&app, &other_user.email).await;

    reset_password(&app, &other_user.email, &code)
        .await
        .expect_field_error("code");
}

#[tokio::test]
async fn wrong_code_and_unknown_email_get_the_same_422() {
    let (app, user, code) = start_reset().await;

    let wrong_code = reset_password(&app, &user.email, WRONG_CODE)
        .await
        .expect_status(422);
    let unknown_email = reset_password(&app, "nobody@example.com", &code)
        .await
        .expect_status(422);

    assert_eq!(wrong_code, unknown_email);
}

#[tokio::test]
async fn code_survives_four_wrong_attempts() {
    let (app, user, code) = start_reset().await;

    submit_wrong_codes(&app, &user.email, 4).await;

    reset_password(&app, &user.email, &code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn code_is_invalid_after_five_wrong_attempts() {
    let (app, user, code) = start_reset().await;

    submit_wrong_codes(&app, &user.email, 5).await;

    reset_password(&app, &user.email, &code)
        .await
        .expect_field_error("code");
}

#[tokio::test]
async fn newer_code_replaces_the_older_one() {
    let (app, user, older_code) = start_reset().await;

    let newer_code = request_reset_code(&app, &user.email).await;

    reset_password(&app, &user.email, &older_code)
        .await
        .expect_field_error("code");
    reset_password(&app, &user.email, &newer_code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn newer_code_gets_its_own_attempts() {
    let (app, user, _) = start_reset().await;
    submit_wrong_codes(&app, &user.email, 5).await;

    let newer_code = request_reset_code(&app, &user.email).await;

    reset_password(&app, &user.email, &newer_code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn code_works_after_14_minutes() {
    let (app, user, code) = start_reset().await;

    backdate_code(&app, 14).await;

    reset_password(&app, &user.email, &code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn code_expires_after_15_minutes() {
    let (app, user, code) = start_reset().await;

    backdate_code(&app, 15).await;

    reset_password(&app, &user.email, &code)
        .await
        .expect_field_error("code");
}

#[tokio::test]
async fn weak_password_does_not_consume_the_code() {
    let (app, user, code) = start_reset().await;

    let body = json!({ "email": user.email, "code": code, "password": "short1" });
    app.guest
        .post("/auth/reset", body)
        .await
        .expect_field_error("password");

    reset_password(&app, &user.email, &code)
        .await
        .expect_status(200);
}
