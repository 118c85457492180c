use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use chrono::Utc;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::model::{MAX_DURATION_MIN, MIN_DURATION_MIN};
use super::queries::fetch_session;
use super::{LocalDateTime, RepeatRule, Session, resolve_starts};
use crate::accounts::lock_user;
use crate::activities::{LockedActivity, lock_activity};
use crate::auth::Organizer;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::idempotency::{IdempotencyKey, IdempotentRequest};
use crate::matching::{ListingEvent, run_matching};
use crate::state::AppState;

#[derive(Serialize, Deserialize, Validate, ToSchema)]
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
#[derive(Serialize, Deserialize, Validate, ToSchema)]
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
    #[validate(nested)]
    repeat: Option<RepeatRule>,
    /// The demand cell that the session answers.
    #[validate(length(max = 64))]
    #[schema(max_length = 64)]
    demand_key: Option<String>,
}

/// Schedule a session of an own activity or, with `repeat`, a series: all of its sessions or none.
/// The answer is the earliest session.
#[utoipa::path(
    tag = "sessions",
    params(IdempotencyKey),
    request_body = CreateSessionRequest,
    responses((status = CREATED, body = Session))
)]
#[post("/sessions")]
pub async fn create_session(
    organizer: Organizer,
    state: Data<AppState>,
    key: IdempotencyKey,
    ValidJson(request): ValidJson<CreateSessionRequest>,
) -> Result<HttpResponse, ApiError> {
    let attempt = IdempotentRequest::new(organizer.user_id, key, &request)?;

    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, organizer.user_id).await?;
    let session_id = match attempt.find_record_id(&mut transaction).await? {
        Some(session_id) => session_id,
        None => {
            let session_id = schedule_sessions(&mut transaction, organizer, &request).await?;
            attempt.save_record_id(&mut transaction, session_id).await?;
            session_id
        }
    };
    let session = fetch_session(&mut *transaction, organizer.company_id, session_id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(session))
}

/// Returns the id of the earliest new session. A whole series is one event for matching.
async fn schedule_sessions(
    connection: &mut PgConnection,
    organizer: Organizer,
    request: &CreateSessionRequest,
) -> Result<Uuid, ApiError> {
    let schedule = SessionSchedule {
        local_start: request.local_start,
        duration_min: request.duration_min,
        capacity: request.capacity,
    };
    let activity = lock_activity(connection, organizer.company_id, request.activity_id).await?;
    let session_ids = insert_sessions(
        connection,
        &activity,
        "localStart",
        &schedule,
        request.repeat.as_ref(),
        request.demand_key.as_deref(),
    )
    .await?;
    let event = ListingEvent::SessionsScheduled(&session_ids);
    run_matching(connection, activity.id, event).await?;
    Ok(session_ids[0])
}

/// Returns the ids of the new sessions, at least one, by start. An invalid start is reported on
/// `start_field`.
pub async fn insert_sessions(
    connection: &mut PgConnection,
    activity: &LockedActivity,
    start_field: &str,
    schedule: &SessionSchedule,
    repeat: Option<&RepeatRule>,
    demand_key: Option<&str>,
) -> Result<Vec<Uuid>, ApiError> {
    let (local_starts, series_id) = match repeat {
        Some(rule) => (
            rule.list_starts(schedule.local_start)?,
            Some(Uuid::new_v4()),
        ),
        None => (vec![schedule.local_start], None),
    };
    let starts = resolve_starts(
        &mut *connection,
        start_field,
        &local_starts,
        &activity.time_zone,
        Utc::now(),
    )
    .await?;
    let session_ids = sqlx::query_scalar!(
        "WITH inserted AS (
             INSERT INTO sessions (activity_id, company_id, series_id, starts_at, duration_min,
                                   capacity, demand_key)
             SELECT $1, $2, $3, unnest($4::timestamptz[]), $5, $6, $7
             RETURNING id, starts_at
         )
         SELECT id FROM inserted ORDER BY starts_at",
        activity.id,
        activity.company_id,
        series_id,
        &starts,
        schedule.duration_min,
        schedule.capacity,
        demand_key,
    )
    .fetch_all(connection)
    .await?;
    Ok(session_ids)
}
