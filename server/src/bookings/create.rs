use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use rust_decimal::Decimal;
use serde::Deserialize;
use sqlx::PgConnection;
use sqlx::error::DatabaseError;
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
use crate::sessions::Session;
use crate::state::AppState;

const SERIALIZATION_FAILURE: &str = "40001";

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
    let connection = &mut *state.pool.acquire().await?;
    let key = key.as_deref();

    let offer = fetch_offer(connection, user_id, request.session_id, key).await?;
    if let Some(booking_id) = offer.previous_booking_id {
        return replay_booking(connection, user_id, booking_id, request.session_id).await;
    }
    offer.check_bookable(request.participants, request.expected_price_per_person)?;

    let booking = offer
        .build_booking(user_id, request.participants)
        .with_contact(request.note, request.phone);
    if !try_insert_booking(connection, &booking, &offer.session, key).await? {
        return resolve_lost_race(connection, &booking, key).await;
    }
    Ok(HttpResponse::Created().json(booking))
}

async fn replay_booking(
    connection: &mut PgConnection,
    user_id: Uuid,
    booking_id: Uuid,
    session_id: Uuid,
) -> Result<HttpResponse, ApiError> {
    let booking = fetch_booking(connection, user_id, booking_id).await?;
    if booking.session_id != session_id {
        return Err(ApiError::invalid_field(
            HEADER_NAME,
            "This key was already used to book another session.",
        ));
    }
    Ok(HttpResponse::Created().json(booking))
}

/// Returns false, with nothing written, if a concurrent request has invalidated the offer.
async fn try_insert_booking(
    connection: &mut PgConnection,
    booking: &Booking,
    session: &Session,
    idempotency_key: Option<&str>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "SELECT FROM insert_booking($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)",
        booking.id,
        booking.session_id,
        booking.user_id,
        booking.participants,
        booking.price_per_person,
        booking.currency,
        booking.note,
        booking.phone,
        idempotency_key,
        booking.created_at,
        session.start,
        "Booking confirmed",
        booking.describe(session),
    )
    .execute(connection)
    .await;
    match result {
        Ok(_) => Ok(true),
        Err(sqlx::Error::Database(error)) if is_lost_race(&*error) => Ok(false),
        Err(error) => Err(error),
    }
}

fn is_lost_race(error: &dyn DatabaseError) -> bool {
    error.is_unique_violation() || error.code().as_deref() == Some(SERIALIZATION_FAILURE)
}

/// Reads the account and the session again, to answer for a `booking` that was not inserted.
async fn resolve_lost_race(
    connection: &mut PgConnection,
    booking: &Booking,
    idempotency_key: Option<&str>,
) -> Result<HttpResponse, ApiError> {
    let (user_id, session_id) = (booking.user_id, booking.session_id);
    lock_user(connection, user_id).await?;
    let offer = fetch_offer(connection, user_id, session_id, idempotency_key).await?;
    if let Some(booking_id) = offer.previous_booking_id {
        return replay_booking(connection, user_id, booking_id, session_id).await;
    }
    offer.check_bookable(booking.participants, None)?;
    Err(ApiError::conflict(
        "session_changed",
        "This session just changed. Check it and try again.",
    ))
}
