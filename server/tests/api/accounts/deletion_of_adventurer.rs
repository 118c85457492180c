use serde_json::json;

use super::delete_account;
use crate::builders::bookings::{complete_booking, create_booking};
use crate::builders::companies::{fetch_company, follow_company};
use crate::builders::reviews::create_review;
use crate::builders::sessions::{fetch_session, publish_session};
use crate::support::TestApp;

#[tokio::test]
async fn future_booking_releases_its_capacity() {
    let app = TestApp::start().await;
    let (adventurer, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    let session = publish_session(&organizer, json!({})).await;
    create_booking(&adventurer, &session, 2).await;
    create_booking(&app.register_adventurer().await, &session, 1).await;

    delete_account(&adventurer).await;

    assert_eq!(fetch_session(&organizer, &session).await["booked"], 1);
}

#[tokio::test]
async fn past_roster_shows_a_former_member() {
    let app = TestApp::start().await;
    let (adventurer, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    let session = publish_session(&organizer, json!({})).await;
    complete_booking(&app, &adventurer, &session).await;

    delete_account(&adventurer).await;

    assert_eq!(
        fetch_session(&organizer, &session).await["roster"][0]["displayName"],
        "Former member"
    );
}

#[tokio::test]
async fn review_keeps_its_stars_under_former_member() {
    let app = TestApp::start().await;
    let (adventurer, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    let session = publish_session(&organizer, json!({})).await;
    let booking = complete_booking(&app, &adventurer, &session).await;
    create_review(&adventurer, &booking, 4).await;

    delete_account(&adventurer).await;

    let path = format!("/companies/{}/reviews", organizer.get_company_id());
    let reviews = organizer.get(&path).await.expect_items();
    assert_eq!(reviews[0]["authorName"], "Former member");
    assert_eq!(reviews[0]["stars"], 4);
}

#[tokio::test]
async fn followed_company_loses_a_follower() {
    let app = TestApp::start().await;
    let (adventurer, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    follow_company(&adventurer, &organizer).await;

    delete_account(&adventurer).await;

    assert_eq!(
        fetch_company(&organizer, &organizer).await["followerCount"],
        0
    );
}
