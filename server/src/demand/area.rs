//! The 0.5° grid that demand is counted on.

use std::collections::BTreeSet;
use std::fmt;

use crate::geo::{Point, compute_distance_km, convert_km_to_latitude_degrees};
use crate::geocode::{Town, find_recognizable_town};

const STEPS_PER_DEGREE: f64 = 2.0;
const MAX_LAT_INDEX: i32 = 180;
const MAX_LNG_INDEX: i32 = 360;
/// Half the diagonal of an area at the equator, where areas are widest.
const MAX_CORNER_DISTANCE_KM: f64 = 40.0;

/// One grid square, identified by its centre in steps of 0.5°.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub struct Area {
    lat_index: i32,
    lng_index: i32,
}

impl Area {
    pub fn from_point(point: Point) -> Self {
        let round_to_index = |degrees: f64| (degrees * STEPS_PER_DEGREE).round() as i32;
        Self::new(round_to_index(point.lat), round_to_index(point.lng))
    }

    /// Wraps `lng_index` so that the longitude is in (-180, 180].
    fn new(lat_index: i32, lng_index: i32) -> Self {
        Self {
            lat_index,
            lng_index: MAX_LNG_INDEX - (MAX_LNG_INDEX - lng_index).rem_euclid(2 * MAX_LNG_INDEX),
        }
    }

    pub fn center(self) -> Point {
        Point {
            lat: f64::from(self.lat_index) / STEPS_PER_DEGREE,
            lng: f64::from(self.lng_index) / STEPS_PER_DEGREE,
        }
    }

    /// The largest town in this area, or the nearest one if it has none.
    pub fn find_town(self) -> &'static Town {
        find_recognizable_town(self.center(), MAX_CORNER_DISTANCE_KM, |point| {
            Self::from_point(point) == self
        })
    }
}

impl fmt::Display for Area {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        let center = self.center();
        write!(formatter, "{:.1}_{:.1}", center.lat, center.lng)
    }
}

/// Returns every area whose centre is within `radius_km` of `origin`.
pub fn list_areas_within(origin: Point, radius_km: f64) -> BTreeSet<Area> {
    let start = Area::from_point(origin);
    let lat_step_count =
        (convert_km_to_latitude_degrees(radius_km) * STEPS_PER_DEGREE).ceil() as i32;
    let min_lat_index = (start.lat_index - lat_step_count).max(-MAX_LAT_INDEX);
    let max_lat_index = (start.lat_index + lat_step_count).min(MAX_LAT_INDEX);

    let mut areas = BTreeSet::new();
    for lat_index in min_lat_index..=max_lat_index {
        for direction in [-1, 1] {
            areas.extend(
                (0..=MAX_LNG_INDEX)
                    .map(|offset| Area::new(lat_index, start.lng_index + direction * offset))
                    .take_while(|area| compute_distance_km(origin, area.center()) <= radius_km),
            );
        }
    }
    areas
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_area(lat: f64, lng: f64) -> Area {
        Area::from_point(Point { lat, lng })
    }

    #[test]
    fn both_sides_of_the_antimeridian_are_one_area() {
        assert_eq!(build_area(0.0, 179.9), build_area(0.0, -179.9));
    }

    #[test]
    fn an_area_just_south_west_of_the_origin_has_no_negative_zero() {
        assert_eq!(build_area(-0.1, -0.1).to_string(), "0.0_0.0");
    }

    #[test]
    fn areas_within_a_radius_equal_a_scan_of_the_whole_grid() {
        for (lat, lng) in [(60.39, 5.32), (-16.8, 179.95), (89.7, -20.0), (-0.24, 0.26)] {
            let origin = Point { lat, lng };
            let expected: BTreeSet<Area> = (-180..=180)
                .flat_map(|lat_index| (-359..=360).map(move |lng| Area::new(lat_index, lng)))
                .filter(|area| compute_distance_km(origin, area.center()) <= 100.0)
                .collect();

            assert_eq!(list_areas_within(origin, 100.0), expected, "{lat}, {lng}");
        }
    }
}
