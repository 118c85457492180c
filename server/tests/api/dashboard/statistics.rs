use serde_json::json;

use crate::builders::bookings::{complete_booking, create_booking, request_cancellation};
use crate::builders::companies::follow_company;
use crate::builders::reviews::create_review;
use crate::builders::sessions::publish_session;
use crate::support::TestApp;

#[tokio::test]
async fn statistics_count_bookings_reviews_and_follows() {
    let app = TestApp::start().await;
    let (adventurer, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    let past_session = publish_session(&organizer, json!({})).await;
    let past_booking = complete_booking(&app, &adventurer, &past_session).await;
    create_review(&adventurer, &past_booking, 5).await;
    create_booking(
        &adventurer,
        &publish_session(&organizer, json!({})).await,
        2,
    )
    .await;
    follow_company(&adventurer, &organizer).await;

    let statistics = adventurer.get("/me/statistics").await.expect_status(200);

    assert_eq!(
        statistics,
        json!({ "bookingCount": 2, "reviewCount": 1, "followCount": 1 })
    );
}

#[tokio::test]
async fn cancelled_booking_is_not_counted() {
    let app = TestApp::start().await;
    let (adventurer, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    let booking = create_booking(
        &adventurer,
        &publish_session(&organizer, json!({})).await,
        1,
    )
    .await;
    request_cancellation(&adventurer, &booking)
        .await
        .expect_status(200);

    let statistics = adventurer.get("/me/statistics").await.expect_status(200);

    assert_eq!(statistics["bookingCount"], 0);
}
