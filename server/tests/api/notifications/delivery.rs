use serde_json::{Value, json};

use crate::builders::bookings::create_booking;
use crate::builders::sessions::{cancel_session, format_local_start, publish_session};
use crate::support::{TestApp, TestUser, parse_uuid};

struct BookingFixture {
    app: TestApp,
    organizer: TestUser,
    adventurer: TestUser,
    session: Value,
    booking: Value,
}

impl BookingFixture {
    /// Books a session at 09:00 and delivers the confirmation.
    async fn create() -> Self {
        let app = TestApp::start().await;
        let organizer = app.register_organizer().await;
        let adventurer = app.register_adventurer().await;
        let schedule = json!({ "localStart": format_local_start(3, "09:00") });
        let session = publish_session(&organizer, schedule).await;
        let booking = create_booking(&adventurer, &session, 1).await;
        app.drain_outbox().await;
        Self {
            app,
            organizer,
            adventurer,
            session,
            booking,
        }
    }

    async fn turn_push_off(&self) {
        let changes = json!({ "pushEnabled": false });
        self.adventurer
            .patch("/me", changes)
            .await
            .expect_status(200);
    }

    async fn cancel_session(&self) {
        cancel_session(&self.organizer, &self.session, json!({ "reason": "Storm" })).await;
    }

    async fn drain_and_list_push_titles(&self) -> Vec<String> {
        self.app.drain_outbox().await;
        let pushes = self.app.push_sender.get_messages();
        pushes.into_iter().map(|push| push.title).collect()
    }
}

#[tokio::test]
async fn check_10_cancellation_with_push_off_is_listed_but_not_pushed() {
    let fixture = BookingFixture::create().await;
    fixture.turn_push_off().await;

    fixture.cancel_session().await;

    assert_eq!(
        fixture.drain_and_list_push_titles().await,
        ["Booking confirmed"]
    );
    let items = fixture
        .adventurer
        .get("/notifications")
        .await
        .expect_items();
    assert_eq!(items[0]["kind"], "session_cancelled");
}

#[tokio::test]
async fn check_10_control_cancellation_with_push_on_is_pushed() {
    let fixture = BookingFixture::create().await;

    fixture.cancel_session().await;

    assert_eq!(
        fixture.drain_and_list_push_titles().await,
        ["Booking confirmed", "Session cancelled"]
    );
    let push = &fixture.app.push_sender.get_messages()[1];
    assert_eq!(push.user_id, fixture.adventurer.id);
    assert_eq!(push.target_id, parse_uuid(&fixture.booking["id"]));
}

#[tokio::test]
async fn push_turned_off_between_event_and_delivery_sends_nothing() {
    let fixture = BookingFixture::create().await;
    fixture.cancel_session().await;

    fixture.turn_push_off().await;

    assert_eq!(
        fixture.drain_and_list_push_titles().await,
        ["Booking confirmed"]
    );
}

#[tokio::test]
async fn confirmation_is_not_emailed() {
    let fixture = BookingFixture::create().await;

    assert!(fixture.app.mailer.get_messages().is_empty());
}

#[tokio::test]
async fn cancellation_is_emailed_with_its_local_time_even_with_push_off() {
    let fixture = BookingFixture::create().await;
    fixture.turn_push_off().await;

    fixture.cancel_session().await;
    fixture.app.drain_outbox().await;

    let [email] = &fixture.app.mailer.get_messages()[..] else {
        panic!("expected exactly one email");
    };
    assert_eq!(email.to, fixture.adventurer.email);
    for expected_text in ["09:00", "Europe/Oslo", "Storm"] {
        assert!(email.body.contains(expected_text), "{}", email.body);
    }
}

#[tokio::test]
async fn failing_mail_server_does_not_stop_the_push() {
    let fixture = BookingFixture::create().await;
    fixture.app.mailer.set_failing(true);

    fixture.cancel_session().await;

    assert_eq!(
        fixture.drain_and_list_push_titles().await,
        ["Booking confirmed", "Session cancelled"]
    );
}
