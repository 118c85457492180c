use std::time::Duration;

use super::TestApp;

const POLL_INTERVAL: Duration = Duration::from_millis(10);
const WAIT_TIMEOUT: Duration = Duration::from_secs(30);

pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let poll = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, poll)
        .await
        .expect("condition was still false after WAIT_TIMEOUT");
}

/// Waits until `connection_count` connections to the app's database are blocked on a lock.
pub async fn wait_until_blocked(app: &TestApp, connection_count: i64) {
    let sql = "SELECT count(*) >= $1 FROM pg_stat_activity
               WHERE datname = current_database() AND wait_event_type = 'Lock'";
    wait_until(async || {
        let query = sqlx::query_scalar(sql).bind(connection_count);
        query.fetch_one(&app.pool).await.unwrap()
    })
    .await;
}
