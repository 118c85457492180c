use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, get, post};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::queries::{add_follower, fetch_followed_companies, remove_follower};
use crate::accounts::lock_user;
use crate::auth::Adventurer;
use crate::companies::{CompanySummary, fetch_company, lock_company};
use crate::error::ApiError;
use crate::extract::{ValidJson, ValidQuery};
use crate::pagination::{Page, PageQuery, decode_cursor};
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct FollowRequest {
    company_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Follow {
    user_id: Uuid,
    company_id: Uuid,
    created_at: DateTime<Utc>,
}

/// Follow a company. Repeating the request returns the same follow.
#[utoipa::path(
    tag = "follows",
    request_body = FollowRequest,
    responses((status = CREATED, body = Follow)),
)]
#[post("/follows")]
pub async fn create_follow(
    Adventurer { user_id }: Adventurer,
    state: Data<AppState>,
    ValidJson(FollowRequest { company_id }): ValidJson<FollowRequest>,
) -> Result<HttpResponse, ApiError> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    lock_company(&mut transaction, company_id).await?;
    let company = fetch_company(&mut *transaction, company_id, user_id).await?;
    if company.block_id.is_some() {
        return Err(ApiError::conflict(
            "company_blocked",
            "You've blocked this company. Unblock it to follow it.",
        ));
    }
    let created_at = add_follower(&mut transaction, company_id, user_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(Follow {
        user_id,
        company_id,
        created_at,
    }))
}

/// Stop following a company. It also succeeds if the caller does not follow it.
#[utoipa::path(tag = "follows", params(FollowRequest), responses((status = NO_CONTENT)))]
#[delete("/follows")]
pub async fn delete_follow(
    Adventurer { user_id }: Adventurer,
    state: Data<AppState>,
    ValidQuery(FollowRequest { company_id }): ValidQuery<FollowRequest>,
) -> Result<HttpResponse, ApiError> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    lock_company(&mut transaction, company_id).await?;
    remove_follower(&mut transaction, &[company_id], user_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// List the companies that the caller follows, most recently followed first.
#[utoipa::path(
    tag = "follows",
    params(PageQuery),
    responses((status = OK, body = Page<CompanySummary>)),
)]
#[get("/follows")]
pub async fn list_follows(
    adventurer: Adventurer,
    state: Data<AppState>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> Result<Json<Page<CompanySummary>>, ApiError> {
    let cursor = decode_cursor(query.cursor.as_deref())?;
    let rows = fetch_followed_companies(&state.pool, adventurer.user_id, cursor).await?;
    let page = Page::from_rows(rows, |row| (row.followed_at, row.id));
    Ok(Json(page.map(|row| {
        CompanySummary {
            id: row.id,
            name: row.name,
            logo_url: row
                .logo_upload_id
                .map(|id| state.upload_urls.build_thumbnail_url(id)),
            rating_avg: row.rating_avg,
            rating_count: row.rating_count,
            follower_count: row.follower_count,
        }
    })))
}
