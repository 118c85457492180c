//! A second server instance whose mail server accepts a send and never answers.

use std::sync::Arc;
use std::time::Duration;

use actix_web::web::Data;
use async_trait::async_trait;
use serde_json::json;
use tokio::sync::Notify;
use uuid::Uuid;
use wildweek_server::mail::{Email, Mailer};
use wildweek_server::notifications::{PushSender, drain_outbox, start_outbox_workers};
use wildweek_server::state::AppState;

use crate::builders::notifications::create_notifications;
use crate::support::{TestApp, TestUser};

/// Shorter than the worker's send timeout, which would also free a blocked push.
const PUSH_TIMEOUT: Duration = Duration::from_secs(20);

#[derive(Default)]
struct Senders {
    mail_started: Notify,
    push_sent: Notify,
}

#[async_trait]
impl Mailer for Senders {
    async fn send(&self, _: Email) -> anyhow::Result<()> {
        self.mail_started.notify_one();
        std::future::pending().await
    }
}

#[async_trait]
impl PushSender for Senders {
    async fn send(&self, _: Uuid, _: &str, _: &str, _: Uuid) -> anyhow::Result<()> {
        self.push_sent.notify_one();
        Ok(())
    }
}

fn create_instance(app: &TestApp) -> (Data<AppState>, Arc<Senders>) {
    let senders = Arc::new(Senders::default());
    let state = AppState::new(app.state.config.clone(), senders.clone(), senders.clone());
    (Data::new(state.unwrap()), senders)
}

async fn queue_mail(app: &TestApp) -> TestUser {
    let user = app.register_adventurer().await;
    let request = json!({ "email": user.email });
    app.guest
        .post("/auth/forgot", request)
        .await
        .expect_status(200);
    user
}

#[tokio::test]
async fn hanging_mail_server_does_not_delay_a_push() {
    let app = TestApp::start().await;
    let user = queue_mail(&app).await;
    let (instance, senders) = create_instance(&app);
    start_outbox_workers(&instance);
    senders.mail_started.notified().await;

    create_notifications(&app, &user, 1).await;

    let push = tokio::time::timeout(PUSH_TIMEOUT, senders.push_sent.notified()).await;
    assert!(push.is_ok(), "no push within {PUSH_TIMEOUT:?}");
}

#[tokio::test]
async fn mail_of_an_instance_that_stopped_mid_send_is_sent_after_its_lease() {
    let app = TestApp::start().await;
    queue_mail(&app).await;
    let (instance, senders) = create_instance(&app);
    tokio::select! {
        result = drain_outbox(&instance) => panic!("drain_outbox returned {result:?}"),
        () = senders.mail_started.notified() => {}
    }
    app.drain_outbox().await;
    assert!(app.mailer.get_messages().is_empty());

    sqlx::query("UPDATE outbox SET next_attempt_at = next_attempt_at - interval '60 s'")
        .execute(&app.pool)
        .await
        .unwrap();
    app.drain_outbox().await;

    assert_eq!(app.mailer.get_messages().len(), 1);
}
