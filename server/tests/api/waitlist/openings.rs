use serde_json::json;
use wildweek_server::moderation::ContentType;

use super::WaitlistFixture;
use crate::accounts::delete_account;
use crate::builders::activities::update_activity;
use crate::builders::moderation::{hide_content, restore_content};

async fn mark_notifications_read(fixture: &WaitlistFixture) {
    let adventurer = &fixture.waiting_adventurer;
    adventurer
        .post("/notifications/read-all", json!({}))
        .await
        .expect_status(204);
}

#[tokio::test]
async fn cancelled_booking_notifies_the_waiting_party() {
    let fixture = WaitlistFixture::with_party_size(2).await;

    fixture.cancel_booking().await;

    let notifications = fixture
        .waiting_adventurer
        .get("/notifications")
        .await
        .expect_items();
    let day = fixture.base.format_session_day();
    assert_eq!(notifications[0]["targetId"], fixture.base.activity["id"]);
    assert_eq!(
        notifications[0]["body"],
        format!("Dawn Ridge Hike, {day}, 09:00. The first to book gets the places.")
    );
}

#[tokio::test]
async fn smaller_party_notifies_once_enough_places_are_free() {
    let fixture = WaitlistFixture::with_party_size(2).await;

    fixture.resize_booking(3).await;
    assert_eq!(fixture.count_opening_notifications().await, 0);

    fixture.resize_booking(2).await;
    assert_eq!(fixture.count_opening_notifications().await, 1);
}

#[tokio::test]
async fn larger_capacity_notifies_the_waiting_party() {
    let fixture = WaitlistFixture::with_party_size(2).await;

    fixture
        .base
        .update_session(json!({ "capacity": 6 }))
        .await
        .expect_status(200);

    assert_eq!(fixture.count_opening_notifications().await, 1);
}

#[tokio::test]
async fn fewer_walk_ins_notify_the_waiting_party() {
    let fixture = WaitlistFixture::with_party_size(2).await;
    fixture
        .base
        .update_session(json!({ "capacity": 6, "walkInCount": 2 }))
        .await
        .expect_status(200);
    assert_eq!(fixture.count_opening_notifications().await, 0);

    fixture
        .base
        .update_session(json!({ "walkInCount": 0 }))
        .await
        .expect_status(200);

    assert_eq!(fixture.count_opening_notifications().await, 1);
}

#[tokio::test]
async fn deleted_account_notifies_the_waiting_party() {
    let fixture = WaitlistFixture::with_party_size(2).await;

    delete_account(&fixture.base.adventurer).await;

    assert_eq!(fixture.count_opening_notifications().await, 1);
}

#[tokio::test]
async fn more_places_in_the_same_opening_do_not_notify_again() {
    let fixture = WaitlistFixture::with_party_size(2).await;
    fixture.resize_booking(2).await;
    mark_notifications_read(&fixture).await;

    fixture.cancel_booking().await;

    assert_eq!(fixture.count_opening_notifications().await, 1);
}

#[tokio::test]
async fn second_opening_notifies_again() {
    let fixture = WaitlistFixture::with_party_size(2).await;
    fixture.resize_booking(2).await;
    mark_notifications_read(&fixture).await;
    fixture.resize_booking(4).await;

    fixture.resize_booking(2).await;

    assert_eq!(fixture.count_opening_notifications().await, 2);
}

#[tokio::test]
async fn recent_unread_notification_suppresses_the_next_one() {
    let fixture = WaitlistFixture::with_party_size(2).await;
    fixture.resize_booking(2).await;
    fixture.resize_booking(4).await;

    fixture.resize_booking(2).await;

    assert_eq!(fixture.count_opening_notifications().await, 1);
}

#[tokio::test]
async fn archived_activity_notifies_nobody() {
    let fixture = WaitlistFixture::with_party_size(2).await;
    let changes = json!({ "status": "archived" });
    update_activity(&fixture.base.organizer, &fixture.base.activity, changes).await;

    fixture.cancel_booking().await;

    assert_eq!(fixture.count_opening_notifications().await, 0);
}

#[tokio::test]
async fn publishing_again_notifies_of_places_that_were_freed_meanwhile() {
    let fixture = WaitlistFixture::with_party_size(2).await;
    let (organizer, activity) = (&fixture.base.organizer, &fixture.base.activity);
    update_activity(organizer, activity, json!({ "status": "archived" })).await;
    fixture.cancel_booking().await;

    update_activity(organizer, activity, json!({ "status": "published" })).await;

    assert_eq!(fixture.count_opening_notifications().await, 1);
}

#[tokio::test]
async fn restoring_a_hidden_activity_notifies_of_places_that_were_freed_meanwhile() {
    let fixture = WaitlistFixture::with_party_size(2).await;
    let (app, id) = (&fixture.base.app, &fixture.base.activity["id"]);
    hide_content(app, ContentType::Activity, id).await;
    fixture.cancel_booking().await;

    restore_content(app, ContentType::Activity, id).await;

    assert_eq!(fixture.count_opening_notifications().await, 1);
}
