//! The note and the phone number that an Adventurer can leave for the Organizer.

use std::ops::RangeInclusive;

use actix_web::put;
use actix_web::web::{Data, Json, Path};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use super::model::Booking;
use super::queries::lock_booking;
use crate::accounts::lock_user;
use crate::auth::Adventurer;
use crate::error::ApiError;
use crate::extract::{ValidJson, build_rule_error};
use crate::state::AppState;

/// From the shortest local number to the longest international one with a dialing prefix.
const PHONE_DIGIT_COUNTS: RangeInclusive<usize> = 5..=18;

#[derive(Deserialize, Validate, ToSchema)]
struct UpdateContactRequest {
    #[validate(length(max = 300))]
    #[schema(max_length = 300)]
    note: Option<String>,
    #[validate(length(max = 30), custom(function = "validate_phone"))]
    #[schema(max_length = 30)]
    phone: Option<String>,
}

/// Replace the note and the phone number of an own booking. An absent or empty one is erased.
#[utoipa::path(
    tag = "bookings",
    request_body = UpdateContactRequest,
    responses((status = OK, body = Booking))
)]
#[put("/bookings/{id}/contact")]
pub async fn update_booking_contact(
    Adventurer { user_id }: Adventurer,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidJson(request): ValidJson<UpdateContactRequest>,
) -> Result<Json<Booking>, ApiError> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let booking = lock_booking(&mut transaction, user_id, *id)
        .await?
        .with_contact(request.note, request.phone);
    save_contact(&mut transaction, &booking).await?;
    transaction.commit().await?;

    Ok(Json(booking))
}

/// Accepts any punctuation between the digits, because every country writes numbers differently.
pub fn validate_phone(phone: &str) -> Result<(), ValidationError> {
    let digit_count = phone.chars().filter(char::is_ascii_digit).count();
    let has_letter = phone.chars().any(char::is_alphabetic);
    if phone.is_empty() || (PHONE_DIGIT_COUNTS.contains(&digit_count) && !has_letter) {
        return Ok(());
    }
    Err(build_rule_error(
        "Enter a phone number, such as +47 912 34 567.",
    ))
}

pub async fn erase_user_contacts(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE bookings SET note = NULL, phone = NULL
         WHERE user_id = $1 AND (note IS NOT NULL OR phone IS NOT NULL)",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn save_contact(connection: &mut PgConnection, booking: &Booking) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE bookings SET note = $2, phone = $3 WHERE id = $1",
        booking.id,
        booking.note,
        booking.phone,
    )
    .execute(connection)
    .await?;
    Ok(())
}
