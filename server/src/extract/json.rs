use std::pin::Pin;

use actix_web::dev::Payload;
use actix_web::error::JsonPayloadError;
use actix_web::web::JsonBody;
use actix_web::{FromRequest, HttpRequest};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Deserializer};
use serde_json::Value;
use validator::Validate;

use super::messages::join_path;
use super::{deserialize_and_validate, reject_nul};
use crate::error::ApiError;

const MAX_BODY_BYTES: usize = 64 * 1024;
const UNTRIMMED_FIELDS: [&str; 3] = ["password", "currentPassword", "newPassword"];

/// A validated JSON body. Every string except a password is trimmed; unknown fields are ignored.
pub struct ValidJson<T>(pub T);

impl<T: DeserializeOwned + Validate> FromRequest for ValidJson<T> {
    type Error = ApiError;
    type Future = Pin<Box<dyn Future<Output = Result<Self, ApiError>>>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let body = JsonBody::<Value>::new(request, payload, None, true).limit(MAX_BODY_BYTES);
        Box::pin(async move {
            let mut value = body.await.map_err(convert_payload_error)?;
            if !value.is_object() {
                return Err(ApiError::MalformedRequest);
            }
            normalize_strings("", &mut value)?;
            deserialize_and_validate(value).map(Self)
        })
    }
}

/// Lets a PATCH field tell absent (`None`) from `null` (`Some(None)`). Use it as
/// `#[serde(default, deserialize_with = "deserialize_nullable")]` on an `Option<Option<T>>`.
pub fn deserialize_nullable<'de, T: Deserialize<'de>, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Option<T>>, D::Error> {
    Option::deserialize(deserializer).map(Some)
}

fn convert_payload_error(error: JsonPayloadError) -> ApiError {
    match error {
        JsonPayloadError::Overflow { .. } | JsonPayloadError::OverflowKnownLength { .. } => {
            ApiError::PayloadTooLarge { limit: "64 KiB" }
        }
        _ => ApiError::MalformedRequest,
    }
}

fn normalize_strings(path: &str, value: &mut Value) -> Result<(), ApiError> {
    match value {
        Value::String(text) => {
            reject_nul(path, text)?;
            if !UNTRIMMED_FIELDS.contains(&path) {
                *text = text.trim().to_owned();
            }
            Ok(())
        }
        Value::Array(items) => items
            .iter_mut()
            .try_for_each(|item| normalize_strings(path, item)),
        Value::Object(fields) => fields
            .iter_mut()
            .try_for_each(|(name, field)| normalize_strings(&join_path(path, name), field)),
        _ => Ok(()),
    }
}
