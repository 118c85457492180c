use chrono::{TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

const ALGORITHM: Algorithm = Algorithm::HS256;
const TOKEN_LIFETIME: TimeDelta = TimeDelta::days(30);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "user_role", rename_all = "lowercase")]
pub enum Role {
    Adventurer,
    Organizer,
}

#[derive(Clone, Copy, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Claims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    pub role: Role,
    pub company_id: Option<Uuid>,
    /// The token is valid only while this equals `users.token_version`.
    pub token_version: i32,
    #[serde(rename = "exp")]
    pub expires_at: i64,
}

impl Claims {
    pub fn new(user_id: Uuid, role: Role, company_id: Option<Uuid>, token_version: i32) -> Self {
        let expires_at = (Utc::now() + TOKEN_LIFETIME).timestamp();
        Self {
            user_id,
            role,
            company_id,
            token_version,
            expires_at,
        }
    }
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(ALGORITHM);
        validation.leeway = 0;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn sign_token(&self, claims: &Claims) -> anyhow::Result<String> {
        Ok(jsonwebtoken::encode(
            &Header::new(ALGORITHM),
            claims,
            &self.encoding_key,
        )?)
    }

    /// Returns `None` for a malformed, tampered or expired `token`.
    pub fn verify_token(&self, token: &str) -> Option<Claims> {
        let decoded = jsonwebtoken::decode(token, &self.decoding_key, &self.validation).ok()?;
        Some(decoded.claims)
    }
}
