mod entries;
mod openings;

use serde_json::{Value, json};

use crate::bookings::fixture::SessionFixture;
use crate::builders::bookings::{get_booking_path, request_cancellation};
use crate::builders::waitlist::join_waitlist;
use crate::support::TestUser;

/// A session whose four places are booked by `base.adventurer`, and one party that waits.
struct WaitlistFixture {
    base: SessionFixture,
    booking: Value,
    waiting_adventurer: TestUser,
    entry: Value,
}

impl WaitlistFixture {
    async fn with_party_size(participants: i32) -> Self {
        let base = SessionFixture::with_capacity(4).await;
        let booking = base.create_booking(4).await;
        let waiting_adventurer = base.app.register_adventurer().await;
        let entry = join_waitlist(&waiting_adventurer, &base.session, participants).await;
        Self {
            base,
            booking,
            waiting_adventurer,
            entry,
        }
    }

    async fn resize_booking(&self, participants: i32) {
        let request = json!({ "participants": participants });
        let path = get_booking_path(&self.booking);
        self.base
            .adventurer
            .patch(&path, request)
            .await
            .expect_status(200);
    }

    async fn cancel_booking(&self) {
        request_cancellation(&self.base.adventurer, &self.booking)
            .await
            .expect_status(200);
    }

    async fn fetch_entries(&self) -> Vec<Value> {
        self.waiting_adventurer
            .get("/waitlist")
            .await
            .expect_items()
    }

    async fn count_opening_notifications(&self) -> usize {
        self.base
            .fetch_notification_bodies("waitlist_opening")
            .await
            .len()
    }
}
