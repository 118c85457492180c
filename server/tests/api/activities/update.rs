use serde_json::{Value, json};

use super::{book_nearest, publish_with_session, set_currency};
use crate::builders::activities::{get_activity_path, publish_activity, update_activity};
use crate::builders::uploads::upload_photo;
use crate::support::{TestApp, TestUser, merge_json};

async fn list_change_notices(adventurer: &TestUser) -> Vec<Value> {
    let mut notifications = adventurer.get("/notifications").await.expect_items();
    notifications.retain(|notification| notification["kind"] == "session_changed");
    notifications
}

#[tokio::test]
async fn absent_fields_keep_their_values() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let photo = upload_photo(&organizer).await;
    let fields = json!({ "meetingInstructions": "North gate", "photoUrls": [photo["url"]] });
    let activity = publish_activity(&organizer, fields).await;
    let changes = json!({ "title": "Dusk Ridge Hike" });

    let updated = update_activity(&organizer, &activity, changes.clone()).await;

    assert_eq!(updated, merge_json(activity, changes));
}

#[tokio::test]
async fn every_field_can_be_changed() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_activity(&organizer, json!({})).await;
    let changes = json!({
        "title": "Fjord Paddle",
        "type": "kayaking",
        "description": "",
        "difficulty": "easy",
        "pricePerPerson": "99.50",
        "lat": 60.6287,
        "lng": 6.4147,
        "placeName": "Voss",
        "meetingInstructions": "By the boathouse",
    });

    let updated = update_activity(&organizer, &activity, changes.clone()).await;

    assert_eq!(updated, merge_json(activity, changes));
}

#[tokio::test]
async fn null_or_blank_removes_the_meeting_instructions() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;

    for removal in [json!(null), json!(" ")] {
        let activity = publish_activity(&organizer, json!({ "meetingInstructions": "Gate" })).await;

        let updated = update_activity(
            &organizer,
            &activity,
            json!({ "meetingInstructions": removal }),
        )
        .await;

        assert_eq!(updated["meetingInstructions"], Value::Null);
    }
}

#[tokio::test]
async fn empty_photo_list_removes_the_cover() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let photo = upload_photo(&organizer).await;
    let activity = publish_activity(&organizer, json!({ "photoUrls": [photo["url"]] })).await;

    let updated = update_activity(&organizer, &activity, json!({ "photoUrls": [] })).await;

    assert_eq!(updated["coverPhoto"], Value::Null);
}

#[tokio::test]
async fn activity_keeps_its_currency_when_the_company_changes_its_own() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_activity(&organizer, json!({})).await;
    set_currency(&organizer, "JPY").await;

    let updated = update_activity(&organizer, &activity, json!({ "pricePerPerson": "8.50" })).await;

    assert_eq!(updated["currency"], "NOK");
}

#[tokio::test]
async fn invalid_price_changes_nothing() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_activity(&organizer, json!({})).await;
    let path = get_activity_path(&activity);

    let response = organizer
        .patch(
            &path,
            json!({ "title": "Renamed", "pricePerPerson": "1.005" }),
        )
        .await;

    response.expect_field_error("pricePerPerson");
    assert_eq!(organizer.get(&path).await.expect_status(200), activity);
}

#[tokio::test]
async fn time_zone_follows_the_meeting_point() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_activity(&organizer, json!({})).await;

    let updated =
        update_activity(&organizer, &activity, json!({ "lat": 60.17, "lng": 24.94 })).await;

    assert_eq!(updated["timeZone"], "Europe/Helsinki");
}

#[tokio::test]
async fn new_meeting_point_notifies_booked_adventurers_with_old_and_new_name() {
    let app = TestApp::start().await;
    let (organizer, adventurer) = (
        app.register_organizer().await,
        app.register_adventurer().await,
    );
    let activity = publish_with_session(&organizer, json!({})).await;
    let booking = book_nearest(&adventurer, 1).await;

    let in_voss = json!({ "lat": 60.6287, "lng": 6.4147, "placeName": "Voss" });
    update_activity(&organizer, &activity, in_voss).await;

    let notices = list_change_notices(&adventurer).await;
    assert_eq!(notices.len(), 1);
    assert_eq!(notices[0]["targetId"], booking["id"]);
    assert!(
        notices[0]["body"]
            .as_str()
            .unwrap()
            .ends_with("Meet at Voss instead of Bergen.")
    );
}

#[tokio::test]
async fn saving_the_same_meeting_point_notifies_nobody() {
    let app = TestApp::start().await;
    let (organizer, adventurer) = (
        app.register_organizer().await,
        app.register_adventurer().await,
    );
    let activity = publish_with_session(&organizer, json!({})).await;
    book_nearest(&adventurer, 1).await;

    let renamed = merge_json(activity.clone(), json!({ "title": "Renamed" }));
    update_activity(&organizer, &activity, renamed).await;

    assert!(list_change_notices(&adventurer).await.is_empty());
}
