use chrono::{NaiveDate, TimeDelta, Utc};
use serde_json::{Value, json};

use super::activities::publish_activity;
use crate::support::{TestApp, TestResponse, TestUser, merge_json, parse_uuid};

/// Returns the UTC date that is `day_offset` days from today.
pub fn get_date_in(day_offset: i64) -> NaiveDate {
    Utc::now().date_naive() + TimeDelta::days(day_offset)
}

/// Returns the `localStart` at `time` (`HH:MM`) on the day that is `day_offset` days from today.
pub fn format_local_start(day_offset: i64, time: &str) -> String {
    format!("{}T{time}", get_date_in(day_offset))
}

/// Returns a valid body for `POST /sessions`: four places for four hours, a week from today.
pub fn build_session_request(activity: &Value, overrides: Value) -> Value {
    let defaults = json!({
        "activityId": activity["id"],
        "localStart": format_local_start(7, "09:00"),
        "durationMin": 240,
        "capacity": 4,
    });
    merge_json(defaults, overrides)
}

pub async fn create_session(organizer: &TestUser, activity: &Value, overrides: Value) -> Value {
    let request = build_session_request(activity, overrides);
    organizer
        .post("/sessions", request)
        .await
        .expect_status(201)
}

/// Creates a session of a newly published activity.
pub async fn publish_session(organizer: &TestUser, overrides: Value) -> Value {
    let activity = publish_activity(organizer, json!({})).await;
    create_session(organizer, &activity, overrides).await
}

/// Reads the session again, with its roster.
pub async fn fetch_session(organizer: &TestUser, session: &Value) -> Value {
    organizer
        .get(&get_session_path(session))
        .await
        .expect_status(200)
}

pub async fn cancel_session(organizer: &TestUser, session: &Value, body: Value) -> Value {
    let path = format!("{}/cancel", get_session_path(session));
    organizer.post(&path, body).await.expect_status(200)
}

/// Moves the start to `minute_count` minutes ago, which the API refuses to do.
pub async fn backdate_session(app: &TestApp, session: &Value, minute_count: i32) {
    sqlx::query("UPDATE sessions SET starts_at = now() - make_interval(mins => $2) WHERE id = $1")
        .bind(parse_uuid(&session["id"]))
        .bind(minute_count)
        .execute(&app.pool)
        .await
        .unwrap();
}

pub fn get_session_path(session: &Value) -> String {
    format!("/sessions/{}", parse_uuid(&session["id"]))
}

/// Returns the overrides for a series at 09:00 on `day_count` consecutive days, from a week ahead.
pub fn build_daily_repeat(day_count: i64) -> Value {
    let end_date = get_date_in(7 + day_count - 1);
    let weekdays = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"];
    json!({ "repeat": { "weekdays": weekdays, "endDate": end_date } })
}

/// Creates a series of at most one page of sessions and returns them by start.
pub async fn create_series(organizer: &TestUser, activity: &Value, overrides: Value) -> Vec<Value> {
    let first_session = create_session(organizer, activity, overrides).await;
    let mut sessions = organizer.get("/sessions").await.expect_items();
    sessions.retain(|session| session["seriesId"] == first_session["seriesId"]);
    sessions
}

pub async fn request_walk_ins(organizer: &TestUser, session: &Value, count: i32) -> TestResponse {
    let request = json!({ "walkInCount": count });
    organizer.patch(&get_session_path(session), request).await
}

pub async fn request_bulk_cancellation(
    organizer: &TestUser,
    sessions: &[&Value],
    reason: &str,
) -> TestResponse {
    let session_ids: Vec<_> = sessions.iter().map(|session| &session["id"]).collect();
    let request = json!({ "sessionIds": session_ids, "reason": reason });
    organizer.post("/sessions/cancel", request).await
}

/// Returns the value of `field` in each of the Organizer's first page of sessions, by start.
pub async fn list_session_values(organizer: &TestUser, field: &str) -> Vec<Value> {
    let sessions = organizer.get("/sessions").await.expect_items();
    sessions.iter().map(|item| item[field].clone()).collect()
}
