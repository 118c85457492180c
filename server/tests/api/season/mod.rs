//! Series, bookings, walk-ins, waitlists, announcements and cancellations, used together.

mod journey;
mod operations;
mod random_mix;

use crate::support::TestApp;

/// Asserts that every session's `booked` is its confirmed participants plus its walk-ins. One
/// statement reads one snapshot, so this also holds while other requests are running.
async fn assert_booked_counts_match(app: &TestApp) {
    let mismatches: Vec<String> = sqlx::query_scalar(
        "SELECT format('booked %s, participants %s, walk-ins %s', booked, total, walk_in_count)
         FROM sessions, LATERAL (
             SELECT coalesce(sum(participants), 0) AS total FROM bookings
             WHERE session_id = sessions.id AND status = 'confirmed'
         ) AS confirmed
         WHERE booked <> total + walk_in_count",
    )
    .fetch_all(&app.pool)
    .await
    .unwrap();
    assert!(mismatches.is_empty(), "{mismatches:?}");
}
