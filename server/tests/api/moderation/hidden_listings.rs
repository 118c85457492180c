use serde_json::json;
use wildweek_server::moderation::ContentType::{Activity, Company};

use super::count_explore_results;
use crate::builders::activities::{create_draft, get_activity_path, update_activity};
use crate::builders::bookings::{create_booking, fetch_booking, request_booking};
use crate::builders::companies::{fetch_company, follow_company, get_company_path};
use crate::builders::moderation::{hide_content, restore_content};
use crate::builders::sessions::{create_session, publish_session};
use crate::reviews::fixture::Fixture;

#[tokio::test]
async fn hidden_activity_leaves_explore_until_it_is_restored() {
    let Fixture {
        app,
        adventurer,
        organizer,
        ..
    } = &Fixture::create().await;
    let session = publish_session(organizer, json!({})).await;

    hide_content(app, Activity, &session["activityId"]).await;
    assert_eq!(count_explore_results(adventurer).await, (0, 0));

    restore_content(app, Activity, &session["activityId"]).await;
    assert_eq!(count_explore_results(adventurer).await, (1, 1));
}

#[tokio::test]
async fn hidden_activity_cannot_be_booked() {
    let Fixture {
        app,
        adventurer,
        organizer,
        ..
    } = &Fixture::create().await;
    let session = publish_session(organizer, json!({})).await;

    hide_content(app, Activity, &session["activityId"]).await;

    request_booking(adventurer, &session, 1)
        .await
        .expect_status(409);
}

#[tokio::test]
async fn participant_of_a_hidden_activity_keeps_only_the_booking() {
    let Fixture {
        app,
        adventurer,
        organizer,
        activity,
    } = &Fixture::create().await;
    let session = create_session(organizer, activity, json!({})).await;
    let booking = create_booking(adventurer, &session, 1).await;

    hide_content(app, Activity, &activity["id"]).await;

    adventurer
        .get(&get_activity_path(activity))
        .await
        .expect_status(404);
    assert_eq!(
        fetch_booking(adventurer, &booking).await["status"],
        "confirmed"
    );
}

#[tokio::test]
async fn owner_cannot_republish_a_hidden_activity() {
    let Fixture {
        app,
        organizer,
        activity,
        ..
    } = &Fixture::create().await;
    hide_content(app, Activity, &activity["id"]).await;

    let path = get_activity_path(activity);
    let response = organizer
        .patch(&path, json!({ "status": "published" }))
        .await;

    assert_eq!(response.expect_status(409)["code"], "content_hidden");
}

#[tokio::test]
async fn owner_is_emailed_once_when_an_activity_is_hidden() {
    let Fixture {
        app,
        organizer,
        activity,
        ..
    } = &Fixture::create().await;

    hide_content(app, Activity, &activity["id"]).await;
    hide_content(app, Activity, &activity["id"]).await;

    let emails = app.mailer.get_messages();
    assert_eq!(emails.len(), 1);
    assert_eq!(emails[0].to, organizer.email);
    assert_eq!(emails[0].subject, "Your activity has been hidden");
}

#[tokio::test]
async fn hidden_company_is_visible_to_its_owner_only() {
    let Fixture {
        app,
        adventurer,
        organizer,
        activity,
    } = &Fixture::create().await;
    follow_company(adventurer, organizer).await;

    hide_content(app, Company, &activity["companyId"]).await;

    assert_eq!(fetch_company(organizer, organizer).await["isHidden"], true);
    adventurer
        .get(&get_company_path(organizer))
        .await
        .expect_status(404);
    adventurer
        .get(&get_activity_path(activity))
        .await
        .expect_status(404);
    assert!(adventurer.get("/follows").await.expect_items().is_empty());
}

#[tokio::test]
async fn hidden_company_cannot_publish_a_new_activity() {
    let Fixture {
        app,
        organizer,
        activity,
        ..
    } = &Fixture::create().await;
    hide_content(app, Company, &activity["companyId"]).await;

    let path = get_activity_path(&create_draft(organizer, json!({})).await);
    let response = organizer
        .patch(&path, json!({ "status": "published" }))
        .await;

    assert_eq!(response.expect_status(409)["code"], "content_hidden");
}

#[tokio::test]
async fn restoring_a_company_republishes_only_what_hiding_it_archived() {
    let Fixture {
        app,
        adventurer,
        organizer,
        activity,
    } = &Fixture::create().await;
    create_session(organizer, activity, json!({})).await;
    update_activity(organizer, activity, json!({ "status": "archived" })).await;
    let hidden_session = publish_session(organizer, json!({})).await;
    hide_content(app, Activity, &hidden_session["activityId"]).await;
    publish_session(organizer, json!({})).await;
    hide_content(app, Company, &activity["companyId"]).await;

    restore_content(app, Company, &activity["companyId"]).await;

    assert_eq!(count_explore_results(adventurer).await, (1, 1));
}
