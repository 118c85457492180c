use futures::future::join_all;
use serde_json::json;

use super::fixture::Fixture;
use crate::builders::reviews::{create_completed_booking, create_review, get_review_path};

#[tokio::test]
async fn company_rating_is_the_mean_across_its_activities() {
    let fixture = Fixture::create().await;

    fixture.review_new_booking(5).await;
    fixture.review_new_booking(5).await;
    fixture.review_other_activity(2).await;

    assert_eq!(fixture.fetch_company_rating().await, (4.0, 3));
}

#[tokio::test]
async fn activity_rating_is_the_mean_of_its_own_reviews() {
    let fixture = Fixture::create().await;

    fixture.review_new_booking(5).await;
    fixture.review_new_booking(4).await;
    fixture.review_other_activity(1).await;

    assert_eq!(fixture.fetch_activity_rating().await, (4.5, 2));
}

#[tokio::test]
async fn editing_a_review_recomputes_both_ratings() {
    let fixture = Fixture::create().await;
    let path = get_review_path(&fixture.review_new_booking(5).await);

    fixture
        .adventurer
        .patch(&path, json!({ "stars": 2 }))
        .await
        .expect_status(200);

    assert_eq!(fixture.fetch_company_rating().await, (2.0, 1));
    assert_eq!(fixture.fetch_activity_rating().await, (2.0, 1));
}

#[tokio::test]
async fn deleting_the_only_review_resets_both_ratings() {
    let fixture = Fixture::create().await;
    let path = get_review_path(&fixture.review_new_booking(5).await);

    fixture.adventurer.delete(&path).await.expect_status(204);

    assert_eq!(fixture.fetch_company_rating().await, (0.0, 0));
    assert_eq!(fixture.fetch_activity_rating().await, (0.0, 0));
}

#[tokio::test]
async fn ratings_are_exact_after_each_round_of_concurrent_changes() {
    let fixture = Fixture::create().await;
    let mut bookings = Vec::new();
    for _ in 0..12 {
        let user = fixture.app.register_adventurer().await;
        let booking =
            create_completed_booking(&fixture.app, &fixture.organizer, &fixture.activity, &user)
                .await;
        bookings.push((user, booking));
    }

    let reviews = join_all(bookings.iter().map(async |(user, booking)| {
        (
            user,
            get_review_path(&create_review(user, booking, 5).await),
        )
    }))
    .await;
    assert_eq!(fixture.fetch_company_rating().await, (5.0, 12));

    let (edited, deleted) = reviews.split_at(8);
    let edits = edited
        .iter()
        .map(|(user, path)| user.patch(path, json!({ "stars": 2 })));
    let deletions = deleted.iter().map(|(user, path)| user.delete(path));
    tokio::join!(join_all(edits), join_all(deletions));
    assert_eq!(fixture.fetch_company_rating().await, (2.0, 8));
    assert_eq!(fixture.fetch_activity_rating().await, (2.0, 8));
}
