use sqlx::PgConnection;
use uuid::Uuid;

use super::UploadStorage;

/// Deletes the uploads that nothing refers to and whose retention has ended. The files go before
/// the caller commits, so an interrupted run leaves rows for the next one, never orphaned files.
pub async fn delete_unused_uploads(
    connection: &mut PgConnection,
    storage: &UploadStorage,
) -> anyhow::Result<()> {
    for id in delete_unused_rows(connection).await? {
        storage.delete_files(id).await?;
    }
    Ok(())
}

/// A request that is attaching an upload holds its row lock, so that row is skipped.
async fn delete_unused_rows(connection: &mut PgConnection) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "WITH used AS (
             SELECT avatar_upload_id AS id FROM users WHERE avatar_upload_id IS NOT NULL
             UNION ALL
             SELECT unnest(ARRAY[logo_upload_id, cover_upload_id]) FROM companies
             UNION ALL
             SELECT (jsonb_array_elements(photos) ->> 'id')::uuid FROM activities
         )
         DELETE FROM uploads WHERE id IN (
             SELECT id FROM uploads
             WHERE retained_until <= now() AND NOT EXISTS (SELECT FROM used WHERE used.id = uploads.id)
             FOR UPDATE SKIP LOCKED
         )
         RETURNING id"
    )
    .fetch_all(connection)
    .await
}
