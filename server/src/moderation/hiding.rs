//! Hiding an activity or a company archives what is published, so that search, matching and booking
//! need no filter beyond `status = 'published'`.

use anyhow::Context;
use sqlx::PgConnection;
use uuid::Uuid;

use super::content::{Content, ContentType, Target, find_content};
use super::report_queue::resolve_target_reports;
use crate::companies::lock_company;
use crate::reviews::set_review_hidden;
use crate::waitlist::notify_activity_openings;

pub struct VisibilityChange {
    pub previous_content: Content,
    pub republished_activity_ids: Vec<Uuid>,
}

pub async fn set_hidden(
    connection: &mut PgConnection,
    target: Target,
    is_hidden: bool,
) -> anyhow::Result<VisibilityChange> {
    let content = lock_content(connection, target).await?;
    let mut republished_activity_ids = Vec::new();
    match target.content_type {
        ContentType::Review => set_review_hidden(connection, target.id, is_hidden).await?,
        ContentType::Activity | ContentType::Company => {
            lock_company_activities(connection, content.company_id).await?;
            save_hidden_flag(connection, target, is_hidden).await?;
            archive_hidden_activities(connection, content.company_id).await?;
            republished_activity_ids =
                republish_restored_activities(connection, content.company_id).await?;
        }
    }
    if is_hidden {
        resolve_target_reports(connection, target).await?;
    }
    Ok(VisibilityChange {
        previous_content: content,
        republished_activity_ids,
    })
}

/// Locks the company of `target`, then reads the content again.
async fn lock_content(connection: &mut PgConnection, target: Target) -> anyhow::Result<Content> {
    let describe_error = || {
        let name = target.content_type.get_name();
        format!("no {name} has the id {}", target.id)
    };
    let content = find_content(connection, target).await?;
    lock_company(connection, content.with_context(describe_error)?.company_id).await?;
    let content = find_content(connection, target).await?;
    content.with_context(describe_error)
}

/// Waits for a publication that is in progress, and delays a later one until it can see the flag.
async fn lock_company_activities(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id FROM activities WHERE company_id = $1 ORDER BY id FOR NO KEY UPDATE",
        company_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(())
}

async fn save_hidden_flag(
    connection: &mut PgConnection,
    target: Target,
    is_hidden: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH updated_company AS (
             UPDATE companies SET is_hidden = $3 WHERE $1::content_type = 'company' AND id = $2
         )
         UPDATE activities SET is_hidden = $3 WHERE $1::content_type = 'activity' AND id = $2",
        target.content_type as ContentType,
        target.id,
        is_hidden,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Also deletes the notifications that advertise them. That scans `notifications`, which costs less
/// than maintaining an index for a command this rare.
async fn archive_hidden_activities(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH archived AS (
             UPDATE activities SET status = 'archived', is_archived_by_operator = true
             FROM companies
             WHERE company_id = $1 AND companies.id = $1 AND status = 'published'
               AND (activities.is_hidden OR companies.is_hidden)
             RETURNING activities.id
         )
         DELETE FROM notifications WHERE target_id IN (SELECT id FROM archived)",
        company_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn republish_restored_activities(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    let activity_ids = sqlx::query_scalar!(
        "UPDATE activities SET status = 'published', is_archived_by_operator = false
         FROM companies
         WHERE company_id = $1 AND companies.id = $1 AND is_archived_by_operator
           AND NOT activities.is_hidden AND NOT companies.is_hidden AND deleted_at IS NULL
         RETURNING activities.id",
        company_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    notify_activity_openings(connection, &activity_ids).await?;
    Ok(activity_ids)
}
