use serde_json::{Value, json};

use crate::builders::companies::{fetch_company, get_company_path, update_company};
use crate::builders::uploads::upload_photo;
use crate::support::{TestApp, TestResponse};

async fn patch_new_company(changes: Value) -> TestResponse {
    let app = TestApp::start().await;
    let organizer = app.register_new_organizer().await;
    organizer
        .patch(&get_company_path(&organizer), changes)
        .await
}

#[tokio::test]
async fn new_company_has_its_name_and_no_currency() {
    let app = TestApp::start().await;
    let organizer = app.register_new_organizer().await;

    let company = fetch_company(&organizer, &organizer).await;

    assert_eq!(company["name"], "Ridge Trails Co");
    assert_eq!(company["currency"], Value::Null);
}

#[tokio::test]
async fn login_email_is_not_published_as_the_contact_email() {
    let app = TestApp::start().await;
    let organizer = app.register_new_organizer().await;

    let company = update_company(&organizer, json!({ "currency": "NOK" })).await;

    assert_eq!(company["contactEmail"], Value::Null);
}

#[tokio::test]
async fn adventurer_sees_the_edited_storefront() {
    let app = TestApp::start().await;
    let organizer = app.register_new_organizer().await;
    let changes = json!({ "about": " Guides since 2009. ", "contactEmail": "Hei@Ridge.example " });
    update_company(&organizer, changes).await;

    let company = fetch_company(&app.register_adventurer().await, &organizer).await;

    assert_eq!(company["about"], "Guides since 2009.");
    assert_eq!(company["contactEmail"], "hei@ridge.example");
}

#[tokio::test]
async fn absent_fields_are_left_unchanged() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let logo = upload_photo(&organizer).await;
    let changes =
        json!({ "about": "Guides", "contactEmail": "a@b.example", "logoUrl": logo["url"] });
    let expected = update_company(&organizer, changes).await;

    assert_eq!(update_company(&organizer, json!({})).await, expected);
}

#[tokio::test]
async fn logo_is_the_thumbnail_and_cover_is_the_full_size() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let photo = upload_photo(&organizer).await;

    let changes = json!({ "logoUrl": photo["url"], "coverUrl": photo["thumbnailUrl"] });
    let company = update_company(&organizer, changes).await;

    assert_eq!(company["logoUrl"], photo["thumbnailUrl"]);
    assert_eq!(company["coverUrl"], photo["url"]);
    assert_eq!(company["coverBlurhash"], photo["blurhash"]);
}

#[tokio::test]
async fn null_removes_the_cover() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let photo = upload_photo(&organizer).await;
    update_company(&organizer, json!({ "coverUrl": photo["url"] })).await;

    let company = update_company(&organizer, json!({ "coverUrl": null })).await;

    assert_eq!(company["coverUrl"], Value::Null);
}

#[tokio::test]
async fn upload_of_another_user_cannot_be_attached() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let foreign_photo = upload_photo(&app.register_organizer().await).await;

    let changes = json!({ "logoUrl": foreign_photo["url"] });
    let response = organizer
        .patch(&get_company_path(&organizer), changes)
        .await;

    response.expect_field_error("logoUrl");
}

#[tokio::test]
async fn url_that_is_not_an_upload_cannot_be_attached() {
    let response = patch_new_company(json!({ "coverUrl": "cover.jpg" })).await;

    response.expect_field_error("coverUrl");
}

#[tokio::test]
async fn blank_name_returns_422() {
    let response = patch_new_company(json!({ "name": " " })).await;

    assert_eq!(response.expect_field_error("name"), "This is required.");
}

#[tokio::test]
async fn about_text_over_2000_characters_returns_422() {
    let response = patch_new_company(json!({ "about": "å".repeat(2001) })).await;

    assert_eq!(
        response.expect_field_error("about"),
        "Use at most 2000 characters."
    );
}

#[tokio::test]
async fn malformed_contact_email_returns_422() {
    let response = patch_new_company(json!({ "contactEmail": "ridge.example" })).await;

    assert_eq!(
        response.expect_field_error("contactEmail"),
        "Enter a valid email address."
    );
}

#[tokio::test]
async fn code_that_is_not_a_currency_in_circulation_returns_422() {
    let response = patch_new_company(json!({ "currency": "XAU" })).await;

    response.expect_field_error("currency");
}

#[tokio::test]
async fn rating_and_follower_count_cannot_be_written() {
    let response = patch_new_company(json!({ "ratingAvg": 5, "followerCount": 99 })).await;

    let company = response.expect_status(200);
    assert_eq!(company["ratingAvg"], 0.0);
    assert_eq!(company["followerCount"], 0);
}

#[tokio::test]
async fn currencies_are_listed_with_their_names() {
    let app = TestApp::start().await;
    let organizer = app.register_new_organizer().await;

    let currencies = organizer.get("/currencies").await.expect_items();

    assert!(currencies.contains(&json!({ "code": "NOK", "name": "Norwegian krone" })));
}
