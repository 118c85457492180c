use actix_web::patch;
use actix_web::web::{Data, Json, Path};
use rust_decimal::Decimal;
use serde::Deserialize;
use sqlx::{PgConnection, types};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::detail::{Activity, fetch_activity};
use super::relocation::relocate_sessions;
use super::status::change_status;
use super::{ActivityStatus, ActivityType, Difficulty, lock_activity};
use crate::accounts::lock_user;
use crate::auth::Organizer;
use crate::error::ApiError;
use crate::extract::{ValidJson, deserialize_nullable};
use crate::geo::Point;
use crate::geocode::find_time_zone;
use crate::matching::{ListingEvent, run_matching};
use crate::money::normalize_price;
use crate::state::AppState;
use crate::uploads::resolve_owned_uploads;

/// An absent field keeps its value.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateActivityRequest {
    #[validate(length(min = 3, max = 80))]
    #[schema(min_length = 3, max_length = 80)]
    title: Option<String>,
    r#type: Option<ActivityType>,
    #[validate(length(max = 2000))]
    #[schema(max_length = 2000)]
    description: Option<String>,
    difficulty: Option<Difficulty>,
    /// 0 to 100000000, with no more decimal places than the activity's currency has.
    price_per_person: Option<Decimal>,
    #[validate(range(min = -90.0, max = 90.0))]
    #[schema(minimum = -90, maximum = 90)]
    lat: Option<f64>,
    #[validate(range(min = -180.0, max = 180.0))]
    #[schema(minimum = -180, maximum = 180)]
    lng: Option<f64>,
    #[validate(length(min = 1, max = 120))]
    #[schema(min_length = 1, max_length = 120)]
    place_name: Option<String>,
    /// `null` or an empty string removes them.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(length(max = 500))]
    #[schema(max_length = 500)]
    meeting_instructions: Option<Option<String>>,
    /// Replaces all photos. URLs of the caller's own uploads, the cover first.
    #[validate(length(max = 6))]
    #[schema(max_items = 6)]
    photo_urls: Option<Vec<String>>,
    /// `published` or `archived`. An activity cannot return to `draft`.
    status: Option<ActivityStatus>,
}

/// Edit, publish or archive an activity.
///
/// A new meeting point is announced to everyone who has booked an upcoming session.
#[utoipa::path(
    tag = "activities",
    request_body = UpdateActivityRequest,
    responses((status = OK, body = Activity))
)]
#[patch("/activities/{id}")]
pub async fn update_activity(
    organizer: Organizer,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidJson(request): ValidJson<UpdateActivityRequest>,
) -> Result<Json<Activity>, ApiError> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, organizer.user_id).await?;
    let locked = lock_activity(&mut transaction, organizer.company_id, *id).await?;
    let previous = fetch_activity(&mut *transaction, &state.upload_urls, *id).await?;
    update_fields(&mut transaction, organizer, &previous, &request).await?;
    let updated = fetch_activity(&mut *transaction, &state.upload_urls, *id).await?;
    relocate_sessions(&mut transaction, &previous, &updated).await?;
    if let Some(status) = request.status {
        change_status(&mut transaction, &locked, status).await?;
    }
    let has_new_audience =
        (updated.r#type, updated.lat, updated.lng) != (previous.r#type, previous.lat, previous.lng);
    // Publishing in this request has already run matching on the new values.
    if has_new_audience && previous.status == ActivityStatus::Published {
        run_matching(&mut transaction, *id, ListingEvent::Changed).await?;
    }
    let activity = fetch_activity(&mut *transaction, &state.upload_urls, *id).await?;
    transaction.commit().await?;

    Ok(Json(activity))
}

async fn update_fields(
    connection: &mut PgConnection,
    organizer: Organizer,
    previous: &Activity,
    request: &UpdateActivityRequest,
) -> Result<(), ApiError> {
    let price_per_person = request
        .price_per_person
        .map(|price| normalize_price(price, &previous.currency))
        .transpose()?;
    let photos = match &request.photo_urls {
        Some(urls) => {
            Some(resolve_owned_uploads(connection, organizer.user_id, "photoUrls", urls).await?)
        }
        None => None,
    };
    let point = Point {
        lat: request.lat.unwrap_or(previous.lat),
        lng: request.lng.unwrap_or(previous.lng),
    };
    let meeting_instructions = request
        .meeting_instructions
        .as_ref()
        .unwrap_or(&previous.meeting_instructions);
    sqlx::query!(
        "UPDATE activities
         SET title = coalesce($2, title),
             type = coalesce($3, type),
             description = coalesce($4, description),
             difficulty = coalesce($5, difficulty),
             price_per_person = coalesce($6, price_per_person),
             place_name = coalesce($7, place_name),
             photos = coalesce($8, photos),
             meeting_instructions = nullif($9, ''),
             lat = $10, lng = $11, time_zone = $12
         WHERE id = $1",
        previous.id,
        request.title,
        request.r#type as Option<ActivityType>,
        request.description,
        request.difficulty as Option<Difficulty>,
        price_per_person,
        request.place_name,
        photos.map(types::Json) as _,
        meeting_instructions.as_deref(),
        point.lat,
        point.lng,
        find_time_zone(point),
    )
    .execute(connection)
    .await?;
    Ok(())
}
