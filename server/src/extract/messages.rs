//! Turns the errors of `serde` and `validator` into sentences, keyed by camelCase field path.

use std::fmt::Display;

use heck::ToLowerCamelCase;
use serde_json::Value;
use serde_path_to_error::Segment;
use validator::{ValidationError, ValidationErrors, ValidationErrorsKind};

use crate::error::{ApiError, FieldErrors};

const REQUIRED: &str = "This is required.";
const INVALID: &str = "This isn't a valid value.";

impl From<ValidationErrors> for ApiError {
    fn from(errors: ValidationErrors) -> Self {
        let mut field_errors = FieldErrors::new();
        collect_field_errors("", &errors, &mut field_errors);
        Self::Validation(field_errors)
    }
}

pub fn describe_deserialization_error(
    error: &serde_path_to_error::Error<impl Display>,
) -> ApiError {
    // An item of a list is reported on the list, which is the field that a form shows.
    let path = error
        .path()
        .iter()
        .fold(String::new(), |path, segment| match segment {
            Segment::Map { key } => join_path(&path, key),
            _ => path,
        });
    // serde names a missing field only in its message.
    match error.inner().to_string().strip_prefix("missing field ") {
        Some(name) => ApiError::invalid_field(join_path(&path, name.trim_matches('`')), REQUIRED),
        None if path.is_empty() => ApiError::MalformedRequest,
        None => ApiError::invalid_field(path, INVALID),
    }
}

pub fn join_path(parent: &str, name: &str) -> String {
    if parent.is_empty() {
        name.to_owned()
    } else {
        format!("{parent}.{name}")
    }
}

fn collect_field_errors(parent: &str, errors: &ValidationErrors, output: &mut FieldErrors) {
    for (name, kind) in errors.errors() {
        let path = join_path(parent, &name.trim_start_matches("r#").to_lower_camel_case());
        match kind {
            ValidationErrorsKind::Field(failures) => {
                output.extend(
                    failures
                        .first()
                        .map(|failure| (path, describe_failure(failure))),
                );
            }
            ValidationErrorsKind::Struct(nested) => collect_field_errors(&path, nested, output),
            ValidationErrorsKind::List(items) => {
                for (index, nested) in items {
                    collect_field_errors(&format!("{path}.{index}"), nested, output);
                }
            }
        }
    }
}

fn describe_failure(failure: &ValidationError) -> String {
    if let Some(message) = &failure.message {
        return message.to_string();
    }
    let get_bound = |name| failure.params.get(name).and_then(Value::as_f64);
    let bounds = describe_bounds(get_bound("min"), get_bound("max"));
    match (&*failure.code, failure.params.get("value"), bounds) {
        ("required", ..) => REQUIRED.to_owned(),
        ("email", ..) => "Enter a valid email address.".to_owned(),
        ("length", Some(Value::String(text)), _) if text.is_empty() => REQUIRED.to_owned(),
        ("length", Some(Value::Array(_)), Some(bounds)) => format!("Choose {bounds}."),
        ("length", _, Some(bounds)) => format!("Use {bounds} characters."),
        ("range", _, Some(bounds)) => format!("This must be {bounds}."),
        _ => INVALID.to_owned(),
    }
}

fn describe_bounds(min: Option<f64>, max: Option<f64>) -> Option<String> {
    match (min, max) {
        (Some(min), Some(max)) => Some(format!("{min} to {max}")),
        (Some(min), None) => Some(format!("at least {min}")),
        (None, Some(max)) => Some(format!("at most {max}")),
        (None, None) => None,
    }
}
