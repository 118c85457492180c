use reqwest::Method;
use serde_json::json;

use crate::support::{TestApp, TestClient, TestResponse, TestUser};

async fn register_token(user: &TestUser, token: &str) {
    user.post("/me/push-token", json!({ "token": token }))
        .await
        .expect_status(204);
}

async fn unregister_token(client: &TestClient, token: &str) {
    let request = client.build_request(Method::DELETE, "/push-tokens");
    TestResponse::receive(request.json(&json!({ "token": token })))
        .await
        .expect_status(204);
}

async fn list_tokens(app: &TestApp, user: &TestUser) -> Vec<String> {
    sqlx::query_scalar("SELECT token FROM push_tokens WHERE user_id = $1 ORDER BY registered_at")
        .bind(user.id)
        .fetch_all(&app.pool)
        .await
        .unwrap()
}

#[tokio::test]
async fn token_belongs_to_the_account_that_registered_it_last() {
    let app = TestApp::start().await;
    let (ana, ben) = (
        app.register_adventurer().await,
        app.register_adventurer().await,
    );

    register_token(&ana, "phone").await;
    register_token(&ben, "phone").await;

    assert!(list_tokens(&app, &ana).await.is_empty());
    assert_eq!(list_tokens(&app, &ben).await, ["phone"]);
}

#[tokio::test]
async fn unregistering_keeps_the_users_other_devices() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    register_token(&user, "phone").await;
    register_token(&user, "tablet").await;

    unregister_token(&user, "phone").await;

    assert_eq!(list_tokens(&app, &user).await, ["tablet"]);
}

#[tokio::test]
async fn logged_out_phone_can_unregister_its_token() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    register_token(&user, "phone").await;

    unregister_token(&app.guest, "phone").await;

    assert!(list_tokens(&app, &user).await.is_empty());
}

#[tokio::test]
async fn only_the_ten_newest_tokens_are_kept() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    let tokens: Vec<_> = (0..11).map(|index| format!("phone-{index}")).collect();

    for token in &tokens {
        register_token(&user, token).await;
    }

    assert_eq!(list_tokens(&app, &user).await, tokens[1..]);
}
