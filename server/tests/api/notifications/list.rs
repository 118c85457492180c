use std::collections::HashSet;

use serde_json::{Value, json};

use crate::builders::notifications::{create_notifications, get_read_path};
use crate::support::{TestApp, TestUser, parse_uuid};

async fn get_first_page(user: &TestUser) -> Value {
    user.get("/notifications").await.expect_status(200)
}

#[tokio::test]
async fn list_holds_only_the_callers_notifications() {
    let app = TestApp::start().await;
    let (ana, ben) = (
        app.register_adventurer().await,
        app.register_adventurer().await,
    );
    create_notifications(&app, &ana, 1).await;

    let page = get_first_page(&ben).await;

    assert_eq!(
        page,
        json!({ "items": [], "nextCursor": null, "unreadCount": 0, "pushEnabled": true })
    );
}

#[tokio::test]
async fn newest_notification_comes_first() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    create_notifications(&app, &user, 1).await;
    let older_item = get_first_page(&user).await["items"][0].clone();
    create_notifications(&app, &user, 1).await;

    let page = get_first_page(&user).await;

    assert_eq!(page["items"][1], older_item);
}

#[tokio::test]
async fn paging_returns_each_notification_of_one_instant_once() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    create_notifications(&app, &user, 60).await;

    let first_page = get_first_page(&user).await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let mut items = user
        .get(&format!("/notifications?cursor={cursor}"))
        .await
        .expect_items();

    items.extend_from_slice(first_page["items"].as_array().unwrap());
    let ids: HashSet<_> = items.iter().map(|item| parse_uuid(&item["id"])).collect();
    assert_eq!((items.len(), ids.len()), (60, 60));
}

#[tokio::test]
async fn marking_one_read_leaves_the_others_unread() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    create_notifications(&app, &user, 3).await;

    user.post(&get_read_path(&user).await, json!({}))
        .await
        .expect_status(204);

    let page = get_first_page(&user).await;
    assert_eq!(page["items"][0]["read"], true);
    assert_eq!(page["unreadCount"], 2);
}

#[tokio::test]
async fn marking_all_read_affects_only_the_caller() {
    let app = TestApp::start().await;
    let (ana, ben) = (
        app.register_adventurer().await,
        app.register_adventurer().await,
    );
    create_notifications(&app, &ana, 2).await;
    create_notifications(&app, &ben, 2).await;

    ana.post("/notifications/read-all", json!({}))
        .await
        .expect_status(204);

    assert_eq!(get_first_page(&ana).await["unreadCount"], 0);
    assert_eq!(get_first_page(&ben).await["unreadCount"], 2);
}
