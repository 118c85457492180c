//! Town lookup by coordinates.

use super::gazetteer::{TOWNS, Town};
use crate::geo::{
    Point, compute_distance_km, compute_max_longitude_delta, convert_km_to_latitude_degrees,
};

/// The last radius exceeds half the Earth's circumference, so it contains every town.
const SEARCH_RADII_KM: [f64; 6] = [25.0, 100.0, 300.0, 1000.0, 3000.0, 20_100.0];

pub fn find_nearest_town(center: Point) -> &'static Town {
    SEARCH_RADII_KM
        .into_iter()
        .find_map(|radius_km| {
            find_towns_within(center, radius_km).min_by(|(_, a), (_, b)| a.total_cmp(b))
        })
        .map(|(town, _)| town)
        .expect("the gazetteer is not empty")
}

/// The most populous eligible town within `radius_km`, or else the nearest town of all.
pub fn find_recognizable_town(
    center: Point,
    radius_km: f64,
    is_eligible: impl Fn(Point) -> bool,
) -> &'static Town {
    find_towns_within(center, radius_km)
        .map(|(town, _)| town)
        .filter(|town| is_eligible(town.point))
        .max_by_key(|town| town.population)
        .unwrap_or_else(|| find_nearest_town(center))
}

/// Yields each town with its distance in km.
fn find_towns_within(center: Point, radius_km: f64) -> impl Iterator<Item = (&'static Town, f64)> {
    let lat_delta = convert_km_to_latitude_degrees(radius_km);
    let lng_delta = compute_max_longitude_delta(center, radius_km);
    let start_index = TOWNS.partition_point(|town| town.point.lat < center.lat - lat_delta);
    let end_index = TOWNS.partition_point(|town| town.point.lat <= center.lat + lat_delta);
    TOWNS[start_index..end_index]
        .iter()
        .filter(move |town| {
            let lng_difference = (town.point.lng - center.lng).abs();
            lng_difference.min(360.0 - lng_difference) <= lng_delta
        })
        .map(move |town| (town, compute_distance_km(center, town.point)))
        .filter(move |(_, distance_km)| *distance_km <= radius_km)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn nearest_town_is_found_across_the_antimeridian() {
        let town = find_nearest_town(Point {
            lat: -16.8,
            lng: -179.95,
        });

        assert_eq!(town.region.country_name, "Fiji");
    }

    #[test]
    fn nearest_town_is_the_nearest_of_the_whole_gazetteer() {
        for (lat, lng) in [(46.6, 8.0), (55.0, -20.0), (78.0, 100.0), (-48.9, -123.4)] {
            let center = Point { lat, lng };

            let expected_km = TOWNS
                .iter()
                .map(|town| compute_distance_km(center, town.point))
                .fold(f64::INFINITY, f64::min);

            let nearest_point = find_nearest_town(center).point;
            assert_eq!(compute_distance_km(center, nearest_point), expected_km);
        }
    }

    #[test]
    fn north_pole_has_a_nearest_town() {
        let town = find_nearest_town(Point {
            lat: 90.0,
            lng: 0.0,
        });

        assert_eq!(town.region.country_code, "SJ");
    }

    #[test]
    fn recognizable_town_is_the_largest_in_the_radius() {
        let center = Point {
            lat: 60.5,
            lng: 5.5,
        };

        assert_ne!(&*find_nearest_town(center).name, "Bergen");
        assert_eq!(
            &*find_recognizable_town(center, 25.0, |_| true).name,
            "Bergen"
        );
    }

    #[test]
    fn recognizable_town_is_an_eligible_one() {
        let center = Point {
            lat: 60.5,
            lng: 5.5,
        };

        let town = find_recognizable_town(center, 25.0, |point| point.lat > 60.5);

        assert!(town.point.lat > 60.5);
    }

    #[test]
    fn recognizable_town_of_an_empty_area_is_the_nearest() {
        let center = Point {
            lat: 72.0,
            lng: 0.0,
        };

        let expected = find_nearest_town(center);
        assert_eq!(
            find_recognizable_town(center, 25.0, |_| true).name,
            expected.name
        );
    }
}
