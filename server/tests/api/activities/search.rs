use std::collections::HashSet;

use serde_json::{Value, json};

use super::{
    SEARCH_BERGEN, book_nearest, build_schedule, get_date_in, list_pages, list_titles,
    publish_with_session,
};
use crate::builders::activities::publish_activity;
use crate::builders::sessions::create_session;
use crate::support::{TestApp, TestUser};

/// Searches Bergen, and asserts that the pins are the same activities as the list.
async fn search_titles(user: &TestUser, filters: &str) -> Vec<String> {
    let path = format!("{SEARCH_BERGEN}{filters}");
    let titles = list_titles(user, &path).await;
    let pin_titles = list_titles(user, &path.replace("/activities", "/activities/pins")).await;
    assert_eq!(
        HashSet::<&String>::from_iter(&pin_titles),
        HashSet::from_iter(&titles)
    );
    titles
}

async fn add_session(organizer: &TestUser, activity: &Value, day_count: i64) -> Value {
    let schedule = build_schedule(get_date_in(day_count), "09:00");
    create_session(organizer, activity, schedule).await
}

#[tokio::test]
async fn results_are_ordered_by_distance_within_25_km_by_default() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    for (title, lat) in [("24 km", 60.61), ("26 km", 60.627), ("1 km", 60.4)] {
        publish_with_session(&organizer, json!({ "title": title, "lat": lat })).await;
    }

    assert_eq!(search_titles(&organizer, "").await, ["1 km", "24 km"]);
}

#[tokio::test]
async fn radius_is_a_circle_not_a_box() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    publish_with_session(
        &organizer,
        json!({ "title": "Corner", "lat": 60.6, "lng": 5.75 }),
    )
    .await;

    assert!(search_titles(&organizer, "&radius=25").await.is_empty());
    assert_eq!(search_titles(&organizer, "&radius=50").await, ["Corner"]);
}

#[tokio::test]
async fn type_filter_keeps_only_that_type() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    publish_with_session(&organizer, json!({})).await;
    publish_with_session(&organizer, json!({ "title": "Paddle", "type": "kayaking" })).await;

    assert_eq!(
        search_titles(&organizer, "&type=kayaking").await,
        ["Paddle"]
    );
}

#[tokio::test]
async fn activity_without_a_session_is_not_found() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    publish_activity(&organizer, json!({})).await;

    assert!(search_titles(&organizer, "").await.is_empty());
}

#[tokio::test]
async fn draft_is_not_found() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    publish_with_session(&organizer, json!({ "status": "draft" })).await;

    assert!(search_titles(&organizer, "").await.is_empty());
}

#[tokio::test]
async fn activity_whose_only_session_is_full_is_not_found() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    publish_with_session(&app.register_organizer().await, json!({})).await;

    book_nearest(&adventurer, 4).await;

    assert!(search_titles(&adventurer, "").await.is_empty());
}

#[tokio::test]
async fn activity_whose_only_session_has_started_is_not_found() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    publish_with_session(&organizer, json!({})).await;

    sqlx::query("UPDATE sessions SET starts_at = now() - interval '1 minute'")
        .execute(&app.pool)
        .await
        .unwrap();

    assert!(search_titles(&organizer, "").await.is_empty());
}

#[tokio::test]
async fn activity_whose_only_session_is_cancelled_is_not_found() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_activity(&organizer, json!({})).await;
    let session = add_session(&organizer, &activity, 7).await;

    let path = format!("/sessions/{}/cancel", session["id"].as_str().unwrap());
    organizer.post(&path, json!({})).await.expect_status(200);

    assert!(search_titles(&organizer, "").await.is_empty());
}

#[tokio::test]
async fn next_session_is_the_earliest_with_remaining_capacity() {
    let app = TestApp::start().await;
    let (organizer, adventurer) = (
        app.register_organizer().await,
        app.register_adventurer().await,
    );
    let activity = publish_with_session(&organizer, json!({})).await;
    add_session(&organizer, &activity, 21).await;
    let expected = add_session(&organizer, &activity, 14).await;
    book_nearest(&adventurer, 4).await;
    book_nearest(&adventurer, 1).await;

    let results = adventurer.get(SEARCH_BERGEN).await.expect_items();

    assert_eq!(results[0]["nextSession"]["id"], expected["id"]);
    assert_eq!(results[0]["nextSession"]["remainingCapacity"], 3);
}

#[tokio::test]
async fn date_filter_uses_the_days_of_the_activitys_zone() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let date = get_date_in(7);
    let sessions = [
        ("Day before", get_date_in(6), "23:59"),
        ("First minute", date, "00:00"),
        ("Last minute", date, "23:59"),
        ("Day after", get_date_in(8), "00:00"),
    ];
    for (title, date, time) in sessions {
        let fields = json!({ "title": title, "firstSession": build_schedule(date, time) });
        publish_activity(&organizer, fields).await;
    }

    let mut titles = search_titles(&organizer, &format!("&from={date}&to={date}")).await;

    titles.sort();
    assert_eq!(titles, ["First minute", "Last minute"]);
}

#[tokio::test]
async fn pages_list_every_activity_once_also_at_equal_distances() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    for index in 0..53 {
        let lat = if index % 2 == 0 { 60.41 } else { 60.43 };
        publish_with_session(&organizer, json!({ "lat": lat })).await;
    }

    let pages = list_pages(&organizer, SEARCH_BERGEN).await;

    assert_eq!(pages.iter().map(Vec::len).collect::<Vec<_>>(), [50, 3]);
    let ids: HashSet<&Value> = pages.iter().flatten().map(|item| &item["id"]).collect();
    assert_eq!(ids.len(), 53);
}

#[tokio::test]
async fn pins_are_not_paged() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    for _ in 0..53 {
        publish_with_session(&organizer, json!({})).await;
    }

    let response = organizer
        .get("/activities/pins?lat=60.393&lng=5.3242")
        .await;

    assert_eq!(response.expect_items().len(), 53);
}

#[tokio::test]
async fn each_invalid_filter_returns_422_under_its_name() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let invalid_queries = [
        ("lat", "lng=5"),
        ("lat", "lat=91&lng=5"),
        ("lng", "lat=60&lng=NaN"),
        ("radius", "lat=60&lng=5&radius=101"),
        ("type", "lat=60&lng=5&type=surfing"),
        ("from", "lat=60&lng=5&from=2027-02-30"),
        ("to", "lat=60&lng=5&from=2027-02-02&to=2027-02-01"),
        ("cursor", "lat=60&lng=5&cursor=abc"),
    ];

    for (field, query) in invalid_queries {
        adventurer
            .get(&format!("/activities?{query}"))
            .await
            .expect_field_error(field);
    }
}
