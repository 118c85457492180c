use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest};
use serde::de::DeserializeOwned;
use validator::Validate;

use super::{deserialize_and_validate, reject_nul};
use crate::error::ApiError;

/// A validated query string. Values are trimmed.
pub struct ValidQuery<T>(pub T);

impl<T: DeserializeOwned + Validate> FromRequest for ValidQuery<T> {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(parse_query(request.query_string()).map(Self))
    }
}

fn parse_query<T: DeserializeOwned + Validate>(query_string: &str) -> Result<T, ApiError> {
    let mut trimmed = form_urlencoded::Serializer::new(String::new());
    for (name, value) in form_urlencoded::parse(query_string.as_bytes()) {
        reject_nul(&name, &value)?;
        trimmed.append_pair(&name, value.trim());
    }
    let trimmed = trimmed.finish();
    let pairs = form_urlencoded::parse(trimmed.as_bytes());
    deserialize_and_validate(serde_urlencoded::Deserializer::new(pairs))
}
