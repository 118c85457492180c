use std::sync::Arc;
use std::thread::available_parallelism;
use std::time::Duration;

use anyhow::Context;
use tokio::sync::Semaphore;
use unicode_normalization::UnicodeNormalization;
use validator::ValidationError;

use crate::error::ApiError;
use crate::extract::build_rule_error;

const MIN_PASSWORD_LENGTH: usize = 8;
/// bcrypt reads 72 bytes, the last of which is a terminator.
const MAX_PASSWORD_BYTES: usize = 71;
const QUEUE_TIMEOUT: Duration = Duration::from_secs(10);

pub fn validate_password(password: &str) -> Result<(), ValidationError> {
    let password = normalize_password(password);
    let message = if password.chars().count() < MIN_PASSWORD_LENGTH {
        format!("Use at least {MIN_PASSWORD_LENGTH} characters.")
    } else if password.len() > MAX_PASSWORD_BYTES {
        format!("Use at most {MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji.")
    } else if !password.chars().any(char::is_alphabetic) {
        "Include at least one letter.".to_owned()
    } else if !password.chars().any(char::is_numeric) {
        "Include at least one digit.".to_owned()
    } else {
        return Ok(());
    };
    Err(build_rule_error(message))
}

/// Keyboards differ in whether "é" is one code point or two.
fn normalize_password(password: &str) -> String {
    password.nfc().collect()
}

/// Runs bcrypt off the async workers on at most half the cores, so that a burst of logins does not
/// stall other requests.
pub struct PasswordHasher {
    cost: u32,
    permits: Arc<Semaphore>,
    dummy_hash: String,
}

impl PasswordHasher {
    pub fn new(cost: u32) -> anyhow::Result<Self> {
        Ok(Self {
            cost,
            permits: Arc::new(Semaphore::new(available_parallelism()?.get().div_ceil(2))),
            dummy_hash: bcrypt::hash(rand::random::<[u8; 32]>(), cost)?,
        })
    }

    pub async fn hash_password(&self, password: &str) -> Result<String, ApiError> {
        let (password, cost) = (normalize_password(password), self.cost);
        self.run_bcrypt(move || bcrypt::non_truncating_hash(password, cost))
            .await
    }

    /// Without a `hash` it verifies a dummy, so that an unknown account takes the same time.
    pub async fn verify_password(
        &self,
        password: &str,
        hash: Option<&str>,
    ) -> Result<bool, ApiError> {
        let password = normalize_password(password);
        if password.len() > MAX_PASSWORD_BYTES {
            return Ok(false);
        }
        let hash = hash.unwrap_or(&self.dummy_hash).to_owned();
        self.run_bcrypt(move || bcrypt::non_truncating_verify(password, &hash))
            .await
    }

    async fn run_bcrypt<T: Send + 'static>(
        &self,
        operation: impl FnOnce() -> bcrypt::BcryptResult<T> + Send + 'static,
    ) -> Result<T, ApiError> {
        let permit = tokio::time::timeout(QUEUE_TIMEOUT, self.permits.clone().acquire_owned())
            .await
            .context("bcrypt queue exceeded QUEUE_TIMEOUT")
            .map_err(ApiError::Unavailable)?;
        // The permit moves into the task, which keeps running if the client disconnects.
        let task = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            operation()
        });
        Ok(task
            .await
            .context("bcrypt task panicked")?
            .context("bcrypt failed")?)
    }
}
