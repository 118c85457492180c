//! Points and distances on the sphere. The migrations define `distance_km` and `bounding_boxes`
//! for the same work in SQL.

use validator::ValidationError;

const EARTH_RADIUS_KM: f64 = 6371.0;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Point {
    pub lat: f64,
    pub lng: f64,
}

/// The great-circle distance, by the haversine formula.
pub fn compute_distance_km(from: Point, to: Point) -> f64 {
    let lat_term = ((to.lat - from.lat).to_radians() / 2.0).sin().powi(2);
    let lng_term = ((to.lng - from.lng).to_radians() / 2.0).sin().powi(2);
    let haversine = lat_term + from.lat.to_radians().cos() * to.lat.to_radians().cos() * lng_term;
    2.0 * EARTH_RADIUS_KM * haversine.min(1.0).sqrt().asin()
}

pub fn convert_km_to_latitude_degrees(distance_km: f64) -> f64 {
    (distance_km / EARTH_RADIUS_KM).to_degrees()
}

/// The greatest difference in longitude between `center` and a point within `radius_km` of it.
pub fn compute_max_longitude_delta(center: Point, radius_km: f64) -> f64 {
    let contains_pole = center.lat.abs() + convert_km_to_latitude_degrees(radius_km) >= 90.0;
    if contains_pole {
        return 180.0;
    }
    let sine = (radius_km / EARTH_RADIUS_KM).sin() / center.lat.to_radians().cos();
    sine.min(1.0).asin().to_degrees()
}

/// A query string can spell `NaN`, which passes every `range` rule.
pub fn validate_not_nan(value: f64) -> Result<(), ValidationError> {
    if value.is_nan() {
        return Err(ValidationError::new("nan"));
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn assert_distance_km(from: (f64, f64), to: (f64, f64), expected_km: f64) {
        let [from, to] = [from, to].map(|(lat, lng)| Point { lat, lng });
        let distance_km = compute_distance_km(from, to);
        assert!((distance_km - expected_km).abs() < 0.05, "{distance_km}");
    }

    #[test]
    fn one_degree_of_latitude_is_111_km() {
        assert_distance_km((60.0, 5.0), (61.0, 5.0), 111.2);
    }

    #[test]
    fn distance_takes_the_short_way_across_the_antimeridian() {
        assert_distance_km((-16.8, 179.95), (-16.8, -179.95), 10.6);
    }

    #[test]
    fn antipodes_are_half_the_circumference_apart() {
        assert_distance_km((10.0, 20.0), (-10.0, -160.0), 20_015.1);
    }
}
