use chrono::NaiveDate;

use crate::error::ApiError;

pub const MAX_RADIUS_KM: i32 = 100;
pub const MAX_WINDOW_COUNT: i64 = 20;
const MAX_DAYS_AHEAD: i64 = 180;
/// A window that has begun keeps its start date when it is edited, so a past start is valid.
const MAX_DAYS_AGO: i64 = 365;

/// `today` is the date in the window's own time zone.
pub fn validate_dates(
    start_date: NaiveDate,
    end_date: NaiveDate,
    today: NaiveDate,
) -> Result<(), ApiError> {
    let (field, message) = if end_date < start_date {
        ("endDate", "The last day can't be before the first day.")
    } else if end_date < today {
        ("endDate", "These days have already passed in this area.")
    } else if (end_date - today).num_days() > MAX_DAYS_AHEAD {
        ("endDate", "Choose days within the next 180 days.")
    } else if (today - start_date).num_days() > MAX_DAYS_AGO {
        ("startDate", "The first day can't be over a year ago.")
    } else {
        return Ok(());
    };
    Err(ApiError::invalid_field(field, message))
}

/// Two decimals are about a kilometre: enough for matching, and too coarse to be an address.
pub fn round_coordinate(degrees: f64) -> f64 {
    (degrees * 100.0).round() / 100.0
}

#[cfg(test)]
mod tests {
    use super::*;

    fn is_valid(start_date: &str, end_date: &str) -> bool {
        let [start_date, end_date, today] =
            [start_date, end_date, "2027-01-10"].map(|date| date.parse().unwrap());
        validate_dates(start_date, end_date, today).is_ok()
    }

    #[test]
    fn window_may_be_today_only() {
        assert!(is_valid("2027-01-10", "2027-01-10"));
    }

    #[test]
    fn window_may_have_begun() {
        assert!(is_valid("2027-01-02", "2027-01-12"));
    }

    #[test]
    fn window_may_not_have_ended() {
        assert!(!is_valid("2027-01-02", "2027-01-09"));
    }

    #[test]
    fn window_ends_at_most_180_days_ahead() {
        assert!(is_valid("2027-07-01", "2027-07-09"));
        assert!(!is_valid("2027-07-01", "2027-07-10"));
    }

    #[test]
    fn window_may_not_start_over_a_year_ago() {
        assert!(!is_valid("0001-01-01", "2027-01-12"));
    }
}
