//! Drains requests on SIGTERM before Actix stops any worker.
//!
//! Actix alone stops each worker as soon as it is idle. That closes the pooled database connections
//! which the worker opened, and fails the requests that use them on other workers.

use std::time::Duration;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use actix_web::web::Data;
use anyhow::Context;
use tokio::signal::unix::Signal;
use tokio::sync::RwLock;

use crate::error::ApiError;

const DRAIN_TIMEOUT: Duration = Duration::from_secs(20);

/// Each request holds it for reading. A waiting writer makes `try_read` fail.
#[derive(Default)]
pub struct DrainLock(RwLock<()>);

/// Answers 503 once the drain has begun, also on /health.
pub async fn track_request(
    lock: Data<DrainLock>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let _guard = lock
        .0
        .try_read()
        .context("instance is shutting down")
        .map_err(ApiError::Unavailable)?;
    next.call(request).await
}

/// Returns after `signal`, once no request is in progress or [`DRAIN_TIMEOUT`] has passed.
pub async fn drain_on_signal(mut signal: Signal, lock: Data<DrainLock>) {
    signal.recv().await;
    tracing::info!("draining requests");
    match tokio::time::timeout(DRAIN_TIMEOUT, lock.0.write()).await {
        // Never unlocking keeps new requests out until the process exits.
        Ok(guard) => std::mem::forget(guard),
        Err(_) => tracing::warn!("requests outlasted DRAIN_TIMEOUT"),
    }
}
