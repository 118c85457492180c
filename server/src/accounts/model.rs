use chrono::{DateTime, Utc};
use serde::{Deserialize, Deserializer, Serialize};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::ValidationError;

use crate::auth::{Claims, Role};
use crate::error::ApiError;
use crate::state::AppState;
use crate::uploads::UploadUrls;

pub struct UserRow {
    pub id: Uuid,
    pub role: Role,
    pub email: String,
    pub display_name: String,
    pub avatar_upload_id: Option<Uuid>,
    pub company_id: Option<Uuid>,
    pub push_enabled: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    id: Uuid,
    role: Role,
    email: String,
    display_name: String,
    avatar_url: Option<String>,
    company_id: Option<Uuid>,
    push_enabled: bool,
    created_at: DateTime<Utc>,
}

impl User {
    pub fn from_row(row: UserRow, upload_urls: &UploadUrls) -> Self {
        Self {
            id: row.id,
            role: row.role,
            email: row.email,
            display_name: row.display_name,
            avatar_url: row
                .avatar_upload_id
                .map(|id| upload_urls.build_thumbnail_url(id)),
            company_id: row.company_id,
            push_enabled: row.push_enabled,
            created_at: row.created_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct AuthResponse {
    token: String,
    user: User,
}

impl AuthResponse {
    /// `token_version` is the one that was current when the caller proved their identity. Reading
    /// it again here would let a request outlive a concurrent password change.
    pub fn new(state: &AppState, row: UserRow, token_version: i32) -> Result<Self, ApiError> {
        let claims = Claims::new(row.id, row.role, row.company_id, token_version);
        Ok(Self {
            token: state.token_keys.sign_token(&claims)?,
            user: User::from_row(row, &state.upload_urls),
        })
    }
}

#[derive(Serialize, ToSchema)]
pub struct Acknowledgement {
    /// A sentence fit to show.
    pub detail: &'static str,
}

/// Gives every spelling of an address one form: lower case, with accents composed.
pub fn deserialize_email<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(String::deserialize(deserializer)?
        .to_lowercase()
        .nfc()
        .collect())
}

/// Uses the mailer's parser, so that every registered address can be sent a reset code.
pub fn validate_email(email: &str) -> Result<(), ValidationError> {
    match email.parse::<lettre::Address>() {
        Ok(_) => Ok(()),
        Err(_) => Err(ValidationError::new("email")),
    }
}
