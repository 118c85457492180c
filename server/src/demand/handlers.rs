use std::collections::BTreeMap;

use actix_web::get;
use actix_web::web::{Data, Json, Path};

use super::key::DemandKey;
use super::model::{DemandCell, DemandPage, DemandQuery, DemandWeek};
use super::queries;
use super::ranking::list_ranked_cells;
use super::scope::DemandScope;
use crate::auth::Organizer;
use crate::error::ApiError;
use crate::extract::ValidQuery;
use crate::pagination::{Page, PageQuery, decode_cursor};
use crate::state::AppState;

/// List demand cells: nearby, uncovered and large ones first.
#[utoipa::path(
    tag = "demand",
    params(DemandQuery, PageQuery),
    responses((status = OK, body = DemandPage))
)]
#[get("/demand")]
pub async fn list_demand(
    organizer: Organizer,
    state: Data<AppState>,
    ValidQuery(query): ValidQuery<DemandQuery>,
    ValidQuery(page_query): ValidQuery<PageQuery>,
) -> Result<Json<DemandPage>, ApiError> {
    let origin = query.get_origin()?;
    let after = decode_cursor(page_query.cursor.as_deref())?;
    let mut connection = state.pool.acquire().await?;
    let scope = DemandScope::load(&mut connection, organizer.company_id, origin).await?;
    let page = list_ranked_cells(&mut connection, &scope, query.get_filter(), after)
        .await?
        .map(|cell| DemandCell::new(cell, &scope));
    Ok(Json(DemandPage {
        page,
        computed_at: queries::fetch_computed_at(&mut connection).await?,
        has_origin: scope.has_origin(),
    }))
}

/// Total the uncovered nearby cells by week. A week without any is left out.
#[utoipa::path(
    tag = "demand",
    params(DemandQuery),
    responses((status = OK, body = Page<DemandWeek>))
)]
#[get("/demand/weeks")]
pub async fn list_demand_weeks(
    organizer: Organizer,
    state: Data<AppState>,
    ValidQuery(query): ValidQuery<DemandQuery>,
) -> Result<Json<Page<DemandWeek>>, ApiError> {
    let origin = query.get_origin()?;
    let mut connection = state.pool.acquire().await?;
    let scope = DemandScope::load(&mut connection, organizer.company_id, origin).await?;
    let cells = scope
        .list_nearby_cells(&mut connection, query.get_filter())
        .await?;

    let mut count_by_week = BTreeMap::new();
    for cell in cells.iter().filter(|cell| cell.coverage.is_none()) {
        *count_by_week.entry(cell.row.key().week_start).or_default() += cell.row.adventurer_count;
    }
    let weeks = count_by_week
        .into_iter()
        .map(|(week_start, adventurer_count)| DemandWeek {
            week_start,
            adventurer_count,
        });
    Ok(Json(Page::from_all(weeks.collect())))
}

/// Get one cell. A hidden cell and an unknown key both answer 404.
#[utoipa::path(tag = "demand", responses((status = OK, body = DemandCell)))]
#[get("/demand/{key}")]
pub async fn get_demand_cell(
    organizer: Organizer,
    state: Data<AppState>,
    key: Path<String>,
) -> Result<Json<DemandCell>, ApiError> {
    let key = DemandKey::parse(&key).ok_or(ApiError::NotFound)?;
    let mut connection = state.pool.acquire().await?;
    let rows = Vec::from_iter(queries::find_cell(&mut connection, key).await?);
    let scope = DemandScope::load(&mut connection, organizer.company_id, None).await?;
    let mut cells = scope.evaluate_cells(&mut connection, rows).await?;
    let cell = cells.pop().ok_or(ApiError::NotFound)?;
    Ok(Json(DemandCell::new(cell, &scope)))
}
