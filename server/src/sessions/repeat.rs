//! The rule that turns one start into a weekly series.

use chrono::{Datelike, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use super::LocalDateTime;
use crate::error::ApiError;

const MAX_SESSION_COUNT: usize = 400;
const END_DATE_FIELD: &str = "repeat.endDate";

// The discriminant is the number of days from Monday.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum Weekday {
    Mon,
    Tue,
    Wed,
    Thu,
    Fri,
    Sat,
    Sun,
}

/// One session on each of `weekdays` from the date of `localStart` to `endDate`, at most 400.
#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RepeatRule {
    #[validate(length(min = 1, max = 7))]
    #[schema(min_items = 1, max_items = 7)]
    weekdays: Vec<Weekday>,
    /// Inclusive.
    end_date: NaiveDate,
}

impl RepeatRule {
    /// Returns at least one start, in order. Each has the time of day of `earliest_start`.
    pub fn list_starts(
        &self,
        LocalDateTime(earliest_start): LocalDateTime,
    ) -> Result<Vec<LocalDateTime>, ApiError> {
        let starts: Vec<_> = earliest_start
            .date()
            .iter_days()
            .take_while(|date| *date <= self.end_date)
            .filter(|date| self.includes_weekday_of(*date))
            .take(MAX_SESSION_COUNT + 1)
            .map(|date| LocalDateTime(date.and_time(earliest_start.time())))
            .collect();

        match starts.len() {
            0 => Err(ApiError::invalid_field(
                END_DATE_FIELD,
                "None of those days comes up by this date. Pick a later one.",
            )),
            1..=MAX_SESSION_COUNT => Ok(starts),
            _ => Err(ApiError::invalid_field(
                END_DATE_FIELD,
                format!(
                    "You can add up to {MAX_SESSION_COUNT} sessions at once. Pick an earlier date."
                ),
            )),
        }
    }

    fn includes_weekday_of(&self, date: NaiveDate) -> bool {
        let days_from_monday = date.weekday().num_days_from_monday();
        self.weekdays
            .iter()
            .any(|weekday| *weekday as u32 == days_from_monday)
    }
}
