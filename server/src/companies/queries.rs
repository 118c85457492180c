use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::model::CompanyRow;
use crate::error::ApiError;

pub struct LockedCompany {
    pub name: String,
    pub currency: Option<String>,
}

/// The second lock of a write transaction, after the user. It serializes the changes of the
/// company's rating and follower count.
pub async fn lock_company(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> Result<LockedCompany, ApiError> {
    sqlx::query_as!(
        LockedCompany,
        "SELECT name, currency FROM companies WHERE id = $1 FOR NO KEY UPDATE",
        company_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)
}

/// Fails with `NotFound` for a deleted company, and for a hidden one unless `viewer_id` owns it.
pub async fn fetch_company(
    executor: impl PgExecutor<'_>,
    company_id: Uuid,
    viewer_id: Uuid,
) -> Result<CompanyRow, ApiError> {
    sqlx::query_as!(
        CompanyRow,
        r#"SELECT companies.id, companies.owner_id, name, about, logo_upload_id, cover_upload_id,
                  cover.blurhash AS "cover_blurhash?", contact_email, currency,
                  rating_avg, rating_count, follower_count, is_hidden,
                  (SELECT id FROM blocks WHERE user_id = $2 AND company_id = $1) AS block_id,
                  EXISTS (SELECT FROM follows WHERE user_id = $2 AND company_id = $1) AS "is_followed!"
           FROM companies LEFT JOIN uploads AS cover ON cover.id = cover_upload_id
           WHERE companies.id = $1 AND deleted_at IS NULL
             AND (NOT is_hidden OR companies.owner_id = $2)"#,
        company_id,
        viewer_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::NotFound)
}

pub async fn save_storefront(
    connection: &mut PgConnection,
    company: &CompanyRow,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE companies
         SET name = $2, about = $3, contact_email = $4, currency = $5,
             logo_upload_id = $6, cover_upload_id = $7
         WHERE id = $1",
        company.id,
        company.name,
        company.about,
        company.contact_email,
        company.currency,
        company.logo_upload_id,
        company.cover_upload_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Removes the storefront, its followers and its photos. The name stays, for past trips.
pub async fn erase_company(connection: &mut PgConnection, company_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE companies
         SET about = '', contact_email = NULL, logo_upload_id = NULL, cover_upload_id = NULL,
             follower_count = 0, deleted_at = now()
         WHERE id = $1",
        company_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("DELETE FROM follows WHERE company_id = $1", company_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "UPDATE activities SET photos = '[]' WHERE company_id = $1",
        company_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
