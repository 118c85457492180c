use chrono::{Datelike, NaiveDate, Weekday};
use serde_json::{Value, json};

use super::fetch_dashboard;
use crate::builders::activities::{create_draft, publish_activity};
use crate::builders::bookings::create_booking;
use crate::builders::sessions::{cancel_session, create_session};
use crate::support::{TestApp, TestUser, parse_uuid};

/// Moves `session` to `interval` after this week's Monday 00:00 in its activity's zone. The API
/// would refuse the days that have passed.
async fn move_into_week(app: &TestApp, session: &Value, interval: &str) {
    sqlx::query(
        "UPDATE sessions
         SET starts_at = (date_trunc('week', now() AT TIME ZONE time_zone) + $2::interval)
                         AT TIME ZONE time_zone
         FROM activities WHERE activities.id = activity_id AND sessions.id = $1",
    )
    .bind(parse_uuid(&session["id"]))
    .bind(interval)
    .execute(&app.pool)
    .await
    .unwrap();
}

async fn fetch_daily_figures(organizer: &TestUser, field: &str) -> Vec<i64> {
    let dashboard = fetch_dashboard(organizer).await;
    let days = dashboard["week"]["days"].as_array().unwrap();
    days.iter()
        .map(|day| day[field].as_i64().unwrap())
        .collect()
}

#[tokio::test]
async fn week_runs_from_monday_and_contains_today() {
    let app = TestApp::start().await;

    let dashboard = fetch_dashboard(&app.register_organizer().await).await;

    let start: NaiveDate = dashboard["week"]["start"]
        .as_str()
        .unwrap()
        .parse()
        .unwrap();
    assert_eq!(start.weekday(), Weekday::Mon);
    let days = dashboard["week"]["days"].as_array().unwrap();
    assert!(days.iter().any(|day| day["date"] == dashboard["today"]));
}

#[tokio::test]
async fn seats_are_summed_by_day_and_for_the_week() {
    let app = TestApp::start().await;
    let (adventurer, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    let activity = publish_activity(&organizer, json!({})).await;
    for (interval, participants) in [("9 hours", 1), ("14 hours", 2), ("5 days 9 hours", 4)] {
        let session = create_session(&organizer, &activity, json!({ "capacity": 4 })).await;
        create_booking(&adventurer, &session, participants).await;
        move_into_week(&app, &session, interval).await;
    }

    let week = &fetch_dashboard(&organizer).await["week"];

    assert_eq!([&week["booked"], &week["capacity"]], [7, 12]);
    assert_eq!(
        fetch_daily_figures(&organizer, "booked").await,
        [3, 0, 0, 0, 0, 4, 0]
    );
}

#[tokio::test]
async fn week_boundaries_are_in_the_time_zone_of_the_activity() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let auckland = json!({ "lat": -36.85, "lng": 174.76 });
    let activity = publish_activity(&organizer, auckland).await;
    for interval in ["-1 minute", "0 minutes", "6 days 23:59", "7 days"] {
        let session = create_session(&organizer, &activity, json!({ "capacity": 1 })).await;
        move_into_week(&app, &session, interval).await;
    }

    let capacities = fetch_daily_figures(&organizer, "capacity").await;

    assert_eq!(capacities, [1, 0, 0, 0, 0, 0, 1]);
}

#[tokio::test]
async fn cancelled_session_offers_no_seats() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_activity(&organizer, json!({})).await;
    let session = create_session(&organizer, &activity, json!({})).await;
    cancel_session(&organizer, &session, json!({})).await;

    move_into_week(&app, &session, "9 hours").await;

    assert_eq!(fetch_dashboard(&organizer).await["week"]["capacity"], 0);
}

#[tokio::test]
async fn session_of_a_draft_offers_no_seats() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let draft = create_draft(&organizer, json!({})).await;
    let session = create_session(&organizer, &draft, json!({})).await;

    move_into_week(&app, &session, "9 hours").await;

    assert_eq!(fetch_dashboard(&organizer).await["week"]["capacity"], 0);
}
