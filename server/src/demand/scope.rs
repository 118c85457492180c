//! Demand as one company sees it: which cells are nearby, how far away, and who covers them.

use std::collections::BTreeSet;

use sqlx::PgConnection;
use uuid::Uuid;

use super::area::{Area, list_areas_within};
use super::coverage::{Coverage, find_coverage};
use super::key::DemandKey;
use super::queries::{self, CellFilter, CellRow};
use crate::geo::{Point, compute_distance_km};

const NEARBY_RADIUS_KM: f64 = 100.0;

pub struct EvaluatedCell {
    pub row: CellRow,
    pub is_nearby: bool,
    pub coverage: Option<Coverage>,
}

pub struct DemandScope {
    company_id: Uuid,
    origins: Vec<Point>,
    pub nearby_areas: BTreeSet<Area>,
}

impl DemandScope {
    /// Measures from `origin`, or without one from the company's meeting points.
    pub async fn load(
        connection: &mut PgConnection,
        company_id: Uuid,
        origin: Option<Point>,
    ) -> sqlx::Result<Self> {
        let origins = match origin {
            Some(origin) => vec![origin],
            None => queries::fetch_meeting_points(connection, company_id).await?,
        };
        let nearby_areas = origins
            .iter()
            .flat_map(|origin| list_areas_within(*origin, NEARBY_RADIUS_KM))
            .collect();
        Ok(Self {
            company_id,
            origins,
            nearby_areas,
        })
    }

    pub fn has_origin(&self) -> bool {
        !self.origins.is_empty()
    }

    pub fn compute_distance_km(&self, area: Area) -> Option<f64> {
        self.origins
            .iter()
            .map(|origin| compute_distance_km(*origin, area.center()))
            .min_by(f64::total_cmp)
    }

    pub async fn list_nearby_cells(
        &self,
        connection: &mut PgConnection,
        filter: CellFilter,
    ) -> sqlx::Result<Vec<EvaluatedCell>> {
        let rows = queries::fetch_cells_inside(connection, &self.nearby_areas, filter).await?;
        self.evaluate_cells(connection, rows).await
    }

    pub async fn evaluate_cells(
        &self,
        connection: &mut PgConnection,
        rows: Vec<CellRow>,
    ) -> sqlx::Result<Vec<EvaluatedCell>> {
        let keys: Vec<DemandKey> = rows.iter().map(CellRow::key).collect();
        let coverage_by_key = find_coverage(connection, self.company_id, &keys).await?;
        Ok(rows
            .into_iter()
            .map(|row| EvaluatedCell {
                is_nearby: self.nearby_areas.contains(&row.key().area),
                coverage: coverage_by_key.get(&row.key()).copied(),
                row,
            })
            .collect())
    }
}

pub async fn count_uncovered_nearby_cells(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<usize> {
    let scope = DemandScope::load(connection, company_id, None).await?;
    let cells = scope
        .list_nearby_cells(connection, CellFilter::default())
        .await?;
    Ok(cells.iter().filter(|cell| cell.coverage.is_none()).count())
}
