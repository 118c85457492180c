use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{Booking, BookingStatus};
use crate::error::ApiError;

pub async fn fetch_booking(
    connection: &mut PgConnection,
    user_id: Uuid,
    booking_id: Uuid,
) -> Result<Booking, ApiError> {
    sqlx::query_as!(
        Booking,
        r#"SELECT id, session_id, user_id, participants, price_per_person, currency,
                  status AS "status: BookingStatus", note, phone, created_at
           FROM bookings WHERE id = $1 AND user_id = $2"#,
        booking_id,
        user_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)
}

/// Locks the booking's session, and only then reads the booking: a statement that waits for a lock
/// still sees other tables as they were before it waited.
pub async fn lock_booking(
    connection: &mut PgConnection,
    user_id: Uuid,
    booking_id: Uuid,
) -> Result<Booking, ApiError> {
    sqlx::query!(
        "SELECT FROM sessions
         WHERE id = (SELECT session_id FROM bookings WHERE id = $1 AND user_id = $2)
         FOR NO KEY UPDATE",
        booking_id,
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    fetch_booking(connection, user_id, booking_id).await
}
