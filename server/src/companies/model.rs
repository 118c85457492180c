use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::extract::deserialize_nullable;
use crate::money::validate_currency;
use crate::uploads::UploadUrls;

pub struct CompanyRow {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub name: String,
    pub about: String,
    pub logo_upload_id: Option<Uuid>,
    pub cover_upload_id: Option<Uuid>,
    pub cover_blurhash: Option<String>,
    pub contact_email: Option<String>,
    pub currency: Option<String>,
    pub rating_avg: f64,
    pub rating_count: i32,
    pub follower_count: i32,
    pub is_followed: bool,
    pub block_id: Option<Uuid>,
    pub is_hidden: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Company {
    id: Uuid,
    owner_id: Uuid,
    name: String,
    about: String,
    logo_url: Option<String>,
    cover_url: Option<String>,
    cover_blurhash: Option<String>,
    contact_email: Option<String>,
    /// The ISO 4217 code that new activities take. Null until the company has been set up.
    currency: Option<String>,
    /// The mean of the stars, or 0 while `ratingCount` is 0.
    rating_avg: f64,
    rating_count: i32,
    follower_count: i32,
    /// Whether the caller follows the company.
    is_followed: bool,
    /// The caller's block of the company.
    block_id: Option<Uuid>,
    /// The operator has hidden it. Only its owner receives it.
    is_hidden: bool,
}

impl Company {
    pub fn from_row(row: CompanyRow, urls: &UploadUrls) -> Self {
        Self {
            id: row.id,
            owner_id: row.owner_id,
            name: row.name,
            about: row.about,
            logo_url: row.logo_upload_id.map(|id| urls.build_thumbnail_url(id)),
            cover_url: row.cover_upload_id.map(|id| urls.build_full_size_url(id)),
            cover_blurhash: row.cover_blurhash,
            contact_email: row.contact_email,
            currency: row.currency,
            rating_avg: row.rating_avg,
            rating_count: row.rating_count,
            follower_count: row.follower_count,
            is_followed: row.is_followed,
            block_id: row.block_id,
            is_hidden: row.is_hidden,
        }
    }
}

/// What a row that links to a company shows.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CompanySummary {
    pub id: Uuid,
    pub name: String,
    pub logo_url: Option<String>,
    pub rating_avg: f64,
    pub rating_count: i32,
    pub follower_count: i32,
}

/// An absent field is left unchanged. `null` removes the contact email, the logo or the cover.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateCompanyRequest {
    #[validate(length(min = 1, max = 80))]
    #[schema(min_length = 1, max_length = 80)]
    pub name: Option<String>,
    #[validate(length(max = 2000))]
    #[schema(max_length = 2000)]
    pub about: Option<String>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(email, length(max = 254))]
    #[schema(format = Email, max_length = 254)]
    pub contact_email: Option<Option<String>>,
    /// A code from `GET /currencies`. Existing activities keep their currency.
    #[validate(custom(function = validate_currency))]
    #[schema(min_length = 3, max_length = 3)]
    pub currency: Option<String>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub logo_url: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub cover_url: Option<Option<String>>,
}

#[derive(Serialize, ToSchema)]
pub struct Currency {
    pub code: &'static str,
    /// The English name.
    pub name: String,
}
