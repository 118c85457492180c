//! Reports and blocks, which users create, and the operator's commands that act on reports.

mod blocks;
mod commands;
mod content;
mod hiding;
mod report_queue;
mod reports;

pub use commands::{ModerationCommand, run_command};
pub use content::{ContentType, Target};
use sqlx::PgConnection;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(blocks::create_block)
        .service(blocks::delete_block)
        .service(blocks::list_blocks)
        .service(reports::create_report);
}

/// Deletes the blocks by and of the user. Their reports stay, without reporter and details.
pub async fn delete_user_moderation_records(
    connection: &mut PgConnection,
    user_id: Uuid,
    company_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH anonymized_reports AS (
             UPDATE reports SET reporter_id = NULL, details = '' WHERE reporter_id = $1
         )
         DELETE FROM blocks WHERE id IN (
             SELECT id FROM blocks WHERE user_id = $1 OR author_id = $1 OR company_id = $2
             ORDER BY id FOR UPDATE)",
        user_id,
        company_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
