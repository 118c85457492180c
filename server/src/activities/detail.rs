use actix_web::get;
use actix_web::web::{Data, Json, Path};
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::{PgExecutor, types};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ActivityStatus, ActivityType, Difficulty, require_visible_activity};
use crate::auth::AuthenticatedUser;
use crate::companies::CompanySummary;
use crate::error::ApiError;
use crate::state::AppState;
use crate::uploads::{Photo, StoredPhoto, UploadUrls};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Activity {
    pub id: Uuid,
    pub company_id: Uuid,
    pub title: String,
    pub r#type: ActivityType,
    pub description: String,
    pub difficulty: Difficulty,
    pub price_per_person: Decimal,
    /// ISO 4217. It is the company's currency at the time the activity was created.
    pub currency: String,
    pub lat: f64,
    pub lng: f64,
    pub place_name: String,
    #[schema(required)]
    pub meeting_instructions: Option<String>,
    /// The IANA time zone of the meeting point.
    pub time_zone: String,
    /// The cover first.
    pub photos: Vec<Photo>,
    pub photo_urls: Vec<String>,
    #[schema(required)]
    pub cover_photo: Option<Photo>,
    pub status: ActivityStatus,
    /// The operator has hidden it or its company. Only its owner receives it.
    pub is_hidden: bool,
    pub rating_avg: f64,
    pub rating_count: i32,
    /// The first proposal that the activity made.
    #[schema(required)]
    pub proposal_id: Option<Uuid>,
    /// The demand cell that the activity was created to answer. Only its owner receives it.
    #[schema(required)]
    pub demand_key: Option<String>,
    pub company: CompanySummary,
}

/// Get an activity. One that is not published is visible to its owner and to those who booked it.
#[utoipa::path(tag = "activities", responses((status = OK, body = Activity)))]
#[get("/activities/{id}")]
pub async fn get_activity(
    user: AuthenticatedUser,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> Result<Json<Activity>, ApiError> {
    require_visible_activity(&state.pool, user, *id).await?;
    let mut activity = fetch_activity(&state.pool, &state.upload_urls, *id).await?;
    if user.company_id != Some(activity.company_id) {
        activity.demand_key = None;
    }
    Ok(Json(activity))
}

/// Reads an activity without checking who may see it.
pub async fn fetch_activity(
    executor: impl PgExecutor<'_>,
    upload_urls: &UploadUrls,
    activity_id: Uuid,
) -> sqlx::Result<Activity> {
    let row = sqlx::query!(
        r#"SELECT a.id, a.company_id, a.title, a.type AS "type: ActivityType", a.description,
                  a.difficulty AS "difficulty: Difficulty", a.price_per_person, a.currency,
                  a.lat, a.lng, a.place_name, a.meeting_instructions, a.time_zone,
                  a.photos AS "photos: types::Json<Vec<StoredPhoto>>",
                  a.status AS "status: ActivityStatus", a.rating_avg, a.rating_count, a.demand_key,
                  a.is_hidden OR c.is_hidden AS "is_hidden!",
                  (SELECT id FROM proposals WHERE activity_id = a.id
                   ORDER BY created_at, id LIMIT 1) AS proposal_id,
                  c.name AS company_name, c.logo_upload_id, c.follower_count,
                  c.rating_avg AS company_rating_avg, c.rating_count AS company_rating_count
           FROM activities AS a
           JOIN companies AS c ON c.id = a.company_id
           WHERE a.id = $1"#,
        activity_id,
    )
    .fetch_one(executor)
    .await?;

    let build_photo = |photo| upload_urls.build_photo(photo);
    let photos: Vec<Photo> = row.photos.iter().map(build_photo).collect();
    Ok(Activity {
        id: row.id,
        company_id: row.company_id,
        title: row.title,
        r#type: row.r#type,
        description: row.description,
        difficulty: row.difficulty,
        price_per_person: row.price_per_person,
        currency: row.currency,
        lat: row.lat,
        lng: row.lng,
        place_name: row.place_name,
        meeting_instructions: row.meeting_instructions,
        time_zone: row.time_zone,
        photo_urls: photos.iter().map(|photo| photo.url.clone()).collect(),
        cover_photo: row.photos.first().map(build_photo),
        photos,
        status: row.status,
        is_hidden: row.is_hidden,
        rating_avg: row.rating_avg,
        rating_count: row.rating_count,
        proposal_id: row.proposal_id,
        demand_key: row.demand_key,
        company: CompanySummary {
            id: row.company_id,
            name: row.company_name,
            logo_url: row
                .logo_upload_id
                .map(|id| upload_urls.build_thumbnail_url(id)),
            rating_avg: row.company_rating_avg,
            rating_count: row.company_rating_count,
            follower_count: row.follower_count,
        },
    })
}
