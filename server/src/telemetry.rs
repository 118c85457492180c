use std::io::{IsTerminal, stderr};
use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::error::InternalError;
use actix_web::http::StatusCode;
use actix_web::http::header::{HeaderName, HeaderValue};
use actix_web::middleware::Next;
use tracing::Instrument;
use tracing_subscriber::EnvFilter;
use uuid::Uuid;

use crate::error::ApiError;

const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");
const DEFAULT_LOG_FILTER: &str = "warn,wildweek_server=info";

pub fn init_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(stderr)
        .with_ansi(stderr().is_terminal())
        .init();
}

/// Logs the route pattern only. The query string holds coordinates, and the client address
/// identifies a person, so neither is recorded.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let start_time = Instant::now();
    let id = Uuid::new_v4().to_string();
    let route = request.match_pattern();
    let span = tracing::error_span!("request", id, method = %request.method(), route);

    let result = next.call(request).instrument(span.clone()).await;

    let _entered = span.enter();
    let id = HeaderValue::from_str(&id)?;
    match result {
        Ok(mut response) => {
            log_outcome(response.status(), response.response().error(), start_time);
            response.headers_mut().insert(REQUEST_ID_HEADER, id);
            Ok(response)
        }
        // A middleware failed after it had passed the request on, so there is no `ServiceResponse`.
        Err(error) => {
            let mut response = error.error_response();
            log_outcome(response.status(), Some(&error), start_time);
            response.headers_mut().insert(REQUEST_ID_HEADER, id);
            Err(InternalError::from_response(error, response).into())
        }
    }
}

fn log_outcome(status: StatusCode, error: Option<&actix_web::Error>, start_time: Instant) {
    let status = status.as_u16();
    let duration_ms = start_time.elapsed().as_millis();
    match error.and_then(|error| error.as_error()) {
        Some(ApiError::Internal(cause) | ApiError::Unavailable(cause)) => {
            tracing::error!(status, duration_ms, "{cause:#}");
        }
        _ => tracing::info!(status, duration_ms),
    }
}
