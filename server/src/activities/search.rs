//! Explore: published activities within a radius that have a bookable session.

use actix_web::get;
use actix_web::web::{Data, Json};
use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::ActivityType;
use super::summary::{ActivitySummary, SummaryRow};
use crate::auth::AuthenticatedUser;
use crate::error::ApiError;
use crate::extract::ValidQuery;
use crate::geo::validate_not_nan;
use crate::pagination::{FETCH_LIMIT, Page, PageQuery, decode_cursor};
use crate::state::AppState;

const DEFAULT_RADIUS_KM: f64 = 25.0;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
struct SearchFilters {
    #[validate(range(min = -90.0, max = 90.0), custom(function = validate_not_nan))]
    #[param(minimum = -90, maximum = 90)]
    lat: f64,
    #[validate(range(min = -180.0, max = 180.0), custom(function = validate_not_nan))]
    #[param(minimum = -180, maximum = 180)]
    lng: f64,
    /// In km.
    #[validate(range(min = 1.0, max = 100.0), custom(function = validate_not_nan))]
    #[param(minimum = 1, maximum = 100, default = 25)]
    radius: Option<f64>,
    r#type: Option<ActivityType>,
    /// The first day on which a session may start, in the activity's time zone.
    from: Option<NaiveDate>,
    /// The last day on which a session may start, in the activity's time zone.
    to: Option<NaiveDate>,
}

impl SearchFilters {
    fn validate_date_order(&self) -> Result<(), ApiError> {
        match (self.from, self.to) {
            (Some(from), Some(to)) if to < from => Err(ApiError::invalid_field(
                "to",
                "The last day can't be before the first.",
            )),
            _ => Ok(()),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ActivityPin {
    id: Uuid,
    title: String,
    r#type: ActivityType,
    lat: f64,
    lng: f64,
    price_per_person: Decimal,
    currency: String,
}

/// List the matching activities, the nearest first.
#[utoipa::path(
    tag = "activities",
    params(SearchFilters, PageQuery),
    responses((status = OK, body = Page<ActivitySummary>))
)]
#[get("/activities")]
pub async fn search_activities(
    caller: AuthenticatedUser,
    state: Data<AppState>,
    ValidQuery(filters): ValidQuery<SearchFilters>,
    ValidQuery(page_query): ValidQuery<PageQuery>,
) -> Result<Json<Page<ActivitySummary>>, ApiError> {
    filters.validate_date_order()?;
    // The cursor holds the distance as bits, because parsing JSON can change a float's last digit.
    let after =
        decode_cursor(page_query.cursor.as_deref())?.map(|(bits, id)| (f64::from_bits(bits), id));
    let rows = fetch_nearest_rows(&state.pool, caller.user_id, &filters, after).await?;
    let page = Page::from_rows(rows, |row| (row.distance_km.map(f64::to_bits), row.id));
    Ok(Json(page.map(|row| row.into_summary(&state.upload_urls))))
}

/// List a map pin for every matching activity, in one page.
#[utoipa::path(
    tag = "activities",
    params(SearchFilters),
    responses((status = OK, body = Page<ActivityPin>))
)]
#[get("/activities/pins")]
pub async fn list_activity_pins(
    caller: AuthenticatedUser,
    state: Data<AppState>,
    ValidQuery(filters): ValidQuery<SearchFilters>,
) -> Result<Json<Page<ActivityPin>>, ApiError> {
    filters.validate_date_order()?;
    let pins = fetch_pins(&state.pool, caller.user_id, &filters).await?;
    Ok(Json(Page::from_all(pins)))
}

/// The subquery is sorted first, so that sessions are looked up only until the page is full.
/// `OFFSET 0` keeps the outer conditions out of it, where each would compute the distance again.
/// The blocked companies are read once per statement, into an array that is usually empty.
async fn fetch_nearest_rows(
    pool: &PgPool,
    user_id: Uuid,
    filters: &SearchFilters,
    after: Option<(f64, Uuid)>,
) -> sqlx::Result<Vec<SummaryRow>> {
    let (after_distance_km, after_id) = after.unzip();
    sqlx::query_as!(
        SummaryRow,
        r#"SELECT a.id, title, type AS "type: _", difficulty AS "difficulty: _", price_per_person,
                  currency, lat, lng, place_name, time_zone, photos -> 0 AS "cover_photo: _",
                  a.status AS "status: _", rating_avg, rating_count, a.created_at, distance_km,
                  s.id AS session_id, s.starts_at, s.duration_min,
                  s.starts_at AT TIME ZONE time_zone AS local_start,
                  s.capacity - s.booked AS remaining_capacity
           FROM (
               SELECT activities.*, distance_km($1, $2, lat, lng)
               FROM bounding_boxes($1, $2, $3) AS bounds
               JOIN activities ON point(lng, lat) <@ bounds
               WHERE status = 'published' AND ($4::activity_type IS NULL OR type = $4)
                 AND company_id <> ALL(ARRAY(
                     SELECT company_id FROM company_blocks WHERE user_id = $10))
               ORDER BY distance_km, id
               OFFSET 0
           ) AS a
           CROSS JOIN LATERAL (
               SELECT * FROM bookable_sessions(a.id, a.time_zone, $5, $6) ORDER BY starts_at LIMIT 1
           ) AS s
           WHERE distance_km <= $3 AND ($7::float8 IS NULL OR (distance_km, a.id) > ($7, $8))
           ORDER BY distance_km, a.id
           LIMIT $9"#,
        filters.lat,
        filters.lng,
        filters.radius.unwrap_or(DEFAULT_RADIUS_KM),
        filters.r#type as Option<ActivityType>,
        filters.from,
        filters.to,
        after_distance_km,
        after_id,
        FETCH_LIMIT,
        user_id,
    )
    .fetch_all(pool)
    .await
}

async fn fetch_pins(
    pool: &PgPool,
    user_id: Uuid,
    filters: &SearchFilters,
) -> sqlx::Result<Vec<ActivityPin>> {
    sqlx::query_as!(
        ActivityPin,
        r#"SELECT a.id, title, type AS "type: _", lat, lng, price_per_person, currency
           FROM bounding_boxes($1, $2, $3) AS bounds
           JOIN activities AS a ON point(lng, lat) <@ bounds
           WHERE status = 'published' AND ($4::activity_type IS NULL OR type = $4)
             AND company_id <> ALL(ARRAY(SELECT company_id FROM company_blocks WHERE user_id = $7))
             AND distance_km($1, $2, lat, lng) <= $3
             AND EXISTS (SELECT FROM bookable_sessions(a.id, a.time_zone, $5, $6))"#,
        filters.lat,
        filters.lng,
        filters.radius.unwrap_or(DEFAULT_RADIUS_KM),
        filters.r#type as Option<ActivityType>,
        filters.from,
        filters.to,
        user_id,
    )
    .fetch_all(pool)
    .await
}
