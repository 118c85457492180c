use serde_json::{Value, json};

use super::fixture::{Fixture, get_rating};
use crate::builders::activities::{create_draft, get_activity_path};
use crate::builders::companies::get_company_path;

fn get_activity_reviews_path(activity: &Value) -> String {
    format!("{}/reviews", get_activity_path(activity))
}

fn get_company_reviews_path(fixture: &Fixture) -> String {
    format!("{}/reviews", get_company_path(&fixture.organizer))
}

#[tokio::test]
async fn company_list_holds_the_reviews_of_all_its_activities_newest_first() {
    let fixture = Fixture::create().await;
    let older = fixture.review_new_booking(5).await;
    let newer = fixture.review_other_activity(3).await;

    let response = fixture
        .organizer
        .get(&get_company_reviews_path(&fixture))
        .await;

    assert_eq!(response.expect_items(), [newer, older]);
}

#[tokio::test]
async fn activity_list_leaves_out_other_activities() {
    let fixture = Fixture::create().await;
    let review = fixture.review_new_booking(5).await;
    fixture.review_other_activity(3).await;

    let response = fixture
        .adventurer
        .get(&get_activity_reviews_path(&fixture.activity))
        .await;

    let page = response.expect_status(200);
    assert_eq!(page["items"], json!([review]));
    assert_eq!(get_rating(&page["summary"]), (5.0, 1));
}

#[tokio::test]
async fn own_list_holds_only_the_reviews_of_the_caller() {
    let fixture = Fixture::create().await;
    let review = fixture.review_new_booking(5).await;
    let other_adventurer = fixture.app.register_adventurer().await;

    assert_eq!(
        fixture.adventurer.get("/me/reviews").await.expect_items(),
        [review]
    );
    assert!(
        other_adventurer
            .get("/me/reviews")
            .await
            .expect_items()
            .is_empty()
    );
}

#[tokio::test]
async fn distribution_counts_every_star_value() {
    let fixture = Fixture::create().await;
    for stars in [5, 5, 2] {
        fixture.review_new_booking(stars).await;
    }

    let response = fixture
        .adventurer
        .get(&get_company_reviews_path(&fixture))
        .await;

    let expected = json!([
        { "stars": 5, "count": 2 },
        { "stars": 4, "count": 0 },
        { "stars": 3, "count": 0 },
        { "stars": 2, "count": 1 },
        { "stars": 1, "count": 0 },
    ]);
    assert_eq!(
        response.expect_status(200)["summary"]["distribution"],
        expected
    );
}

#[tokio::test]
async fn review_shows_the_display_name_and_never_the_email() {
    let fixture = Fixture::create().await;

    let review = fixture.review_new_booking(5).await;

    assert_eq!(review["authorName"], "Ana Berg");
    assert!(!review.to_string().contains(&fixture.adventurer.email));
}

#[tokio::test]
async fn reviews_of_another_companys_draft_return_404() {
    let fixture = Fixture::create().await;
    let draft = create_draft(&fixture.organizer, json!({})).await;

    let response = fixture
        .adventurer
        .get(&get_activity_reviews_path(&draft))
        .await;

    response.expect_status(404);
}

#[tokio::test]
async fn second_page_holds_the_oldest_of_51_reviews() {
    let fixture = Fixture::create().await;
    let oldest = fixture.review_new_booking(1).await;
    for _ in 0..50 {
        fixture.review_new_booking(5).await;
    }
    let path = get_company_reviews_path(&fixture);
    let first_page = fixture.adventurer.get(&path).await.expect_status(200);

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let response = fixture
        .adventurer
        .get(&format!("{path}?cursor={cursor}"))
        .await;

    assert_eq!(response.expect_items(), [oldest]);
}
