use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, post};
use chrono::{TimeDelta, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::queries::{Announcement, fetch_announcements, insert_announcement};
use crate::accounts::lock_user;
use crate::auth::Organizer;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::notifications::NotificationKind;
use crate::rate_limit::{AttemptCounter, RateLimit};
use crate::sessions::{lock_session, notify_participants};
use crate::state::AppState;

/// Bounds the list that every trip and roster embeds.
const MAX_ANNOUNCEMENT_COUNT: usize = 20;
/// Within it, a repeat of the latest text counts as a retry.
const RETRY_PERIOD: TimeDelta = TimeDelta::minutes(10);
const SESSION_RATE_LIMIT: RateLimit = RateLimit {
    name: "announcement",
    max_attempt_count: 5,
    window_seconds: 60 * 60,
};

#[derive(Deserialize, Validate, ToSchema)]
struct SendAnnouncementRequest {
    #[validate(length(min = 1, max = 500))]
    #[schema(min_length = 1, max_length = 500)]
    text: String,
}

/// Send a message to everyone who is booked on an own session, until it ends.
///
/// The limits per session are 5 an hour and 20 in all. Repeating the latest text within 10 minutes
/// sends nothing.
#[utoipa::path(
    tag = "sessions",
    request_body = SendAnnouncementRequest,
    responses((status = CREATED, body = Announcement))
)]
#[post("/sessions/{id}/announcements")]
pub async fn send_announcement(
    organizer: Organizer,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidJson(SendAnnouncementRequest { text }): ValidJson<SendAnnouncementRequest>,
) -> Result<HttpResponse, ApiError> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, organizer.user_id).await?;
    let session = lock_session(&mut transaction, organizer.company_id, *id).await?;
    let previous = fetch_announcements(&mut *transaction, &[session.id])
        .await?
        .remove(&session.id)
        .unwrap_or_default();
    if let Some(latest) = previous.first()
        && latest.text == text
        && Utc::now() - latest.created_at < RETRY_PERIOD
    {
        return Ok(HttpResponse::Created().json(latest));
    }
    session.check_active()?;
    check_announcement_count(previous.len())?;
    AttemptCounter::new(&state.config, SESSION_RATE_LIMIT, &session.id.to_string())
        .record_attempt(&mut *transaction)
        .await?;

    let announcement = insert_announcement(&mut transaction, session.id, &text).await?;
    notify_participants(
        &mut transaction,
        &[session.id],
        NotificationKind::Announcement,
        "Message from your organizer",
        |session| format!("{}. “{text}”", session.describe()),
    )
    .await?;
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(announcement))
}

fn check_announcement_count(announcement_count: usize) -> Result<(), ApiError> {
    if announcement_count >= MAX_ANNOUNCEMENT_COUNT {
        return Err(ApiError::conflict(
            "too_many_announcements",
            format!("A session can have at most {MAX_ANNOUNCEMENT_COUNT} announcements."),
        ));
    }
    Ok(())
}
