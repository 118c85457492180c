use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::accounts::DELETED_USER_NAME;
use crate::uploads::UploadUrls;

const HIDDEN_ACTIVITY_TITLE: &str = "Unavailable activity";

/// The sort key of every review list, which runs from newest to oldest.
pub type ReviewCursor = (DateTime<Utc>, Uuid);

pub struct ReviewRow {
    pub id: Uuid,
    pub booking_id: Uuid,
    pub user_id: Option<Uuid>,
    pub company_id: Uuid,
    pub activity_id: Uuid,
    pub stars: i32,
    pub text: String,
    pub reply: Option<String>,
    pub is_hidden: bool,
    pub created_at: DateTime<Utc>,
    pub author_name: Option<String>,
    pub author_avatar_upload_id: Option<Uuid>,
    /// `None` while the activity is hidden.
    pub activity_title: Option<String>,
    pub company_name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Review {
    id: Uuid,
    booking_id: Uuid,
    /// Null once the author has deleted their account.
    user_id: Option<Uuid>,
    company_id: Uuid,
    activity_id: Uuid,
    stars: i32,
    text: String,
    /// The public reply of the company.
    reply: Option<String>,
    /// The operator has hidden it. Only its author receives it, and it counts towards no rating.
    is_hidden: bool,
    created_at: DateTime<Utc>,
    author_name: String,
    author_avatar_url: Option<String>,
    activity_title: String,
    company_name: String,
}

impl Review {
    pub fn from_row(row: ReviewRow, urls: &UploadUrls) -> Self {
        Self {
            id: row.id,
            booking_id: row.booking_id,
            user_id: row.user_id,
            company_id: row.company_id,
            activity_id: row.activity_id,
            stars: row.stars,
            text: row.text,
            reply: row.reply,
            is_hidden: row.is_hidden,
            created_at: row.created_at,
            author_name: row
                .author_name
                .unwrap_or_else(|| DELETED_USER_NAME.to_owned()),
            author_avatar_url: row
                .author_avatar_upload_id
                .map(|id| urls.build_thumbnail_url(id)),
            activity_title: row
                .activity_title
                .unwrap_or_else(|| HIDDEN_ACTIVITY_TITLE.to_owned()),
            company_name: row.company_name,
        }
    }
}

/// The activity and the company whose ratings a review counts towards.
#[derive(Clone, Copy)]
pub struct ReviewSubject {
    pub company_id: Uuid,
    pub activity_id: Uuid,
}
