use chrono::{Days, NaiveDate, TimeDelta, Utc, Weekday};
use serde_json::{Value, json};
use wildweek_server::jobs::Job;

use super::activities::publish_activity;
use crate::builders::sessions::create_session;
use crate::support::{TestApp, TestUser, merge_json};

/// The date `day_offset` days from the Monday two weeks from now: 5 is that week's Saturday.
pub fn get_test_date(day_offset: i64) -> NaiveDate {
    let monday = (Utc::now().date_naive() + Days::new(14))
        .week(Weekday::Mon)
        .first_day();
    monday + TimeDelta::days(day_offset)
}

/// The key of the cell that the default window is counted in.
pub fn get_test_demand_key() -> String {
    format!("kayaking_60.5_5.5_{}", get_test_date(0))
}

/// Kayaking within 25 km of Bergen, on the Saturday and Sunday of the test week.
pub fn build_window(overrides: Value) -> Value {
    let defaults = json!({
        "startDate": get_test_date(5),
        "endDate": get_test_date(6),
        "types": ["kayaking"],
        "lat": 60.39,
        "lng": 5.32,
        "placeName": "Bergen",
        "radiusKm": 25,
    });
    merge_json(defaults, overrides)
}

pub async fn create_window(adventurer: &TestUser, overrides: Value) -> Value {
    let response = adventurer.post("/availability", build_window(overrides));
    response.await.expect_status(201)
}

pub fn get_window_path(window: &Value) -> String {
    format!("/availability/{}", window["id"].as_str().unwrap())
}

pub async fn register_free_adventurer(app: &TestApp, window_overrides: Value) -> TestUser {
    let adventurer = app.register_adventurer().await;
    create_window(&adventurer, window_overrides).await;
    adventurer
}

/// Registers `adventurer_count` Adventurers with the same window, then runs the demand job.
pub async fn create_demand(
    app: &TestApp,
    adventurer_count: usize,
    window_overrides: Value,
) -> Vec<TestUser> {
    let mut adventurers = Vec::new();
    for _ in 0..adventurer_count {
        adventurers.push(register_free_adventurer(app, window_overrides.clone()).await);
    }
    app.run_job(Job::Demand).await;
    adventurers
}

/// The schedule of a session at 10:00 on `get_test_date(day_offset)`.
pub fn build_test_schedule(day_offset: i64) -> Value {
    json!({
        "localStart": format!("{}T10:00", get_test_date(day_offset)),
        "durationMin": 120,
        "capacity": 8,
    })
}

/// Publishes "Fjord Kayak Run", which matches the default window and covers its cell.
pub async fn publish_matching_activity(organizer: &TestUser, overrides: Value) -> Value {
    let defaults = json!({
        "title": "Fjord Kayak Run",
        "type": "kayaking",
        "lat": 60.47,
        "lng": 5.32,
        "firstSession": build_test_schedule(5),
    });
    publish_activity(organizer, merge_json(defaults, overrides)).await
}

pub async fn add_test_session(organizer: &TestUser, activity: &Value, day_offset: i64) -> Value {
    create_session(organizer, activity, build_test_schedule(day_offset)).await
}

/// Moves the Adventurer's last match notification `hour_count` hours into the past.
pub async fn backdate_last_match(app: &TestApp, adventurer: &TestUser, hour_count: i32) {
    sqlx::query(
        "UPDATE availability SET last_notified_at = last_notified_at - make_interval(hours => $2)
         WHERE user_id = $1",
    )
    .bind(adventurer.id)
    .bind(hour_count)
    .execute(&app.pool)
    .await
    .unwrap();
}

/// Sets the dates of the Adventurer's windows relative to today in their area, past ones included.
pub async fn backdate_windows(
    app: &TestApp,
    adventurer: &TestUser,
    start_offset: i32,
    end_offset: i32,
) {
    sqlx::query(
        "UPDATE availability
         SET start_date = today_in(time_zone) + $2, end_date = today_in(time_zone) + $3
         WHERE user_id = $1",
    )
    .bind(adventurer.id)
    .bind(start_offset)
    .bind(end_offset)
    .execute(&app.pool)
    .await
    .unwrap();
}
