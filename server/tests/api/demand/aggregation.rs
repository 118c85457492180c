use serde_json::{Value, json};
use wildweek_server::jobs::Job;

use crate::builders::availability::{
    backdate_windows, create_demand, create_window, get_test_date, get_test_demand_key,
    get_window_path,
};
use crate::support::TestApp;

async fn compute_cells(app: &TestApp) -> Vec<Value> {
    app.run_job(Job::Demand).await;
    let organizer = app.register_organizer().await;
    organizer.get("/demand").await.expect_items()
}

#[tokio::test]
async fn three_adventurers_make_an_uncovered_cell() {
    let app = TestApp::start().await;
    create_demand(&app, 3, json!({})).await;

    let cells = compute_cells(&app).await;

    assert_eq!(cells.len(), 1);
    assert_eq!(cells[0]["key"], get_test_demand_key());
    assert_eq!(cells[0]["adventurerCount"], 3);
    assert_eq!(cells[0]["covered"], false);
    assert_eq!(cells[0]["town"]["name"], "Bergen");
}

#[tokio::test]
async fn two_adventurers_make_no_cell_however_many_windows_they_have() {
    let app = TestApp::start().await;
    for adventurer in create_demand(&app, 2, json!({})).await {
        create_window(&adventurer, json!({})).await;
    }

    assert!(compute_cells(&app).await.is_empty());
}

#[tokio::test]
async fn window_counts_in_every_type_and_week_that_it_overlaps() {
    let app = TestApp::start().await;
    let sunday_to_monday = json!({
        "startDate": get_test_date(6), "endDate": get_test_date(7), "types": ["hiking", "skiing"],
    });
    create_demand(&app, 3, sunday_to_monday).await;

    let cells = compute_cells(&app).await;

    let keys: Vec<&str> = cells
        .iter()
        .map(|cell| cell["key"].as_str().unwrap())
        .collect();
    let expected_keys = [("hiking", 0), ("skiing", 0), ("hiking", 7), ("skiing", 7)]
        .map(|(name, day_offset)| format!("{name}_60.5_5.5_{}", get_test_date(day_offset)));
    assert_eq!(keys, expected_keys);
}

/// The dates are set by SQL, because the API accepts only the next 180 days.
#[tokio::test]
async fn window_from_sunday_2_january_counts_in_a_week_of_each_year() {
    let app = TestApp::start().await;
    create_demand(&app, 3, json!({})).await;
    sqlx::query("UPDATE availability SET start_date = '2056-01-02', end_date = '2056-01-03'")
        .execute(&app.pool)
        .await
        .unwrap();

    let cells = compute_cells(&app).await;

    let week_starts: Vec<&Value> = cells.iter().map(|cell| &cell["weekStart"]).collect();
    assert_eq!(week_starts, ["2055-12-27", "2056-01-03"]);
}

#[tokio::test]
async fn halves_round_away_from_zero() {
    let app = TestApp::start().await;
    create_demand(&app, 3, json!({ "lat": 46.25, "lng": -70.25 })).await;

    assert_eq!(compute_cells(&app).await[0]["areaCell"], "46.5_-70.5");
}

#[tokio::test]
async fn both_sides_of_the_antimeridian_share_a_cell() {
    let app = TestApp::start().await;
    create_demand(&app, 2, json!({ "lat": -16.8, "lng": 179.9 })).await;
    create_demand(&app, 1, json!({ "lat": -16.8, "lng": -179.9 })).await;

    assert_eq!(compute_cells(&app).await[0]["areaCell"], "-17.0_180.0");
}

#[tokio::test]
async fn days_that_have_passed_do_not_count() {
    let app = TestApp::start().await;
    let adventurers = create_demand(&app, 3, json!({})).await;
    backdate_windows(&app, &adventurers[0], -20, 0).await;
    backdate_windows(&app, &adventurers[1], -20, 0).await;
    backdate_windows(&app, &adventurers[2], -20, -1).await;

    assert!(compute_cells(&app).await.is_empty());
}

#[tokio::test]
async fn best_day_is_the_one_on_which_most_are_free() {
    let app = TestApp::start().await;
    create_demand(&app, 3, json!({ "startDate": get_test_date(2) })).await;
    create_demand(
        &app,
        1,
        json!({ "startDate": get_test_date(3), "endDate": get_test_date(3) }),
    )
    .await;

    assert_eq!(
        compute_cells(&app).await[0]["bestDay"],
        json!(get_test_date(3))
    );
}

#[tokio::test]
async fn best_day_is_withheld_when_fewer_than_three_share_it() {
    let app = TestApp::start().await;
    create_demand(&app, 2, json!({})).await;
    create_demand(
        &app,
        1,
        json!({ "startDate": get_test_date(0), "endDate": get_test_date(0) }),
    )
    .await;

    let cells = compute_cells(&app).await;

    assert_eq!(cells[0]["adventurerCount"], 3);
    assert_eq!(cells[0]["bestDay"], Value::Null);
}

#[tokio::test]
async fn cell_disappears_when_it_falls_below_three() {
    let app = TestApp::start().await;
    let adventurers = create_demand(&app, 3, json!({})).await;
    let windows = adventurers[0].get("/availability").await.expect_items();

    adventurers[0]
        .delete(&get_window_path(&windows[0]))
        .await
        .expect_status(204);

    assert!(compute_cells(&app).await.is_empty());
}
