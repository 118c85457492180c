use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest};
use serde::Deserialize;
use utoipa::IntoParams;

use crate::error::ApiError;

pub const HEADER_NAME: &str = "Idempotency-Key";
const MAX_LENGTH: usize = 128;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Header, names("Idempotency-Key"))]
pub struct IdempotencyKey(
    /// Unique per user and attempt. A request that repeats it gets the record of the first one.
    #[param(min_length = 1, max_length = 128)]
    pub Option<String>,
);

impl FromRequest for IdempotencyKey {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(
            match request
                .headers()
                .get(HEADER_NAME)
                .map(|value| value.to_str())
            {
                None => Ok(Self(None)),
                Some(Ok(key)) if (1..=MAX_LENGTH).contains(&key.len()) => {
                    Ok(Self(Some(key.to_owned())))
                }
                Some(_) => Err(ApiError::invalid_field(
                    HEADER_NAME,
                    format!("Use 1 to {MAX_LENGTH} ASCII characters."),
                )),
            },
        )
    }
}
