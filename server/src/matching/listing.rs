//! The activity and the sessions that one event has made bookable.

use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::activities::ActivityType;
use crate::geo::Point;

pub struct Listing {
    pub activity_id: Uuid,
    pub company_id: Uuid,
    pub company_name: String,
    pub title: String,
    pub activity_type: ActivityType,
    pub meeting_point: Point,
    pub demand_key: Option<String>,
    pub sessions: Vec<ListedSession>,
}

pub struct ListedSession {
    pub id: Uuid,
    pub local_date: NaiveDate,
    pub demand_key: Option<String>,
}

/// Returns `None` unless the activity is published. Without `session_ids`, loads every bookable
/// session.
pub async fn find_listing(
    connection: &mut PgConnection,
    activity_id: Uuid,
    session_ids: Option<&[Uuid]>,
) -> sqlx::Result<Option<Listing>> {
    let Some(activity) = sqlx::query!(
        r#"SELECT company_id, companies.name AS company_name, title,
                  type AS "activity_type: ActivityType", lat, lng, time_zone, demand_key
           FROM activities JOIN companies ON companies.id = company_id
           WHERE activities.id = $1 AND status = 'published'"#,
        activity_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    else {
        return Ok(None);
    };

    let sessions = sqlx::query_as!(
        ListedSession,
        r#"SELECT id AS "id!", (starts_at AT TIME ZONE $2)::date AS "local_date!", demand_key
           FROM bookable_sessions($1, $2, NULL, NULL)
           WHERE $3::uuid[] IS NULL OR id = ANY($3)
           ORDER BY starts_at"#,
        activity_id,
        activity.time_zone,
        session_ids,
    )
    .fetch_all(connection)
    .await?;

    Ok(Some(Listing {
        activity_id,
        company_id: activity.company_id,
        company_name: activity.company_name,
        title: activity.title,
        activity_type: activity.activity_type,
        meeting_point: Point {
            lat: activity.lat,
            lng: activity.lng,
        },
        demand_key: activity.demand_key,
        sessions,
    }))
}
