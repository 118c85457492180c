use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::urls::{StoredPhoto, parse_upload_id};
use crate::error::ApiError;

pub async fn insert_upload(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    blurhash: &str,
) -> sqlx::Result<StoredPhoto> {
    sqlx::query_as!(
        StoredPhoto,
        "INSERT INTO uploads (owner_id, blurhash) VALUES ($1, $2) RETURNING id, blurhash",
        owner_id,
        blurhash,
    )
    .fetch_one(executor)
    .await
}

/// Returns the uploads behind `urls` in the same order, or a 422 on `field` if one is not an upload
/// of `owner_id`. It also renews their retention, which keeps a concurrent cleanup off them.
pub async fn resolve_owned_uploads(
    connection: &mut PgConnection,
    owner_id: Uuid,
    field: &str,
    urls: &[String],
) -> Result<Vec<StoredPhoto>, ApiError> {
    let ids: Vec<Uuid> = urls.iter().filter_map(|url| parse_upload_id(url)).collect();
    let owned_photos = sqlx::query_as!(
        StoredPhoto,
        "UPDATE uploads SET retained_until = DEFAULT
         WHERE id = ANY($1) AND owner_id = $2
         RETURNING id, blurhash",
        &ids,
        owner_id,
    )
    .fetch_all(connection)
    .await?;

    urls.iter()
        .map(|url| {
            let id = parse_upload_id(url)?;
            owned_photos.iter().find(|photo| photo.id == id).cloned()
        })
        .collect::<Option<_>>()
        .ok_or_else(|| {
            ApiError::invalid_field(field, "A photo is no longer available. Add it again.")
        })
}

/// [`resolve_owned_uploads`] for a field that holds at most one photo.
pub async fn resolve_owned_upload(
    connection: &mut PgConnection,
    owner_id: Uuid,
    field: &str,
    url: Option<&str>,
) -> Result<Option<Uuid>, ApiError> {
    let Some(url) = url else {
        return Ok(None);
    };
    let photos = resolve_owned_uploads(connection, owner_id, field, &[url.to_owned()]).await?;
    Ok(photos.first().map(|photo| photo.id))
}

/// Lets the next cleanup delete the user's uploads. The caller detaches them.
pub async fn expire_user_uploads(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE uploads SET retained_until = now() WHERE owner_id = $1",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
