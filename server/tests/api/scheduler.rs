use serde_json::json;
use wildweek_server::jobs::start_scheduler;

use crate::builders::sessions::{backdate_session, fetch_session, publish_session};
use crate::support::{TestApp, wait_until};

#[tokio::test]
async fn demand_is_computed_at_start_up() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;

    let mut scheduler = start_scheduler(&app.state).await.unwrap();
    scheduler.shutdown().await.unwrap();

    wait_until(async || organizer.get("/demand").await.body["computedAt"].is_string()).await;
}

#[tokio::test]
async fn ended_session_is_completed_at_start_up() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let session = publish_session(&organizer, json!({})).await;
    backdate_session(&app, &session, 24 * 60).await;

    let mut scheduler = start_scheduler(&app.state).await.unwrap();
    scheduler.shutdown().await.unwrap();

    wait_until(async || fetch_session(&organizer, &session).await["status"] == "completed").await;
}
