mod change_password;
mod deletion;
mod deletion_locks;
mod deletion_of_adventurer;
mod deletion_of_organizer;
mod forgot_password;
mod login;
mod profile;
mod register;
mod reset_password;
mod throttling;
mod tokens;

use reqwest::Method;
use serde_json::json;

use crate::support::{PASSWORD, TestApp, TestResponse, TestUser};

const NEW_PASSWORD: &str = "a new password 7";

async fn log_in(app: &TestApp, email: &str, password: &str) -> TestResponse {
    app.guest
        .post(
            "/auth/login",
            json!({ "email": email, "password": password }),
        )
        .await
}

/// Asks for a reset code and delivers whatever mail that queued.
async fn post_forgot(app: &TestApp, email: &str) -> TestResponse {
    let response = app
        .guest
        .post("/auth/forgot", json!({ "email": email }))
        .await;
    app.drain_outbox().await;
    response
}

async fn request_reset_code(app: &TestApp, email: &str) -> String {
    post_forgot(app, email).await.expect_status(200);
    let body = app
        .mailer
        .get_messages()
        .pop()
        .expect("no email was sent")
        .body;
    let is_code = |word: &&str| word.len() == 6 && word.parse::<u32>().is_ok();
    body.split_whitespace()
        .find(is_code)
        .expect("no code in the email")
        .to_owned()
}

async fn reset_password(app: &TestApp, email: &str, code: &str) -> TestResponse {
    let body = json!({ "email": email, "code": code, "password": NEW_PASSWORD });
    app.guest.post("/auth/reset", body).await
}

async fn expire_rate_limits(app: &TestApp) {
    sqlx::query("UPDATE rate_limit_counters SET expires_at = now()")
        .execute(&app.pool)
        .await
        .unwrap();
}

async fn request_deletion(user: &TestUser, password: &str) -> TestResponse {
    let request = user.build_request(Method::DELETE, "/me");
    TestResponse::receive(request.json(&json!({ "password": password }))).await
}

pub async fn delete_account(user: &TestUser) {
    request_deletion(user, PASSWORD).await.expect_status(204);
}
