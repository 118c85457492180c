use futures::future::join_all;
use serde_json::json;

use super::count_matches;
use crate::builders::availability::{
    add_test_session, backdate_last_match, build_test_schedule, create_demand, create_window,
    get_test_demand_key, get_window_path, publish_matching_activity, register_free_adventurer,
};
use crate::support::{TestApp, merge_json};

#[tokio::test]
async fn window_gets_one_match_in_24_hours() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let adventurer = register_free_adventurer(&app, json!({})).await;
    publish_matching_activity(&organizer, json!({})).await;

    backdate_last_match(&app, &adventurer, 23).await;
    publish_matching_activity(&organizer, json!({})).await;
    assert_eq!(count_matches(&adventurer).await, 1);

    backdate_last_match(&app, &adventurer, 1).await;
    publish_matching_activity(&organizer, json!({})).await;
    assert_eq!(count_matches(&adventurer).await, 2);
}

#[tokio::test]
async fn editing_a_window_does_not_reset_its_limit() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let organizer = app.register_organizer().await;
    let window = create_window(&adventurer, json!({})).await;
    publish_matching_activity(&organizer, json!({})).await;

    adventurer
        .patch(&get_window_path(&window), json!({ "radiusKm": 50 }))
        .await
        .expect_status(200);
    publish_matching_activity(&organizer, json!({})).await;

    assert_eq!(count_matches(&adventurer).await, 1);
}

#[tokio::test]
async fn window_gets_one_match_for_an_activity() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let adventurer = register_free_adventurer(&app, json!({})).await;
    let activity = publish_matching_activity(&organizer, json!({})).await;
    backdate_last_match(&app, &adventurer, 25).await;

    add_test_session(&organizer, &activity, 6).await;

    assert_eq!(count_matches(&adventurer).await, 1);
}

#[tokio::test]
async fn proposal_may_repeat_an_activity_but_not_within_24_hours() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let adventurers = create_demand(&app, 3, json!({})).await;
    let activity = publish_matching_activity(&organizer, json!({})).await;
    backdate_last_match(&app, &adventurers[0], 25).await;

    let link = json!({ "activityId": activity["id"], "demandKey": get_test_demand_key() });
    organizer
        .post("/sessions", merge_json(build_test_schedule(6), link))
        .await
        .expect_status(201);

    assert_eq!(count_matches(&adventurers[0]).await, 2);
    assert_eq!(count_matches(&adventurers[1]).await, 1);
}

#[tokio::test]
async fn one_match_counts_against_all_matching_windows_of_a_user() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let adventurer = register_free_adventurer(&app, json!({})).await;
    create_window(&adventurer, json!({ "radiusKm": 50 })).await;

    publish_matching_activity(&organizer, json!({})).await;
    publish_matching_activity(&organizer, json!({})).await;

    assert_eq!(count_matches(&adventurer).await, 1);
}

#[tokio::test]
async fn window_that_did_not_match_keeps_its_allowance() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let adventurer = register_free_adventurer(&app, json!({})).await;
    create_window(&adventurer, json!({ "types": ["hiking"] })).await;

    publish_matching_activity(&organizer, json!({})).await;
    publish_matching_activity(&organizer, json!({ "type": "hiking" })).await;

    assert_eq!(count_matches(&adventurer).await, 2);
}

#[tokio::test]
async fn concurrent_publications_give_each_adventurer_one_match() {
    let app = TestApp::start().await;
    let adventurers = create_demand(&app, 10, json!({})).await;
    join_all(
        adventurers
            .iter()
            .map(|adventurer| create_window(adventurer, json!({}))),
    )
    .await;
    let organizers = join_all((0..10).map(|_| app.register_organizer())).await;

    join_all(
        organizers
            .iter()
            .map(|organizer| publish_matching_activity(organizer, json!({}))),
    )
    .await;

    for adventurer in &adventurers {
        assert_eq!(count_matches(adventurer).await, 1);
    }
}
