use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use chrono::Utc;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::model::{MAX_DURATION_MIN, MIN_DURATION_MIN};
use super::queries::fetch_session;
use super::{LocalDateTime, Session, resolve_start};
use crate::accounts::lock_user;
use crate::activities::{LockedActivity, lock_activity};
use crate::auth::Organizer;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::matching::{ListingEvent, announce_sessions};
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionSchedule {
    pub local_start: LocalDateTime,
    #[validate(range(min = MIN_DURATION_MIN, max = MAX_DURATION_MIN))]
    #[schema(minimum = 1, maximum = 20160)]
    pub duration_min: i32,
    #[validate(range(min = 1, max = 200))]
    #[schema(minimum = 1, maximum = 200)]
    pub capacity: i32,
}

// `SessionSchedule` is not flattened into this, because serde then loses the path of an error.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateSessionRequest {
    activity_id: Uuid,
    local_start: LocalDateTime,
    #[validate(range(min = MIN_DURATION_MIN, max = MAX_DURATION_MIN))]
    #[schema(minimum = 1, maximum = 20160)]
    duration_min: i32,
    #[validate(range(min = 1, max = 200))]
    #[schema(minimum = 1, maximum = 200)]
    capacity: i32,
    /// The demand cell that the session answers.
    #[validate(length(max = 64))]
    #[schema(max_length = 64)]
    demand_key: Option<String>,
}

/// Schedule a session of an own activity.
#[utoipa::path(
    tag = "sessions",
    request_body = CreateSessionRequest,
    responses((status = CREATED, body = Session))
)]
#[post("/sessions")]
pub async fn create_session(
    organizer: Organizer,
    state: Data<AppState>,
    ValidJson(request): ValidJson<CreateSessionRequest>,
) -> Result<HttpResponse, ApiError> {
    let schedule = SessionSchedule {
        local_start: request.local_start,
        duration_min: request.duration_min,
        capacity: request.capacity,
    };
    let demand_key = request.demand_key.as_deref();

    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, organizer.user_id).await?;
    let activity =
        lock_activity(&mut transaction, organizer.company_id, request.activity_id).await?;
    let session_id = insert_session(
        &mut transaction,
        &activity,
        "localStart",
        &schedule,
        demand_key,
    )
    .await?;
    let event = ListingEvent::SessionsScheduled(&[session_id]);
    announce_sessions(&mut transaction, activity.id, event).await?;
    let session = fetch_session(&mut *transaction, organizer.company_id, session_id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(session))
}

/// Returns the id of the new session. An invalid start is reported on `start_field`.
pub async fn insert_session(
    connection: &mut PgConnection,
    activity: &LockedActivity,
    start_field: &str,
    schedule: &SessionSchedule,
    demand_key: Option<&str>,
) -> Result<Uuid, ApiError> {
    let start = resolve_start(
        &mut *connection,
        start_field,
        schedule.local_start,
        &activity.time_zone,
        Utc::now(),
    )
    .await?;
    let session_id = sqlx::query_scalar!(
        "INSERT INTO sessions (activity_id, company_id, starts_at, duration_min, capacity, demand_key)
         VALUES ($1, $2, $3, $4, $5, $6)
         RETURNING id",
        activity.id,
        activity.company_id,
        start,
        schedule.duration_min,
        schedule.capacity,
        demand_key,
    )
    .fetch_one(connection)
    .await?;
    Ok(session_id)
}
