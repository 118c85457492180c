//! Makes a create request safe to retry: repeating its `Idempotency-Key` returns the first record.
//! A booking stores its key in its own row instead, which saves two statements on the busiest write.

mod key;

pub use key::{HEADER_NAME, IdempotencyKey};
use serde::Serialize;
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiError;

/// Without a key, it finds nothing and saves nothing.
pub struct IdempotentRequest {
    user_id: Uuid,
    key: Option<String>,
    request_hash: Vec<u8>,
}

impl IdempotentRequest {
    pub fn new(user_id: Uuid, key: IdempotencyKey, body: &impl Serialize) -> anyhow::Result<Self> {
        Ok(Self {
            user_id,
            key: key.0,
            request_hash: Sha256::digest(serde_json::to_vec(body)?).to_vec(),
        })
    }

    /// Returns the id that an earlier request with this key saved, and fails if its body differed.
    /// Call it after `lock_user`, which serializes simultaneous retries.
    pub async fn find_record_id(
        &self,
        connection: &mut PgConnection,
    ) -> Result<Option<Uuid>, ApiError> {
        let previous = sqlx::query!(
            "SELECT request_hash, record_id FROM idempotency_keys WHERE user_id = $1 AND key = $2",
            self.user_id,
            self.key,
        )
        .fetch_optional(connection)
        .await?;
        match previous {
            Some(row) if row.request_hash != self.request_hash => Err(ApiError::invalid_field(
                HEADER_NAME,
                "Your earlier attempt was saved, without these changes. Go back to edit it.",
            )),
            _ => Ok(previous.map(|row| row.record_id)),
        }
    }

    pub async fn save_record_id(
        &self,
        connection: &mut PgConnection,
        record_id: Uuid,
    ) -> sqlx::Result<()> {
        let Some(key) = &self.key else {
            return Ok(());
        };
        sqlx::query!(
            "INSERT INTO idempotency_keys (user_id, key, request_hash, record_id)
             VALUES ($1, $2, $3, $4)",
            self.user_id,
            key,
            self.request_hash,
            record_id,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

pub async fn delete_user_keys(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM idempotency_keys WHERE user_id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
