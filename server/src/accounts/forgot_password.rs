use actix_web::post;
use actix_web::web::{Data, Json};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use validator::Validate;

use super::model::{Acknowledgement, deserialize_email, validate_email};
use crate::config::Config;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::rate_limit::{AttemptCounter, ClientAddress, RateLimit};
use crate::state::AppState;

const RESET_CODE_LIMIT: RateLimit = RateLimit {
    name: "reset_code_by_email",
    max_attempt_count: 3,
    window_seconds: 60 * 60,
};

#[derive(Deserialize, Validate, ToSchema)]
struct ForgotPasswordRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[validate(custom(function = validate_email))]
    #[schema(format = Email, max_length = 254)]
    email: String,
}

/// Ask for a reset code by email.
///
/// The response is the same for a known address, an unknown one, and a request past a rate limit.
#[utoipa::path(
    tag = "accounts",
    security(()),
    request_body = ForgotPasswordRequest,
    responses((status = OK, body = Acknowledgement))
)]
#[post("/auth/forgot")]
pub async fn request_reset_code(
    address: ClientAddress,
    state: Data<AppState>,
    ValidJson(request): ValidJson<ForgotPasswordRequest>,
) -> Result<Json<Acknowledgement>, ApiError> {
    // Known and unknown addresses run the same statements and one commit, so they take the same time.
    let mut transaction = state.pool.begin().await?;
    match record_request(&mut transaction, &state.config, address, &request.email).await {
        Ok(()) => enqueue_reset_code(&mut transaction, &request.email).await?,
        Err(ApiError::RateLimited { .. }) => {}
        Err(error) => return Err(error),
    }
    transaction.commit().await?;

    Ok(Json(Acknowledgement {
        detail: "If that email has an account, a code is on its way.",
    }))
}

async fn record_request(
    connection: &mut PgConnection,
    config: &Config,
    address: ClientAddress,
    email: &str,
) -> Result<(), ApiError> {
    AttemptCounter::for_client(config, "reset_code_by_client", address)
        .record_attempt(&mut *connection)
        .await?;
    AttemptCounter::new(config, RESET_CODE_LIMIT, email)
        .record_attempt(connection)
        .await
}

async fn enqueue_reset_code(connection: &mut PgConnection, email: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO outbox (channel, user_id) SELECT 'password_reset', id FROM users WHERE email = $1",
        email,
    )
    .execute(connection)
    .await?;
    Ok(())
}
