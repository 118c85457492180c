use futures::future::join_all;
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

#[tokio::test]
async fn organizer_registration_creates_the_company() {
    let app = TestApp::start().await;
    let organizer = app.register_new_organizer().await;

    let response = organizer
        .get(&format!("/companies/{}", organizer.get_company_id()))
        .await;

    assert_eq!(response.expect_status(200)["name"], "Ridge Trails Co");
}

#[tokio::test]
async fn adventurer_gets_no_company_from_a_company_name() {
    let app = TestApp::start().await;

    let body = register(&app, json!({ "companyName": "Ridge Trails Co" }))
        .await
        .expect_status(201);

    assert_eq!(body["user"]["companyId"], Value::Null);
}

#[tokio::test]
async fn company_id_in_the_body_is_ignored() {
    let app = TestApp::start().await;
    let company_id = app.register_organizer().await.get_company_id();

    let intruder = app
        .register_user(
            json!({ "role": "organizer", "companyName": "Other", "companyId": company_id }),
        )
        .await;

    assert_ne!(intruder.get_company_id(), company_id);
}

#[tokio::test]
async fn push_starts_enabled() {
    let app = TestApp::start().await;

    let body = register(&app, json!({})).await.expect_status(201);

    assert_eq!(body["user"]["pushEnabled"], true);
}

#[tokio::test]
async fn email_in_another_case_cannot_register_again() {
    let app = TestApp::start().await;
    app.register_user(json!({ "email": "Ana@Example.com " }))
        .await;

    let response = register(&app, json!({ "email": "ana@example.com" })).await;

    assert_eq!(response.expect_status(409)["code"], "email_taken");
}

#[tokio::test]
async fn concurrent_registrations_of_one_email_create_one_account() {
    let app = TestApp::start().await;

    let requests = (0..8).map(|_| register(&app, json!({ "email": "ana@example.com" })));
    let mut statuses: Vec<_> = join_all(requests)
        .await
        .iter()
        .map(|response| response.status)
        .collect();

    statuses.sort();
    assert_eq!(statuses, [201, 409, 409, 409, 409, 409, 409, 409]);
}

#[tokio::test]
async fn malformed_email_returns_422() {
    let app = TestApp::start().await;

    for email in [
        "ana",
        "ana@",
        "ana..berg@example.com",
        "ana@example.com\r\nBcc: x@example.com",
    ] {
        let response = register(&app, json!({ "email": email })).await;
        assert_eq!(
            response.expect_field_error("email"),
            "Enter a valid email address."
        );
    }
}

#[tokio::test]
async fn weak_password_returns_the_rule_that_it_breaks() {
    let app = TestApp::start().await;

    for (password, expected_message) in [
        ("abcdef1", "Use at least 8 characters."),
        ("12345678", "Include at least one letter."),
        ("abcdefgh", "Include at least one digit."),
    ] {
        let response = register(&app, json!({ "password": password })).await;
        assert_eq!(response.expect_field_error("password"), expected_message);
    }
}

#[tokio::test]
async fn letter_of_any_script_counts_as_a_letter() {
    let app = TestApp::start().await;

    register(&app, json!({ "password": "пароль12" }))
        .await
        .expect_status(201);
}

#[tokio::test]
async fn password_longer_than_bcrypt_reads_returns_422() {
    let app = TestApp::start().await;

    let response = register(&app, json!({ "password": format!("a1{}", "é".repeat(36)) })).await;

    assert!(
        response
            .expect_field_error("password")
            .contains("at most 71")
    );
}
