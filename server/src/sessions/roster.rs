use std::collections::HashMap;

use actix_web::get;
use actix_web::web::{Data, Json, Path};
use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Session;
use super::list::{SessionRangeQuery, fetch_company_sessions};
use super::queries::fetch_session;
use crate::announcements::{Announcement, fetch_announcements};
use crate::auth::Organizer;
use crate::error::ApiError;
use crate::extract::ValidQuery;
use crate::pagination::Page;
use crate::state::AppState;
use crate::waitlist::{WaitlistSize, fetch_waitlist_sizes};

#[derive(Serialize, ToSchema)]
struct SessionWithRoster {
    #[serde(flatten)]
    session: Session,
    /// The bookings that are not cancelled, oldest first. The capacity bounds the list.
    roster: Vec<RosterEntry>,
    waitlist: WaitlistSize,
    /// Newest first.
    announcements: Vec<Announcement>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RosterEntry {
    booking_id: Uuid,
    display_name: String,
    #[schema(required)]
    avatar_url: Option<String>,
    participants: i32,
    price_per_person: Decimal,
    currency: String,
    #[schema(required)]
    note: Option<String>,
    #[schema(required)]
    phone: Option<String>,
    created_at: DateTime<Utc>,
}

type RostersBySessionId = HashMap<Uuid, Vec<RosterEntry>>;

/// All that the roster screen shows beside the sessions themselves, by session id.
struct RosterDetails {
    rosters: RostersBySessionId,
    waitlists: HashMap<Uuid, WaitlistSize>,
    announcements: HashMap<Uuid, Vec<Announcement>>,
}

impl RosterDetails {
    async fn fetch(state: &AppState, session_ids: &[Uuid]) -> sqlx::Result<Self> {
        Ok(Self {
            rosters: fetch_rosters(state, session_ids).await?,
            waitlists: fetch_waitlist_sizes(&state.pool, session_ids).await?,
            announcements: fetch_announcements(&state.pool, session_ids).await?,
        })
    }

    fn attach_to(&mut self, session: Session) -> SessionWithRoster {
        SessionWithRoster {
            roster: self.rosters.remove(&session.id).unwrap_or_default(),
            waitlist: self.waitlists.remove(&session.id).unwrap_or_default(),
            announcements: self.announcements.remove(&session.id).unwrap_or_default(),
            session,
        }
    }
}

/// Read an own session with its roster.
#[utoipa::path(tag = "sessions", responses((status = OK, body = SessionWithRoster)))]
#[get("/sessions/{id}")]
pub async fn get_session(
    organizer: Organizer,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> Result<Json<SessionWithRoster>, ApiError> {
    let session = fetch_session(&state.pool, organizer.company_id, *id).await?;
    let mut details = RosterDetails::fetch(&state, &[session.id]).await?;
    Ok(Json(details.attach_to(session)))
}

/// List the own company's sessions with their rosters, for the app to keep offline.
#[utoipa::path(
    tag = "sessions",
    params(SessionRangeQuery),
    responses((status = OK, body = Page<SessionWithRoster>))
)]
#[get("/rosters")]
pub async fn list_rosters(
    organizer: Organizer,
    state: Data<AppState>,
    ValidQuery(query): ValidQuery<SessionRangeQuery>,
) -> Result<Json<Page<SessionWithRoster>>, ApiError> {
    let page = fetch_company_sessions(&state.pool, organizer.company_id, &query).await?;
    let session_ids: Vec<_> = page.items.iter().map(|session| session.id).collect();
    let mut details = RosterDetails::fetch(&state, &session_ids).await?;
    Ok(Json(page.map(|session| details.attach_to(session))))
}

async fn fetch_rosters(state: &AppState, session_ids: &[Uuid]) -> sqlx::Result<RostersBySessionId> {
    let rows = sqlx::query!(
        "SELECT bookings.id, session_id, display_name, avatar_upload_id, participants,
                price_per_person, currency, note, phone, bookings.created_at
         FROM bookings JOIN users ON users.id = user_id
         WHERE session_id = ANY($1) AND status <> 'cancelled'
         ORDER BY bookings.created_at, bookings.id",
        session_ids,
    )
    .fetch_all(&state.pool)
    .await?;

    let mut rosters = RostersBySessionId::new();
    for row in rows {
        rosters
            .entry(row.session_id)
            .or_default()
            .push(RosterEntry {
                booking_id: row.id,
                display_name: row.display_name,
                avatar_url: row
                    .avatar_upload_id
                    .map(|id| state.upload_urls.build_thumbnail_url(id)),
                participants: row.participants,
                price_per_person: row.price_per_person,
                currency: row.currency,
                note: row.note,
                phone: row.phone,
                created_at: row.created_at,
            });
    }
    Ok(rosters)
}
