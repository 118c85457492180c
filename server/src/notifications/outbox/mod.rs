//! Delivers queued push and mail at least once. A claim is a lease, so no connection is held during
//! a send, and the rows of a stopped instance are claimed again when their lease ends.

mod channel;
mod delivery;
mod queries;

use std::time::Duration;

use actix_web::web::Data;
use anyhow::Context;
use tokio::task::JoinSet;
use tokio::time::timeout;

use self::channel::{Channel, get_retry_delay};
use self::delivery::deliver_entry;
use self::queries::{Entry, LEASE, claim_entries, delete_entries, postpone_entry};
use crate::state::AppState;

const POLL_INTERVAL: Duration = Duration::from_secs(1);

/// Starts one worker per channel, so that a slow mail server never delays a push.
pub fn start_outbox_workers(state: &Data<AppState>) {
    for channel in Channel::ALL {
        tokio::spawn(run_worker(state.clone(), channel));
    }
}

/// Attempts every delivery that is due, and returns when none is left.
pub async fn drain_outbox(state: &Data<AppState>) -> anyhow::Result<()> {
    for channel in Channel::ALL {
        drain_channel(state, channel).await?;
    }
    Ok(())
}

async fn run_worker(state: Data<AppState>, channel: Channel) {
    loop {
        if let Err(error) = drain_channel(&state, channel).await {
            tracing::error!(?channel, "outbox worker failed: {error}");
        }
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

async fn drain_channel(state: &Data<AppState>, channel: Channel) -> anyhow::Result<()> {
    // Without the timeout, a stalled database connection would stop the worker for good.
    while timeout(LEASE, process_batch(state, channel))
        .await
        .context("batch exceeded LEASE")??
    {}
    Ok(())
}

/// Returns whether any entry was due.
async fn process_batch(state: &Data<AppState>, channel: Channel) -> sqlx::Result<bool> {
    let entries = claim_entries(&state.pool, channel).await?;
    if entries.is_empty() {
        return Ok(false);
    }
    let finished_ids = deliver_batch(state, channel, entries).await?;
    delete_entries(&state.pool, &finished_ids).await?;
    Ok(true)
}

/// Sends the entries concurrently, and returns the ids of those that need no further attempt.
async fn deliver_batch(
    state: &Data<AppState>,
    channel: Channel,
    entries: Vec<Entry>,
) -> sqlx::Result<Vec<i64>> {
    let mut deliveries = JoinSet::new();
    for entry in entries {
        let state = state.clone();
        deliveries.spawn(async move { (deliver_entry(&state, channel, &entry).await, entry) });
    }

    let mut finished_ids = Vec::new();
    while let Some(joined) = deliveries.join_next().await {
        match joined {
            Ok((Ok(()), entry)) => finished_ids.push(entry.id),
            Ok((Err(error), entry)) if entry.attempt_count >= channel.get_max_attempts() => {
                let Entry {
                    id,
                    user_id,
                    attempt_count,
                    ..
                } = entry;
                tracing::error!(?channel, id, %user_id, attempt_count, "delivery abandoned: {error:#}");
                finished_ids.push(id);
            }
            Ok((
                Err(error),
                Entry {
                    id, attempt_count, ..
                },
            )) => {
                tracing::warn!(?channel, id, attempt_count, "delivery failed: {error:#}");
                postpone_entry(&state.pool, id, get_retry_delay(attempt_count)).await?;
            }
            Err(error) => tracing::error!(?channel, "delivery panicked: {error}"),
        }
    }
    Ok(finished_ids)
}
