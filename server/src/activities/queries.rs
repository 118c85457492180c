//! The queries on activities that other modules need too.

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::ActivityStatus;
use crate::auth::AuthenticatedUser;
use crate::error::ApiError;

/// An activity whose row the current transaction has locked.
pub struct LockedActivity {
    pub id: Uuid,
    pub company_id: Uuid,
    pub title: String,
    pub time_zone: String,
    pub status: ActivityStatus,
}

/// Fails with `NotFound` unless the activity belongs to `company_id`.
pub async fn lock_activity(
    connection: &mut PgConnection,
    company_id: Uuid,
    activity_id: Uuid,
) -> Result<LockedActivity, ApiError> {
    sqlx::query_as!(
        LockedActivity,
        r#"SELECT id, company_id, title, time_zone, status AS "status: _"
           FROM activities
           WHERE id = $1 AND company_id = $2
           FOR NO KEY UPDATE"#,
        activity_id,
        company_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)
}

/// Fails with `NotFound` unless the activity is published, or `user` owns it or has ever booked it.
/// A hidden activity, or one of a hidden company, is visible to its owner only.
pub async fn require_visible_activity(
    executor: impl PgExecutor<'_>,
    user: AuthenticatedUser,
    activity_id: Uuid,
) -> Result<(), ApiError> {
    sqlx::query!(
        "SELECT activities.id FROM activities JOIN companies ON companies.id = company_id
         WHERE activities.id = $1
           AND (status = 'published' OR company_id = $2 OR (
               NOT activities.is_hidden AND NOT companies.is_hidden AND EXISTS (
                   SELECT FROM bookings
                   JOIN sessions ON sessions.id = bookings.session_id
                   WHERE bookings.user_id = $3 AND sessions.activity_id = $1)))",
        activity_id,
        user.company_id,
        user.user_id,
    )
    .fetch_optional(executor)
    .await?
    .map(|_| ())
    .ok_or(ApiError::NotFound)
}

/// Archives every activity of a company, drafts included, locking them in ascending order of id.
pub async fn archive_company_activities(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE activities SET status = 'archived'
         WHERE id IN (
             SELECT id FROM activities WHERE company_id = $1 ORDER BY id FOR NO KEY UPDATE)",
        company_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
