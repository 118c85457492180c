//! Every failure is an [`ApiError`], sent as an RFC 9457 problem document.

use std::collections::BTreeMap;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";

/// Connection exception, read-only standby, idle transaction timeout, no such database,
/// insufficient resources, and operator intervention (a shutdown or a statement timeout).
const UNAVAILABLE_SQLSTATE_PREFIXES: [&str; 6] = ["08", "25006", "25P03", "3D", "53", "57"];
/// chrono accepts years that PostgreSQL cannot store, such as -9999.
const DATETIME_OVERFLOW_SQLSTATE: &str = "22008";

/// One sentence per invalid field, keyed by its path in the request: `firstSession.capacity`.
pub type FieldErrors = BTreeMap<String, String>;

/// The `Display` text is shown to users. A cause goes to the log only.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("Your session has ended. Log in again.")]
    Unauthorized,
    #[error("That email and password don't match.")]
    InvalidCredentials,
    #[error("Your account type can't do that.")]
    Forbidden,
    /// Also the answer for a record that belongs to someone else.
    #[error("We couldn't find that. It may have been removed.")]
    NotFound,
    #[error("{detail}")]
    Conflict { code: &'static str, detail: String },
    #[error("This session just filled up")]
    SessionFull { remaining_capacity: i32 },
    #[error("The price has changed. Check the new price and confirm again.")]
    PriceChanged { price_per_person: Decimal },
    #[error("That is too large. The limit is {limit}.")]
    PayloadTooLarge { limit: &'static str },
    #[error("The request couldn't be read.")]
    MalformedRequest,
    #[error("{}", summarize_field_errors(.0))]
    Validation(FieldErrors),
    #[error("Too many attempts. Try again in {}.", format_minutes(*retry_after_seconds))]
    RateLimited { retry_after_seconds: u32 },
    #[error("Wildweek is unavailable right now. Try again in a moment.")]
    Unavailable(#[source] anyhow::Error),
    #[error("Something went wrong on our side. Try again.")]
    Internal(#[from] anyhow::Error),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Problem {
    status: u16,
    title: &'static str,
    /// A stable identifier for clients to branch on.
    code: &'static str,
    /// A sentence fit to show.
    detail: String,
    /// One sentence per invalid field, keyed by its path in the request.
    #[serde(skip_serializing_if = "Option::is_none")]
    errors: Option<BTreeMap<String, String>>,
    /// Set with the code `session_full`.
    #[serde(skip_serializing_if = "Option::is_none")]
    remaining_capacity: Option<i32>,
    /// Set with the code `price_changed`.
    #[serde(skip_serializing_if = "Option::is_none")]
    price_per_person: Option<Decimal>,
}

impl ApiError {
    pub fn conflict(code: &'static str, detail: impl Into<String>) -> Self {
        Self::Conflict {
            code,
            detail: detail.into(),
        }
    }

    pub fn invalid_field(field: impl Into<String>, message: impl Into<String>) -> Self {
        Self::Validation(FieldErrors::from([(field.into(), message.into())]))
    }

    fn get_status_and_code(&self) -> (StatusCode, &'static str) {
        match self {
            Self::Unauthorized => (StatusCode::UNAUTHORIZED, "unauthorized"),
            Self::InvalidCredentials => (StatusCode::UNAUTHORIZED, "invalid_credentials"),
            Self::Forbidden => (StatusCode::FORBIDDEN, "forbidden"),
            Self::NotFound => (StatusCode::NOT_FOUND, "not_found"),
            Self::Conflict { code, .. } => (StatusCode::CONFLICT, code),
            Self::SessionFull { .. } => (StatusCode::CONFLICT, "session_full"),
            Self::PriceChanged { .. } => (StatusCode::CONFLICT, "price_changed"),
            Self::PayloadTooLarge { .. } => (StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large"),
            Self::MalformedRequest => (StatusCode::UNPROCESSABLE_ENTITY, "malformed_request"),
            Self::Validation(_) => (StatusCode::UNPROCESSABLE_ENTITY, "validation_failed"),
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, "rate_limited"),
            Self::Unavailable(_) => (StatusCode::SERVICE_UNAVAILABLE, "unavailable"),
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, "internal_error"),
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.get_status_and_code().0
    }

    fn error_response(&self) -> HttpResponse {
        let (status, code) = self.get_status_and_code();
        let mut response = HttpResponse::build(status);
        let mut problem = Problem {
            status: status.as_u16(),
            title: status.canonical_reason().unwrap_or_default(),
            code,
            detail: self.to_string(),
            errors: None,
            remaining_capacity: None,
            price_per_person: None,
        };
        match self {
            Self::Validation(errors) => problem.errors = Some(errors.clone()),
            Self::SessionFull { remaining_capacity } => {
                problem.remaining_capacity = Some(*remaining_capacity)
            }
            Self::PriceChanged { price_per_person } => {
                problem.price_per_person = Some(*price_per_person)
            }
            Self::RateLimited {
                retry_after_seconds,
            } => {
                response.insert_header((header::RETRY_AFTER, *retry_after_seconds));
            }
            Self::Unauthorized | Self::InvalidCredentials => {
                response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
            }
            _ => {}
        }
        response.content_type(PROBLEM_CONTENT_TYPE).json(problem)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let sqlstate = error.as_database_error().and_then(|error| error.code());
        match (&error, sqlstate.as_deref()) {
            (sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed, _) => {
                Self::Unavailable(error.into())
            }
            (_, Some(code))
                if UNAVAILABLE_SQLSTATE_PREFIXES
                    .iter()
                    .any(|prefix| code.starts_with(prefix)) =>
            {
                Self::Unavailable(error.into())
            }
            (_, Some(DATETIME_OVERFLOW_SQLSTATE)) => Self::MalformedRequest,
            _ => Self::Internal(error.into()),
        }
    }
}

fn summarize_field_errors(errors: &FieldErrors) -> &str {
    match errors.values().next() {
        Some(message) if errors.len() == 1 => message,
        _ => "Some details need another look.",
    }
}

fn format_minutes(seconds: u32) -> String {
    match seconds.div_ceil(60) {
        0 | 1 => "a minute".to_owned(),
        minutes => format!("{minutes} minutes"),
    }
}
