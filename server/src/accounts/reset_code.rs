//! The six-digit code of a password reset. A user has at most one, stored as a keyed hash.

use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use crate::auth::compute_keyed_hash;
use crate::config::Config;
use crate::mail::Email;
use crate::state::AppState;

const CODE_LIFETIME_MINUTES: i32 = 15;
const MAX_FAILED_ATTEMPTS: i32 = 5;

/// Replaces the user's code and mails the new one. The outbox worker calls this, so the outbox
/// never holds a code.
pub async fn send_reset_code(state: &AppState, user_id: Uuid) -> anyhow::Result<()> {
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let code_hash = hash_code(&state.config, user_id, &code);
    match store_code(&state.pool, user_id, &code_hash).await? {
        Some(email_address) => state.mailer.send(build_email(email_address, &code)).await,
        None => Ok(()),
    }
}

/// Returns whether `code` is the user's live code, and counts a failed attempt if it is not.
pub async fn verify_reset_code(
    connection: &mut PgConnection,
    config: &Config,
    user_id: Uuid,
    code: &str,
) -> sqlx::Result<bool> {
    let is_match = sqlx::query_scalar!(
        r#"UPDATE password_reset_codes
           SET failed_attempt_count = failed_attempt_count + (code_hash <> $2)::int
           WHERE user_id = $1 AND expires_at > now() AND failed_attempt_count < $3
           RETURNING code_hash = $2 AS "is_match!""#,
        user_id,
        hash_code(config, user_id, code),
        MAX_FAILED_ATTEMPTS,
    )
    .fetch_optional(connection)
    .await?;
    Ok(is_match == Some(true))
}

pub async fn delete_expired_reset_codes(executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM password_reset_codes WHERE expires_at <= now()")
        .execute(executor)
        .await?;
    Ok(())
}

/// Returns the user's email address, or `None` if the account has been deleted.
async fn store_code(
    pool: &PgPool,
    user_id: Uuid,
    code_hash: &[u8],
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        r#"WITH recipient AS (SELECT id, email FROM users WHERE id = $1 AND deleted_at IS NULL),
           stored_code AS (
               INSERT INTO password_reset_codes (user_id, code_hash, expires_at)
               SELECT id, $2, now() + make_interval(mins => $3) FROM recipient
               ON CONFLICT (user_id) DO UPDATE SET
                   code_hash = excluded.code_hash,
                   expires_at = excluded.expires_at,
                   failed_attempt_count = 0
           )
           SELECT email AS "email!" FROM recipient"#,
        user_id,
        code_hash,
        CODE_LIFETIME_MINUTES,
    )
    .fetch_optional(pool)
    .await
}

/// Ignores whitespace, so "123 456" matches "123456".
fn hash_code(config: &Config, user_id: Uuid, code: &str) -> Vec<u8> {
    let digits: String = code.split_whitespace().collect();
    compute_keyed_hash(
        &config.jwt_secret,
        "reset_code",
        &format!("{user_id}:{digits}"),
    )
}

fn build_email(to: String, code: &str) -> Email {
    Email {
        to,
        subject: "Your Wildweek reset code".to_owned(),
        body: format!(
            "Your Wildweek code is {code}\n\n\
             Enter it in the app within {CODE_LIFETIME_MINUTES} minutes to choose a new password.\n\n\
             If you didn't ask for it, ignore this email. Your password hasn't changed.\n"
        ),
    }
}
