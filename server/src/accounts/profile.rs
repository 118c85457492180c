use actix_web::web::{Data, Json};
use actix_web::{get, patch};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::model::User;
use super::queries::{fetch_user, lock_user};
use crate::auth::AuthenticatedUser;
use crate::error::ApiError;
use crate::extract::{ValidJson, deserialize_nullable};
use crate::state::AppState;
use crate::uploads::resolve_owned_upload;

/// An absent field keeps its value.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateMeRequest {
    #[validate(length(min = 1, max = 60))]
    #[schema(min_length = 1, max_length = 60)]
    display_name: Option<String>,
    /// The URL of one of the caller's uploads, or `null` to remove the photo.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    avatar_url: Option<Option<String>>,
    push_enabled: Option<bool>,
}

/// Get the caller's profile.
#[utoipa::path(tag = "accounts", responses((status = OK, body = User)))]
#[get("/me")]
pub async fn get_me(
    caller: AuthenticatedUser,
    state: Data<AppState>,
) -> Result<Json<User>, ApiError> {
    let user = fetch_user(&state.pool, caller.user_id).await?;
    Ok(Json(User::from_row(user, &state.upload_urls)))
}

/// Change the caller's name, photo or push setting.
#[utoipa::path(
    tag = "accounts",
    request_body = UpdateMeRequest,
    responses((status = OK, body = User))
)]
#[patch("/me")]
pub async fn update_me(
    AuthenticatedUser { user_id, .. }: AuthenticatedUser,
    state: Data<AppState>,
    ValidJson(request): ValidJson<UpdateMeRequest>,
) -> Result<Json<User>, ApiError> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    update_profile(&mut transaction, user_id, &request).await?;
    if let Some(url) = &request.avatar_url {
        let upload_id =
            resolve_owned_upload(&mut transaction, user_id, "avatarUrl", url.as_deref()).await?;
        update_avatar(&mut transaction, user_id, upload_id).await?;
    }
    let user = fetch_user(&mut *transaction, user_id).await?;
    transaction.commit().await?;

    Ok(Json(User::from_row(user, &state.upload_urls)))
}

async fn update_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
    request: &UpdateMeRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users
         SET display_name = coalesce($2, display_name), push_enabled = coalesce($3, push_enabled)
         WHERE id = $1",
        user_id,
        request.display_name,
        request.push_enabled,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn update_avatar(
    connection: &mut PgConnection,
    user_id: Uuid,
    upload_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET avatar_upload_id = $2 WHERE id = $1",
        user_id,
        upload_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
