use chrono::{SubsecRound, Utc};
use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{Booking, BookingStatus};
use crate::error::ApiError;
use crate::sessions::Session;

/// A session on the terms that one Adventurer could book it.
pub struct Offer {
    pub session: Session,
    /// The booking, of any session, that the Adventurer already made with the idempotency key.
    pub previous_booking_id: Option<Uuid>,
    is_published: bool,
    is_already_booked: bool,
    price_per_person: Decimal,
    currency: String,
}

impl Offer {
    /// Checks everything that does not depend on the party size or the price.
    pub fn check_available(&self) -> Result<(), ApiError> {
        self.session.check_upcoming()?;
        if self.is_already_booked {
            return Err(ApiError::conflict(
                "already_booked",
                "You've already booked this session. Open your trip to change the party size.",
            ));
        }
        self.check_published()
    }

    pub fn check_bookable(
        &self,
        participants: i32,
        expected_price_per_person: Option<Decimal>,
    ) -> Result<(), ApiError> {
        self.check_available()?;
        self.check_capacity(participants)?;
        let price_per_person = self.price_per_person;
        if expected_price_per_person.is_some_and(|expected| expected != price_per_person) {
            return Err(ApiError::PriceChanged { price_per_person });
        }
        Ok(())
    }

    pub fn check_additional_participants(&self, participant_count: i32) -> Result<(), ApiError> {
        self.check_published()?;
        self.check_capacity(participant_count)
    }

    fn check_published(&self) -> Result<(), ApiError> {
        if !self.is_published {
            return Err(ApiError::conflict(
                "activity_archived",
                "This activity is no longer taking bookings.",
            ));
        }
        Ok(())
    }

    fn check_capacity(&self, participant_count: i32) -> Result<(), ApiError> {
        let remaining_capacity = self.session.remaining_capacity;
        if participant_count > remaining_capacity {
            return Err(ApiError::SessionFull { remaining_capacity });
        }
        Ok(())
    }

    pub fn build_booking(&self, user_id: Uuid, participants: i32) -> Booking {
        Booking {
            id: Uuid::now_v7(),
            session_id: self.session.id,
            user_id,
            participants,
            price_per_person: self.price_per_person,
            currency: self.currency.clone(),
            status: BookingStatus::Confirmed,
            note: None,
            phone: None,
            // PostgreSQL stores microseconds.
            created_at: Utc::now().trunc_subsecs(6),
        }
    }
}

/// Locks the session, so that its remaining capacity stays as read until the commit.
pub async fn lock_offer(
    connection: &mut PgConnection,
    user_id: Uuid,
    session_id: Uuid,
) -> Result<Offer, ApiError> {
    sqlx::query!(
        "SELECT FROM sessions WHERE id = $1 FOR NO KEY UPDATE",
        session_id
    )
    .execute(&mut *connection)
    .await?;
    fetch_offer(connection, user_id, session_id, None).await
}

/// Takes no lock, so a concurrent request can invalidate the offer.
pub async fn fetch_offer(
    connection: &mut PgConnection,
    user_id: Uuid,
    session_id: Uuid,
    idempotency_key: Option<&str>,
) -> Result<Offer, ApiError> {
    sqlx::query_as!(
        Offer,
        r#"SELECT session AS "session!: Session", price_per_person, currency,
                  activities.status = 'published' AS "is_published!",
                  (SELECT id FROM bookings WHERE user_id = $1 AND idempotency_key = $3
                  ) AS previous_booking_id,
                  EXISTS (SELECT FROM bookings
                          WHERE session_id = $2 AND user_id = $1 AND status <> 'cancelled'
                  ) AS "is_already_booked!"
           FROM session_details AS session JOIN activities ON activities.id = activity_id
           WHERE session.id = $2 AND activities.status <> 'draft'"#,
        user_id,
        session_id,
        idempotency_key,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)
}
