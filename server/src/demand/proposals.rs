//! A proposal links an activity to the cell that it answers. It never tells who or how many were
//! notified.

use actix_web::get;
use actix_web::web::{Data, Json};
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json as SqlJson;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::key::DemandKey;
use crate::activities::ActivityType;
use crate::auth::Organizer;
use crate::error::ApiError;
use crate::extract::ValidQuery;
use crate::pagination::{FETCH_LIMIT, Page, PageQuery, decode_cursor};
use crate::sessions::LocalDateTime;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Proposal {
    id: Uuid,
    company_id: Uuid,
    #[schema(value_type = String)]
    demand_key: DemandKey,
    activity_id: Uuid,
    created_at: DateTime<Utc>,
    activity_title: String,
    r#type: ActivityType,
    town_name: &'static str,
    week_start: NaiveDate,
    week_end: NaiveDate,
    /// The activity's sessions in that week, except cancelled ones.
    sessions: Vec<ProposalSession>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProposalSession {
    id: Uuid,
    local_start: LocalDateTime,
    capacity: i32,
    booked: i32,
}

/// List the company's proposals, newest first.
#[utoipa::path(tag = "demand", params(PageQuery), responses((status = OK, body = Page<Proposal>)))]
#[get("/proposals")]
pub async fn list_proposals(
    organizer: Organizer,
    state: Data<AppState>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> Result<Json<Page<Proposal>>, ApiError> {
    let before = decode_cursor(query.cursor.as_deref())?;
    let proposals = fetch_proposals(&state.pool, organizer.company_id, before).await?;
    Ok(Json(Page::from_rows(proposals, |proposal| {
        (proposal.created_at, proposal.id)
    })))
}

async fn fetch_proposals(
    pool: &PgPool,
    company_id: Uuid,
    before: Option<(DateTime<Utc>, Uuid)>,
) -> sqlx::Result<Vec<Proposal>> {
    let (before_created_at, before_id) = before.unzip();
    sqlx::query!(
        r#"SELECT proposals.id, activity_id, proposals.created_at, title, area_lat, area_lng,
                  week_start, proposals.type AS "activity_type: ActivityType",
                  to_jsonb(ARRAY(
                      SELECT jsonb_build_object(
                          'id', id, 'capacity', capacity, 'booked', booked, 'localStart',
                          to_char(starts_at AT TIME ZONE time_zone, 'YYYY-MM-DD"T"HH24:MI'))
                      FROM sessions
                      WHERE company_id = $1 AND activity_id = activities.id
                        AND status <> 'cancelled'
                        AND starts_at >= week_start::timestamp AT TIME ZONE time_zone
                        AND starts_at < (week_start + 7)::timestamp AT TIME ZONE time_zone
                      ORDER BY starts_at
                  )) AS "sessions!: SqlJson<Vec<ProposalSession>>"
           FROM proposals JOIN activities ON activities.id = activity_id
           WHERE proposals.company_id = $1
             AND ($2::timestamptz IS NULL OR (proposals.created_at, proposals.id) < ($2, $3))
           ORDER BY proposals.created_at DESC, proposals.id DESC
           LIMIT $4"#,
        company_id,
        before_created_at,
        before_id,
        FETCH_LIMIT,
    )
    .map(|row| {
        let key = DemandKey::new(
            row.activity_type,
            row.area_lat,
            row.area_lng,
            row.week_start,
        );
        Proposal {
            id: row.id,
            company_id,
            demand_key: key,
            activity_id: row.activity_id,
            created_at: row.created_at,
            activity_title: row.title,
            r#type: key.activity_type,
            town_name: &key.area.find_town().name,
            week_start: key.week_start,
            week_end: key.week_end(),
            sessions: row.sessions.0,
        }
    })
    .fetch_all(pool)
    .await
}

/// Returns false, and inserts nothing, if the cell is hidden or the activity already answers it.
pub async fn insert_proposal(
    connection: &mut PgConnection,
    company_id: Uuid,
    activity_id: Uuid,
    key: DemandKey,
) -> sqlx::Result<bool> {
    let center = key.area.center();
    let result = sqlx::query!(
        "INSERT INTO proposals (
             company_id, activity_id, demand_key, type, area_lat, area_lng, week_start
         )
         SELECT $1, $2, $3, type, lat, lng, week_start
         FROM demand_cells
         WHERE lat = $4 AND lng = $5 AND week_start = $6 AND type = $7
         ON CONFLICT (activity_id, demand_key) DO NOTHING",
        company_id,
        activity_id,
        key.to_string(),
        center.lat,
        center.lng,
        key.week_start,
        key.activity_type as ActivityType,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}
