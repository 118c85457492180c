use serde_json::json;

use super::{list_notification_kinds, patch_record};
use crate::builders::availability::{create_window, publish_matching_activity};
use crate::support::{TestApp, TestUser};

async fn register_follower(app: &TestApp, organizer: &TestUser) -> TestUser {
    let follower = app.register_adventurer().await;
    let follow = json!({ "companyId": organizer.get_company_id() });
    follower.post("/follows", follow).await.expect_status(201);
    follower
}

#[tokio::test]
async fn publishing_notifies_the_followers_of_that_company_only() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let follower = register_follower(&app, &organizer).await;
    let other_follower = register_follower(&app, &app.register_organizer().await).await;

    publish_matching_activity(&organizer, json!({ "firstSession": null })).await;

    let notifications = follower.get("/notifications").await.expect_items();
    assert_eq!(notifications[0]["title"], "New from Ridge Trails Co");
    assert!(list_notification_kinds(&other_follower).await.is_empty());
}

#[tokio::test]
async fn followers_are_notified_of_the_first_publication_only() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let follower = register_follower(&app, &organizer).await;
    let activity = publish_matching_activity(&organizer, json!({ "status": "draft" })).await;

    for status in ["published", "archived", "published"] {
        patch_record(
            &organizer,
            "activities",
            &activity,
            json!({ "status": status }),
        )
        .await;
    }

    assert_eq!(list_notification_kinds(&follower).await, ["new_activity"]);
}

#[tokio::test]
async fn match_outranks_the_follower_notification() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let follower = register_follower(&app, &organizer).await;
    create_window(&follower, json!({})).await;

    publish_matching_activity(&organizer, json!({})).await;

    assert_eq!(
        list_notification_kinds(&follower).await,
        ["availability_match"]
    );
}

#[tokio::test]
async fn follower_whose_match_is_suppressed_gets_the_follower_notification() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let follower = register_follower(&app, &organizer).await;
    create_window(&follower, json!({})).await;

    publish_matching_activity(&organizer, json!({})).await;
    publish_matching_activity(&organizer, json!({})).await;

    assert_eq!(
        list_notification_kinds(&follower).await,
        ["new_activity", "availability_match"]
    );
}
