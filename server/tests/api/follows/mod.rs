use futures::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::builders::companies::{fetch_company, follow_company, unfollow_company};
use crate::support::{TestApp, parse_uuid};

#[tokio::test]
async fn company_is_followed_only_for_its_follower() {
    let app = TestApp::start().await;
    let (follower, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    let other_adventurer = app.register_adventurer().await;

    follow_company(&follower, &organizer).await;

    assert_eq!(
        fetch_company(&follower, &organizer).await["isFollowed"],
        true
    );
    assert_eq!(
        fetch_company(&other_adventurer, &organizer).await["isFollowed"],
        false
    );
}

#[tokio::test]
async fn following_twice_returns_the_same_follow_and_counts_once() {
    let app = TestApp::start().await;
    let (follower, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    let first_follow = follow_company(&follower, &organizer).await;

    let second_follow = follow_company(&follower, &organizer).await;

    assert_eq!(second_follow, first_follow);
    assert_eq!(
        fetch_company(&follower, &organizer).await["followerCount"],
        1
    );
}

#[tokio::test]
async fn unfollowing_twice_counts_once() {
    let app = TestApp::start().await;
    let (follower, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    follow_company(&follower, &organizer).await;
    follow_company(&app.register_adventurer().await, &organizer).await;

    unfollow_company(&follower, &organizer).await;
    unfollow_company(&follower, &organizer).await;

    let company = fetch_company(&follower, &organizer).await;
    assert_eq!(company["isFollowed"], false);
    assert_eq!(company["followerCount"], 1);
}

#[tokio::test]
async fn follower_count_is_exact_after_concurrent_double_taps() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let adventurers = join_all((0..20).map(|_| app.register_adventurer())).await;
    let (leaving, joining) = adventurers.split_at(8);
    join_all(leaving.iter().map(|user| follow_company(user, &organizer))).await;

    let unfollows = leaving
        .iter()
        .chain(leaving)
        .map(|user| unfollow_company(user, &organizer));
    let follows = joining
        .iter()
        .chain(joining)
        .map(|user| follow_company(user, &organizer));
    tokio::join!(join_all(unfollows), join_all(follows));

    assert_eq!(
        fetch_company(&organizer, &organizer).await["followerCount"],
        12
    );
}

#[tokio::test]
async fn following_an_unknown_company_returns_404() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;

    let response = adventurer
        .post("/follows", json!({ "companyId": Uuid::new_v4() }))
        .await;

    response.expect_status(404);
}

#[tokio::test]
async fn followed_companies_are_paged_from_the_most_recent() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let mut expected_ids = Vec::new();
    for _ in 0..51 {
        let organizer = app.register_new_organizer().await;
        follow_company(&adventurer, &organizer).await;
        expected_ids.insert(0, organizer.get_company_id());
    }

    let first_page = adventurer.get("/follows").await.expect_status(200);
    let path = format!(
        "/follows?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    let second_page_items = adventurer.get(&path).await.expect_items();

    let items = first_page["items"]
        .as_array()
        .unwrap()
        .iter()
        .chain(&second_page_items);
    let ids: Vec<Uuid> = items.map(|company| parse_uuid(&company["id"])).collect();
    assert_eq!(ids, expected_ids);
}
