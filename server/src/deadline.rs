//! Ends a request that waits on something that hangs, such as a stalled database connection.

use std::time::Duration;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use actix_web::web::Data;
use anyhow::Context;

use crate::error::ApiError;
use crate::state::AppState;

/// Includes the time that a phone needs to send the file.
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(120);

/// Dropping the handler rolls its transaction back, unless the commit, or a statement that commits
/// by itself, has already been sent.
pub async fn enforce_deadline(
    state: Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let duration = match request.path() {
        "/uploads" => UPLOAD_TIMEOUT,
        _ => Duration::from_secs(state.config.request_timeout_seconds),
    };
    tokio::time::timeout(duration, next.call(request))
        .await
        .with_context(|| format!("request exceeded its timeout of {duration:?}"))
        .map_err(ApiError::Unavailable)?
}
