//! "This and following": a session and the later ones of its series that are still scheduled.

use actix_web::get;
use actix_web::web::{Data, Json, Path};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Session;
use super::queries::fetch_session;
use crate::auth::Organizer;
use crate::error::ApiError;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CancellationPreview {
    session_count: i64,
    booking_count: i64,
    walk_in_count: i64,
}

/// Count what cancelling an own session with `includeFollowing` would cancel.
#[utoipa::path(tag = "sessions", responses((status = OK, body = CancellationPreview)))]
#[get("/sessions/{id}/following")]
pub async fn count_following_sessions(
    organizer: Organizer,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> Result<Json<CancellationPreview>, ApiError> {
    let session = fetch_session(&state.pool, organizer.company_id, *id).await?;
    let session_ids = find_ids_with_following(&state.pool, &session).await?;
    Ok(Json(count_cancellations(&state.pool, &session_ids).await?))
}

/// The result always includes the id of `session`.
pub async fn find_ids_with_following(
    executor: impl PgExecutor<'_>,
    session: &Session,
) -> sqlx::Result<Vec<Uuid>> {
    let mut session_ids = sqlx::query_scalar!(
        "SELECT id FROM sessions
         WHERE activity_id = $1 AND status = 'scheduled' AND starts_at > $2 AND series_id = $3",
        session.activity_id,
        session.start,
        session.series_id,
    )
    .fetch_all(executor)
    .await?;
    session_ids.push(session.id);
    Ok(session_ids)
}

async fn count_cancellations(
    executor: impl PgExecutor<'_>,
    session_ids: &[Uuid],
) -> sqlx::Result<CancellationPreview> {
    sqlx::query_as!(
        CancellationPreview,
        r#"SELECT count(*) AS "session_count!",
                  coalesce(sum(walk_in_count), 0) AS "walk_in_count!",
                  (SELECT count(*) FROM bookings WHERE session_id = ANY($1) AND status = 'confirmed'
                  ) AS "booking_count!"
           FROM sessions WHERE id = ANY($1) AND status = 'scheduled'"#,
        session_ids,
    )
    .fetch_one(executor)
    .await
}
