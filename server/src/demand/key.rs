//! The identity of a demand cell, written as `kayaking_60.5_5.5_2027-07-19`.

use std::fmt;

use chrono::{Datelike, Days, NaiveDate, Weekday};
use serde::de::value::{Error as ValueError, StrDeserializer};
use serde::de::{Error, IntoDeserializer};
use serde::{Deserialize, Deserializer, Serialize, Serializer};

use super::area::Area;
use crate::activities::ActivityType;
use crate::geo::{Point, compute_distance_km};

/// The greatest distance from a cell's centre at which a session covers the cell.
pub const COVERAGE_RADIUS_KM: f64 = 50.0;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub struct DemandKey {
    pub week_start: NaiveDate,
    pub area: Area,
    pub activity_type: ActivityType,
}

impl DemandKey {
    pub fn new(activity_type: ActivityType, lat: f64, lng: f64, week_start: NaiveDate) -> Self {
        Self {
            week_start,
            area: Area::from_point(Point { lat, lng }),
            activity_type,
        }
    }

    /// Returns `None` unless `text` is exactly what `to_string` writes for some cell.
    pub fn parse(text: &str) -> Option<Self> {
        let [type_name, lat, lng, week_start] = text.split('_').collect::<Vec<_>>()[..] else {
            return None;
        };
        let type_deserializer: StrDeserializer<ValueError> = type_name.into_deserializer();
        let key = Self::new(
            ActivityType::deserialize(type_deserializer).ok()?,
            lat.parse().ok().filter(|lat: &f64| lat.abs() <= 90.0)?,
            lng.parse().ok().filter(|lng: &f64| lng.abs() <= 180.0)?,
            week_start.parse().ok().filter(is_valid_week_start)?,
        );
        (key.to_string() == text).then_some(key)
    }

    pub fn week_end(self) -> NaiveDate {
        self.week_start + Days::new(6)
    }

    pub fn is_covered_by(
        self,
        activity_type: ActivityType,
        meeting_point: Point,
        local_date: NaiveDate,
    ) -> bool {
        activity_type == self.activity_type
            && (self.week_start..=self.week_end()).contains(&local_date)
            && is_within_coverage_radius(self.area, meeting_point)
    }
}

pub fn is_within_coverage_radius(area: Area, meeting_point: Point) -> bool {
    compute_distance_km(area.center(), meeting_point) <= COVERAGE_RADIUS_KM
}

fn is_valid_week_start(date: &NaiveDate) -> bool {
    date.weekday() == Weekday::Mon && (1..=9999).contains(&date.year())
}

impl fmt::Display for DemandKey {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        self.activity_type.serialize(&mut *formatter)?;
        write!(formatter, "_{}_{}", self.area, self.week_start)
    }
}

impl Serialize for DemandKey {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(self)
    }
}

impl<'de> Deserialize<'de> for DemandKey {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        Self::parse(&String::deserialize(deserializer)?)
            .ok_or_else(|| D::Error::custom("not a demand key"))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_key_round_trips_through_text() {
        let text = "kayaking_-16.5_180.0_2027-12-27";

        assert_eq!(DemandKey::parse(text).unwrap().to_string(), text);
    }

    #[test]
    fn text_that_names_no_cell_is_rejected() {
        for text in [
            "",
            "kayaking_60.5_5.5",
            "sailing_60.5_5.5_2027-07-19",
            "kayaking_60.4_5.5_2027-07-19",
            "kayaking_NaN_5.5_2027-07-19",
            "kayaking_60.5_1e300_2027-07-19",
            "kayaking_60.5_5.5_2027-07-20",
        ] {
            assert_eq!(DemandKey::parse(text), None, "{text}");
        }
    }
}
