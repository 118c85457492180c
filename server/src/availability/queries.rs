use chrono::NaiveDate;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::model::{Availability, AvailabilityValues};
use crate::activities::ActivityType;
use crate::error::ApiError;

/// Lists the user's windows that have not ended, or only the one with `id`.
pub async fn fetch_windows(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id: Option<Uuid>,
) -> sqlx::Result<Vec<Availability>> {
    sqlx::query_as!(
        Availability,
        r#"SELECT id, user_id, start_date, end_date, types AS "types: Vec<ActivityType>", lat, lng,
                  place_name, radius_km, note,
                  (SELECT count(DISTINCT activity_id) FROM matching_sessions(availability))
                      AS "matching_activity_count!"
           FROM availability
           WHERE user_id = $1 AND end_date >= today_in(time_zone) AND ($2::uuid IS NULL OR id = $2)
           ORDER BY start_date, end_date, id"#,
        user_id,
        id,
    )
    .fetch_all(executor)
    .await
}

pub async fn fetch_window(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id: Uuid,
) -> Result<Availability, ApiError> {
    let mut windows = fetch_windows(executor, user_id, Some(id)).await?;
    windows.pop().ok_or(ApiError::NotFound)
}

pub async fn count_windows(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM availability
           WHERE user_id = $1 AND end_date >= today_in(time_zone)"#,
        user_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn fetch_today(
    connection: &mut PgConnection,
    time_zone: &str,
) -> sqlx::Result<NaiveDate> {
    sqlx::query_scalar!(r#"SELECT today_in($1) AS "today!""#, time_zone)
        .fetch_one(connection)
        .await
}

/// Inserts the window, or replaces its values. Its notification history is kept.
pub async fn upsert_window(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
    values: &AvailabilityValues,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO availability (
             id, user_id, start_date, end_date, types, lat, lng, time_zone, place_name, radius_km,
             note
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
         ON CONFLICT (id) DO UPDATE
         SET start_date = $3, end_date = $4, types = $5, lat = $6, lng = $7, time_zone = $8,
             place_name = $9, radius_km = $10, note = $11
         WHERE availability.user_id = $2",
        id,
        user_id,
        values.start_date,
        values.end_date,
        &values.types as &[ActivityType],
        values.center.lat,
        values.center.lng,
        values.time_zone,
        values.place_name,
        values.radius_km,
        values.note,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_window(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> Result<(), ApiError> {
    sqlx::query!(
        "DELETE FROM availability WHERE id = $1 AND user_id = $2 RETURNING id",
        id,
        user_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(())
}

/// Locks the rows by ascending id first, as matching does, so the two cannot deadlock.
pub async fn delete_user_availability(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM availability
         WHERE id = ANY(ARRAY(SELECT id FROM availability WHERE user_id = $1 ORDER BY id FOR UPDATE))",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Skips locked rows, so that it cannot deadlock with matching. The next run deletes them.
pub async fn delete_ended_availability(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM availability WHERE id IN (
             SELECT id FROM availability WHERE end_date < today_in(time_zone)
             FOR UPDATE SKIP LOCKED)"
    )
    .execute(connection)
    .await?;
    Ok(())
}
