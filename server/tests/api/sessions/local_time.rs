use chrono::{DateTime, Utc};
use wildweek_server::error::ApiError;
use wildweek_server::sessions::resolve_start;

use crate::support::TestApp;

const NOW: &str = "2026-10-15T12:00:00Z";

fn parse_instant(text: &str) -> DateTime<Utc> {
    text.parse().unwrap()
}

async fn resolve_in_zone(
    app: &TestApp,
    local_start: &str,
    time_zone: &str,
) -> Result<DateTime<Utc>, ApiError> {
    let local_start = local_start.to_owned().try_into().unwrap();
    resolve_start(
        &app.pool,
        "localStart",
        local_start,
        time_zone,
        parse_instant(NOW),
    )
    .await
}

#[tokio::test]
async fn winter_start_created_in_summer_time_gets_the_winter_offset() {
    let app = TestApp::start().await;

    let start = resolve_in_zone(&app, "2027-11-08T09:00", "America/New_York").await;

    assert_eq!(start.unwrap(), parse_instant("2027-11-08T14:00:00Z"));
}

#[tokio::test]
async fn same_local_time_moves_in_utc_across_a_clock_change() {
    let app = TestApp::start().await;

    let before = resolve_in_zone(&app, "2027-03-21T09:00", "Europe/Paris").await;
    let after = resolve_in_zone(&app, "2027-03-28T09:00", "Europe/Paris").await;

    assert_eq!(before.unwrap(), parse_instant("2027-03-21T08:00:00Z"));
    assert_eq!(after.unwrap(), parse_instant("2027-03-28T07:00:00Z"));
}

#[tokio::test]
async fn nonexistent_time_is_refused_by_name() {
    let app = TestApp::start().await;

    let start = resolve_in_zone(&app, "2027-03-28T02:30", "Europe/Paris").await;

    assert_eq!(
        start.unwrap_err().to_string(),
        "02:30 on 28 March doesn't exist, because the clocks go forward. Pick another time."
    );
}

#[tokio::test]
async fn repeated_time_resolves_to_its_second_occurrence() {
    let app = TestApp::start().await;

    let start = resolve_in_zone(&app, "2027-10-31T02:30", "Europe/Paris").await;

    assert_eq!(start.unwrap(), parse_instant("2027-10-31T01:30:00Z"));
}
