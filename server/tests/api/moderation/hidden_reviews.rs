use serde_json::json;
use wildweek_server::moderation::ContentType::Review;

use crate::builders::moderation::{hide_content, restore_content};
use crate::builders::reviews::get_review_path;
use crate::reviews::fixture::Fixture;

#[tokio::test]
async fn hidden_review_is_listed_for_its_author_only() {
    let fixture = Fixture::create().await;
    let review = fixture.review_new_booking(1).await;

    hide_content(&fixture.app, Review, &review["id"]).await;

    let own_reviews = fixture.adventurer.get("/me/reviews").await.expect_items();
    assert_eq!(own_reviews[0]["isHidden"], true);
    assert!(
        fixture
            .list_activity_reviews(&fixture.organizer)
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn hidden_review_leaves_both_ratings() {
    let fixture = Fixture::create().await;
    fixture.review_new_booking(5).await;
    let review = fixture.review_new_booking(1).await;

    hide_content(&fixture.app, Review, &review["id"]).await;

    assert_eq!(fixture.fetch_company_rating().await, (5.0, 1));
    assert_eq!(fixture.fetch_activity_rating().await, (5.0, 1));
}

#[tokio::test]
async fn restored_review_returns_to_the_ratings() {
    let fixture = Fixture::create().await;
    let review = fixture.review_new_booking(2).await;
    hide_content(&fixture.app, Review, &review["id"]).await;

    restore_content(&fixture.app, Review, &review["id"]).await;

    assert_eq!(fixture.fetch_company_rating().await, (2.0, 1));
}

#[tokio::test]
async fn author_can_neither_edit_nor_delete_a_hidden_review() {
    let fixture = Fixture::create().await;
    let review = fixture.review_new_booking(1).await;
    hide_content(&fixture.app, Review, &review["id"]).await;

    let (author, path) = (&fixture.adventurer, get_review_path(&review));

    author
        .patch(&path, json!({ "stars": 2 }))
        .await
        .expect_status(409);
    author.delete(&path).await.expect_status(409);
}
