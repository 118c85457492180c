use serde_json::{Value, json};

use super::assert_booked_counts_match;
use crate::builders::activities::{get_activity_path, publish_activity};
use crate::builders::announcements::send_announcement;
use crate::builders::bookings::{
    create_booking, fetch_booking, request_booking, request_cancellation,
};
use crate::builders::sessions::{
    build_daily_repeat, create_series, fetch_session, format_local_start,
    request_bulk_cancellation, request_walk_ins,
};
use crate::builders::waitlist::join_waitlist;
use crate::support::{TestApp, TestUser, merge_json};

async fn fetch_latest_notification(user: &TestUser) -> Value {
    user.get("/notifications").await.expect_items().remove(0)
}

#[tokio::test]
async fn season_is_repeated_filled_waitlisted_announced_and_hit_by_a_storm() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let couple = app.register_adventurer().await;
    let family = app.register_adventurer().await;
    let activity = publish_activity(&organizer, json!({})).await;

    // Repeat: a morning and an afternoon session of four places, on 14 days.
    let mornings = create_series(&organizer, &activity, build_daily_repeat(14)).await;
    let afternoon_start = json!({ "localStart": format_local_start(7, "15:00") });
    let afternoon_repeat = merge_json(build_daily_repeat(14), afternoon_start);
    let afternoons = create_series(&organizer, &activity, afternoon_repeat).await;
    assert_eq!((mornings.len(), afternoons.len()), (14, 14));
    let (morning, afternoon) = (&mornings[0], &afternoons[0]);

    // Fill: two places in the app and two by phone.
    let couple_booking = create_booking(&couple, morning, 2).await;
    request_walk_ins(&organizer, morning, 2)
        .await
        .expect_status(200);
    let refusal = request_booking(&family, morning, 3).await;
    assert_eq!(refusal.expect_status(409)["remainingCapacity"], 0);

    // Waitlist: the couple moves to the afternoon, and one phone guest drops out.
    join_waitlist(&family, morning, 3).await;
    request_cancellation(&couple, &couple_booking)
        .await
        .expect_status(200);
    create_booking(&couple, afternoon, 2).await;
    assert!(family.get("/notifications").await.expect_items().is_empty());
    request_walk_ins(&organizer, morning, 1)
        .await
        .expect_status(200);
    assert_eq!(
        fetch_latest_notification(&family).await["kind"],
        "waitlist_opening"
    );
    let family_booking = create_booking(&family, morning, 3).await;
    assert_eq!(fetch_session(&organizer, morning).await["booked"], 4);

    // Announce.
    send_announcement(&organizer, morning, "We're watching the forecast.").await;
    assert_eq!(
        fetch_latest_notification(&family).await["kind"],
        "announcement"
    );

    // Storm: the whole day is cancelled, and the family books the next session.
    let cancellation = request_bulk_cancellation(&organizer, &[morning, afternoon], "Gale.").await;
    cancellation.expect_status(200);
    for adventurer in [&couple, &family] {
        assert_eq!(
            fetch_latest_notification(adventurer).await["kind"],
            "session_cancelled"
        );
    }
    let details = fetch_booking(&family, &family_booking).await;
    assert_eq!(details["session"]["cancellationReason"], "Gale.");
    let sessions_path = format!("{}/sessions", get_activity_path(&activity));
    let next_session = &family.get(&sessions_path).await.expect_items()[0];
    assert_eq!(next_session["id"], mornings[1]["id"]);
    create_booking(&family, next_session, 3).await;

    assert_booked_counts_match(&app).await;
}
