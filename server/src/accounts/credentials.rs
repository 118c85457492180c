//! Checking and replacing a password. Every check counts against the same per-account limit.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::queries::fetch_user;
use crate::config::Config;
use crate::error::ApiError;
use crate::notifications::delete_user_push_tokens;
use crate::rate_limit::{AttemptCounter, ClientAddress, RateLimit};
use crate::state::AppState;

const PASSWORD_FAILURE_LIMIT: RateLimit = RateLimit {
    name: "password_failure_by_email",
    max_attempt_count: 10,
    window_seconds: 15 * 60,
};

pub struct Credentials {
    pub user_id: Uuid,
    pub token_version: i32,
    password_hash: String,
}

pub fn build_failure_counter(config: &Config, email: &str) -> AttemptCounter {
    AttemptCounter::new(config, PASSWORD_FAILURE_LIMIT, email)
}

/// Returns `None` for a wrong `password` and for an unknown `email`, which are throttled alike.
pub async fn verify_credentials(
    state: &AppState,
    address: ClientAddress,
    email: &str,
    password: &str,
) -> Result<Option<Credentials>, ApiError> {
    let counters = [
        AttemptCounter::for_client(&state.config, "password_failure_by_client", address),
        build_failure_counter(&state.config, email),
    ];
    check_counters(&state.pool, &counters).await?;

    let credentials = find_credentials(&state.pool, email).await?;
    let hash = credentials.as_ref().map(|row| row.password_hash.as_str());
    if state
        .password_hasher
        .verify_password(password, hash)
        .await?
    {
        // Concurrent guesses all pass the first check, so a match must pass it again.
        check_counters(&state.pool, &counters).await?;
        return Ok(credentials);
    }
    for counter in &counters {
        counter.record_attempt(&state.pool).await?;
    }
    Ok(None)
}

/// Checks the password of a logged-in user. A mismatch is a 422 on `field`, because a 401 would
/// log the app out.
pub async fn confirm_password(
    state: &AppState,
    address: ClientAddress,
    user_id: Uuid,
    field: &str,
    password: &str,
) -> Result<(), ApiError> {
    let email = fetch_user(&state.pool, user_id).await?.email;
    verify_credentials(state, address, &email, password)
        .await?
        .ok_or_else(|| ApiError::invalid_field(field, "That isn't your password. Try again."))?;
    Ok(())
}

/// Stores `password_hash`, and revokes the user's tokens, push tokens and reset code. Returns the
/// new token version, or fails with 401 if `token_version` is no longer current.
pub async fn replace_password(
    connection: &mut PgConnection,
    user_id: Uuid,
    token_version: i32,
    password_hash: &str,
) -> Result<i32, ApiError> {
    delete_user_push_tokens(connection, user_id).await?;
    sqlx::query_scalar!(
        "WITH deleted_code AS (DELETE FROM password_reset_codes WHERE user_id = $1)
         UPDATE users SET password_hash = $3, token_version = token_version + 1
         WHERE id = $1 AND token_version = $2
         RETURNING token_version",
        user_id,
        token_version,
        password_hash,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::Unauthorized)
}

async fn check_counters(pool: &PgPool, counters: &[AttemptCounter]) -> Result<(), ApiError> {
    for counter in counters {
        counter.check_next_attempt(pool).await?;
    }
    Ok(())
}

async fn find_credentials(pool: &PgPool, email: &str) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        r#"SELECT id AS user_id, token_version, password_hash AS "password_hash!"
           FROM users WHERE email = $1"#,
        email,
    )
    .fetch_optional(pool)
    .await
}
