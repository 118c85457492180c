use actix_web::post;
use actix_web::web::{Data, Json};
use serde::Deserialize;
use utoipa::ToSchema;
use validator::Validate;

use super::credentials::verify_credentials;
use super::model::{AuthResponse, deserialize_email};
use super::queries::fetch_user;
use crate::auth::AuthenticatedUser;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::rate_limit::ClientAddress;
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
struct LoginRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[schema(format = Email)]
    email: String,
    #[schema(format = Password)]
    password: String,
}

/// Exchange an email and password for a token.
#[utoipa::path(
    tag = "accounts",
    security(()),
    request_body = LoginRequest,
    responses((status = OK, body = AuthResponse))
)]
#[post("/auth/login")]
pub async fn log_in(
    address: ClientAddress,
    state: Data<AppState>,
    ValidJson(request): ValidJson<LoginRequest>,
) -> Result<Json<AuthResponse>, ApiError> {
    let credentials = verify_credentials(&state, address, &request.email, &request.password)
        .await?
        .ok_or(ApiError::InvalidCredentials)?;

    let user = fetch_user(&state.pool, credentials.user_id).await?;
    Ok(Json(AuthResponse::new(
        &state,
        user,
        credentials.token_version,
    )?))
}

/// Exchange a valid token for one that lasts another 30 days.
#[utoipa::path(tag = "accounts", responses((status = OK, body = AuthResponse)))]
#[post("/auth/refresh")]
pub async fn refresh_token(
    caller: AuthenticatedUser,
    state: Data<AppState>,
) -> Result<Json<AuthResponse>, ApiError> {
    let user = fetch_user(&state.pool, caller.user_id).await?;
    Ok(Json(AuthResponse::new(&state, user, caller.token_version)?))
}
