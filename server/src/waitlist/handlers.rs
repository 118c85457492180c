use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::queries::{WaitlistEntry, delete_entry, fetch_entries, upsert_entry};
use crate::accounts::lock_user;
use crate::auth::Adventurer;
use crate::bookings::lock_offer;
use crate::error::ApiError;
use crate::extract::{ValidJson, ValidQuery};
use crate::pagination::{Page, PageQuery, decode_cursor};
use crate::sessions::Session;
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct JoinWaitlistRequest {
    session_id: Uuid,
    #[validate(range(min = 1, max = 200))]
    #[schema(minimum = 1, maximum = 200)]
    participants: i32,
}

/// Wait for places on a session that the party does not fit. Joining again sets the party size.
#[utoipa::path(
    tag = "waitlist",
    request_body = JoinWaitlistRequest,
    responses((status = CREATED, body = WaitlistEntry))
)]
#[post("/waitlist")]
pub async fn join_waitlist(
    Adventurer { user_id }: Adventurer,
    state: Data<AppState>,
    ValidJson(request): ValidJson<JoinWaitlistRequest>,
) -> Result<HttpResponse, ApiError> {
    let participants = request.participants;

    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let offer = lock_offer(&mut transaction, user_id, request.session_id).await?;
    offer.check_available()?;
    check_party_size(&offer.session, participants)?;
    let id = upsert_entry(&mut transaction, user_id, offer.session.id, participants).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(WaitlistEntry {
        id,
        participants,
        session: offer.session,
    }))
}

/// List the own entries for upcoming sessions of published activities, by start.
#[utoipa::path(
    tag = "waitlist",
    params(PageQuery),
    responses((status = OK, body = Page<WaitlistEntry>))
)]
#[get("/waitlist")]
pub async fn list_waitlist_entries(
    adventurer: Adventurer,
    state: Data<AppState>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> Result<Json<Page<WaitlistEntry>>, ApiError> {
    let cursor = decode_cursor(query.cursor.as_deref())?;
    let entries = fetch_entries(&state.pool, adventurer.user_id, cursor).await?;
    Ok(Json(Page::from_rows(entries, |entry| {
        (entry.session.start, entry.id)
    })))
}

/// Leave a waitlist.
#[utoipa::path(tag = "waitlist", responses((status = NO_CONTENT)))]
#[delete("/waitlist/{id}")]
pub async fn leave_waitlist(
    adventurer: Adventurer,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> Result<HttpResponse, ApiError> {
    delete_entry(&state.pool, adventurer.user_id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

fn check_party_size(session: &Session, participants: i32) -> Result<(), ApiError> {
    if participants > session.capacity {
        return Err(ApiError::invalid_field(
            "participants",
            format!("This session takes at most {}.", session.capacity),
        ));
    }
    if participants <= session.remaining_capacity {
        return Err(ApiError::conflict(
            "places_available",
            "There's room for your party right now, so you can book.",
        ));
    }
    Ok(())
}
