use serde_json::{Value, json};

use crate::builders::availability::{
    add_test_session, build_test_schedule, create_demand, get_test_demand_key,
    publish_matching_activity,
};
use crate::support::{TestApp, TestUser, merge_json};

async fn respond_with_activity(organizer: &TestUser, overrides: Value) -> Value {
    let response = merge_json(json!({ "demandKey": get_test_demand_key() }), overrides);
    publish_matching_activity(organizer, response).await
}

async fn respond_with_session(organizer: &TestUser, activity: &Value, day_offset: i64) {
    let link = json!({ "activityId": activity["id"], "demandKey": get_test_demand_key() });
    let body = merge_json(build_test_schedule(day_offset), link);
    organizer.post("/sessions", body).await.expect_status(201);
}

async fn list_proposals(organizer: &TestUser) -> Vec<Value> {
    organizer.get("/proposals").await.expect_items()
}

#[tokio::test]
async fn publishing_a_covering_session_creates_a_proposal() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 3, json!({})).await;

    let activity = respond_with_activity(&organizer, json!({})).await;

    let proposals = list_proposals(&organizer).await;
    assert_eq!(proposals.len(), 1);
    assert_eq!(proposals[0]["id"], activity["proposalId"]);
    assert_eq!(proposals[0]["demandKey"], get_test_demand_key());
    assert_eq!(proposals[0]["sessions"][0]["capacity"], 8);
}

#[tokio::test]
async fn draft_keeps_its_link_until_it_is_published() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 3, json!({})).await;
    let draft = respond_with_activity(&organizer, json!({ "status": "draft" })).await;
    assert!(list_proposals(&organizer).await.is_empty());

    let path = format!("/activities/{}", draft["id"].as_str().unwrap());
    organizer
        .patch(&path, json!({ "status": "published" }))
        .await
        .expect_status(200);

    assert_eq!(list_proposals(&organizer).await.len(), 1);
}

#[tokio::test]
async fn activity_without_a_session_becomes_a_proposal_with_its_first_covering_one() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 3, json!({})).await;
    let activity = respond_with_activity(&organizer, json!({ "firstSession": null })).await;
    assert!(list_proposals(&organizer).await.is_empty());

    add_test_session(&organizer, &activity, 5).await;

    assert_eq!(list_proposals(&organizer).await.len(), 1);
}

#[tokio::test]
async fn existing_activity_has_one_proposal_for_a_cell() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 3, json!({})).await;
    let activity = publish_matching_activity(&organizer, json!({ "firstSession": null })).await;

    respond_with_session(&organizer, &activity, 5).await;
    respond_with_session(&organizer, &activity, 6).await;

    let proposals = list_proposals(&organizer).await;
    assert_eq!(proposals.len(), 1);
    assert_eq!(proposals[0]["sessions"].as_array().unwrap().len(), 2);
}

#[tokio::test]
async fn session_that_does_not_cover_the_cell_creates_no_proposal() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 3, json!({})).await;

    for mismatch in [
        json!({ "type": "hiking" }),
        json!({ "lat": 61.0 }),
        json!({ "firstSession": build_test_schedule(7) }),
    ] {
        respond_with_activity(&organizer, mismatch).await;
    }

    assert!(list_proposals(&organizer).await.is_empty());
}

#[tokio::test]
async fn hidden_cell_gets_no_proposal() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 2, json!({})).await;

    let activity = respond_with_activity(&organizer, json!({})).await;

    assert_eq!(activity["proposalId"], Value::Null);
    assert!(list_proposals(&organizer).await.is_empty());
}

#[tokio::test]
async fn company_sees_only_its_own_proposals() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 3, json!({})).await;

    respond_with_activity(&organizer, json!({})).await;

    assert!(
        list_proposals(&app.register_organizer().await)
            .await
            .is_empty()
    );
}
