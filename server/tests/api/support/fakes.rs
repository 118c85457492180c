use std::sync::Mutex;
use std::sync::atomic::{AtomicBool, Ordering};

use anyhow::ensure;
use async_trait::async_trait;
use uuid::Uuid;
use wildweek_server::mail::{Email, Mailer};
use wildweek_server::notifications::PushSender;

pub type RecordingMailer = Recorder<Email>;
pub type RecordingPushSender = Recorder<Push>;

#[derive(Clone, Debug, PartialEq)]
pub struct Push {
    pub user_id: Uuid,
    pub title: String,
    pub body: String,
    pub target_id: Uuid,
}

/// Keeps messages in memory instead of sending them.
pub struct Recorder<T> {
    messages: Mutex<Vec<T>>,
    is_failing: AtomicBool,
}

impl<T> Default for Recorder<T> {
    fn default() -> Self {
        Self {
            messages: Mutex::default(),
            is_failing: AtomicBool::default(),
        }
    }
}

impl<T: Clone> Recorder<T> {
    pub fn get_messages(&self) -> Vec<T> {
        self.messages.lock().unwrap().clone()
    }

    /// While `is_failing`, every send returns an error and records nothing.
    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::Relaxed);
    }

    fn record_message(&self, message: T) -> anyhow::Result<()> {
        ensure!(
            !self.is_failing.load(Ordering::Relaxed),
            "is_failing is set"
        );
        self.messages.lock().unwrap().push(message);
        Ok(())
    }
}

#[async_trait]
impl Mailer for RecordingMailer {
    async fn send(&self, email: Email) -> anyhow::Result<()> {
        self.record_message(email)
    }
}

#[async_trait]
impl PushSender for RecordingPushSender {
    async fn send(
        &self,
        user_id: Uuid,
        title: &str,
        body: &str,
        target_id: Uuid,
    ) -> anyhow::Result<()> {
        self.record_message(Push {
            user_id,
            title: title.to_owned(),
            body: body.to_owned(),
            target_id,
        })
    }
}
