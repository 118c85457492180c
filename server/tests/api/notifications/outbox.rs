use wildweek_server::notifications::{
    delete_user_notifications, drain_outbox, insert_notifications,
};

use crate::builders::notifications::{build_notification, create_notifications};
use crate::support::TestApp;

async fn start_with_queued_push() -> TestApp {
    let app = TestApp::start().await;
    create_notifications(&app, &app.register_adventurer().await, 1).await;
    app
}

async fn execute_sql(app: &TestApp, statement: &'static str) {
    sqlx::query(statement).execute(&app.pool).await.unwrap();
}

async fn count_outbox_rows(app: &TestApp) -> i64 {
    sqlx::query_scalar("SELECT count(*) FROM outbox")
        .fetch_one(&app.pool)
        .await
        .unwrap()
}

async fn drain_and_count_pushes(app: &TestApp) -> usize {
    app.drain_outbox().await;
    app.push_sender.get_messages().len()
}

#[tokio::test]
async fn delivered_row_is_removed() {
    let app = start_with_queued_push().await;

    assert_eq!(drain_and_count_pushes(&app).await, 1);

    assert_eq!(count_outbox_rows(&app).await, 0);
}

#[tokio::test]
async fn rolled_back_event_sends_nothing() {
    let app = TestApp::start().await;
    let notification = build_notification(&app.register_adventurer().await);
    let mut transaction = app.pool.begin().await.unwrap();
    insert_notifications(&mut transaction, &[notification])
        .await
        .unwrap();

    transaction.rollback().await.unwrap();

    assert_eq!(drain_and_count_pushes(&app).await, 0);
}

#[tokio::test]
async fn failed_push_is_retried_only_after_its_delay() {
    let app = start_with_queued_push().await;
    app.push_sender.set_failing(true);
    app.drain_outbox().await;
    app.push_sender.set_failing(false);
    assert_eq!(drain_and_count_pushes(&app).await, 0);

    execute_sql(
        &app,
        "UPDATE outbox SET next_attempt_at = next_attempt_at - interval '5 s'",
    )
    .await;

    assert_eq!(drain_and_count_pushes(&app).await, 1);
}

#[tokio::test]
async fn push_is_abandoned_after_its_tenth_failure() {
    let app = start_with_queued_push().await;
    app.push_sender.set_failing(true);
    execute_sql(&app, "UPDATE outbox SET attempt_count = 9").await;

    app.drain_outbox().await;

    assert_eq!(count_outbox_rows(&app).await, 0);
}

#[tokio::test]
async fn concurrent_workers_send_each_push_once() {
    let app = TestApp::start().await;
    create_notifications(&app, &app.register_adventurer().await, 1000).await;

    let drains = (0..4).map(|_| drain_outbox(&app.state));
    futures::future::try_join_all(drains).await.unwrap();

    assert_eq!(app.push_sender.get_messages().len(), 1000);
}

#[tokio::test]
async fn deleted_notification_is_not_sent() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    create_notifications(&app, &user, 1).await;

    let mut connection = app.pool.acquire().await.unwrap();
    delete_user_notifications(&mut connection, user.id)
        .await
        .unwrap();

    assert_eq!(drain_and_count_pushes(&app).await, 0);
    assert_eq!(count_outbox_rows(&app).await, 0);
}
