//! Extractors that hand a handler only valid input, and answer 422 by field otherwise.
//!
//! Limits are declared with `validator` attributes on the request type. A `length` or `range`
//! rule needs no `message`, because `messages` words it from the rule's bounds.

mod json;
mod messages;
mod query;

pub use json::{ValidJson, deserialize_nullable};
pub use query::ValidQuery;
use serde::{Deserialize, Deserializer};
use validator::{Validate, ValidationError};

use crate::error::ApiError;

/// Builds the error of a `#[validate(custom(function = ...))]` rule from a sentence fit to show.
pub fn build_rule_error(message: impl Into<String>) -> ValidationError {
    ValidationError::new("custom").with_message(message.into().into())
}

fn deserialize_and_validate<'de, T: Deserialize<'de> + Validate>(
    deserializer: impl Deserializer<'de>,
) -> Result<T, ApiError> {
    let value: T = serde_path_to_error::deserialize(deserializer)
        .map_err(|error| messages::describe_deserialization_error(&error))?;
    value.validate()?;
    Ok(value)
}

/// PostgreSQL cannot store a NUL character.
fn reject_nul(field: &str, text: &str) -> Result<(), ApiError> {
    if text.contains('\0') {
        return Err(ApiError::invalid_field(
            field,
            "This contains a character that can't be saved.",
        ));
    }
    Ok(())
}
