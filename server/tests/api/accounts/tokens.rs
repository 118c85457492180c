use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use uuid::Uuid;
use wildweek_server::auth::{Claims, Role, TokenKeys};

use crate::support::{TestApp, TestUser};

fn build_claims(user: &TestUser) -> Claims {
    Claims::new(user.id, Role::Adventurer, None, 0)
}

fn encode_segment(value: Value) -> String {
    URL_SAFE_NO_PAD.encode(value.to_string())
}

async fn get_status_with_token(app: &TestApp, token: &str) -> u16 {
    app.guest.with_token(token).get("/me").await.status
}

#[tokio::test]
async fn expired_token_returns_401() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    let claims = Claims {
        expires_at: Utc::now().timestamp() - 1,
        ..build_claims(&user)
    };

    let token = app.state.token_keys.sign_token(&claims).unwrap();

    assert_eq!(get_status_with_token(&app, &token).await, 401);
}

#[tokio::test]
async fn tampered_token_returns_401() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    let mut segments: Vec<_> = user.token.as_ref().unwrap().split('.').collect();
    let payload = encode_segment(json!(Claims {
        role: Role::Organizer,
        ..build_claims(&user)
    }));

    segments[1] = &payload;

    assert_eq!(get_status_with_token(&app, &segments.join(".")).await, 401);
}

#[tokio::test]
async fn unsigned_token_returns_401() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    let header = encode_segment(json!({ "alg": "none", "typ": "JWT" }));

    let token = format!("{header}.{}.", encode_segment(json!(build_claims(&user))));

    assert_eq!(get_status_with_token(&app, &token).await, 401);
}

#[tokio::test]
async fn token_signed_with_another_secret_returns_401() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;

    let token = TokenKeys::new(&"x".repeat(32))
        .unwrap()
        .sign_token(&build_claims(&user))
        .unwrap();

    assert_eq!(get_status_with_token(&app, &token).await, 401);
}

#[tokio::test]
async fn token_of_an_unknown_user_returns_401() {
    let app = TestApp::start().await;
    let claims = Claims::new(Uuid::new_v4(), Role::Adventurer, None, 0);

    let token = app.state.token_keys.sign_token(&claims).unwrap();

    assert_eq!(get_status_with_token(&app, &token).await, 401);
}

#[tokio::test]
async fn bad_token_takes_precedence_over_invalid_input() {
    let app = TestApp::start().await;

    let response = app
        .guest
        .with_token("not-a-token")
        .post("/me/password", json!({}))
        .await;

    response.expect_status(401);
}

#[tokio::test]
async fn refresh_extends_a_token_to_30_days() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    let claims = Claims {
        expires_at: Utc::now().timestamp() + 600,
        ..build_claims(&user)
    };
    let client = app
        .guest
        .with_token(&app.state.token_keys.sign_token(&claims).unwrap());

    let body = client
        .post("/auth/refresh", json!({}))
        .await
        .expect_status(200);

    let renewed = app
        .state
        .token_keys
        .verify_token(body["token"].as_str().unwrap())
        .unwrap();
    let expected_expiry = (Utc::now() + TimeDelta::days(30)).timestamp();
    assert!(renewed.expires_at.abs_diff(expected_expiry) < 60);
}
