//! The part of an activity that a list shows.

use chrono::{DateTime, NaiveDateTime, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ActivityStatus, ActivityType, Difficulty};
use crate::sessions::LocalDateTime;
use crate::uploads::{Photo, StoredPhoto, UploadUrls};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivitySummary {
    id: Uuid,
    title: String,
    r#type: ActivityType,
    difficulty: Difficulty,
    price_per_person: Decimal,
    currency: String,
    lat: f64,
    lng: f64,
    place_name: String,
    time_zone: String,
    #[schema(required)]
    cover_photo: Option<Photo>,
    status: ActivityStatus,
    rating_avg: f64,
    rating_count: i32,
    /// From the centre of the search. Absent outside a search.
    #[serde(skip_serializing_if = "Option::is_none")]
    distance_km: Option<f64>,
    /// The earliest future session with remaining capacity. Never `null` in a search.
    #[schema(required)]
    next_session: Option<NextSession>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NextSession {
    id: Uuid,
    start: DateTime<Utc>,
    local_start: LocalDateTime,
    duration_min: i32,
    remaining_capacity: i32,
}

pub struct SummaryRow {
    pub id: Uuid,
    pub title: String,
    pub r#type: ActivityType,
    pub difficulty: Difficulty,
    pub price_per_person: Decimal,
    pub currency: String,
    pub lat: f64,
    pub lng: f64,
    pub place_name: String,
    pub time_zone: String,
    pub cover_photo: Option<Json<StoredPhoto>>,
    pub status: ActivityStatus,
    pub rating_avg: f64,
    pub rating_count: i32,
    pub created_at: DateTime<Utc>,
    pub distance_km: Option<f64>,
    pub session_id: Option<Uuid>,
    pub starts_at: Option<DateTime<Utc>>,
    pub local_start: Option<NaiveDateTime>,
    pub duration_min: Option<i32>,
    pub remaining_capacity: Option<i32>,
}

impl SummaryRow {
    pub fn into_summary(self, upload_urls: &UploadUrls) -> ActivitySummary {
        ActivitySummary {
            next_session: self.build_next_session(),
            id: self.id,
            title: self.title,
            r#type: self.r#type,
            difficulty: self.difficulty,
            price_per_person: self.price_per_person,
            currency: self.currency,
            lat: self.lat,
            lng: self.lng,
            place_name: self.place_name,
            time_zone: self.time_zone,
            cover_photo: self
                .cover_photo
                .map(|photo| upload_urls.build_photo(&photo)),
            status: self.status,
            rating_avg: self.rating_avg,
            rating_count: self.rating_count,
            distance_km: self.distance_km,
        }
    }

    fn build_next_session(&self) -> Option<NextSession> {
        Some(NextSession {
            id: self.session_id?,
            start: self.starts_at?,
            local_start: LocalDateTime(self.local_start?),
            duration_min: self.duration_min?,
            remaining_capacity: self.remaining_capacity?,
        })
    }
}
