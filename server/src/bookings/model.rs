use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::notifications::{NewNotification, NotificationKind};
use crate::sessions::Session;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "booking_status", rename_all = "lowercase")]
pub enum BookingStatus {
    Confirmed,
    Cancelled,
    Completed,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Booking {
    pub id: Uuid,
    pub session_id: Uuid,
    pub user_id: Uuid,
    pub participants: i32,
    /// The price when the booking was made.
    pub price_per_person: Decimal,
    pub currency: String,
    pub status: BookingStatus,
    /// For the Organizer.
    #[schema(required)]
    pub note: Option<String>,
    /// For the Organizer, as it was typed.
    #[schema(required)]
    pub phone: Option<String>,
    pub created_at: DateTime<Utc>,
}

impl Booking {
    /// An empty `note` or `phone` becomes `None`.
    pub fn with_contact(self, note: Option<String>, phone: Option<String>) -> Self {
        Self {
            note: note.filter(|note| !note.is_empty()),
            phone: phone.filter(|phone| !phone.is_empty()),
            ..self
        }
    }

    /// The body of a notification: "Dawn Ridge Hike, Sun 21 Mar, 09:00, 2 places".
    pub fn describe(&self, session: &Session) -> String {
        let party_size_text = match self.participants {
            1 => "1 place".to_owned(),
            count => format!("{count} places"),
        };
        format!("{}, {party_size_text}", session.describe())
    }

    pub fn build_notification(
        &self,
        kind: NotificationKind,
        title: &str,
        session: &Session,
    ) -> NewNotification {
        NewNotification {
            user_id: self.user_id,
            kind,
            target_id: self.id,
            title: title.to_owned(),
            body: self.describe(session),
        }
    }
}
