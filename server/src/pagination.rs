//! Keyset pagination. A cursor is the sort key of a page's last row, encoded to be opaque.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use crate::error::ApiError;

pub const PAGE_SIZE: usize = 50;
/// The `LIMIT` of a paged query. The extra row shows whether another page follows.
pub const FETCH_LIMIT: i64 = PAGE_SIZE as i64 + 1;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    /// Builds a page from `rows` that were fetched with [`FETCH_LIMIT`].
    pub fn from_rows<K: Serialize>(mut rows: Vec<T>, get_sort_key: impl Fn(&T) -> K) -> Self {
        let next_cursor =
            (rows.len() > PAGE_SIZE).then(|| encode_cursor(&get_sort_key(&rows[PAGE_SIZE - 1])));
        rows.truncate(PAGE_SIZE);
        Self {
            items: rows,
            next_cursor,
        }
    }

    /// Wraps a list that is bounded by other means and has no further page.
    pub fn from_all(items: Vec<T>) -> Self {
        Self {
            items,
            next_cursor: None,
        }
    }

    pub fn map<U>(self, convert: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert).collect(),
            next_cursor: self.next_cursor,
        }
    }
}

/// Returns the sort key in `cursor`. For a pair, `.unzip()` gives two optional SQL parameters.
pub fn decode_cursor<K: DeserializeOwned>(cursor: Option<&str>) -> Result<Option<K>, ApiError> {
    let Some(cursor) = cursor else {
        return Ok(None);
    };
    URL_SAFE_NO_PAD
        .decode(cursor)
        .ok()
        .and_then(|json| serde_json::from_slice(&json).ok())
        .map(Some)
        .ok_or_else(|| ApiError::invalid_field("cursor", "This list is out of date. Refresh it."))
}

fn encode_cursor(sort_key: &impl Serialize) -> String {
    URL_SAFE_NO_PAD.encode(serde_json::json!(sort_key).to_string())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn full_last_page_has_no_cursor() {
        let page = Page::from_rows((1..=50).collect(), |row: &i32| *row);

        assert_eq!((page.items.len(), page.next_cursor), (50, None));
    }

    #[test]
    fn cursor_holds_the_sort_key_of_the_last_item() {
        let page = Page::from_rows((1..=51).collect(), |row: &i32| *row);

        assert_eq!(
            decode_cursor(page.next_cursor.as_deref()).unwrap(),
            Some(50)
        );
    }

    #[test]
    fn malformed_cursor_is_a_validation_error() {
        assert!(matches!(
            decode_cursor::<i32>(Some("?")),
            Err(ApiError::Validation(_))
        ));
    }
}
