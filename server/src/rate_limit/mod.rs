//! Fixed-window counters in PostgreSQL, so limits hold across instances and restarts.

mod client_address;

pub use client_address::ClientAddress;
use sqlx::PgExecutor;

use crate::auth::compute_keyed_hash;
use crate::config::Config;
use crate::error::ApiError;

pub struct RateLimit {
    /// Separates this limit's counters from those of other limits.
    pub name: &'static str,
    pub max_attempt_count: u32,
    pub window_seconds: u32,
}

/// The attempts of one subject, such as an email address, against one [`RateLimit`].
pub struct AttemptCounter {
    key_hash: Vec<u8>,
    limit: RateLimit,
}

impl AttemptCounter {
    pub fn new(config: &Config, limit: RateLimit, subject: &str) -> Self {
        Self {
            key_hash: compute_keyed_hash(&config.jwt_secret, limit.name, subject),
            limit,
        }
    }

    pub fn for_client(config: &Config, name: &'static str, address: ClientAddress) -> Self {
        let max_attempt_count = config.auth_rate_limit_per_minute.get();
        let limit = RateLimit {
            name,
            max_attempt_count,
            window_seconds: 60,
        };
        Self::new(config, limit, &address.0.to_string())
    }

    /// Counts an attempt, and fails with 429 if it is past the limit.
    pub async fn record_attempt(&self, executor: impl PgExecutor<'_>) -> Result<(), ApiError> {
        let counter = sqlx::query!(
            r#"INSERT INTO rate_limit_counters AS counter (key_hash, attempt_count, expires_at)
               VALUES ($1, 1, now() + make_interval(secs => $2))
               ON CONFLICT (key_hash) DO UPDATE SET
                   attempt_count = CASE WHEN counter.expires_at > now()
                       THEN counter.attempt_count + 1 ELSE 1 END,
                   expires_at = CASE WHEN counter.expires_at > now()
                       THEN counter.expires_at ELSE excluded.expires_at END
               RETURNING attempt_count,
                   ceil(extract(epoch FROM expires_at - now()))::int AS "remaining_seconds!""#,
            self.key_hash,
            f64::from(self.limit.window_seconds),
        )
        .fetch_one(executor)
        .await?;
        self.check_limit(counter.attempt_count, counter.remaining_seconds)
    }

    /// Fails with 429 if one more attempt would be past the limit. Counts nothing.
    pub async fn check_next_attempt(&self, executor: impl PgExecutor<'_>) -> Result<(), ApiError> {
        let counter = sqlx::query!(
            r#"SELECT attempt_count,
                   ceil(extract(epoch FROM expires_at - now()))::int AS "remaining_seconds!"
               FROM rate_limit_counters WHERE key_hash = $1 AND expires_at > now()"#,
            self.key_hash,
        )
        .fetch_optional(executor)
        .await?;
        counter.map_or(Ok(()), |row| {
            self.check_limit(row.attempt_count + 1, row.remaining_seconds)
        })
    }

    pub async fn clear_attempts(&self, executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM rate_limit_counters WHERE key_hash = $1",
            self.key_hash
        )
        .execute(executor)
        .await?;
        Ok(())
    }

    fn check_limit(&self, attempt_count: i32, remaining_seconds: i32) -> Result<(), ApiError> {
        if attempt_count.unsigned_abs() > self.limit.max_attempt_count {
            return Err(ApiError::RateLimited {
                retry_after_seconds: remaining_seconds.unsigned_abs(),
            });
        }
        Ok(())
    }
}

/// Skips locked rows, so that it cannot deadlock with a request that holds two counters.
pub async fn delete_expired_counters(executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM rate_limit_counters WHERE key_hash IN (
             SELECT key_hash FROM rate_limit_counters WHERE expires_at <= now() FOR UPDATE SKIP LOCKED)"
    )
    .execute(executor)
    .await?;
    Ok(())
}
