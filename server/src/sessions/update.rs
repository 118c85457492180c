use actix_web::patch;
use actix_web::web::{Data, Json, Path};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::model::{MAX_DURATION_MIN, MIN_DURATION_MIN};
use super::notify::notify_schedule_changed;
use super::queries::{fetch_session, lock_session};
use super::{LocalDateTime, Session, resolve_start};
use crate::accounts::lock_user;
use crate::auth::Organizer;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::matching::{ListingEvent, run_matching};
use crate::state::AppState;
use crate::waitlist::notify_opening;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateSessionRequest {
    /// Accepted only when unchanged: a session cannot move to another activity.
    activity_id: Option<Uuid>,
    local_start: Option<LocalDateTime>,
    #[validate(range(min = MIN_DURATION_MIN, max = MAX_DURATION_MIN))]
    #[schema(minimum = 1, maximum = 20160)]
    duration_min: Option<i32>,
    /// At least the number of booked places.
    #[validate(range(min = 1, max = 200))]
    #[schema(minimum = 1, maximum = 200)]
    capacity: Option<i32>,
    /// At most the capacity less the places of the bookings.
    #[validate(range(min = 0, max = 200))]
    #[schema(minimum = 0, maximum = 200)]
    walk_in_count: Option<i32>,
}

impl UpdateSessionRequest {
    fn check_against(&self, session: &Session) -> Result<(), ApiError> {
        if self.local_start.is_some() || self.duration_min.is_some() || self.capacity.is_some() {
            session.check_upcoming()?;
        }
        session.check_active()?;
        if self.activity_id.is_some_and(|id| id != session.activity_id) {
            return Err(ApiError::invalid_field(
                "activityId",
                "A session can't move to another activity. Cancel it and add a new one.",
            ));
        }
        Ok(())
    }

    fn check_capacity(&self, session: &Session) -> Result<(), ApiError> {
        let capacity = self.capacity.unwrap_or(session.capacity);
        let walk_in_count = self.walk_in_count.unwrap_or(session.walk_in_count);
        let participant_count = session.booked - session.walk_in_count;
        let booked = participant_count + walk_in_count;

        if booked <= capacity {
            Ok(())
        } else if capacity < session.capacity {
            Err(ApiError::invalid_field(
                "capacity",
                format!("{booked} places are already booked. Enter {booked} or more."),
            ))
        } else {
            let maximum = capacity - participant_count;
            Err(ApiError::invalid_field(
                "walkInCount",
                format!("There's only room for {maximum}. Raise the capacity to add more."),
            ))
        }
    }
}

/// Change a session that has not started, or the walk-ins of one that has not ended. A new start or
/// duration notifies its Adventurers.
#[utoipa::path(
    tag = "sessions",
    request_body = UpdateSessionRequest,
    responses((status = OK, body = Session))
)]
#[patch("/sessions/{id}")]
pub async fn update_session(
    organizer: Organizer,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidJson(request): ValidJson<UpdateSessionRequest>,
) -> Result<Json<Session>, ApiError> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, organizer.user_id).await?;
    let previous = lock_session(&mut transaction, organizer.company_id, *id).await?;
    request.check_against(&previous)?;
    request.check_capacity(&previous)?;

    let start = resolve_new_start(&mut transaction, &previous, request.local_start).await?;
    save_changes(&mut transaction, *id, start, &request).await?;
    let session = fetch_session(&mut *transaction, organizer.company_id, *id).await?;
    notify_schedule_changed(&mut transaction, &previous, &session).await?;
    let capacity_delta = session.remaining_capacity - previous.remaining_capacity;
    notify_opening(&mut transaction, session.id, capacity_delta).await?;
    if session.start != previous.start {
        let event = ListingEvent::SessionsScheduled(&[session.id]);
        run_matching(&mut transaction, session.activity_id, event).await?;
    }
    transaction.commit().await?;

    Ok(Json(session))
}

async fn resolve_new_start(
    connection: &mut PgConnection,
    session: &Session,
    local_start: Option<LocalDateTime>,
) -> Result<DateTime<Utc>, ApiError> {
    match local_start {
        Some(local_start) if local_start != session.local_start => {
            let time_zone = &session.time_zone;
            resolve_start(connection, "localStart", local_start, time_zone, Utc::now()).await
        }
        _ => Ok(session.start),
    }
}

async fn save_changes(
    connection: &mut PgConnection,
    session_id: Uuid,
    start: DateTime<Utc>,
    request: &UpdateSessionRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions
         SET starts_at = $2, duration_min = coalesce($3, duration_min),
             capacity = coalesce($4, capacity), walk_in_count = coalesce($5, walk_in_count),
             booked = booked + coalesce($5 - walk_in_count, 0)
         WHERE id = $1",
        session_id,
        start,
        request.duration_min,
        request.capacity,
        request.walk_in_count,
    )
    .execute(connection)
    .await?;
    Ok(())
}
