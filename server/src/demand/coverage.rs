//! Whether a session answers a cell. Evaluated on read, so it is current straight after publishing.

use std::collections::{BTreeSet, HashMap};

use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::area::Area;
use super::key::{COVERAGE_RADIUS_KM, DemandKey, is_within_coverage_radius};
use crate::activities::ActivityType;
use crate::geo::Point;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Coverage {
    OwnCompany,
    OtherCompany,
}

/// A published activity near some of the cells, with the local weeks of its upcoming sessions.
struct Candidate {
    company_id: Uuid,
    activity_type: ActivityType,
    lat: f64,
    lng: f64,
    week_starts: Vec<NaiveDate>,
}

/// Returns a map that has an entry for each covered key of `keys`, as seen by `company_id`.
pub async fn find_coverage(
    connection: &mut PgConnection,
    company_id: Uuid,
    keys: &[DemandKey],
) -> sqlx::Result<HashMap<DemandKey, Coverage>> {
    let areas: BTreeSet<Area> = keys.iter().map(|key| key.area).collect();
    let mut coverage_by_key = HashMap::new();
    for candidate in fetch_candidates(connection, keys).await? {
        for key in list_covered_keys(&candidate, &areas) {
            if candidate.company_id == company_id {
                coverage_by_key.insert(key, Coverage::OwnCompany);
            } else {
                coverage_by_key.entry(key).or_insert(Coverage::OtherCompany);
            }
        }
    }
    Ok(coverage_by_key)
}

fn list_covered_keys(
    candidate: &Candidate,
    areas: &BTreeSet<Area>,
) -> impl Iterator<Item = DemandKey> {
    let point = Point {
        lat: candidate.lat,
        lng: candidate.lng,
    };
    areas
        .iter()
        .filter(move |&&area| is_within_coverage_radius(area, point))
        .flat_map(move |&area| {
            candidate
                .week_starts
                .iter()
                .map(move |&week_start| DemandKey {
                    activity_type: candidate.activity_type,
                    area,
                    week_start,
                })
        })
}

/// Areas overlap, so each activity's sessions are read once, for all of its areas.
async fn fetch_candidates(
    connection: &mut PgConnection,
    keys: &[DemandKey],
) -> sqlx::Result<Vec<Candidate>> {
    let area_types: BTreeSet<_> = keys
        .iter()
        .map(|key| (key.area, key.activity_type))
        .collect();
    let (lats, lngs, types): (Vec<f64>, Vec<f64>, Vec<ActivityType>) = area_types
        .into_iter()
        .map(|(area, activity_type)| (area.center().lat, area.center().lng, activity_type))
        .collect();
    sqlx::query_as!(
        Candidate,
        r#"WITH areas AS (
               SELECT lat, lng, array_agg(type) AS types
               FROM unnest($1::float8[], $2::float8[], $3::activity_type[]) AS cells (lat, lng, type)
               GROUP BY lat, lng
           )
           SELECT company_id, type AS "activity_type: _", activities.lat, activities.lng,
                  ARRAY(
                      SELECT DISTINCT date_trunc('week', starts_at AT TIME ZONE time_zone)::date
                      FROM sessions
                      WHERE activity_id = activities.id AND status = 'scheduled' AND starts_at > now()
                        AND starts_at >= $4::date::timestamp AT TIME ZONE time_zone
                        AND starts_at < ($5::date + 1)::timestamp AT TIME ZONE time_zone
                  ) AS "week_starts!"
           FROM areas
           CROSS JOIN LATERAL bounding_boxes(areas.lat, areas.lng, $6) AS bounds
           JOIN activities ON point(activities.lng, activities.lat) <@ bounds
           WHERE status = 'published' AND type = ANY(areas.types)
           GROUP BY activities.id"#,
        &lats,
        &lngs,
        &types as &[ActivityType],
        keys.iter().map(|key| key.week_start).min(),
        keys.iter().map(|key| key.week_end()).max(),
        COVERAGE_RADIUS_KM,
    )
    .fetch_all(connection)
    .await
}
