use serde_json::{Value, json};

use super::fixture::SessionFixture;
use crate::builders::activities::update_activity;
use crate::builders::bookings::{create_booking, fetch_booking, request_cancellation};
use crate::builders::sessions::{backdate_session, create_session, format_local_start};

async fn book_new_session(fixture: &SessionFixture, local_start: String) -> Value {
    let overrides = json!({ "localStart": local_start });
    let session = create_session(&fixture.organizer, &fixture.activity, overrides).await;
    create_booking(&fixture.adventurer, &session, 1).await
}

async fn list_booking_ids(fixture: &SessionFixture, query: &str) -> Vec<Value> {
    let response = fixture.adventurer.get(&format!("/bookings?{query}")).await;
    response
        .expect_items()
        .iter()
        .map(|details| details["id"].clone())
        .collect()
}

#[tokio::test]
async fn listed_booking_holds_everything_that_its_own_endpoint_does() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(2).await;
    fixture.create_other_booking(1).await;

    let bookings = fixture.adventurer.get("/bookings").await.expect_items();

    assert_eq!(
        bookings,
        [fetch_booking(&fixture.adventurer, &booking).await]
    );
}

#[tokio::test]
async fn booking_of_an_archived_activity_stays_readable() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(2).await;
    update_activity(
        &fixture.organizer,
        &fixture.activity,
        json!({ "status": "archived" }),
    )
    .await;

    let details = fetch_booking(&fixture.adventurer, &booking).await;

    assert_eq!(details["status"], "confirmed");
    assert_eq!(details["activity"]["placeName"], "Bergen");
    assert_eq!(details["company"]["name"], "Ridge Trails Co");
}

#[tokio::test]
async fn upcoming_bookings_are_listed_earliest_first() {
    let fixture = SessionFixture::with_capacity(4).await;
    let later = book_new_session(&fixture, format_local_start(9, "09:00")).await;
    let earlier = book_new_session(&fixture, format_local_start(3, "09:00")).await;

    let booking_ids = list_booking_ids(&fixture, "period=upcoming").await;

    assert_eq!(booking_ids, [earlier["id"].clone(), later["id"].clone()]);
}

#[tokio::test]
async fn booking_in_progress_is_still_upcoming() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(1).await;
    backdate_session(&fixture.app, &fixture.session, 30).await;

    assert_eq!(
        list_booking_ids(&fixture, "period=upcoming").await,
        [booking["id"].clone()]
    );
}

#[tokio::test]
async fn ended_and_cancelled_bookings_are_past_and_listed_latest_first() {
    let fixture = SessionFixture::with_capacity(4).await;
    let ended = fixture.create_booking(1).await;
    backdate_session(&fixture.app, &fixture.session, 241).await;
    let cancelled = book_new_session(&fixture, format_local_start(3, "09:00")).await;
    request_cancellation(&fixture.adventurer, &cancelled)
        .await
        .expect_status(200);

    let booking_ids = list_booking_ids(&fixture, "period=past").await;

    assert_eq!(booking_ids, [cancelled["id"].clone(), ended["id"].clone()]);
}

#[tokio::test]
async fn date_range_uses_the_time_zone_of_the_activity() {
    let fixture = SessionFixture::with_capacity(4).await;
    let after_midnight = format_local_start(3, "00:30");
    let date = after_midnight[..10].to_owned();
    let included = book_new_session(&fixture, after_midnight).await;
    book_new_session(&fixture, format_local_start(4, "00:30")).await;

    let booking_ids = list_booking_ids(&fixture, &format!("from={date}&to={date}")).await;

    assert_eq!(booking_ids, [included["id"].clone()]);
}

#[tokio::test]
async fn bookings_are_paged_by_cursor() {
    let fixture = SessionFixture::with_capacity(4).await;
    let last = book_new_session(&fixture, format_local_start(9, "09:00")).await;
    for _ in 0..50 {
        book_new_session(&fixture, format_local_start(3, "09:00")).await;
    }

    let first_page = fixture.adventurer.get("/bookings").await.expect_status(200);

    let query = format!("cursor={}", first_page["nextCursor"].as_str().unwrap());
    assert_eq!(
        list_booking_ids(&fixture, &query).await,
        [last["id"].clone()]
    );
}
