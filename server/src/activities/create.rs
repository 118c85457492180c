use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::detail::{Activity, fetch_activity};
use super::status::change_status;
use super::{ActivityStatus, ActivityType, Difficulty, LockedActivity};
use crate::accounts::lock_user;
use crate::auth::Organizer;
use crate::companies::lock_company;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::geo::Point;
use crate::geocode::find_time_zone;
use crate::idempotency::{IdempotencyKey, IdempotentRequest};
use crate::money::normalize_price;
use crate::sessions::{SessionSchedule, insert_sessions};
use crate::state::AppState;
use crate::uploads::resolve_owned_uploads;

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateActivityRequest {
    #[validate(length(min = 3, max = 80))]
    #[schema(min_length = 3, max_length = 80)]
    title: String,
    r#type: ActivityType,
    #[serde(default)]
    #[validate(length(max = 2000))]
    #[schema(max_length = 2000)]
    description: String,
    difficulty: Difficulty,
    /// 0 to 100000000, with no more decimal places than the company's currency has.
    price_per_person: Decimal,
    #[validate(range(min = -90.0, max = 90.0))]
    #[schema(minimum = -90, maximum = 90)]
    lat: f64,
    #[validate(range(min = -180.0, max = 180.0))]
    #[schema(minimum = -180, maximum = 180)]
    lng: f64,
    #[validate(length(min = 1, max = 120))]
    #[schema(min_length = 1, max_length = 120)]
    place_name: String,
    #[validate(length(max = 500))]
    #[schema(max_length = 500)]
    meeting_instructions: Option<String>,
    /// URLs of the caller's own uploads, the cover first.
    #[serde(default)]
    #[validate(length(max = 6))]
    #[schema(max_items = 6)]
    photo_urls: Vec<String>,
    #[serde(default)]
    status: InitialStatus,
    #[validate(nested)]
    first_session: Option<SessionSchedule>,
    /// The demand cell that the activity answers.
    #[validate(length(max = 64))]
    #[schema(max_length = 64)]
    demand_key: Option<String>,
}

#[derive(Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum InitialStatus {
    #[default]
    Draft,
    Published,
}

/// Create an activity and, if given, its first session. Both are saved or neither is.
#[utoipa::path(
    tag = "activities",
    params(IdempotencyKey),
    request_body = CreateActivityRequest,
    responses((status = CREATED, body = Activity))
)]
#[post("/activities")]
pub async fn create_activity(
    organizer: Organizer,
    state: Data<AppState>,
    key: IdempotencyKey,
    ValidJson(request): ValidJson<CreateActivityRequest>,
) -> Result<HttpResponse, ApiError> {
    let attempt = IdempotentRequest::new(organizer.user_id, key, &request)?;

    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, organizer.user_id).await?;
    let activity_id = match attempt.find_record_id(&mut transaction).await? {
        Some(activity_id) => activity_id,
        None => {
            let activity_id = save_activity(&mut transaction, organizer, &request).await?;
            attempt
                .save_record_id(&mut transaction, activity_id)
                .await?;
            activity_id
        }
    };
    let activity = fetch_activity(&mut *transaction, &state.upload_urls, activity_id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(activity))
}

async fn save_activity(
    connection: &mut PgConnection,
    organizer: Organizer,
    request: &CreateActivityRequest,
) -> Result<Uuid, ApiError> {
    let currency = lock_company_currency(connection, organizer.company_id).await?;
    let draft = insert_draft(connection, organizer, &currency, request).await?;
    if let Some(schedule) = &request.first_session {
        let start_field = "firstSession.localStart";
        let demand_key = request.demand_key.as_deref();
        insert_sessions(connection, &draft, start_field, schedule, None, demand_key).await?;
    }
    if request.status == InitialStatus::Published {
        change_status(connection, &draft, ActivityStatus::Published).await?;
    }
    Ok(draft.id)
}

async fn lock_company_currency(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> Result<String, ApiError> {
    let company = lock_company(connection, company_id).await?;
    company.currency.ok_or_else(|| {
        ApiError::conflict(
            "company_not_set_up",
            "Set up your company and choose its currency before you post an activity.",
        )
    })
}

async fn insert_draft(
    connection: &mut PgConnection,
    organizer: Organizer,
    currency: &str,
    request: &CreateActivityRequest,
) -> Result<LockedActivity, ApiError> {
    let CreateActivityRequest { lat, lng, .. } = *request;
    let price_per_person = normalize_price(request.price_per_person, currency)?;
    let photos = resolve_owned_uploads(
        connection,
        organizer.user_id,
        "photoUrls",
        &request.photo_urls,
    )
    .await?;
    let draft = sqlx::query_as!(
        LockedActivity,
        r#"INSERT INTO activities (
               company_id, title, type, description, difficulty, price_per_person, currency, lat,
               lng, place_name, meeting_instructions, time_zone, photos, demand_key, status)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, nullif($11, ''), $12, $13, $14, 'draft')
           RETURNING id, company_id, title, time_zone, status AS "status: _""#,
        organizer.company_id,
        request.title,
        request.r#type as ActivityType,
        request.description,
        request.difficulty as Difficulty,
        price_per_person,
        currency,
        lat,
        lng,
        request.place_name,
        request.meeting_instructions,
        find_time_zone(Point { lat, lng }),
        Json(photos) as _,
        request.demand_key,
    )
    .fetch_one(connection)
    .await?;
    Ok(draft)
}
