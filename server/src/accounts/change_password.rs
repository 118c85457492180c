use actix_web::post;
use actix_web::web::{Data, Json};
use serde::Deserialize;
use utoipa::ToSchema;
use validator::Validate;

use super::credentials::{confirm_password, replace_password};
use super::model::AuthResponse;
use super::queries::{fetch_user, lock_user};
use crate::auth::{AuthenticatedUser, validate_password};
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::rate_limit::ClientAddress;
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ChangePasswordRequest {
    #[schema(format = Password)]
    current_password: String,
    #[validate(custom(function = validate_password))]
    #[schema(format = Password, min_length = 8, max_length = 71)]
    new_password: String,
}

/// Change the password. Every earlier token stops working, so the response holds a new one.
#[utoipa::path(
    tag = "accounts",
    request_body = ChangePasswordRequest,
    responses((status = OK, body = AuthResponse))
)]
#[post("/me/password")]
pub async fn change_password(
    caller: AuthenticatedUser,
    address: ClientAddress,
    state: Data<AppState>,
    ValidJson(request): ValidJson<ChangePasswordRequest>,
) -> Result<Json<AuthResponse>, ApiError> {
    let user_id = caller.user_id;
    confirm_password(
        &state,
        address,
        user_id,
        "currentPassword",
        &request.current_password,
    )
    .await?;
    let password_hash = state
        .password_hasher
        .hash_password(&request.new_password)
        .await?;

    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let token_version = replace_password(
        &mut transaction,
        user_id,
        caller.token_version,
        &password_hash,
    )
    .await?;
    let user = fetch_user(&mut *transaction, user_id).await?;
    transaction.commit().await?;

    Ok(Json(AuthResponse::new(&state, user, token_version)?))
}
