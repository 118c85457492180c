use serde_json::{Value, json};

use super::{SEARCH_BERGEN, book_nearest, list_titles, publish_with_session};
use crate::builders::activities::{
    create_draft, get_activity_path, publish_activity, update_activity,
};
use crate::support::{TestApp, TestUser};

async fn set_status(organizer: &TestUser, activity: &Value, status: &str) {
    let updated = update_activity(organizer, activity, json!({ "status": status })).await;
    assert_eq!(updated["status"], status);
}

#[tokio::test]
async fn draft_is_visible_to_its_owner_only() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let path = get_activity_path(&create_draft(&organizer, json!({})).await);

    organizer.get(&path).await.expect_status(200);
    app.register_organizer()
        .await
        .get(&path)
        .await
        .expect_status(404);
    app.register_adventurer()
        .await
        .get(&path)
        .await
        .expect_status(404);
}

#[tokio::test]
async fn draft_reaches_explore_when_it_is_published() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let draft = publish_with_session(&organizer, json!({ "status": "draft" })).await;
    assert!(list_titles(&organizer, SEARCH_BERGEN).await.is_empty());

    set_status(&organizer, &draft, "published").await;

    assert_eq!(
        list_titles(&organizer, SEARCH_BERGEN).await,
        ["Dawn Ridge Hike"]
    );
}

#[tokio::test]
async fn archiving_hides_the_activity() {
    let app = TestApp::start().await;
    let (organizer, adventurer) = (
        app.register_organizer().await,
        app.register_adventurer().await,
    );
    let activity = publish_with_session(&organizer, json!({})).await;

    set_status(&organizer, &activity, "archived").await;

    assert!(list_titles(&adventurer, SEARCH_BERGEN).await.is_empty());
    adventurer
        .get(&get_activity_path(&activity))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn holder_of_a_booking_still_sees_an_archived_activity() {
    let app = TestApp::start().await;
    let (organizer, adventurer) = (
        app.register_organizer().await,
        app.register_adventurer().await,
    );
    let activity = publish_with_session(&organizer, json!({})).await;
    book_nearest(&adventurer, 1).await;

    set_status(&organizer, &activity, "archived").await;

    adventurer
        .get(&get_activity_path(&activity))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn archiving_leaves_bookings_confirmed() {
    let app = TestApp::start().await;
    let (organizer, adventurer) = (
        app.register_organizer().await,
        app.register_adventurer().await,
    );
    let activity = publish_with_session(&organizer, json!({})).await;
    book_nearest(&adventurer, 1).await;

    set_status(&organizer, &activity, "archived").await;

    let bookings = adventurer
        .get("/bookings?period=upcoming")
        .await
        .expect_items();
    assert_eq!(bookings[0]["status"], "confirmed");
}

#[tokio::test]
async fn archived_activity_can_be_published_again() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_with_session(&organizer, json!({})).await;
    set_status(&organizer, &activity, "archived").await;

    set_status(&organizer, &activity, "published").await;

    assert_eq!(
        list_titles(&organizer, SEARCH_BERGEN).await,
        ["Dawn Ridge Hike"]
    );
}

#[tokio::test]
async fn returning_to_draft_returns_409() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let path = get_activity_path(&publish_activity(&organizer, json!({})).await);

    let response = organizer.patch(&path, json!({ "status": "draft" })).await;

    assert_eq!(response.expect_status(409)["code"], "invalid_status_change");
}

#[tokio::test]
async fn demand_key_is_sent_to_the_owner_only() {
    let app = TestApp::start().await;
    let (organizer, competitor) = (
        app.register_organizer().await,
        app.register_organizer().await,
    );
    let demand_key = "hiking_60.5_5.5_2027-07-19";
    let activity = publish_activity(&organizer, json!({ "demandKey": demand_key })).await;

    let public_view = competitor
        .get(&get_activity_path(&activity))
        .await
        .expect_status(200);

    assert_eq!(activity["demandKey"], demand_key);
    assert_eq!(public_view["demandKey"], Value::Null);
}
