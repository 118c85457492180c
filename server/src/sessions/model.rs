use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::LocalDateTime;
use crate::activities::ActivityType;
use crate::error::ApiError;

pub const MIN_DURATION_MIN: i32 = 1;
pub const MAX_DURATION_MIN: i32 = 14 * 24 * 60;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "session_status", rename_all = "lowercase")]
pub enum SessionStatus {
    Scheduled,
    Cancelled,
    Completed,
}

// A whole row of the view `session_details`. The fields are in the order of its columns,
// which `query!` does not check and tests/api/sessions/columns.rs does.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "session_details")]
pub struct Session {
    pub id: Uuid,
    pub activity_id: Uuid,
    pub activity_title: String,
    pub activity_type: ActivityType,
    pub company_id: Uuid,
    pub start: DateTime<Utc>,
    pub local_start: LocalDateTime,
    pub local_end: LocalDateTime,
    pub time_zone: String,
    pub duration_min: i32,
    pub capacity: i32,
    /// The participants of the active bookings plus `walkInCount`.
    pub booked: i32,
    pub remaining_capacity: i32,
    pub status: SessionStatus,
    #[schema(required)]
    pub cancellation_reason: Option<String>,
    /// Shared by the sessions that one repeat rule created.
    #[schema(required)]
    pub series_id: Option<Uuid>,
    /// The places of guests who booked with the Organizer directly.
    pub walk_in_count: i32,
}

impl Session {
    /// Names the session in a notification: "Dawn Ridge Hike, Sun 21 Mar, 09:00".
    pub fn describe(&self) -> String {
        let start = self.local_start.format_short();
        format!("{}, {start}", self.activity_title)
    }

    /// A session can be cancelled, and its walk-ins changed, only while this succeeds. It compares
    /// times, because the job that updates `status` runs only once a minute.
    pub fn check_active(&self) -> Result<(), ApiError> {
        self.check_not_cancelled()?;
        if self.has_ended() {
            return Err(ApiError::conflict(
                "session_ended",
                "This session has already ended.",
            ));
        }
        Ok(())
    }

    /// A session can be booked or edited, and its bookings changed, only while this succeeds.
    pub fn check_upcoming(&self) -> Result<(), ApiError> {
        self.check_not_cancelled()?;
        if self.start <= Utc::now() {
            return Err(ApiError::conflict(
                "session_started",
                "This session has already started.",
            ));
        }
        Ok(())
    }

    pub fn has_ended(&self) -> bool {
        self.start + TimeDelta::minutes(self.duration_min.into()) <= Utc::now()
    }

    fn check_not_cancelled(&self) -> Result<(), ApiError> {
        if self.status == SessionStatus::Cancelled {
            return Err(ApiError::conflict(
                "session_cancelled",
                "This session has been cancelled.",
            ));
        }
        Ok(())
    }
}
