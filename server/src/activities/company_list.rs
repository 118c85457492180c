use actix_web::get;
use actix_web::web::{Data, Json, Path};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;
use uuid::Uuid;
use validator::Validate;

use super::ActivityStatus;
use super::summary::{ActivitySummary, SummaryRow};
use crate::auth::AuthenticatedUser;
use crate::error::ApiError;
use crate::extract::ValidQuery;
use crate::pagination::{FETCH_LIMIT, Page, decode_cursor};
use crate::state::AppState;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
struct CompanyActivitiesQuery {
    /// Without it, every status that the caller may see.
    status: Option<ActivityStatus>,
    /// The `nextCursor` of the previous page.
    cursor: Option<String>,
}

/// List a company's activities, the newest first. Only its owner sees unpublished ones.
#[utoipa::path(
    tag = "activities",
    params(CompanyActivitiesQuery),
    responses((status = OK, body = Page<ActivitySummary>))
)]
#[get("/companies/{id}/activities")]
pub async fn list_company_activities(
    user: AuthenticatedUser,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidQuery(query): ValidQuery<CompanyActivitiesQuery>,
) -> Result<Json<Page<ActivitySummary>>, ApiError> {
    let before = decode_cursor(query.cursor.as_deref())?;
    let rows = fetch_company_rows(&state.pool, user, *id, query.status, before).await?;
    let page = Page::from_rows(rows, |row| (row.created_at, row.id));
    Ok(Json(page.map(|row| row.into_summary(&state.upload_urls))))
}

async fn fetch_company_rows(
    pool: &PgPool,
    user: AuthenticatedUser,
    company_id: Uuid,
    status: Option<ActivityStatus>,
    before: Option<(DateTime<Utc>, Uuid)>,
) -> sqlx::Result<Vec<SummaryRow>> {
    let (before_created_at, before_id) = before.unzip();
    sqlx::query_as!(
        SummaryRow,
        r#"SELECT a.id, title, type AS "type: _", difficulty AS "difficulty: _", price_per_person,
                  currency, lat, lng, place_name, time_zone, photos -> 0 AS "cover_photo: _",
                  a.status AS "status: _", rating_avg, rating_count, a.created_at,
                  NULL::float8 AS distance_km, s.id AS session_id, s.starts_at, s.duration_min,
                  s.starts_at AT TIME ZONE time_zone AS local_start,
                  s.capacity - s.booked AS remaining_capacity
           FROM activities AS a
           LEFT JOIN LATERAL (
               SELECT * FROM bookable_sessions(a.id, a.time_zone, NULL, NULL)
               ORDER BY starts_at LIMIT 1
           ) AS s ON true
           WHERE a.company_id = $1
             AND (a.status = 'published' OR a.company_id = $2)
             AND ($3::activity_status IS NULL OR a.status = $3)
             AND ($4::timestamptz IS NULL OR (a.created_at, a.id) < ($4, $5))
           ORDER BY a.created_at DESC, a.id DESC
           LIMIT $6"#,
        company_id,
        user.company_id,
        status as Option<ActivityStatus>,
        before_created_at,
        before_id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}
