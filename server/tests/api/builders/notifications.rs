use uuid::Uuid;
use wildweek_server::notifications::{NewNotification, NotificationKind, insert_notifications};

use crate::support::{TestApp, TestUser};

pub fn build_notification(user: &TestUser) -> NewNotification {
    NewNotification {
        user_id: user.id,
        kind: NotificationKind::NewActivity,
        target_id: Uuid::new_v4(),
        title: "New from Ridge Trails Co".to_owned(),
        body: "Dawn Ridge Hike".to_owned(),
    }
}

/// Writes `count` notifications in one statement, so that they share a timestamp.
pub async fn create_notifications(app: &TestApp, user: &TestUser, count: usize) {
    let notifications: Vec<_> = (0..count).map(|_| build_notification(user)).collect();
    let mut connection = app.pool.acquire().await.unwrap();
    insert_notifications(&mut connection, &notifications)
        .await
        .unwrap();
}

/// Returns the path that marks the user's newest notification as read.
pub async fn get_read_path(user: &TestUser) -> String {
    let items = user.get("/notifications").await.expect_items();
    format!("/notifications/{}/read", items[0]["id"].as_str().unwrap())
}
