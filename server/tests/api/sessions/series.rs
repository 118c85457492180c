use chrono::{DateTime, Datelike, NaiveDate, Utc, Weekday};
use serde_json::{Value, json};
use wildweek_server::error::ApiError;
use wildweek_server::sessions::{RepeatRule, resolve_starts};

use crate::builders::activities::publish_activity;
use crate::builders::availability::{
    create_window, get_test_date, publish_matching_activity, register_free_adventurer,
};
use crate::builders::sessions::{
    build_daily_repeat, build_session_request, create_session, format_local_start,
    list_session_values,
};
use crate::support::{TestApp, TestResponse, TestUser, merge_json};

/// The offsets are those of `get_test_date`, where 0 is a Monday.
fn build_repeat(first_offset: i64, last_offset: i64, weekdays: &[&str]) -> Value {
    json!({
        "localStart": format!("{}T09:00", get_test_date(first_offset)),
        "repeat": { "weekdays": weekdays, "endDate": get_test_date(last_offset) },
    })
}

async fn request_series(overrides: Value) -> (TestApp, TestUser, TestResponse) {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_activity(&organizer, json!({})).await;
    let request = build_session_request(&activity, overrides);
    let response = organizer.post("/sessions", request).await;
    (app, organizer, response)
}

async fn count_sessions(app: &TestApp) -> i64 {
    sqlx::query_scalar("SELECT count(*) FROM sessions")
        .fetch_one(&app.pool)
        .await
        .unwrap()
}

async fn resolve_paris_sundays(first_start: &str, end_date: &str) -> Result<Vec<String>, ApiError> {
    let app = TestApp::start().await;
    let rule = json!({ "weekdays": ["sun"], "endDate": end_date });
    let rule: RepeatRule = serde_json::from_value(rule).unwrap();
    let local_starts = rule.list_starts(first_start.to_owned().try_into().unwrap())?;
    let now: DateTime<Utc> = "2026-10-15T12:00:00Z".parse().unwrap();
    let starts =
        resolve_starts(&app.pool, "localStart", &local_starts, "Europe/Paris", now).await?;
    Ok(starts.iter().map(DateTime::to_string).collect())
}

#[tokio::test]
async fn series_has_a_session_on_each_weekday_up_to_and_including_the_end_date() {
    let (_app, organizer, _) = request_series(build_repeat(0, 8, &["sat", "tue"])).await;

    let expected = [1, 5, 8].map(|offset| format!("{}T09:00", get_test_date(offset)));
    assert_eq!(
        list_session_values(&organizer, "localStart").await,
        expected
    );
}

#[tokio::test]
async fn answer_is_the_earliest_session() {
    let (_app, organizer, response) = request_series(build_daily_repeat(10)).await;

    let sessions = organizer.get("/sessions").await.expect_items();
    assert_eq!(response.expect_status(201), sessions[0]);
}

#[tokio::test]
async fn session_without_a_repeat_rule_has_no_series() {
    let (_app, _, response) = request_series(json!({})).await;

    assert_eq!(response.expect_status(201)["seriesId"], json!(null));
}

#[tokio::test]
async fn series_can_have_400_sessions() {
    let (app, _, response) = request_series(build_daily_repeat(400)).await;

    response.expect_status(201);
    assert_eq!(count_sessions(&app).await, 400);
}

#[tokio::test]
async fn series_of_401_sessions_returns_422_with_the_limit() {
    let (_app, _, response) = request_series(build_daily_repeat(401)).await;

    assert_eq!(
        response.expect_field_error("repeat.endDate"),
        "You can add up to 400 sessions at once. Pick an earlier date."
    );
}

#[tokio::test]
async fn range_without_a_chosen_weekday_returns_422() {
    let (_app, _, response) = request_series(build_repeat(0, 2, &["sun"])).await;

    assert_eq!(
        response.expect_field_error("repeat.endDate"),
        "None of those days comes up by this date. Pick a later one."
    );
}

#[tokio::test]
async fn empty_weekdays_return_422() {
    let (_app, _, response) = request_series(build_repeat(0, 8, &[])).await;

    assert_eq!(
        response.expect_field_error("repeat.weekdays"),
        "Choose 1 to 7."
    );
}

#[tokio::test]
async fn series_that_starts_in_the_past_creates_nothing() {
    let start = json!({ "localStart": format_local_start(-2, "09:00") });

    let (app, _, response) = request_series(merge_json(build_daily_repeat(3), start)).await;

    response.expect_field_error("localStart");
    assert_eq!(count_sessions(&app).await, 0);
}

#[tokio::test]
async fn series_with_one_nonexistent_time_creates_nothing() {
    let year = Utc::now().year() + 1;
    let first_sunday = NaiveDate::from_weekday_of_month_opt(year, 3, Weekday::Sun, 1).unwrap();

    let (app, _, response) = request_series(json!({
        "localStart": format!("{first_sunday}T02:30"),
        "repeat": { "weekdays": ["sun"], "endDate": format!("{year}-04-30") },
    }))
    .await;

    assert!(
        response
            .expect_field_error("localStart")
            .contains("March doesn't exist")
    );
    assert_eq!(count_sessions(&app).await, 0);
}

#[tokio::test]
async fn weekly_series_keeps_its_local_time_across_a_clock_change() {
    let starts = resolve_paris_sundays("2027-03-21T09:00", "2027-03-28").await;

    assert_eq!(
        starts.unwrap(),
        ["2027-03-21 08:00:00 UTC", "2027-03-28 07:00:00 UTC"]
    );
}

#[tokio::test]
async fn nonexistent_time_within_a_series_is_refused_by_name() {
    let starts = resolve_paris_sundays("2027-03-21T02:30", "2027-04-04").await;

    assert_eq!(
        starts.unwrap_err().to_string(),
        "02:30 on 28 March doesn't exist, because the clocks go forward. Pick another time."
    );
}

#[tokio::test]
async fn time_that_occurs_twice_yields_one_session() {
    let starts = resolve_paris_sundays("2027-10-24T02:30", "2027-10-31").await;

    assert_eq!(
        starts.unwrap(),
        ["2027-10-24 00:30:00 UTC", "2027-10-31 01:30:00 UTC"]
    );
}

#[tokio::test]
async fn series_notifies_an_adventurer_with_two_matching_windows_once() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_matching_activity(&organizer, json!({ "firstSession": null })).await;
    let adventurer = register_free_adventurer(&app, json!({})).await;
    let next_weekend = json!({ "startDate": get_test_date(12), "endDate": get_test_date(13) });
    create_window(&adventurer, next_weekend).await;

    create_session(
        &organizer,
        &activity,
        build_repeat(0, 20, &["wed", "sat", "sun"]),
    )
    .await;

    let notifications = adventurer.get("/notifications").await.expect_items();
    assert_eq!(notifications.len(), 1);
    assert_eq!(notifications[0]["kind"], "availability_match");
}
