use std::num::NonZeroU32;

use serde_json::json;

use super::{expire_rate_limits, post_forgot, request_reset_code, reset_password};
use crate::support::TestApp;

#[tokio::test]
async fn known_and_unknown_emails_get_the_same_response() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;

    let known = post_forgot(&app, &user.email).await.expect_status(200);
    let unknown = post_forgot(&app, "nobody@example.com")
        .await
        .expect_status(200);

    assert_eq!(known, unknown);
}

#[tokio::test]
async fn mail_goes_only_to_registered_addresses() {
    let app = TestApp::start().await;
    app.register_user(json!({ "email": "Ana@Example.com " }))
        .await;

    post_forgot(&app, "ANA@example.com").await;
    post_forgot(&app, "nobody@example.com").await;

    let recipients: Vec<_> = app
        .mailer
        .get_messages()
        .into_iter()
        .map(|email| email.to)
        .collect();
    assert_eq!(recipients, ["ana@example.com"]);
}

#[tokio::test]
async fn response_does_not_depend_on_the_mail_server() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    app.mailer.set_failing(true);

    post_forgot(&app, &user.email).await.expect_status(200);
}

#[tokio::test]
async fn fourth_request_in_an_hour_sends_nothing_and_keeps_the_third_code() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    request_reset_code(&app, &user.email).await;
    request_reset_code(&app, &user.email).await;
    let third_code = request_reset_code(&app, &user.email).await;

    post_forgot(&app, &user.email).await.expect_status(200);

    assert_eq!(app.mailer.get_messages().len(), 3);
    reset_password(&app, &user.email, &third_code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn codes_are_sent_again_after_the_hour() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    for _ in 0..4 {
        post_forgot(&app, &user.email).await;
    }
    expire_rate_limits(&app).await;

    post_forgot(&app, &user.email).await;

    assert_eq!(app.mailer.get_messages().len(), 4);
}

#[tokio::test]
async fn request_past_the_client_limit_returns_200_and_sends_nothing() {
    let app =
        TestApp::start_with_config(|config| config.auth_rate_limit_per_minute = NonZeroU32::MIN)
            .await;
    let user = app.register_adventurer().await;
    post_forgot(&app, "nobody@example.com").await;

    post_forgot(&app, &user.email).await.expect_status(200);

    assert!(app.mailer.get_messages().is_empty());
}

#[tokio::test]
async fn unknown_email_is_not_stored() {
    let app = TestApp::start().await;

    post_forgot(&app, "nobody@example.com").await;

    assert_eq!(
        app.find_tables_containing("nobody@example.com").await,
        [""; 0]
    );
}
