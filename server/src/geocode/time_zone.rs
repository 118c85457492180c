use std::sync::LazyLock;

use tzf_rs::EmbeddedFinder;

use crate::geo::Point;

/// Reads the boundaries in place. `DefaultFinder` is faster, but expands them all into memory.
pub static FINDER: LazyLock<EmbeddedFinder> = LazyLock::new(EmbeddedFinder::new);

/// The IANA time zone at `point`. The open sea has nautical zones such as `Etc/GMT+2`.
pub fn find_time_zone(point: Point) -> &'static str {
    FINDER.get_tz_name(point.lng, point.lat)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn towns_on_two_sides_of_a_border_have_different_zones() {
        let haparanda = Point {
            lat: 65.8355,
            lng: 24.1368,
        };
        let tornio = Point {
            lat: 65.8481,
            lng: 24.1466,
        };

        assert_eq!(find_time_zone(haparanda), "Europe/Stockholm");
        assert_eq!(find_time_zone(tornio), "Europe/Helsinki");
    }

    #[test]
    fn open_sea_has_a_nautical_zone() {
        assert_eq!(
            find_time_zone(Point {
                lat: 30.0,
                lng: -45.0
            }),
            "Etc/GMT+3"
        );
    }
}
