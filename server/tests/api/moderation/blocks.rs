use serde_json::json;

use super::count_explore_results;
use crate::builders::availability::{create_window, get_window_path, publish_matching_activity};
use crate::builders::bookings::{create_booking, fetch_booking};
use crate::builders::companies::{fetch_company, follow_company};
use crate::builders::moderation::{block_author, block_company, get_block_path};
use crate::builders::sessions::publish_session;
use crate::builders::waitlist::{join_waitlist, publish_full_session};
use crate::reviews::fixture::{Fixture, get_rating};

#[tokio::test]
async fn blocked_company_leaves_explore_for_the_blocker_only() {
    let Fixture {
        app,
        adventurer,
        organizer,
        ..
    } = &Fixture::create().await;
    publish_session(organizer, json!({})).await;
    publish_session(&app.register_organizer().await, json!({})).await;

    block_company(adventurer, organizer).await;

    assert_eq!(count_explore_results(adventurer).await, (1, 1));
    assert_eq!(
        count_explore_results(&app.register_adventurer().await).await,
        (2, 2)
    );
}

#[tokio::test]
async fn unblocked_company_returns_to_explore() {
    let Fixture {
        adventurer,
        organizer,
        ..
    } = &Fixture::create().await;
    publish_session(organizer, json!({})).await;
    let block = block_company(adventurer, organizer).await;

    adventurer
        .delete(&get_block_path(&block))
        .await
        .expect_status(204);

    assert_eq!(count_explore_results(adventurer).await, (1, 1));
}

#[tokio::test]
async fn blocked_company_neither_matches_a_window_nor_notifies_it() {
    let Fixture {
        adventurer,
        organizer,
        ..
    } = &Fixture::create().await;
    let window = create_window(adventurer, json!({})).await;
    block_company(adventurer, organizer).await;

    publish_matching_activity(organizer, json!({})).await;

    let matches_path = format!("{}/sessions", get_window_path(&window));
    assert!(
        adventurer
            .get(&matches_path)
            .await
            .expect_items()
            .is_empty()
    );
    assert!(
        adventurer
            .get("/notifications")
            .await
            .expect_items()
            .is_empty()
    );
}

#[tokio::test]
async fn blocking_deletes_the_notifications_about_the_companys_activities() {
    let Fixture {
        adventurer,
        organizer,
        ..
    } = &Fixture::create().await;
    follow_company(adventurer, organizer).await;
    publish_session(organizer, json!({})).await;

    block_company(adventurer, organizer).await;

    assert!(
        adventurer
            .get("/notifications")
            .await
            .expect_items()
            .is_empty()
    );
}

#[tokio::test]
async fn blocking_ends_the_follow() {
    let Fixture {
        adventurer,
        organizer,
        ..
    } = &Fixture::create().await;
    follow_company(adventurer, organizer).await;

    block_company(adventurer, organizer).await;

    let company = fetch_company(adventurer, organizer).await;
    assert_eq!(company["isFollowed"], false);
    assert_eq!(company["followerCount"], 0);
}

#[tokio::test]
async fn blocking_ends_the_waitlist_entries_with_the_company() {
    let Fixture {
        app,
        adventurer,
        organizer,
        ..
    } = &Fixture::create().await;
    join_waitlist(adventurer, &publish_full_session(app, organizer).await, 1).await;

    block_company(adventurer, organizer).await;

    assert!(adventurer.get("/waitlist").await.expect_items().is_empty());
}

#[tokio::test]
async fn following_a_blocked_company_returns_409() {
    let Fixture {
        adventurer,
        organizer,
        ..
    } = &Fixture::create().await;
    block_company(adventurer, organizer).await;

    let request = json!({ "companyId": organizer.get_company_id() });
    let problem = adventurer
        .post("/follows", request)
        .await
        .expect_status(409);

    assert_eq!(problem["code"], "company_blocked");
}

#[tokio::test]
async fn blocking_keeps_existing_bookings() {
    let Fixture {
        adventurer,
        organizer,
        ..
    } = &Fixture::create().await;
    let booking = create_booking(adventurer, &publish_session(organizer, json!({})).await, 2).await;

    block_company(adventurer, organizer).await;

    assert_eq!(
        fetch_booking(adventurer, &booking).await["status"],
        "confirmed"
    );
}

#[tokio::test]
async fn repeated_block_is_listed_once() {
    let Fixture {
        adventurer,
        organizer,
        ..
    } = &Fixture::create().await;

    let block = block_company(adventurer, organizer).await;
    block_company(adventurer, organizer).await;

    assert_eq!(adventurer.get("/blocks").await.expect_items(), [block]);
}

#[tokio::test]
async fn blocked_authors_reviews_vanish_for_the_blocker_only() {
    let fixture = Fixture::create().await;
    let review = fixture.review_new_booking(1).await;
    fixture.review_new_booking(2).await;

    block_author(&fixture.organizer, &review).await;

    let other_reader = fixture.app.register_adventurer().await;
    assert!(
        fixture
            .list_activity_reviews(&fixture.organizer)
            .await
            .is_empty()
    );
    assert_eq!(fixture.list_activity_reviews(&other_reader).await.len(), 2);
}

#[tokio::test]
async fn blocking_an_author_changes_no_rating() {
    let fixture = Fixture::create().await;

    block_author(&fixture.organizer, &fixture.review_new_booking(1).await).await;

    let company = fetch_company(&fixture.organizer, &fixture.organizer).await;
    assert_eq!(get_rating(&company), (1.0, 1));
}

#[tokio::test]
async fn block_of_an_author_has_only_their_display_name() {
    let fixture = Fixture::create().await;

    let block = block_author(&fixture.organizer, &fixture.review_new_booking(1).await).await;

    let expected = json!({
        "id": block["id"],
        "companyId": null,
        "name": "Ana Berg",
        "createdAt": block["createdAt"],
    });
    assert_eq!(block, expected);
}
