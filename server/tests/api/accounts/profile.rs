use serde_json::{Value, json};

use crate::builders::uploads::upload_photo;
use crate::support::{TestApp, TestUser};

async fn upload_avatar(user: &TestUser) -> Value {
    let photo = upload_photo(user).await;
    let changes = json!({ "avatarUrl": photo["url"] });
    user.patch("/me", changes).await.expect_status(200);
    photo
}

#[tokio::test]
async fn update_changes_only_the_given_fields() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;

    user.patch("/me", json!({ "pushEnabled": false }))
        .await
        .expect_status(200);
    user.patch("/me", json!({ "displayName": "Ana Lie" }))
        .await
        .expect_status(200);

    let me = user.get("/me").await.expect_status(200);
    assert_eq!(me["displayName"], "Ana Lie");
    assert_eq!(me["pushEnabled"], false);
}

#[tokio::test]
async fn blank_name_returns_422() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;

    user.patch("/me", json!({ "displayName": "  " }))
        .await
        .expect_field_error("displayName");
}

#[tokio::test]
async fn fields_that_a_client_must_not_set_are_ignored() {
    let app = TestApp::start().await;
    let (user, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    let before = user.get("/me").await.expect_status(200);

    let changes = json!({
        "id": organizer.id,
        "role": "organizer",
        "companyId": organizer.get_company_id(),
        "email": "other@example.com",
        "tokenVersion": 7,
    });
    user.patch("/me", changes).await.expect_status(200);

    assert_eq!(user.get("/me").await.expect_status(200), before);
}

#[tokio::test]
async fn avatar_is_the_thumbnail_of_the_upload() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    let photo = upload_photo(&user).await;

    let response = user
        .patch("/me", json!({ "avatarUrl": photo["url"] }))
        .await;

    assert_eq!(
        response.expect_status(200)["avatarUrl"],
        photo["thumbnailUrl"]
    );
}

#[tokio::test]
async fn absent_avatar_url_keeps_the_avatar() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    let photo = upload_avatar(&user).await;

    let profile = user.patch("/me", json!({})).await.expect_status(200);

    assert_eq!(profile["avatarUrl"], photo["thumbnailUrl"]);
}

#[tokio::test]
async fn null_avatar_url_removes_the_avatar() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    upload_avatar(&user).await;

    let response = user.patch("/me", json!({ "avatarUrl": null })).await;

    assert_eq!(response.expect_status(200)["avatarUrl"], Value::Null);
}

#[tokio::test]
async fn upload_of_another_user_returns_422_and_saves_nothing() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    let photo = upload_photo(&app.register_adventurer().await).await;

    let response = user
        .patch(
            "/me",
            json!({ "displayName": "Ana Lie", "avatarUrl": photo["url"] }),
        )
        .await;

    response.expect_field_error("avatarUrl");
    assert_eq!(
        user.get("/me").await.expect_status(200)["displayName"],
        "Ana Berg"
    );
}
