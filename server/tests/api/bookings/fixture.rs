use serde_json::{Value, json};

use crate::builders::activities::publish_activity;
use crate::builders::bookings::create_booking;
use crate::builders::sessions::{
    create_session, fetch_session, format_local_start, get_session_path,
};
use crate::support::{TestApp, TestResponse, TestUser};

/// "Dawn Ridge Hike" at NOK 450 with one session of four hours, and an Adventurer with no booking.
pub struct SessionFixture {
    pub app: TestApp,
    pub organizer: TestUser,
    pub adventurer: TestUser,
    pub activity: Value,
    pub session: Value,
}

impl SessionFixture {
    pub async fn with_capacity(capacity: i32) -> Self {
        let app = TestApp::start().await;
        let organizer = app.register_organizer().await;
        let adventurer = app.register_adventurer().await;
        let activity = publish_activity(&organizer, json!({})).await;
        let session = create_session(&organizer, &activity, json!({ "capacity": capacity })).await;
        Self {
            app,
            organizer,
            adventurer,
            activity,
            session,
        }
    }

    pub async fn create_booking(&self, participants: i32) -> Value {
        create_booking(&self.adventurer, &self.session, participants).await
    }

    pub async fn create_other_booking(&self, participants: i32) -> Value {
        let adventurer = self.app.register_adventurer().await;
        create_booking(&adventurer, &self.session, participants).await
    }

    pub async fn add_session(&self, day_offset: i64, time: &str) -> Value {
        let overrides = json!({ "localStart": format_local_start(day_offset, time) });
        create_session(&self.organizer, &self.activity, overrides).await
    }

    pub async fn update_session(&self, changes: Value) -> TestResponse {
        let path = get_session_path(&self.session);
        self.organizer.patch(&path, changes).await
    }

    pub async fn fetch_booked_count(&self) -> Value {
        fetch_session(&self.organizer, &self.session).await["booked"].clone()
    }

    /// Returns the bodies of all users' notifications of `kind`, oldest first.
    pub async fn fetch_notification_bodies(&self, kind: &str) -> Vec<String> {
        sqlx::query_scalar(
            "SELECT body FROM notifications WHERE kind::text = $1 ORDER BY created_at",
        )
        .bind(kind)
        .fetch_all(&self.app.pool)
        .await
        .unwrap()
    }

    pub async fn count_outbox_rows(&self) -> i64 {
        sqlx::query_scalar("SELECT count(*) FROM outbox")
            .fetch_one(&self.app.pool)
            .await
            .unwrap()
    }

    /// Returns the session's day as notifications write it: "Sun 21 Mar".
    pub fn format_session_day(&self) -> String {
        let date = &self.session["localStart"].as_str().unwrap()[..10];
        date.parse::<chrono::NaiveDate>()
            .unwrap()
            .format("%a %-d %b")
            .to_string()
    }
}
