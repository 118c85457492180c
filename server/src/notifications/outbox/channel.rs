use std::time::Duration;

const FIRST_RETRY_DELAY: Duration = Duration::from_secs(5);
const MAX_RETRY_DELAY: Duration = Duration::from_secs(60 * 60);

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "outbox_channel", rename_all = "snake_case")]
pub enum Channel {
    Push,
    Email,
    PasswordReset,
}

impl Channel {
    pub const ALL: [Self; 3] = [Self::Push, Self::Email, Self::PasswordReset];

    /// A batch is sent concurrently, and mail servers limit the connections of one client.
    pub fn get_batch_size(self) -> i64 {
        match self {
            Self::Push => 200,
            Self::Email | Self::PasswordReset => 5,
        }
    }

    /// Attempts span about 40 minutes for a push, a day for an email and 10 minutes for a reset
    /// code, after which its user has asked for another.
    pub fn get_max_attempts(self) -> i32 {
        match self {
            Self::Push => 10,
            Self::Email => 34,
            Self::PasswordReset => 8,
        }
    }
}

/// Doubles with each failed attempt, up to [`MAX_RETRY_DELAY`].
pub fn get_retry_delay(attempt_count: i32) -> Duration {
    let factor = 2u32.saturating_pow(attempt_count.unsigned_abs().saturating_sub(1));
    FIRST_RETRY_DELAY
        .saturating_mul(factor)
        .min(MAX_RETRY_DELAY)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn retry_delay_doubles_up_to_an_hour() {
        let delays = [1, 2, 3, 11, 34].map(|count| get_retry_delay(count).as_secs());

        assert_eq!(delays, [5, 10, 20, 3600, 3600]);
    }
}
