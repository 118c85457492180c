use chrono::NaiveDate;
use futures::future::join_all;
use serde_json::json;
use wildweek_server::jobs::Job;

use crate::builders::availability::{
    backdate_windows, build_window, create_window, get_test_date, get_window_path,
};
use crate::support::{TestApp, merge_json};

#[tokio::test]
async fn created_window_is_listed() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;

    let window = create_window(&adventurer, json!({ "note": "With my sister" })).await;

    assert_eq!(window["note"], "With my sister");
    assert_eq!(
        adventurer.get("/availability").await.expect_items(),
        [window]
    );
}

#[tokio::test]
async fn centre_is_stored_to_two_decimals() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;

    let window = create_window(&adventurer, json!({ "lat": 60.39299, "lng": -5.32615 })).await;

    assert_eq!([&window["lat"], &window["lng"]], [60.39, -5.33]);
}

#[tokio::test]
async fn place_name_defaults_to_the_nearest_town() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;

    let window = create_window(&adventurer, json!({ "placeName": null })).await;

    assert_eq!(window["placeName"], "Bergen");
}

#[tokio::test]
async fn repeated_types_are_stored_once() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;

    let window = create_window(
        &adventurer,
        json!({ "types": ["skiing", "hiking", "skiing"] }),
    )
    .await;

    assert_eq!(window["types"], json!(["hiking", "skiing"]));
}

#[tokio::test]
async fn invalid_value_is_reported_on_its_field_for_create_and_edit() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let path = get_window_path(&create_window(&adventurer, json!({})).await);

    for (field, value) in [
        ("endDate", json!(get_test_date(4))),
        ("endDate", json!(get_test_date(180))),
        ("types", json!([])),
        ("types", json!(["sailing"])),
        ("lat", json!(91)),
        ("radiusKm", json!(101)),
        ("note", json!("a".repeat(501))),
    ] {
        let change = json!({ field: value });
        adventurer
            .post("/availability", build_window(change.clone()))
            .await
            .expect_field_error(field);
        adventurer
            .patch(&path, change)
            .await
            .expect_field_error(field);
    }
}

#[tokio::test]
async fn today_is_the_date_in_the_time_zone_of_the_area() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    // Pago Pago (UTC-11) is always at least one date behind Kiritimati (UTC+14).
    let today: NaiveDate = sqlx::query_scalar("SELECT today_in('Pacific/Pago_Pago')")
        .fetch_one(&app.pool)
        .await
        .unwrap();
    let build_body = |lat, lng| {
        build_window(json!({ "startDate": today, "endDate": today, "lat": lat, "lng": lng }))
    };

    let in_pago_pago = adventurer
        .post("/availability", build_body(-14.28, -170.7))
        .await;
    let in_kiritimati = adventurer
        .post("/availability", build_body(1.87, -157.43))
        .await;

    in_pago_pago.expect_status(201);
    in_kiritimati.expect_field_error("endDate");
}

#[tokio::test]
async fn cleanup_job_deletes_only_windows_that_have_ended() {
    let app = TestApp::start().await;
    for (note, end_offset) in [("Ended yesterday", -1), ("Ends today", 0)] {
        let adventurer = app.register_adventurer().await;
        create_window(&adventurer, json!({ "note": note })).await;
        backdate_windows(&app, &adventurer, -3, end_offset).await;
    }

    app.run_job(Job::CleanUpAccounts).await;

    let notes: Vec<String> = sqlx::query_scalar("SELECT note FROM availability")
        .fetch_all(&app.pool)
        .await
        .unwrap();
    assert_eq!(notes, ["Ends today"]);
}

#[tokio::test]
async fn window_that_has_ended_is_hidden() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let window = create_window(&adventurer, json!({})).await;

    backdate_windows(&app, &adventurer, -3, -1).await;

    assert!(
        adventurer
            .get("/availability")
            .await
            .expect_items()
            .is_empty()
    );
    adventurer
        .get(&get_window_path(&window))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn window_that_has_begun_can_be_edited() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let window = create_window(&adventurer, json!({})).await;
    backdate_windows(&app, &adventurer, -3, 0).await;

    let response = adventurer
        .patch(&get_window_path(&window), json!({ "radiusKm": 5 }))
        .await;

    assert_eq!(response.expect_status(200)["radiusKm"], 5);
}

#[tokio::test]
async fn edit_changes_only_the_given_fields() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let window = create_window(&adventurer, json!({ "note": "With my sister" })).await;
    let change = json!({ "types": ["hiking"], "note": null });

    let response = adventurer
        .patch(&get_window_path(&window), change.clone())
        .await;

    assert_eq!(response.expect_status(200), merge_json(window, change));
}

#[tokio::test]
async fn deleted_window_is_not_listed() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let window = create_window(&adventurer, json!({})).await;

    adventurer
        .delete(&get_window_path(&window))
        .await
        .expect_status(204);

    assert!(
        adventurer
            .get("/availability")
            .await
            .expect_items()
            .is_empty()
    );
}

#[tokio::test]
async fn concurrent_requests_create_at_most_20_windows() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;

    let requests = (0..24).map(|_| adventurer.post("/availability", build_window(json!({}))));
    let responses = join_all(requests).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 409)
            .count(),
        4
    );
    assert_eq!(
        adventurer.get("/availability").await.expect_items().len(),
        20
    );
}

#[tokio::test]
async fn windows_that_have_ended_do_not_count_towards_the_limit() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    join_all((0..20).map(|_| create_window(&adventurer, json!({})))).await;
    backdate_windows(&app, &adventurer, -3, -1).await;

    let response = adventurer
        .post("/availability", build_window(json!({})))
        .await;

    response.expect_status(201);
}
