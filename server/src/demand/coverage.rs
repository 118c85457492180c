//! Whether a session answers a cell. Evaluated on read, so it is current straight after publishing.

use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::key::{COVERAGE_RADIUS_KM, DemandKey};
use crate::activities::ActivityType;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Coverage {
    OwnCompany,
    OtherCompany,
}

/// Returns a map that has an entry for each covered key of `keys`, as seen by `company_id`.
pub async fn find_coverage(
    connection: &mut PgConnection,
    company_id: Uuid,
    keys: &[DemandKey],
) -> sqlx::Result<HashMap<DemandKey, Coverage>> {
    let lats: Vec<f64> = keys.iter().map(|key| key.area.center().lat).collect();
    let lngs: Vec<f64> = keys.iter().map(|key| key.area.center().lng).collect();
    let types: Vec<ActivityType> = keys.iter().map(|key| key.activity_type).collect();
    let first_date = keys.iter().map(|key| key.week_start).min();
    let last_date = keys.iter().map(|key| key.week_end()).max();

    // Areas overlap, so each activity's sessions are read once and then counted for all its areas.
    let rows = sqlx::query!(
        r#"WITH areas AS (
               SELECT lat, lng, array_agg(DISTINCT type) AS types
               FROM unnest($2::float8[], $3::float8[], $4::activity_type[]) AS cells (lat, lng, type)
               GROUP BY lat, lng
           ), candidates AS (
               SELECT id, type, time_zone, company_id,
                      array_agg(areas.lat) AS area_lats, array_agg(areas.lng) AS area_lngs
               FROM areas
               CROSS JOIN LATERAL bounding_boxes(areas.lat, areas.lng, $7) AS bounds
               JOIN activities ON point(activities.lng, activities.lat) <@ bounds
               WHERE status = 'published' AND type = ANY(areas.types)
                 AND distance_km(areas.lat, areas.lng, activities.lat, activities.lng) <= $7
               GROUP BY id
           ), covered_cells AS (
               SELECT unnest(area_lats) AS lat, unnest(area_lngs) AS lng, type, week_start, company_id
               FROM candidates
               CROSS JOIN LATERAL (
                   SELECT DISTINCT date_trunc('week', starts_at AT TIME ZONE time_zone)::date
                   FROM sessions
                   WHERE activity_id = candidates.id AND status = 'scheduled' AND starts_at > now()
                     AND starts_at >= $5::date::timestamp AT TIME ZONE time_zone
                     AND starts_at < ($6::date + 1)::timestamp AT TIME ZONE time_zone
               ) AS weeks (week_start)
           )
           SELECT lat AS "lat!", lng AS "lng!", type AS "activity_type!: ActivityType",
                  week_start AS "week_start!", bool_or(company_id = $1) AS "is_own_company!"
           FROM covered_cells
           GROUP BY lat, lng, type, week_start"#,
        company_id,
        &lats,
        &lngs,
        &types as &[ActivityType],
        first_date,
        last_date,
        COVERAGE_RADIUS_KM,
    )
    .fetch_all(connection)
    .await?;

    Ok(rows
        .into_iter()
        .map(|row| {
            let key = DemandKey::new(row.activity_type, row.lat, row.lng, row.week_start);
            let coverage = if row.is_own_company {
                Coverage::OwnCompany
            } else {
                Coverage::OtherCompany
            };
            (key, coverage)
        })
        .collect())
}
