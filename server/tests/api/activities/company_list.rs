use serde_json::{Value, json};

use super::{list_pages, list_titles, publish_with_session};
use crate::builders::activities::{create_draft, publish_activity, update_activity};
use crate::support::{TestApp, TestUser};

fn get_list_path(organizer: &TestUser, query: &str) -> String {
    format!(
        "/companies/{}/activities?{query}",
        organizer.get_company_id()
    )
}

async fn register_organizer_with_each_status(app: &TestApp) -> TestUser {
    let organizer = app.register_organizer().await;
    create_draft(&organizer, json!({ "title": "Draft" })).await;
    publish_activity(&organizer, json!({ "title": "Published" })).await;
    let archived = publish_activity(&organizer, json!({ "title": "Archived" })).await;
    update_activity(&organizer, &archived, json!({ "status": "archived" })).await;
    organizer
}

#[tokio::test]
async fn owner_sees_every_status_newest_first() {
    let app = TestApp::start().await;
    let organizer = register_organizer_with_each_status(&app).await;

    let titles = list_titles(&organizer, &get_list_path(&organizer, "")).await;

    assert_eq!(titles, ["Archived", "Published", "Draft"]);
}

#[tokio::test]
async fn status_filter_keeps_only_that_status() {
    let app = TestApp::start().await;
    let organizer = register_organizer_with_each_status(&app).await;

    let titles = list_titles(&organizer, &get_list_path(&organizer, "status=draft")).await;

    assert_eq!(titles, ["Draft"]);
}

#[tokio::test]
async fn others_see_published_activities_only() {
    let app = TestApp::start().await;
    let organizer = register_organizer_with_each_status(&app).await;

    for visitor in [
        app.register_adventurer().await,
        app.register_organizer().await,
    ] {
        assert_eq!(
            list_titles(&visitor, &get_list_path(&organizer, "")).await,
            ["Published"]
        );
        let drafts = list_titles(&visitor, &get_list_path(&organizer, "status=draft")).await;
        assert!(drafts.is_empty());
    }
}

#[tokio::test]
async fn next_session_is_null_without_a_bookable_session() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    publish_with_session(&organizer, json!({})).await;
    publish_activity(&organizer, json!({})).await;

    let activities = organizer
        .get(&get_list_path(&organizer, ""))
        .await
        .expect_items();

    assert_eq!(activities[0]["nextSession"], Value::Null);
    assert_eq!(activities[1]["nextSession"]["remainingCapacity"], 4);
}

#[tokio::test]
async fn second_page_continues_with_the_oldest() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    for index in 0..51 {
        publish_activity(&organizer, json!({ "title": format!("Hike {index}") })).await;
    }

    let pages = list_pages(&organizer, &get_list_path(&organizer, "status=published")).await;

    assert_eq!(pages.iter().map(Vec::len).collect::<Vec<_>>(), [50, 1]);
    assert_eq!(pages[1][0]["title"], "Hike 0");
}
