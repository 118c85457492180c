//! Tells Adventurers about sessions that have become bookable. One event gives a user at most one
//! notification, and a match outranks the notification for followers.

mod listing;
mod responses;
mod windows;

use std::collections::{HashMap, HashSet};

use sqlx::PgConnection;
use uuid::Uuid;

use crate::notifications::{NewNotification, NotificationKind, insert_notifications};
use listing::{Listing, find_listing};
use windows::MatchedWindow;

/// What has happened to an activity.
#[derive(Clone, Copy)]
pub enum ListingEvent<'a> {
    FirstPublished,
    /// Published again, or its type or meeting point changed.
    Changed,
    /// The sessions with these ids were added or moved.
    SessionsScheduled(&'a [Uuid]),
}

/// Creates the proposals and notifications for `event`; does nothing for an unpublished activity.
/// Call it last in the event's transaction, since windows are last in the lock order.
pub async fn run_matching(
    connection: &mut PgConnection,
    activity_id: Uuid,
    event: ListingEvent<'_>,
) -> sqlx::Result<()> {
    let session_ids = match event {
        ListingEvent::SessionsScheduled(session_ids) => Some(session_ids),
        ListingEvent::FirstPublished | ListingEvent::Changed => None,
    };
    let Some(listing) = find_listing(connection, activity_id, session_ids).await? else {
        return Ok(());
    };

    let responses = responses::create_proposals(connection, &listing).await?;
    let windows = windows::lock_matched_windows(connection, &listing, &responses).await?;
    let notified_user_ids = notify_matches(connection, &listing, &windows).await?;
    if matches!(event, ListingEvent::FirstPublished) {
        notify_followers(connection, &listing, &notified_user_ids).await?;
    }
    Ok(())
}

/// Returns the ids of the users who were notified.
async fn notify_matches(
    connection: &mut PgConnection,
    listing: &Listing,
    windows: &[MatchedWindow],
) -> sqlx::Result<Vec<Uuid>> {
    let claimed_ids: HashSet<Uuid> =
        HashSet::from_iter(windows::claim_windows(connection, listing.activity_id, windows).await?);
    let window_by_user_id: HashMap<Uuid, &MatchedWindow> = windows
        .iter()
        .filter(|window| claimed_ids.contains(&window.id))
        .map(|window| (window.user_id, window))
        .collect();

    let counted_ids: Vec<Uuid> = windows
        .iter()
        .filter(|window| window_by_user_id.contains_key(&window.user_id))
        .map(|window| window.id)
        .collect();
    windows::record_matches(connection, listing.activity_id, &counted_ids).await?;

    let notifications: Vec<NewNotification> = window_by_user_id
        .values()
        .map(|window| build_match_notification(listing, window))
        .collect();
    insert_notifications(connection, &notifications).await?;
    Ok(window_by_user_id.into_keys().collect())
}

fn build_match_notification(listing: &Listing, window: &MatchedWindow) -> NewNotification {
    let title = if window.is_response {
        "An organizer answered your free days"
    } else {
        "A match for your free days"
    };
    NewNotification {
        user_id: window.user_id,
        kind: NotificationKind::AvailabilityMatch,
        target_id: listing.activity_id,
        title: title.to_owned(),
        body: format!(
            "{}, {}, {:.0} km from {}",
            listing.title,
            window.local_date.format("%a %-d %b"),
            window.distance_km.max(1.0),
            window.place_name,
        ),
    }
}

async fn notify_followers(
    connection: &mut PgConnection,
    listing: &Listing,
    excluded_user_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO notifications (user_id, kind, target_id, title, body)
         SELECT user_id, 'new_activity', $2, $3, $4
         FROM follows
         WHERE company_id = $1 AND user_id NOT IN (SELECT unnest($5::uuid[]))",
        listing.company_id,
        listing.activity_id,
        format!("New from {}", listing.company_name),
        listing.title,
        excluded_user_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
