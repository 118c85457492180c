//! The order of the demand list: nearby cells, uncovered and large ones first, and then distant
//! cells by size. Distant cells are read one page at a time, so their number costs nothing.

use std::cmp::Reverse;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;

use super::key::DemandKey;
use super::queries::{CellFilter, fetch_cells_outside};
use super::scope::{DemandScope, EvaluatedCell};
use crate::pagination::{FETCH_LIMIT, PAGE_SIZE, Page};

/// The sort key and the cursor. The derived order compares variants, then fields, top to bottom.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
pub enum Rank {
    Nearby {
        is_covered: bool,
        adventurer_count: Reverse<i32>,
        key: DemandKey,
    },
    Distant {
        adventurer_count: Reverse<i32>,
        key: DemandKey,
    },
}

pub async fn list_ranked_cells(
    connection: &mut PgConnection,
    scope: &DemandScope,
    filter: CellFilter,
    after: Option<Rank>,
) -> sqlx::Result<Page<EvaluatedCell>> {
    let mut cells = Vec::new();
    let mut after_distant = None;
    if let Some(Rank::Distant {
        adventurer_count,
        key,
    }) = after
    {
        after_distant = Some((adventurer_count.0, key));
    } else {
        cells = scope.list_nearby_cells(connection, filter).await?;
        cells.retain(|cell| after.is_none_or(|after| compute_rank(cell) > after));
        cells.sort_by_cached_key(compute_rank);
    }

    if cells.len() <= PAGE_SIZE {
        let limit = FETCH_LIMIT - cells.len() as i64;
        let areas = &scope.nearby_areas;
        let rows = fetch_cells_outside(connection, areas, filter, after_distant, limit).await?;
        cells.extend(scope.evaluate_cells(connection, rows).await?);
    }

    let mut page = Page::from_rows(cells, compute_rank);
    // The coverage of distant cells is known for this page only, so it orders only this page.
    page.items
        .sort_by_key(|cell| (!cell.is_nearby, cell.coverage.is_some()));
    Ok(page)
}

fn compute_rank(cell: &EvaluatedCell) -> Rank {
    let adventurer_count = Reverse(cell.row.adventurer_count);
    let key = cell.row.key();
    if cell.is_nearby {
        Rank::Nearby {
            is_covered: cell.coverage.is_some(),
            adventurer_count,
            key,
        }
    } else {
        Rank::Distant {
            adventurer_count,
            key,
        }
    }
}
