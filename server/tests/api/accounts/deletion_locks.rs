use serde_json::json;

use super::request_deletion;
use crate::builders::activities::get_activity_path;
use crate::builders::availability::{publish_matching_activity, register_free_adventurer};
use crate::builders::bookings::create_booking;
use crate::builders::sessions::create_session;
use crate::support::{PASSWORD, TestApp, wait_until_blocked};

/// The edit notifies the Adventurer of their full session, and matches their window with another.
#[tokio::test]
async fn deletion_does_not_deadlock_with_a_new_meeting_point() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_matching_activity(&organizer, json!({})).await;
    let full_session = create_session(&organizer, &activity, json!({ "capacity": 1 })).await;
    let adventurer = register_free_adventurer(&app, json!({})).await;
    create_booking(&adventurer, &full_session, 1).await;
    let mut window_lock = app.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM availability FOR UPDATE")
        .execute(&mut *window_lock)
        .await
        .unwrap();

    let (deletion, edit, ()) = tokio::join!(
        request_deletion(&adventurer, PASSWORD),
        async {
            wait_until_blocked(&app, 1).await;
            let path = get_activity_path(&activity);
            organizer.patch(&path, json!({ "lat": 60.45 })).await
        },
        async {
            wait_until_blocked(&app, 2).await;
            window_lock.commit().await.unwrap();
        },
    );

    assert_eq!((deletion.status, edit.status), (204, 200));
}
