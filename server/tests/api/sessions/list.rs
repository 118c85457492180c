use serde_json::{Value, json};

use crate::bookings::fixture::SessionFixture;
use crate::builders::activities::{create_draft, get_activity_path, update_activity};
use crate::builders::bookings::request_cancellation;
use crate::builders::sessions::{backdate_session, cancel_session, fetch_session, publish_session};

fn get_sessions_path(activity: &Value) -> String {
    format!("{}/sessions", get_activity_path(activity))
}

#[tokio::test]
async fn company_sessions_are_filtered_by_local_date() {
    let fixture = SessionFixture::with_capacity(4).await;
    let late = fixture.add_session(3, "23:30").await;
    let early = fixture.add_session(3, "00:30").await;
    fixture.add_session(4, "00:30").await;

    let date = &early["localStart"].as_str().unwrap()[..10];
    let response = fixture
        .organizer
        .get(&format!("/sessions?from={date}&to={date}"))
        .await;

    assert_eq!(response.expect_items(), [early, late]);
}

#[tokio::test]
async fn company_sessions_exclude_other_companies() {
    let fixture = SessionFixture::with_capacity(4).await;
    publish_session(&fixture.app.register_organizer().await, json!({})).await;

    let sessions = fixture.organizer.get("/sessions").await.expect_items();

    assert_eq!(sessions, [fixture.session]);
}

#[tokio::test]
async fn both_session_lists_are_paged_by_cursor() {
    let fixture = SessionFixture::with_capacity(4).await;
    for _ in 0..50 {
        fixture.add_session(3, "09:00").await;
    }

    for path in ["/sessions".to_owned(), get_sessions_path(&fixture.activity)] {
        let first_page = fixture.organizer.get(&path).await.expect_status(200);
        let cursor = first_page["nextCursor"].as_str().unwrap();
        let sessions = fixture
            .organizer
            .get(&format!("{path}?cursor={cursor}"))
            .await
            .expect_items();

        assert_eq!(sessions.len(), 1);
        assert_eq!(sessions[0]["id"], fixture.session["id"]);
    }
}

#[tokio::test]
async fn activity_sessions_exclude_started_and_cancelled_ones() {
    let fixture = SessionFixture::with_capacity(4).await;
    backdate_session(&fixture.app, &fixture.session, 1).await;
    cancel_session(
        &fixture.organizer,
        &fixture.add_session(3, "09:00").await,
        json!({}),
    )
    .await;

    let response = fixture
        .adventurer
        .get(&get_sessions_path(&fixture.activity))
        .await;

    assert!(response.expect_items().is_empty());
}

#[tokio::test]
async fn activity_session_names_only_the_booking_of_the_caller() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(4).await;
    let other_adventurer = fixture.app.register_adventurer().await;
    let path = get_sessions_path(&fixture.activity);

    let own_view = fixture.adventurer.get(&path).await.expect_items();
    let other_view = other_adventurer.get(&path).await.expect_items();

    assert_eq!(own_view[0]["bookingId"], booking["id"]);
    assert_eq!(other_view[0]["bookingId"], json!(null));
}

#[tokio::test]
async fn sessions_of_an_archived_activity_are_listed_only_for_its_owner() {
    let fixture = SessionFixture::with_capacity(4).await;
    update_activity(
        &fixture.organizer,
        &fixture.activity,
        json!({ "status": "archived" }),
    )
    .await;
    let path = get_sessions_path(&fixture.activity);

    assert_eq!(fixture.adventurer.get(&path).await.expect_items().len(), 0);
    assert_eq!(fixture.organizer.get(&path).await.expect_items().len(), 1);
}

#[tokio::test]
async fn sessions_of_a_draft_return_404_for_others() {
    let fixture = SessionFixture::with_capacity(4).await;
    let draft = create_draft(&fixture.organizer, json!({})).await;

    fixture
        .adventurer
        .get(&get_sessions_path(&draft))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn roster_shows_display_names_and_no_email() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(3).await;

    let session = fetch_session(&fixture.organizer, &fixture.session).await;

    assert_eq!(session["roster"][0]["displayName"], "Ana Berg");
    assert_eq!(session["roster"][0]["participants"], 3);
    assert!(!session.to_string().contains(&fixture.adventurer.email));
}

#[tokio::test]
async fn roster_excludes_cancelled_bookings() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(3).await;
    request_cancellation(&fixture.adventurer, &booking)
        .await
        .expect_status(200);

    assert_eq!(
        fetch_session(&fixture.organizer, &fixture.session).await["roster"],
        json!([])
    );
}

#[tokio::test]
async fn roster_list_holds_each_session_as_its_own_endpoint_does() {
    let fixture = SessionFixture::with_capacity(4).await;
    fixture.create_booking(3).await;
    let empty_session = fixture.add_session(9, "09:00").await;

    let rosters = fixture.organizer.get("/rosters").await.expect_items();

    let expected = [
        fetch_session(&fixture.organizer, &fixture.session).await,
        fetch_session(&fixture.organizer, &empty_session).await,
    ];
    assert_eq!(rosters, expected);
}
