use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::sessions::LocalDateTime;

pub struct OverviewRow {
    pub company_name: String,
    pub today: NaiveDate,
    pub upcoming_booking_count: i64,
    pub is_set_up: bool,
    pub has_published_activity: bool,
    pub has_session: bool,
    pub has_booking: bool,
}

#[derive(Serialize, ToSchema)]
pub struct DayOccupancy {
    pub date: NaiveDate,
    pub booked: i64,
    pub capacity: i64,
}

pub struct NewestBookingRow {
    pub id: Uuid,
    pub session_id: Uuid,
    pub display_name: String,
    pub avatar_upload_id: Option<Uuid>,
    pub participants: i32,
    pub activity_title: String,
    pub local_start: LocalDateTime,
    pub created_at: DateTime<Utc>,
}

/// A company has no time zone of its own, so `today` is in the zone of its newest activity.
pub async fn fetch_overview(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<OverviewRow> {
    sqlx::query_as!(
        OverviewRow,
        r#"SELECT name AS company_name,
                  (now() AT TIME ZONE coalesce(
                      (SELECT time_zone FROM activities WHERE company_id = $1
                       ORDER BY created_at DESC LIMIT 1),
                      'UTC'))::date AS "today!",
                  (SELECT count(*) FROM sessions JOIN bookings ON session_id = sessions.id
                   WHERE sessions.company_id = $1 AND bookings.status <> 'cancelled'
                     AND starts_at >= now() AND starts_at < now() + interval '7 days'
                  ) AS "upcoming_booking_count!",
                  currency IS NOT NULL AS "is_set_up!",
                  EXISTS (SELECT FROM activities
                          WHERE company_id = $1 AND first_published_at IS NOT NULL
                  ) AS "has_published_activity!",
                  EXISTS (SELECT FROM sessions WHERE company_id = $1) AS "has_session!",
                  EXISTS (SELECT FROM bookings WHERE company_id = $1) AS "has_booking!"
           FROM companies WHERE id = $1"#,
        company_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns seven days. A session counts on its start date in its activity's zone. The sessions of
/// a draft or an archived activity are not on sale, and count only if they have bookings.
pub async fn fetch_week_occupancy(
    connection: &mut PgConnection,
    company_id: Uuid,
    week_start: NaiveDate,
) -> sqlx::Result<Vec<DayOccupancy>> {
    // The range on starts_at lets the index apply. Its margin covers every zone.
    sqlx::query_as!(
        DayOccupancy,
        r#"WITH week_sessions AS MATERIALIZED (
               SELECT (starts_at AT TIME ZONE time_zone)::date AS date, booked, capacity
               FROM sessions JOIN activities ON activities.id = activity_id
               WHERE sessions.company_id = $1 AND sessions.status <> 'cancelled'
                 AND starts_at >= $2::date - 2 AND starts_at < $2::date + 9
                 AND (activities.status = 'published' OR booked > 0)
           )
           SELECT $2::date + day_index AS "date!",
                  coalesce(sum(booked), 0) AS "booked!", coalesce(sum(capacity), 0) AS "capacity!"
           FROM generate_series(0, 6) AS day_index
           LEFT JOIN week_sessions ON week_sessions.date = $2::date + day_index
           GROUP BY day_index ORDER BY day_index"#,
        company_id,
        week_start,
    )
    .fetch_all(connection)
    .await
}

pub async fn fetch_newest_bookings(
    connection: &mut PgConnection,
    company_id: Uuid,
    limit: i64,
) -> sqlx::Result<Vec<NewestBookingRow>> {
    sqlx::query_as!(
        NewestBookingRow,
        r#"SELECT bookings.id, session_id, display_name, avatar_upload_id, participants,
                  title AS activity_title, bookings.created_at,
                  starts_at AT TIME ZONE time_zone AS "local_start!: LocalDateTime"
           FROM bookings
           JOIN users ON users.id = user_id
           JOIN sessions ON sessions.id = session_id
           JOIN activities ON activities.id = activity_id
           WHERE bookings.company_id = $1 AND bookings.status <> 'cancelled'
           ORDER BY bookings.created_at DESC
           LIMIT $2"#,
        company_id,
        limit,
    )
    .fetch_all(connection)
    .await
}
