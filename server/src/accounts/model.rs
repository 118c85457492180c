use chrono::{DateTime, Utc};
use serde::{Deserialize, Deserializer, Serialize};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::{Claims, Role};
use crate::error::ApiError;
use crate::state::AppState;

pub struct UserRow {
    pub id: Uuid,
    pub role: Role,
    pub email: String,
    pub display_name: String,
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
    company_id: Option<Uuid>,
    push_enabled: bool,
    created_at: DateTime<Utc>,
}

impl User {
    pub fn from_row(row: UserRow) -> Self {
        Self {
            id: row.id,
            role: row.role,
            email: row.email,
            display_name: row.display_name,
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
            user: User::from_row(row),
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
