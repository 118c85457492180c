use serde_json::json;

use super::log_in;
use crate::support::{PASSWORD, TestApp};

#[tokio::test]
async fn login_returns_a_token_for_the_user() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;

    let body = log_in(&app, &organizer.email, PASSWORD)
        .await
        .expect_status(200);

    let user = app
        .guest
        .with_token(body["token"].as_str().unwrap())
        .get("/me")
        .await;
    assert_eq!(
        user.expect_status(200)["companyId"],
        json!(organizer.get_company_id())
    );
}

#[tokio::test]
async fn email_ignores_case_and_surrounding_spaces() {
    let app = TestApp::start().await;
    app.register_user(json!({ "email": "Ana@Example.com " }))
        .await;

    log_in(&app, " ana@example.COM", PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn wrong_password_and_unknown_email_get_the_same_401() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;

    let wrong_password = log_in(&app, &user.email, "wrong").await.expect_status(401);
    let unknown_email = log_in(&app, "nobody@example.com", PASSWORD)
        .await
        .expect_status(401);

    assert_eq!(wrong_password, unknown_email);
}

#[tokio::test]
async fn composed_and_decomposed_accents_give_the_same_login() {
    let app = TestApp::start().await;
    app.register_user(json!({ "email": "ana@caf\u{e9}.example", "password": "caf\u{e9} noir 1" }))
        .await;

    log_in(&app, "ana@cafe\u{301}.example", "cafe\u{301} noir 1")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn spaces_around_a_password_are_part_of_it() {
    let app = TestApp::start().await;
    let user = app
        .register_user(json!({ "password": " padded 123 " }))
        .await;

    log_in(&app, &user.email, "padded 123")
        .await
        .expect_status(401);
    log_in(&app, &user.email, " padded 123 ")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn longest_password_is_not_matched_by_its_prefix() {
    let app = TestApp::start().await;
    let password = format!("1{}", "a".repeat(70));
    let user = app.register_user(json!({ "password": password })).await;

    log_in(&app, &user.email, &format!("{password}more"))
        .await
        .expect_status(401);
    log_in(&app, &user.email, &password)
        .await
        .expect_status(200);
}
