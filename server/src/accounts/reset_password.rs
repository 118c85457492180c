use actix_web::post;
use actix_web::web::{Data, Json};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::credentials::{build_failure_counter, replace_password};
use super::model::{Acknowledgement, deserialize_email};
use super::reset_code::verify_reset_code;
use crate::auth::validate_password;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::rate_limit::{AttemptCounter, ClientAddress};
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
struct ResetPasswordRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[schema(format = Email)]
    email: String,
    #[schema(min_length = 6, max_length = 6)]
    code: String,
    #[validate(custom(function = validate_password))]
    #[schema(format = Password, min_length = 8, max_length = 71)]
    password: String,
}

struct LockedUser {
    id: Uuid,
    token_version: i32,
}

/// Set a new password with an emailed code. Every earlier token stops working.
#[utoipa::path(
    tag = "accounts",
    security(()),
    request_body = ResetPasswordRequest,
    responses((status = OK, body = Acknowledgement))
)]
#[post("/auth/reset")]
pub async fn reset_password(
    address: ClientAddress,
    state: Data<AppState>,
    ValidJson(request): ValidJson<ResetPasswordRequest>,
) -> Result<Json<Acknowledgement>, ApiError> {
    let config = &state.config;
    AttemptCounter::for_client(config, "reset_by_client", address)
        .record_attempt(&state.pool)
        .await?;
    // Hashing first keeps bcrypt outside the row lock, and masks whether the email is registered.
    let password_hash = state
        .password_hasher
        .hash_password(&request.password)
        .await?;

    let mut transaction = state.pool.begin().await?;
    let user = lock_user_by_email(&mut transaction, &request.email)
        .await?
        .ok_or_else(build_code_error)?;
    if !verify_reset_code(&mut transaction, config, user.id, &request.code).await? {
        // The commit keeps the count of failed attempts.
        transaction.commit().await?;
        return Err(build_code_error());
    }
    replace_password(
        &mut transaction,
        user.id,
        user.token_version,
        &password_hash,
    )
    .await?;
    // The owner gets back in even after someone else's guesses have throttled the account.
    build_failure_counter(config, &request.email)
        .clear_attempts(&mut *transaction)
        .await?;
    transaction.commit().await?;

    Ok(Json(Acknowledgement {
        detail: "Your password has been changed.",
    }))
}

fn build_code_error() -> ApiError {
    ApiError::invalid_field(
        "code",
        "That code is wrong or has expired. Check it, or ask for a new one.",
    )
}

async fn lock_user_by_email(
    connection: &mut PgConnection,
    email: &str,
) -> sqlx::Result<Option<LockedUser>> {
    sqlx::query_as!(
        LockedUser,
        "SELECT id, token_version FROM users WHERE email = $1 FOR NO KEY UPDATE",
        email
    )
    .fetch_optional(connection)
    .await
}
