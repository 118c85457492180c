//! Ends a request that waits on something that hangs, such as a stalled database connection.

use std::time::Duration;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use anyhow::Context;

use crate::error::ApiError;

/// Longer than the statement timeout, and shorter than the 15 seconds that the app waits.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(12);
/// Includes the time that a phone needs to send the file.
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(120);

/// Dropping the handler rolls its transaction back, unless the commit has already been sent.
pub async fn enforce_deadline(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let duration = match request.path() {
        "/uploads" => UPLOAD_TIMEOUT,
        _ => REQUEST_TIMEOUT,
    };
    tokio::time::timeout(duration, next.call(request))
        .await
        .with_context(|| format!("request exceeded its timeout of {duration:?}"))
        .map_err(ApiError::Unavailable)?
}
