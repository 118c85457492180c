//! Everything that matches a window now, including matches that were never notified.

use actix_web::get;
use actix_web::web::{Data, Json, Path};
use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgPool;
use sqlx::types::Json as SqlJson;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::fetch_window;
use crate::activities::ActivityType;
use crate::auth::Adventurer;
use crate::error::ApiError;
use crate::extract::ValidQuery;
use crate::pagination::{FETCH_LIMIT, Page, PageQuery, decode_cursor};
use crate::sessions::LocalDateTime;
use crate::state::AppState;
use crate::uploads::{Photo, StoredPhoto, UploadUrls};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MatchingSession {
    id: Uuid,
    start: DateTime<Utc>,
    local_start: LocalDateTime,
    time_zone: String,
    remaining_capacity: i32,
    /// From the window's centre to the meeting point.
    distance_km: f64,
    /// An Organizer proposed it for a demand cell that the window is counted in. It may then lie
    /// outside the window's radius or dates.
    is_response: bool,
    /// The caller's active booking of this session.
    #[schema(required)]
    booking_id: Option<Uuid>,
    activity: MatchingActivity,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MatchingActivity {
    id: Uuid,
    title: String,
    r#type: ActivityType,
    price_per_person: Decimal,
    currency: String,
    #[schema(required)]
    cover_photo: Option<Photo>,
}

/// List the bookable sessions that match a window, soonest first.
#[utoipa::path(
    tag = "availability",
    params(PageQuery),
    responses((status = OK, body = Page<MatchingSession>))
)]
#[get("/availability/{id}/sessions")]
pub async fn list_matching_sessions(
    adventurer: Adventurer,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> Result<Json<Page<MatchingSession>>, ApiError> {
    let after = decode_cursor(query.cursor.as_deref())?;
    let window = fetch_window(&state.pool, adventurer.user_id, *id).await?;
    let sessions = fetch_sessions(&state.pool, &state.upload_urls, window.id, after).await?;
    Ok(Json(Page::from_rows(sessions, |session| {
        (session.start, session.id)
    })))
}

async fn fetch_sessions(
    pool: &PgPool,
    upload_urls: &UploadUrls,
    window_id: Uuid,
    after: Option<(DateTime<Utc>, Uuid)>,
) -> sqlx::Result<Vec<MatchingSession>> {
    let (after_start, after_id) = after.unzip();
    sqlx::query!(
        r#"SELECT sessions.id, starts_at, activities.time_zone,
                  starts_at AT TIME ZONE activities.time_zone AS "local_start!: LocalDateTime",
                  capacity - booked AS "remaining_capacity!",
                  distance_km(availability.lat, availability.lng, activities.lat, activities.lng)
                      AS "distance_km!",
                  is_response AS "is_response!",
                  (SELECT id FROM bookings
                   WHERE session_id = sessions.id AND user_id = availability.user_id
                     AND status <> 'cancelled') AS booking_id,
                  sessions.activity_id, title, type AS "activity_type: ActivityType",
                  price_per_person, currency, photos -> 0 AS "cover_photo: SqlJson<StoredPhoto>"
           FROM availability
           CROSS JOIN LATERAL matching_sessions(availability) AS matches
           JOIN sessions ON sessions.id = matches.session_id
           JOIN activities ON activities.id = matches.activity_id
           WHERE availability.id = $1
             AND ($2::timestamptz IS NULL OR (starts_at, sessions.id) > ($2, $3))
           ORDER BY starts_at, sessions.id
           LIMIT $4"#,
        window_id,
        after_start,
        after_id,
        FETCH_LIMIT,
    )
    .map(|row| MatchingSession {
        id: row.id,
        start: row.starts_at,
        local_start: row.local_start,
        time_zone: row.time_zone,
        remaining_capacity: row.remaining_capacity,
        distance_km: row.distance_km,
        is_response: row.is_response,
        booking_id: row.booking_id,
        activity: MatchingActivity {
            id: row.activity_id,
            title: row.title,
            r#type: row.activity_type,
            price_per_person: row.price_per_person,
            currency: row.currency,
            cover_photo: row.cover_photo.map(|photo| upload_urls.build_photo(&photo)),
        },
    })
    .fetch_all(pool)
    .await
}
