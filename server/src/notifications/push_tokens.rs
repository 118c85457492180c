use actix_web::web::Data;
use actix_web::{HttpResponse, delete, post};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::accounts::lock_user;
use crate::auth::AuthenticatedUser;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::state::AppState;

/// An uninstalled app cannot remove its token, so the oldest ones are dropped.
const MAX_TOKENS_PER_USER: i64 = 10;

#[derive(Deserialize, Validate, ToSchema)]
struct PushTokenRequest {
    #[validate(length(min = 1, max = 512))]
    #[schema(min_length = 1, max_length = 512)]
    token: String,
}

/// Register a device. A token belongs to the account that registered it last.
#[utoipa::path(
    tag = "notifications",
    request_body = PushTokenRequest,
    responses((status = NO_CONTENT))
)]
#[post("/me/push-token")]
pub async fn register_push_token(
    caller: AuthenticatedUser,
    state: Data<AppState>,
    ValidJson(request): ValidJson<PushTokenRequest>,
) -> Result<HttpResponse, ApiError> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, caller.user_id).await?;
    upsert_token(&mut transaction, caller.user_id, &request.token).await?;
    delete_surplus_tokens(&mut transaction, caller.user_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Remove a device. An unknown token gets the same answer.
///
/// The push token itself is the credential, so that a phone that logged out offline can still
/// remove it.
#[utoipa::path(
    tag = "notifications",
    security(()),
    request_body = PushTokenRequest,
    responses((status = NO_CONTENT))
)]
#[delete("/push-tokens")]
pub async fn unregister_push_token(
    state: Data<AppState>,
    ValidJson(request): ValidJson<PushTokenRequest>,
) -> Result<HttpResponse, ApiError> {
    sqlx::query!("DELETE FROM push_tokens WHERE token = $1", request.token)
        .execute(&state.pool)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

pub async fn delete_user_push_tokens(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM push_tokens WHERE user_id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}

async fn upsert_token(
    connection: &mut PgConnection,
    user_id: Uuid,
    token: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO push_tokens (token, user_id) VALUES ($1, $2)
         ON CONFLICT (token) DO UPDATE SET user_id = $2, registered_at = now()",
        token,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn delete_surplus_tokens(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM push_tokens
         WHERE user_id = $1 AND token IN (
             SELECT token FROM push_tokens WHERE user_id = $1 ORDER BY registered_at DESC OFFSET $2
         )",
        user_id,
        MAX_TOKENS_PER_USER,
    )
    .execute(connection)
    .await?;
    Ok(())
}
