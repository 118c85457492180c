use actix_web::patch;
use actix_web::web::{Data, Json, Path};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::model::{Booking, BookingStatus};
use super::offer::fetch_offer;
use super::queries::lock_booking;
use crate::accounts::lock_user;
use crate::auth::Adventurer;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::notifications::{NotificationKind, insert_notifications};
use crate::state::AppState;
use crate::waitlist::notify_opening;

#[derive(Deserialize, Validate, ToSchema)]
struct UpdateBookingRequest {
    #[validate(range(min = 1, max = 200))]
    #[schema(minimum = 1, maximum = 200)]
    participants: i32,
}

/// Change the party size, at the booking's own price. A refusal leaves the booking as it was.
#[utoipa::path(
    tag = "bookings",
    request_body = UpdateBookingRequest,
    responses((status = OK, body = Booking))
)]
#[patch("/bookings/{id}")]
pub async fn update_booking(
    Adventurer { user_id }: Adventurer,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidJson(request): ValidJson<UpdateBookingRequest>,
) -> Result<Json<Booking>, ApiError> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let mut booking = lock_booking(&mut transaction, user_id, *id).await?;
    let offer = fetch_offer(&mut transaction, user_id, booking.session_id, None).await?;
    offer.session.check_upcoming()?;
    if booking.status == BookingStatus::Cancelled {
        return Err(ApiError::conflict(
            "booking_cancelled",
            "This booking has been cancelled.",
        ));
    }
    let participant_delta = request.participants - booking.participants;
    if participant_delta == 0 {
        return Ok(Json(booking));
    }
    if participant_delta > 0 {
        offer.check_additional_participants(participant_delta)?;
    }

    adjust_participants(&mut transaction, booking.id, participant_delta).await?;
    notify_opening(&mut transaction, booking.session_id, -participant_delta).await?;
    booking.participants = request.participants;
    let kind = NotificationKind::BookingConfirmed;
    let notification = booking.build_notification(kind, "Booking updated", &offer.session);
    insert_notifications(&mut transaction, &[notification]).await?;
    transaction.commit().await?;

    Ok(Json(booking))
}

/// Adds `participant_delta`, which can be negative, to the booking and to its session.
async fn adjust_participants(
    connection: &mut PgConnection,
    booking_id: Uuid,
    participant_delta: i32,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH booking AS (
             UPDATE bookings SET participants = participants + $2 WHERE id = $1 RETURNING session_id
         )
         UPDATE sessions SET booked = booked + $2 FROM booking WHERE id = session_id",
        booking_id,
        participant_delta,
    )
    .execute(connection)
    .await?;
    Ok(())
}
