use serde_json::{Value, json};

use crate::builders::activities::publish_activity;
use crate::builders::bookings::{create_booking, fetch_booking};
use crate::builders::sessions::{
    build_daily_repeat, cancel_session, create_series, create_session, fetch_session,
    format_local_start, get_session_path, list_session_values, request_walk_ins,
};
use crate::support::{TestApp, TestUser};

struct SeriesFixture {
    app: TestApp,
    organizer: TestUser,
    activity: Value,
    sessions: Vec<Value>,
}

async fn start_with_series(day_count: i64) -> SeriesFixture {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_activity(&organizer, json!({})).await;
    let sessions = create_series(&organizer, &activity, build_daily_repeat(day_count)).await;
    SeriesFixture {
        app,
        organizer,
        activity,
        sessions,
    }
}

async fn cancel_with_following(organizer: &TestUser, session: &Value) {
    let request = json!({ "includeFollowing": true, "reason": "Trail closed." });
    cancel_session(organizer, session, request).await;
}

#[tokio::test]
async fn earlier_sessions_of_the_series_stay() {
    let fixture = start_with_series(3).await;

    cancel_with_following(&fixture.organizer, &fixture.sessions[1]).await;

    assert_eq!(
        list_session_values(&fixture.organizer, "status").await,
        ["scheduled", "cancelled", "cancelled"]
    );
}

#[tokio::test]
async fn following_sessions_stay_by_default() {
    let fixture = start_with_series(2).await;

    cancel_session(&fixture.organizer, &fixture.sessions[0], json!({})).await;

    assert_eq!(
        list_session_values(&fixture.organizer, "status").await,
        ["cancelled", "scheduled"]
    );
}

#[tokio::test]
async fn another_series_of_the_activity_stays() {
    let fixture = start_with_series(2).await;
    let organizer = &fixture.organizer;
    let other_series = create_series(organizer, &fixture.activity, build_daily_repeat(2)).await;

    cancel_with_following(organizer, &fixture.sessions[0]).await;

    assert_eq!(
        fetch_session(organizer, &other_series[1]).await["status"],
        "scheduled"
    );
}

#[tokio::test]
async fn session_outside_a_series_is_cancelled_alone() {
    let fixture = start_with_series(2).await;
    let overrides = json!({ "localStart": format_local_start(3, "09:00") });
    let session = create_session(&fixture.organizer, &fixture.activity, overrides).await;

    cancel_with_following(&fixture.organizer, &session).await;

    assert_eq!(
        list_session_values(&fixture.organizer, "status").await,
        ["cancelled", "scheduled", "scheduled"]
    );
}

#[tokio::test]
async fn booking_of_a_following_session_is_cancelled_with_the_reason() {
    let fixture = start_with_series(2).await;
    let adventurer = fixture.app.register_adventurer().await;
    let booking = create_booking(&adventurer, &fixture.sessions[1], 2).await;

    cancel_with_following(&fixture.organizer, &fixture.sessions[0]).await;

    let details = fetch_booking(&adventurer, &booking).await;
    assert_eq!(details["status"], "cancelled");
    assert_eq!(details["session"]["cancellationReason"], "Trail closed.");
}

#[tokio::test]
async fn preview_counts_only_what_would_be_cancelled() {
    let SeriesFixture {
        app,
        organizer,
        sessions,
        ..
    } = &start_with_series(4).await;
    let adventurer = app.register_adventurer().await;
    for session in sessions {
        create_booking(&adventurer, session, 1).await;
        request_walk_ins(organizer, session, 3)
            .await
            .expect_status(200);
    }
    cancel_session(organizer, &sessions[2], json!({})).await;

    let path = format!("{}/following", get_session_path(&sessions[1]));
    let preview = organizer.get(&path).await.expect_status(200);

    assert_eq!(
        preview,
        json!({ "sessionCount": 2, "bookingCount": 2, "walkInCount": 6 })
    );
}
