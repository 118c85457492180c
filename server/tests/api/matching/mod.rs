mod followers;
mod limits;
mod triggers;

use serde_json::Value;

use crate::support::TestUser;

/// The kinds of the user's notifications, newest first.
async fn list_notification_kinds(user: &TestUser) -> Vec<Value> {
    let notifications = user.get("/notifications").await.expect_items();
    notifications
        .iter()
        .map(|item| item["kind"].clone())
        .collect()
}

async fn count_matches(user: &TestUser) -> usize {
    let kinds = list_notification_kinds(user).await;
    kinds
        .iter()
        .filter(|kind| *kind == "availability_match")
        .count()
}

async fn patch_record(organizer: &TestUser, collection: &str, record: &Value, change: Value) {
    let path = format!("/{collection}/{}", record["id"].as_str().unwrap());
    organizer.patch(&path, change).await.expect_status(200);
}
