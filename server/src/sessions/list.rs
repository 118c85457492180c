use actix_web::get;
use actix_web::web::{Data, Json, Path};
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::Session;
use crate::auth::{AuthenticatedUser, Organizer};
use crate::error::ApiError;
use crate::extract::ValidQuery;
use crate::pagination::{FETCH_LIMIT, Page, PageQuery, decode_cursor};
use crate::state::AppState;

type SortKey = (DateTime<Utc>, Uuid);

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SessionRangeQuery {
    /// The first start date, in each session's own time zone.
    from: Option<NaiveDate>,
    /// The last start date, inclusive.
    to: Option<NaiveDate>,
    /// The `nextCursor` of the previous page.
    cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ActivitySession {
    #[serde(flatten)]
    session: Session,
    /// The caller's active booking of this session.
    #[schema(required)]
    booking_id: Option<Uuid>,
}

/// List the own company's sessions of every status, by start.
#[utoipa::path(
    tag = "sessions",
    params(SessionRangeQuery),
    responses((status = OK, body = Page<Session>))
)]
#[get("/sessions")]
pub async fn list_company_sessions(
    organizer: Organizer,
    state: Data<AppState>,
    ValidQuery(query): ValidQuery<SessionRangeQuery>,
) -> Result<Json<Page<Session>>, ApiError> {
    let page = fetch_company_sessions(&state.pool, organizer.company_id, &query).await?;
    Ok(Json(page))
}

/// List an activity's upcoming sessions, full ones included. An archived activity has none, except
/// for its owner.
#[utoipa::path(
    tag = "sessions",
    params(PageQuery),
    responses((status = OK, body = Page<ActivitySession>))
)]
#[get("/activities/{id}/sessions")]
pub async fn list_activity_sessions(
    user: AuthenticatedUser,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> Result<Json<Page<ActivitySession>>, ApiError> {
    let cursor = decode_cursor(query.cursor.as_deref())?;
    if !are_sessions_visible(&state.pool, *id, user.company_id).await? {
        return Ok(Json(Page::from_all(Vec::new())));
    }
    let rows = fetch_upcoming_sessions(&state.pool, *id, user.user_id, cursor).await?;
    Ok(Json(Page::from_rows(rows, |row| {
        get_sort_key(&row.session)
    })))
}

fn get_sort_key(session: &Session) -> SortKey {
    (session.start, session.id)
}

pub async fn fetch_company_sessions(
    pool: &PgPool,
    company_id: Uuid,
    query: &SessionRangeQuery,
) -> Result<Page<Session>, ApiError> {
    let (after_start, after_id) = decode_cursor::<SortKey>(query.cursor.as_deref())?.unzip();
    // The bounds on `starts_at` are wide enough for any zone, and let the index narrow the scan.
    let rows = sqlx::query_scalar!(
        r#"SELECT session AS "session!: Session" FROM session_details AS session
           WHERE company_id = $1
             AND starts_at >= greatest($2::date - 2, $4::timestamptz, '-infinity')
             AND starts_at < coalesce($3::date + 3, 'infinity')
             AND local_start::date BETWEEN coalesce($2, '-infinity') AND coalesce($3, 'infinity')
             AND ($4 IS NULL OR (starts_at, id) > ($4, $5))
           ORDER BY starts_at, id LIMIT $6"#,
        company_id,
        query.from,
        query.to,
        after_start,
        after_id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(rows, get_sort_key))
}

async fn are_sessions_visible(
    pool: &PgPool,
    activity_id: Uuid,
    caller_company_id: Option<Uuid>,
) -> Result<bool, ApiError> {
    sqlx::query_scalar!(
        r#"SELECT (status = 'published' OR company_id = $2) IS TRUE AS "is_visible!"
           FROM activities WHERE id = $1 AND (status <> 'draft' OR company_id = $2)"#,
        activity_id,
        caller_company_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::NotFound)
}

async fn fetch_upcoming_sessions(
    pool: &PgPool,
    activity_id: Uuid,
    user_id: Uuid,
    cursor: Option<SortKey>,
) -> sqlx::Result<Vec<ActivitySession>> {
    let (after_start, after_id) = cursor.unzip();
    sqlx::query_as!(
        ActivitySession,
        r#"SELECT session AS "session!: Session",
                  (SELECT id FROM bookings
                   WHERE session_id = session.id AND user_id = $2 AND status <> 'cancelled'
                  ) AS booking_id
           FROM session_details AS session
           WHERE activity_id = $1 AND status = 'scheduled' AND starts_at > now()
             AND ($3::timestamptz IS NULL OR (starts_at, id) > ($3, $4))
           ORDER BY starts_at, id LIMIT $5"#,
        activity_id,
        user_id,
        after_start,
        after_id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}
