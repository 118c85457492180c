use std::collections::BTreeSet;

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::area::Area;
use super::key::DemandKey;
use crate::activities::ActivityType;
use crate::geo::Point;

/// Selects whole cells: those of `activity_type` whose week overlaps `from..=to`.
#[derive(Clone, Copy, Default)]
pub struct CellFilter {
    pub activity_type: Option<ActivityType>,
    pub from: Option<NaiveDate>,
    pub to: Option<NaiveDate>,
}

pub struct CellRow {
    activity_type: ActivityType,
    lat: f64,
    lng: f64,
    week_start: NaiveDate,
    pub adventurer_count: i32,
    pub best_day: Option<NaiveDate>,
}

impl CellRow {
    pub fn key(&self) -> DemandKey {
        DemandKey::new(self.activity_type, self.lat, self.lng, self.week_start)
    }
}

pub async fn find_cell(
    connection: &mut PgConnection,
    key: DemandKey,
) -> sqlx::Result<Option<CellRow>> {
    let center = key.area.center();
    sqlx::query_as!(
        CellRow,
        r#"SELECT type AS "activity_type: _", lat, lng, week_start, adventurer_count, best_day
           FROM demand_cells
           WHERE lat = $1 AND lng = $2 AND week_start = $3 AND type = $4"#,
        center.lat,
        center.lng,
        key.week_start,
        key.activity_type as ActivityType,
    )
    .fetch_optional(connection)
    .await
}

pub async fn fetch_cells_inside(
    connection: &mut PgConnection,
    areas: &BTreeSet<Area>,
    filter: CellFilter,
) -> sqlx::Result<Vec<CellRow>> {
    let (lats, lngs) = split_coordinates(areas);
    sqlx::query_as!(
        CellRow,
        r#"SELECT type AS "activity_type: _", lat, lng, week_start, adventurer_count, best_day
           FROM demand_cells
           WHERE (lat, lng) IN (SELECT * FROM unnest($1::float8[], $2::float8[]))
             AND ($3::activity_type IS NULL OR type = $3)
             AND ($4::date IS NULL OR week_start + 6 >= $4)
             AND ($5::date IS NULL OR week_start <= $5)"#,
        &lats,
        &lngs,
        filter.activity_type as Option<ActivityType>,
        filter.from,
        filter.to,
    )
    .fetch_all(connection)
    .await
}

/// Lists the largest cells outside `areas`, continuing after the `(adventurer_count, key)` in `after`.
pub async fn fetch_cells_outside(
    connection: &mut PgConnection,
    areas: &BTreeSet<Area>,
    filter: CellFilter,
    after: Option<(i32, DemandKey)>,
    limit: i64,
) -> sqlx::Result<Vec<CellRow>> {
    let (lats, lngs) = split_coordinates(areas);
    let after_key = after.map(|(_, key)| key);
    sqlx::query_as!(
        CellRow,
        r#"SELECT type AS "activity_type: _", lat, lng, week_start, adventurer_count, best_day
           FROM demand_cells
           WHERE (lat, lng) NOT IN (SELECT * FROM unnest($1::float8[], $2::float8[]))
             AND ($3::activity_type IS NULL OR type = $3)
             AND ($4::date IS NULL OR week_start + 6 >= $4)
             AND ($5::date IS NULL OR week_start <= $5)
             AND adventurer_count <= $6
             AND (adventurer_count < $6 OR (week_start, lat, lng, type) > ($7, $8, $9, $10))
           ORDER BY adventurer_count DESC, week_start, lat, lng, type
           LIMIT $11"#,
        &lats,
        &lngs,
        filter.activity_type as Option<ActivityType>,
        filter.from,
        filter.to,
        after.map_or(i32::MAX, |(adventurer_count, _)| adventurer_count),
        after_key.map(|key| key.week_start),
        after_key.map(|key| key.area.center().lat),
        after_key.map(|key| key.area.center().lng),
        after_key.map(|key| key.activity_type) as Option<ActivityType>,
        limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn fetch_meeting_points(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<Vec<Point>> {
    sqlx::query_as!(
        Point,
        "SELECT DISTINCT lat, lng FROM activities WHERE company_id = $1 AND status <> 'archived'",
        company_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn fetch_computed_at(
    connection: &mut PgConnection,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    sqlx::query_scalar!("SELECT computed_at FROM demand_computation")
        .fetch_one(connection)
        .await
}

fn split_coordinates(areas: &BTreeSet<Area>) -> (Vec<f64>, Vec<f64>) {
    areas
        .iter()
        .map(|area| (area.center().lat, area.center().lng))
        .unzip()
}
