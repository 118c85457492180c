use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::query::DetailsRow;
use crate::activities::ActivityType;
use crate::announcements::Announcement;
use crate::bookings::model::Booking;
use crate::sessions::Session;
use crate::uploads::{Photo, UploadUrls};

#[derive(Serialize, ToSchema)]
pub struct BookingDetails {
    #[serde(flatten)]
    booking: Booking,
    session: Session,
    activity: BookedActivity,
    company: BookedCompany,
    #[schema(required)]
    review: Option<BookingReview>,
    /// Newest first. A cancelled booking has none.
    announcements: Vec<Announcement>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BookedActivity {
    id: Uuid,
    title: String,
    r#type: ActivityType,
    lat: f64,
    lng: f64,
    place_name: String,
    #[schema(required)]
    meeting_instructions: Option<String>,
    #[schema(required)]
    cover_photo: Option<Photo>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BookedCompany {
    id: Uuid,
    name: String,
    #[schema(required)]
    logo_url: Option<String>,
    #[schema(required)]
    contact_email: Option<String>,
    is_deleted: bool,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct BookingReview {
    id: Uuid,
    stars: i32,
    text: String,
}

impl BookingDetails {
    pub fn new(
        row: DetailsRow,
        announcements: Vec<Announcement>,
        upload_urls: &UploadUrls,
    ) -> Self {
        Self {
            booking: Booking {
                id: row.id,
                session_id: row.session.id,
                user_id: row.user_id,
                participants: row.participants,
                price_per_person: row.price_per_person,
                currency: row.currency,
                status: row.status,
                note: row.note,
                phone: row.phone,
                created_at: row.created_at,
            },
            activity: BookedActivity {
                id: row.session.activity_id,
                title: row.session.activity_title.clone(),
                r#type: row.session.activity_type,
                lat: row.lat,
                lng: row.lng,
                place_name: row.place_name,
                meeting_instructions: row.meeting_instructions,
                cover_photo: row.cover_photo.map(|photo| upload_urls.build_photo(&photo)),
            },
            company: BookedCompany {
                id: row.session.company_id,
                name: row.company_name,
                logo_url: row
                    .logo_upload_id
                    .map(|id| upload_urls.build_thumbnail_url(id)),
                contact_email: row.contact_email,
                is_deleted: row.is_company_deleted,
            },
            review: row.review.map(|review| review.0),
            session: row.session,
            announcements,
        }
    }
}
