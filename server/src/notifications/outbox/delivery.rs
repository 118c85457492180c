use std::time::Duration;

use anyhow::Context;

use super::channel::Channel;
use super::queries::{EmailDetails, Entry, find_email_details};
use crate::accounts::send_reset_code;
use crate::mail::Email;
use crate::state::AppState;

const SEND_TIMEOUT: Duration = Duration::from_secs(30);

/// Succeeds without sending when the entry's notification is gone or its user turned push off.
pub async fn deliver_entry(
    state: &AppState,
    channel: Channel,
    entry: &Entry,
) -> anyhow::Result<()> {
    let send = async {
        match channel {
            Channel::Push => send_push(state, entry).await,
            Channel::Email => send_email(state, entry).await,
            Channel::PasswordReset => send_reset_code(state, entry.user_id).await,
        }
    };
    tokio::time::timeout(SEND_TIMEOUT, send)
        .await
        .context("send exceeded SEND_TIMEOUT")?
}

async fn send_push(state: &AppState, entry: &Entry) -> anyhow::Result<()> {
    match entry.get_message() {
        Some((title, body, target_id)) if entry.push_enabled => {
            let sender = &state.push_sender;
            sender.send(entry.user_id, title, body, target_id).await
        }
        _ => Ok(()),
    }
}

async fn send_email(state: &AppState, entry: &Entry) -> anyhow::Result<()> {
    let Some((title, body, booking_id)) = entry.get_message() else {
        return Ok(());
    };
    match find_email_details(&state.pool, booking_id).await? {
        Some(details) => state.mailer.send(build_email(title, body, details)).await,
        None => Ok(()),
    }
}

fn build_email(title: &str, body: &str, details: EmailDetails) -> Email {
    let paragraphs = [
        &format!("Hi {},", details.display_name),
        &format!(
            "There is news about your trip with {}.",
            details.company_name
        ),
        body,
        &format!(
            "Times are local to the meeting point ({}). Open Wildweek to see your trip.",
            details.time_zone.replace('_', " ")
        ),
        "We always email news about a trip you booked, even with push notifications off.",
    ];
    Email {
        to: details.email_address,
        subject: format!("{title}: {}", details.activity_title),
        body: paragraphs.join("\n\n"),
    }
}
