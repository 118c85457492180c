use serde_json::Value;

use super::fixture::Fixture;
use crate::builders::moderation::block_company;
use crate::builders::reviews::{get_review_path, request_reply};

async fn save_reply(fixture: &Fixture, review: &Value, text: &str) {
    request_reply(&fixture.organizer, review, text)
        .await
        .expect_status(200);
}

async fn delete_reply(fixture: &Fixture, review: &Value) {
    let path = format!("{}/reply", get_review_path(review));
    fixture.organizer.delete(&path).await.expect_status(204);
}

async fn list_reply_targets(fixture: &Fixture) -> Vec<Value> {
    let notifications = fixture
        .adventurer
        .get("/notifications")
        .await
        .expect_items();
    notifications
        .iter()
        .filter(|item| item["kind"] == "review_reply")
        .map(|item| item["targetId"].clone())
        .collect()
}

#[tokio::test]
async fn reply_is_public_and_a_second_one_replaces_it() {
    let fixture = Fixture::create().await;
    let review = fixture.review_new_booking(3).await;

    save_reply(&fixture, &review, "Thanks.").await;
    save_reply(&fixture, &review, " Tusen takk! ").await;

    let reader = fixture.app.register_adventurer().await;
    assert_eq!(
        fixture.list_activity_reviews(&reader).await[0]["reply"],
        "Tusen takk!"
    );
}

#[tokio::test]
async fn removing_the_reply_keeps_the_review() {
    let fixture = Fixture::create().await;
    let review = fixture.review_new_booking(3).await;
    save_reply(&fixture, &review, "Thanks.").await;

    delete_reply(&fixture, &review).await;

    assert_eq!(
        fixture.list_activity_reviews(&fixture.organizer).await,
        [review]
    );
}

#[tokio::test]
async fn blank_reply_returns_422() {
    let fixture = Fixture::create().await;
    let review = fixture.review_new_booking(3).await;

    request_reply(&fixture.organizer, &review, "  ")
        .await
        .expect_field_error("text");
}

#[tokio::test]
async fn author_is_notified_once_across_edits_and_removals() {
    let fixture = Fixture::create().await;
    let review = fixture.review_new_booking(3).await;

    save_reply(&fixture, &review, "First.").await;
    save_reply(&fixture, &review, "Edited.").await;
    delete_reply(&fixture, &review).await;
    save_reply(&fixture, &review, "Rewritten.").await;

    assert_eq!(list_reply_targets(&fixture).await, [review["id"].clone()]);
}

#[tokio::test]
async fn author_who_blocked_the_company_is_not_notified() {
    let fixture = Fixture::create().await;
    let review = fixture.review_new_booking(1).await;
    block_company(&fixture.adventurer, &fixture.organizer).await;

    save_reply(&fixture, &review, "Sorry.").await;

    assert!(list_reply_targets(&fixture).await.is_empty());
}
