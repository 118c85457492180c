use actix_web::get;
use actix_web::web::{Data, Json};
use serde::Serialize;
use utoipa::ToSchema;

use crate::auth::Adventurer;
use crate::error::ApiError;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Statistics {
    /// Confirmed and completed bookings.
    booking_count: i64,
    review_count: i64,
    follow_count: i64,
}

/// Count the caller's trips, reviews and follows.
#[utoipa::path(tag = "dashboard", responses((status = OK, body = Statistics)))]
#[get("/me/statistics")]
pub async fn get_statistics(
    adventurer: Adventurer,
    state: Data<AppState>,
) -> Result<Json<Statistics>, ApiError> {
    let statistics = sqlx::query_as!(
        Statistics,
        r#"SELECT
               (SELECT count(*) FROM bookings WHERE user_id = $1 AND status <> 'cancelled') AS "booking_count!",
               (SELECT count(*) FROM reviews WHERE user_id = $1) AS "review_count!",
               (SELECT count(*) FROM follows JOIN companies ON companies.id = company_id
                WHERE user_id = $1 AND NOT is_hidden) AS "follow_count!""#,
        adventurer.user_id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(statistics))
}
