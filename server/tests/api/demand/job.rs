use futures::future::join_all;
use serde_json::json;
use wildweek_server::demand::recompute_demand;
use wildweek_server::jobs::Job;

use crate::builders::availability::{create_demand, register_free_adventurer};
use crate::support::TestApp;

#[tokio::test]
async fn computation_time_is_known_without_any_cell() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;

    app.run_job(Job::Demand).await;

    let page = organizer.get("/demand").await.expect_status(200);
    assert_eq!(page["items"], json!([]));
    assert!(page["computedAt"].is_string());
}

#[tokio::test]
async fn readers_see_the_old_cells_until_the_job_commits() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 3, json!({})).await;
    register_free_adventurer(&app, json!({})).await;
    let mut transaction = app.pool.begin().await.unwrap();

    recompute_demand(&mut transaction).await.unwrap();
    let cells_before_commit = organizer.get("/demand").await.expect_items();
    transaction.commit().await.unwrap();
    let cells_after_commit = organizer.get("/demand").await.expect_items();

    assert_eq!(cells_before_commit[0]["adventurerCount"], 3);
    assert_eq!(cells_after_commit[0]["adventurerCount"], 4);
}

#[tokio::test]
async fn runs_that_start_together_on_separate_connections_leave_one_set_of_cells() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    create_demand(&app, 3, json!({})).await;

    join_all((0..6).map(|_| app.run_job(Job::Demand))).await;

    assert_eq!(organizer.get("/demand").await.expect_items().len(), 1);
}
