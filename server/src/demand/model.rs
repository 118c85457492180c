use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use super::coverage::Coverage;
use super::key::DemandKey;
use super::queries::CellFilter;
use super::scope::{DemandScope, EvaluatedCell};
use crate::activities::ActivityType;
use crate::error::ApiError;
use crate::geo::Point;
use crate::pagination::Page;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DemandQuery {
    r#type: Option<ActivityType>,
    /// Selects the weeks that end on or after this date.
    from: Option<NaiveDate>,
    /// Selects the weeks that start on or before this date.
    to: Option<NaiveDate>,
    /// With `lng`, the point to measure from instead of the company's activities.
    #[validate(range(min = -90.0, max = 90.0))]
    #[param(minimum = -90, maximum = 90)]
    lat: Option<f64>,
    #[validate(range(min = -180.0, max = 180.0))]
    #[param(minimum = -180, maximum = 180)]
    lng: Option<f64>,
}

impl DemandQuery {
    pub fn get_filter(&self) -> CellFilter {
        CellFilter {
            activity_type: self.r#type,
            from: self.from,
            to: self.to,
        }
    }

    pub fn get_origin(&self) -> Result<Option<Point>, ApiError> {
        match (self.lat, self.lng) {
            (Some(lat), Some(lng)) if !lat.is_nan() && !lng.is_nan() => {
                Ok(Some(Point { lat, lng }))
            }
            (None, None) => Ok(None),
            _ => Err(ApiError::invalid_field(
                "lat",
                "Give both a latitude and a longitude.",
            )),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DemandPage {
    #[serde(flatten)]
    pub page: Page<DemandCell>,
    /// When the counts were computed; null before the first run. Coverage is always current.
    #[schema(required)]
    pub computed_at: Option<DateTime<Utc>>,
    /// False for a company with no activities that gave no `lat` and `lng`. No cell is nearby then.
    pub has_origin: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DemandCell {
    #[schema(value_type = String, example = "kayaking_60.5_5.5_2027-07-19")]
    key: DemandKey,
    r#type: ActivityType,
    #[schema(example = "60.5_5.5")]
    area_cell: String,
    lat: f64,
    lng: f64,
    town: DemandTown,
    week_start: NaiveDate,
    week_end: NaiveDate,
    #[schema(minimum = 3)]
    adventurer_count: i32,
    /// The day on which most are free, if at least 3 are.
    #[schema(required)]
    best_day: Option<NaiveDate>,
    covered: bool,
    covered_by_own_company: bool,
    /// From the company's nearest activity, or from the point in the query, to the cell's centre.
    #[schema(required)]
    distance_km: Option<f64>,
    is_nearby: bool,
}

#[derive(Serialize, ToSchema)]
struct DemandTown {
    name: &'static str,
    lat: f64,
    lng: f64,
}

impl DemandCell {
    pub fn new(cell: EvaluatedCell, scope: &DemandScope) -> Self {
        let key = cell.row.key();
        let town = key.area.find_town();
        Self {
            key,
            r#type: key.activity_type,
            area_cell: key.area.to_string(),
            lat: key.area.center().lat,
            lng: key.area.center().lng,
            town: DemandTown {
                name: &town.name,
                lat: town.point.lat,
                lng: town.point.lng,
            },
            week_start: key.week_start,
            week_end: key.week_end(),
            adventurer_count: cell.row.adventurer_count,
            best_day: cell.row.best_day,
            covered: cell.coverage.is_some(),
            covered_by_own_company: cell.coverage == Some(Coverage::OwnCompany),
            distance_km: scope.compute_distance_km(key.area),
            is_nearby: cell.is_nearby,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DemandWeek {
    pub week_start: NaiveDate,
    /// The sum over the week's uncovered nearby cells. An Adventurer counts once in each cell.
    #[schema(minimum = 3)]
    pub adventurer_count: i32,
}
