//! Whether a session answers a cell. Evaluated on read, so it is current straight after publishing.

use std::collections::HashMap;

use chrono::NaiveDate;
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
    let week_starts: Vec<NaiveDate> = keys.iter().map(|key| key.week_start).collect();

    // Grouping by area gives one spatial lookup for all of an area's types and weeks.
    let rows = sqlx::query!(
        r#"SELECT areas.lat AS "lat!", areas.lng AS "lng!",
                  activities.type AS "activity_type: ActivityType",
                  date_trunc('week', starts_at AT TIME ZONE time_zone)::date AS "week_start!",
                  bool_or(activities.company_id = $1) AS "is_own_company!"
           FROM (
               SELECT lat, lng, array_agg(DISTINCT type) AS types,
                      min(week_start) AS first_date, max(week_start) + 6 AS last_date
               FROM unnest($2::float8[], $3::float8[], $4::activity_type[], $5::date[])
                   AS cells (lat, lng, type, week_start)
               GROUP BY lat, lng
           ) AS areas
           CROSS JOIN LATERAL bounding_boxes(areas.lat, areas.lng, $6) AS bounds
           JOIN activities ON point(activities.lng, activities.lat) <@ bounds
           JOIN sessions ON sessions.activity_id = activities.id
           WHERE activities.status = 'published'
             AND activities.type = ANY(areas.types)
             AND distance_km(areas.lat, areas.lng, activities.lat, activities.lng) <= $6
             AND sessions.status = 'scheduled'
             AND starts_at > now()
             AND starts_at >= first_date::timestamp AT TIME ZONE time_zone
             AND starts_at < (last_date + 1)::timestamp AT TIME ZONE time_zone
           GROUP BY 1, 2, 3, 4"#,
        company_id,
        &lats,
        &lngs,
        &types as &[ActivityType],
        &week_starts,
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
