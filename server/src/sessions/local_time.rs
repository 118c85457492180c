//! Wall-clock times in an activity's zone. PostgreSQL does all zone arithmetic.

use chrono::{DateTime, NaiveDateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;

use crate::error::ApiError;

const FORMAT: &str = "%Y-%m-%dT%H:%M";

/// A date and time of day in the activity's time zone.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String", into = "String")]
#[schema(
    value_type = String,
    pattern = r"^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$",
    example = "2027-03-21T09:00"
)]
#[sqlx(transparent)]
pub struct LocalDateTime(pub NaiveDateTime);

impl LocalDateTime {
    /// The form that notifications use: "Sun 21 Mar, 09:00".
    pub fn format_short(self) -> String {
        self.0.format("%a %-d %b, %H:%M").to_string()
    }
}

impl TryFrom<String> for LocalDateTime {
    type Error = anyhow::Error;

    fn try_from(text: String) -> anyhow::Result<Self> {
        // `%Y` also takes a signed year, which can be outside the range of PostgreSQL.
        anyhow::ensure!(!text.starts_with(['+', '-']), "signed year in {text:?}");
        Ok(Self(NaiveDateTime::parse_from_str(&text, FORMAT)?))
    }
}

impl From<LocalDateTime> for String {
    fn from(local_time: LocalDateTime) -> Self {
        local_time.0.format(FORMAT).to_string()
    }
}

/// [`resolve_starts`] for a single start.
pub async fn resolve_start(
    executor: impl PgExecutor<'_>,
    field: &str,
    local_start: LocalDateTime,
    time_zone: &str,
    now: DateTime<Utc>,
) -> Result<DateTime<Utc>, ApiError> {
    let starts = resolve_starts(executor, field, &[local_start], time_zone, now).await?;
    Ok(starts[0])
}

/// Converts the starts of sessions to UTC, in order. A time that occurs twice resolves to its
/// second occurrence. One that does not exist, or is not after `now`, is an error on `field`.
pub async fn resolve_starts(
    executor: impl PgExecutor<'_>,
    field: &str,
    local_starts: &[LocalDateTime],
    time_zone: &str,
    now: DateTime<Utc>,
) -> Result<Vec<DateTime<Utc>>, ApiError> {
    // PostgreSQL shifts a time that the clocks skip, so it does not convert back to itself.
    let starts = sqlx::query!(
        r#"SELECT local_start AS "local_start!", instant AS "instant!",
                  instant AT TIME ZONE $2 = local_start AS "exists!"
           FROM unnest($1::timestamp[]) AS local_start, timezone($2, local_start) AS instant
           ORDER BY local_start"#,
        local_starts as &[LocalDateTime],
        time_zone,
    )
    .fetch_all(executor)
    .await?;

    if let Some(skipped) = starts.iter().find(|start| !start.exists) {
        let skipped_time = skipped.local_start.format("%H:%M on %-d %B");
        return Err(ApiError::invalid_field(
            field,
            format!(
                "{skipped_time} doesn't exist, because the clocks go forward. Pick another time."
            ),
        ));
    }
    if starts.iter().any(|start| start.instant <= now) {
        return Err(ApiError::invalid_field(
            field,
            "That time has already passed. Pick a later one.",
        ));
    }
    Ok(starts.iter().map(|start| start.instant).collect())
}
