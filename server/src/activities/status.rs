//! Publishing and archiving.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{ActivityStatus, LockedActivity};
use crate::error::ApiError;
use crate::matching::{ListingEvent, run_matching};
use crate::waitlist::notify_activity_openings;

/// Any change is allowed except a return to draft. Setting the current status does nothing.
pub async fn change_status(
    connection: &mut PgConnection,
    activity: &LockedActivity,
    status: ActivityStatus,
) -> Result<(), ApiError> {
    if status == activity.status {
        return Ok(());
    }
    match status {
        ActivityStatus::Published => publish_activity(connection, activity).await,
        ActivityStatus::Archived => Ok(archive_activity(connection, activity.id).await?),
        ActivityStatus::Draft => Err(ApiError::conflict(
            "invalid_status_change",
            "This activity can't go back to being a draft. Archive it to hide it.",
        )),
    }
}

async fn publish_activity(
    connection: &mut PgConnection,
    activity: &LockedActivity,
) -> Result<(), ApiError> {
    require_not_hidden(connection, activity.id).await?;
    // now() is constant within a transaction, so it equals only a value that this one has set.
    let is_first_publication = sqlx::query_scalar!(
        r#"UPDATE activities
           SET status = 'published', first_published_at = coalesce(first_published_at, now())
           WHERE id = $1
           RETURNING first_published_at = now() AS "is_first_publication!""#,
        activity.id,
    )
    .fetch_one(&mut *connection)
    .await?;
    notify_activity_openings(connection, &[activity.id]).await?;
    let event = if is_first_publication {
        ListingEvent::FirstPublished
    } else {
        ListingEvent::Changed
    };
    Ok(run_matching(connection, activity.id, event).await?)
}

async fn require_not_hidden(
    connection: &mut PgConnection,
    activity_id: Uuid,
) -> Result<(), ApiError> {
    let flags = sqlx::query!(
        "SELECT activities.is_hidden, companies.is_hidden AS is_company_hidden
         FROM activities JOIN companies ON companies.id = company_id
         WHERE activities.id = $1",
        activity_id,
    )
    .fetch_one(connection)
    .await?;
    let detail = if flags.is_company_hidden {
        "Wildweek has hidden your company, so you can't publish activities."
    } else if flags.is_hidden {
        "Wildweek has hidden this activity, so it can't be published."
    } else {
        return Ok(());
    };
    Err(ApiError::conflict("content_hidden", detail))
}

async fn archive_activity(connection: &mut PgConnection, activity_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE activities SET status = 'archived' WHERE id = $1",
        activity_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
