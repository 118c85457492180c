//! Decides whether an edit changed the meeting point, and words the change for a notification.

use super::detail::Activity;
use crate::geo::{Point, compute_distance_km};

/// A smaller move of the pin does not change where people meet.
const MIN_MOVE_KM: f64 = 0.02;

#[derive(Clone, Copy)]
pub struct MeetingPoint<'a> {
    point: Point,
    place_name: &'a str,
    instructions: Option<&'a str>,
    time_zone: &'a str,
}

impl<'a> From<&'a Activity> for MeetingPoint<'a> {
    fn from(activity: &'a Activity) -> Self {
        Self {
            point: Point {
                lat: activity.lat,
                lng: activity.lng,
            },
            place_name: &activity.place_name,
            instructions: activity.meeting_instructions.as_deref(),
            time_zone: &activity.time_zone,
        }
    }
}

/// Returns sentences that give the old and the new value, or `None` if nothing changed.
pub fn describe_change(old: MeetingPoint, new: MeetingPoint) -> Option<String> {
    let sentences: Vec<String> = [
        describe_move(old, new),
        describe_time_zone(old, new),
        describe_instructions(old, new),
    ]
    .into_iter()
    .flatten()
    .collect();
    (!sentences.is_empty()).then(|| sentences.join(" "))
}

fn describe_move(old: MeetingPoint, new: MeetingPoint) -> Option<String> {
    if old.place_name != new.place_name {
        return Some(format!(
            "Meet at {} instead of {}.",
            new.place_name, old.place_name
        ));
    }
    let moved_km = compute_distance_km(old.point, new.point);
    (moved_km >= MIN_MOVE_KM).then(|| {
        format!(
            "The meeting point at {} has moved {}. Check the map before you go.",
            new.place_name,
            format_distance(moved_km),
        )
    })
}

fn describe_time_zone(old: MeetingPoint, new: MeetingPoint) -> Option<String> {
    let zone_name = new.time_zone.replace('_', " ");
    (old.time_zone != new.time_zone).then(|| format!("Times are now local to {zone_name}."))
}

fn describe_instructions(old: MeetingPoint, new: MeetingPoint) -> Option<String> {
    match (old.instructions, new.instructions) {
        (Some(old), Some(new)) if old != new => {
            Some(format!("How to find it: “{new}” instead of “{old}”."))
        }
        (None, Some(new)) => Some(format!("How to find it: “{new}”.")),
        (Some(old), None) => Some(format!("“{old}” no longer applies.")),
        _ => None,
    }
}

fn format_distance(distance_km: f64) -> String {
    if distance_km < 1.0 {
        format!("{:.0} m", distance_km * 1000.0)
    } else {
        format!("{distance_km:.1} km")
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const HARBOUR: MeetingPoint = MeetingPoint {
        point: Point {
            lat: 60.0,
            lng: 5.0,
        },
        place_name: "the harbour",
        instructions: Some("North gate"),
        time_zone: "Europe/Oslo",
    };

    fn describe_move_to_lat(lat: f64) -> Option<String> {
        let point = Point {
            lat,
            ..HARBOUR.point
        };
        describe_change(HARBOUR, MeetingPoint { point, ..HARBOUR })
    }

    #[test]
    fn moved_pin_with_the_same_name_is_described_by_distance() {
        assert!(
            describe_move_to_lat(60.002)
                .unwrap()
                .contains("has moved 222 m.")
        );
        assert!(
            describe_move_to_lat(60.02)
                .unwrap()
                .contains("has moved 2.2 km.")
        );
    }

    #[test]
    fn pin_moved_by_ten_metres_is_no_change() {
        assert_eq!(describe_move_to_lat(60.0001), None);
    }

    #[test]
    fn changed_instructions_are_quoted_with_the_old_ones() {
        let changed = MeetingPoint {
            instructions: Some("South gate"),
            ..HARBOUR
        };

        assert_eq!(
            describe_change(HARBOUR, changed).unwrap(),
            "How to find it: “South gate” instead of “North gate”."
        );
    }
}
