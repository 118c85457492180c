use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use rust_decimal::Decimal;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::contact::validate_phone;
use super::model::Booking;
use super::offer::fetch_offer;
use super::queries::fetch_booking;
use crate::accounts::lock_user;
use crate::auth::Adventurer;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::idempotency::{HEADER_NAME, IdempotencyKey};
use crate::notifications::{NotificationKind, insert_notifications};
use crate::sessions::Session;
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateBookingRequest {
    session_id: Uuid,
    #[validate(range(min = 1, max = 200))]
    #[schema(minimum = 1, maximum = 200)]
    participants: i32,
    /// The price that the Adventurer saw. If it differs, the answer is 409 `price_changed`.
    expected_price_per_person: Option<Decimal>,
    #[validate(length(max = 300))]
    #[schema(max_length = 300)]
    note: Option<String>,
    #[validate(length(max = 30), custom(function = "validate_phone"))]
    #[schema(max_length = 30)]
    phone: Option<String>,
}

/// Book places on a session. Too few places is 409 `session_full`, with `remainingCapacity`.
#[utoipa::path(
    tag = "bookings",
    params(IdempotencyKey),
    request_body = CreateBookingRequest,
    responses((status = CREATED, body = Booking))
)]
#[post("/bookings")]
pub async fn create_booking(
    Adventurer { user_id }: Adventurer,
    state: Data<AppState>,
    IdempotencyKey(key): IdempotencyKey,
    ValidJson(request): ValidJson<CreateBookingRequest>,
) -> Result<HttpResponse, ApiError> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let offer = fetch_offer(
        &mut transaction,
        user_id,
        request.session_id,
        key.as_deref(),
    )
    .await?;
    if let Some(booking_id) = offer.previous_booking_id {
        let booking = fetch_booking(&mut transaction, user_id, booking_id).await?;
        return replay_booking(booking, &request);
    }
    offer.check_bookable(request.participants, request.expected_price_per_person)?;

    let booking = offer
        .build_booking(user_id, request.participants)
        .with_contact(request.note, request.phone);
    let kind = NotificationKind::BookingConfirmed;
    let notification = booking.build_notification(kind, "Booking confirmed", &offer.session);
    insert_notifications(&mut transaction, &[notification]).await?;
    // Competing requests queue on the session's row from here to the commit, so this comes last.
    if !try_insert_booking(&mut transaction, &booking, &offer.session, key.as_deref()).await? {
        return Err(explain_lost_race(&mut transaction, &booking).await);
    }
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(booking))
}

fn replay_booking(
    booking: Booking,
    request: &CreateBookingRequest,
) -> Result<HttpResponse, ApiError> {
    if booking.session_id != request.session_id {
        return Err(ApiError::invalid_field(
            HEADER_NAME,
            "This key was already used to book another session.",
        ));
    }
    Ok(HttpResponse::Created().json(booking))
}

/// Takes the places, ends the user's waitlist entry and inserts `booking`. Returns false if
/// `session` has filled up, moved or been cancelled since it was read: PostgreSQL evaluates the
/// guard again once it holds the row's lock.
async fn try_insert_booking(
    connection: &mut PgConnection,
    booking: &Booking,
    session: &Session,
    idempotency_key: Option<&str>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "WITH reserved AS (
             UPDATE sessions SET booked = booked + $3
             WHERE id = $1 AND starts_at = $2 AND status = 'scheduled' AND booked + $3 <= capacity
             RETURNING company_id
         ),
         ended_entry AS (DELETE FROM waitlist_entries WHERE session_id = $1 AND user_id = $5)
         INSERT INTO bookings (session_id, participants, id, user_id, price_per_person, currency,
                               created_at, note, phone, idempotency_key, company_id)
         SELECT $1, $3, $4, $5, $6, $7, $8, $9, $10, $11, company_id FROM reserved",
        session.id,
        session.start,
        booking.participants,
        booking.id,
        booking.user_id,
        booking.price_per_person,
        booking.currency,
        booking.created_at,
        booking.note,
        booking.phone,
        idempotency_key,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Reads the session again, to report why it can no longer take `booking`.
async fn explain_lost_race(connection: &mut PgConnection, booking: &Booking) -> ApiError {
    fetch_offer(connection, booking.user_id, booking.session_id, None)
        .await
        .and_then(|offer| offer.check_bookable(booking.participants, None))
        .err()
        .unwrap_or_else(|| {
            ApiError::conflict(
                "session_changed",
                "This session just changed. Check it and try again.",
            )
        })
}
