use std::num::NonZeroU32;

use reqwest::Method;
use serde_json::json;
use wildweek_server::jobs::Job;

use super::{NEW_PASSWORD, expire_rate_limits, log_in, request_reset_code, reset_password};
use crate::support::{PASSWORD, TestApp, TestResponse, build_registration};

const ACCOUNT_FAILURE_LIMIT: usize = 10;

async fn start_with_client_limit_of_one(trusted_proxy_count: usize) -> TestApp {
    TestApp::start_with_config(|config| {
        config.auth_rate_limit_per_minute = NonZeroU32::MIN;
        config.trusted_proxy_count = trusted_proxy_count;
    })
    .await
}

async fn exhaust_account_limit(app: &TestApp, email: &str) {
    for _ in 0..ACCOUNT_FAILURE_LIMIT {
        log_in(app, email, "wrong").await.expect_status(401);
    }
}

async fn fail_login_forwarded_for(app: &TestApp, forwarded_for: &str) -> TestResponse {
    let request = app
        .guest
        .build_request(Method::POST, "/auth/login")
        .header("X-Forwarded-For", forwarded_for)
        .json(&json!({ "email": "nobody@example.com", "password": "wrong" }));
    TestResponse::receive(request).await
}

#[tokio::test]
async fn ten_failures_throttle_the_account_with_retry_after() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    exhaust_account_limit(&app, &user.email).await;

    let response = log_in(&app, &user.email, PASSWORD).await;

    let retry_after: u32 = response.headers["retry-after"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap();
    assert!((840..=900).contains(&retry_after));
    assert_eq!(
        response.expect_status(429)["detail"],
        "Too many attempts. Try again in 15 minutes."
    );
}

#[tokio::test]
async fn unknown_email_is_throttled_like_a_known_one() {
    let app = TestApp::start().await;

    exhaust_account_limit(&app, "nobody@example.com").await;

    log_in(&app, "nobody@example.com", "wrong")
        .await
        .expect_status(429);
}

#[tokio::test]
async fn throttled_account_does_not_affect_another() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;

    exhaust_account_limit(&app, "nobody@example.com").await;

    log_in(&app, &user.email, PASSWORD).await.expect_status(200);
}

#[tokio::test]
async fn throttle_ends_with_its_window() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    exhaust_account_limit(&app, &user.email).await;

    expire_rate_limits(&app).await;

    log_in(&app, &user.email, PASSWORD).await.expect_status(200);
}

#[tokio::test]
async fn password_reset_lifts_the_throttle() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    exhaust_account_limit(&app, &user.email).await;

    let code = request_reset_code(&app, &user.email).await;
    reset_password(&app, &user.email, &code)
        .await
        .expect_status(200);

    log_in(&app, &user.email, NEW_PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn throttle_holds_on_another_instance() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    exhaust_account_limit(&app, &user.email).await;

    let other_instance =
        TestApp::start_with_config(|config| config.database_url = app.database.get_options()).await;

    log_in(&other_instance, &user.email, PASSWORD)
        .await
        .expect_status(429);
}

#[tokio::test]
async fn password_confirmation_shares_the_account_limit() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    exhaust_account_limit(&app, &user.email).await;

    let body = json!({ "currentPassword": PASSWORD, "newPassword": NEW_PASSWORD });

    user.post("/me/password", body).await.expect_status(429);
}

#[tokio::test]
async fn successful_logins_are_not_counted() {
    let app = start_with_client_limit_of_one(0).await;
    let user = app.register_adventurer().await;

    for _ in 0..=ACCOUNT_FAILURE_LIMIT {
        log_in(&app, &user.email, PASSWORD).await.expect_status(200);
    }
}

#[tokio::test]
async fn failures_across_accounts_throttle_the_client() {
    let app = start_with_client_limit_of_one(0).await;

    log_in(&app, "first@example.com", "wrong")
        .await
        .expect_status(401);

    log_in(&app, "second@example.com", "wrong")
        .await
        .expect_status(429);
}

#[tokio::test]
async fn registrations_are_limited_per_client() {
    let app = start_with_client_limit_of_one(0).await;

    app.register_adventurer().await;

    app.guest
        .post("/auth/register", build_registration(json!({})))
        .await
        .expect_status(429);
}

#[tokio::test]
async fn reset_attempts_are_limited_per_client() {
    let app = start_with_client_limit_of_one(0).await;

    reset_password(&app, "first@example.com", "000000")
        .await
        .expect_status(422);

    reset_password(&app, "second@example.com", "000000")
        .await
        .expect_status(429);
}

#[tokio::test]
async fn forwarded_header_is_ignored_by_default() {
    let app = start_with_client_limit_of_one(0).await;

    fail_login_forwarded_for(&app, "192.0.2.1")
        .await
        .expect_status(401);

    fail_login_forwarded_for(&app, "192.0.2.2")
        .await
        .expect_status(429);
}

#[tokio::test]
async fn behind_a_trusted_proxy_only_its_entry_identifies_the_client() {
    let app = start_with_client_limit_of_one(1).await;

    fail_login_forwarded_for(&app, "192.0.2.1")
        .await
        .expect_status(401);

    fail_login_forwarded_for(&app, "192.0.2.2")
        .await
        .expect_status(401);
    fail_login_forwarded_for(&app, "192.0.2.9, 192.0.2.1")
        .await
        .expect_status(429);
}

#[tokio::test]
async fn cleanup_job_deletes_only_expired_counters() {
    let app = TestApp::start().await;
    log_in(&app, "first@example.com", "wrong").await;
    expire_rate_limits(&app).await;
    app.register_adventurer().await;

    app.run_job(Job::CleanUpAccounts).await;

    let count_query = sqlx::query_scalar::<_, i64>("SELECT count(*) FROM rate_limit_counters");
    assert_eq!(count_query.fetch_one(&app.pool).await.unwrap(), 1);
}
