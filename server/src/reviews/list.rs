use actix_web::get;
use actix_web::web::{Data, Json, Path};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::Review;
use super::queries::{ReviewScope, fetch_review, fetch_review_page};
use super::ratings::{RatingSummary, fetch_activity_summary, fetch_company_summary};
use crate::activities::require_visible_activity;
use crate::auth::{Adventurer, AuthenticatedUser};
use crate::companies::fetch_company;
use crate::error::ApiError;
use crate::extract::ValidQuery;
use crate::pagination::{Page, PageQuery, decode_cursor};
use crate::state::AppState;
use crate::uploads::UploadUrls;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewPage {
    #[serde(flatten)]
    page: Page<Review>,
    /// Covers every review that is not hidden, including those of authors whom the caller blocks.
    summary: RatingSummary,
}

/// Get a review that the caller wrote, or one of the caller's company that is not hidden.
#[utoipa::path(tag = "reviews", responses((status = OK, body = Review)))]
#[get("/reviews/{id}")]
pub async fn get_review(
    caller: AuthenticatedUser,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> Result<Json<Review>, ApiError> {
    let mut connection = state.pool.acquire().await?;
    let review = fetch_review(&mut connection, *id).await?;
    let is_author = review.user_id == Some(caller.user_id);
    let can_reply = caller.company_id == Some(review.company_id) && !review.is_hidden;
    if !is_author && !can_reply {
        return Err(ApiError::NotFound);
    }
    Ok(Json(Review::from_row(review, &state.upload_urls)))
}

/// List the caller's reviews, newest first.
#[utoipa::path(tag = "reviews", params(PageQuery), responses((status = OK, body = Page<Review>)))]
#[get("/me/reviews")]
pub async fn list_own_reviews(
    adventurer: Adventurer,
    state: Data<AppState>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> Result<Json<Page<Review>>, ApiError> {
    let mut connection = state.pool.acquire().await?;
    let scope = ReviewScope::Author(adventurer.user_id);
    let page = load_page(
        &mut connection,
        &state.upload_urls,
        adventurer.user_id,
        scope,
        &query,
    )
    .await?;
    Ok(Json(page))
}

/// List an activity's reviews, newest first.
#[utoipa::path(tag = "reviews", params(PageQuery), responses((status = OK, body = ReviewPage)))]
#[get("/activities/{id}/reviews")]
pub async fn list_activity_reviews(
    caller: AuthenticatedUser,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> Result<Json<ReviewPage>, ApiError> {
    let mut connection = state.pool.acquire().await?;
    require_visible_activity(&mut *connection, caller, *id).await?;
    let scope = ReviewScope::Activity(*id);
    let page = load_page(
        &mut connection,
        &state.upload_urls,
        caller.user_id,
        scope,
        &query,
    )
    .await?;
    let summary = fetch_activity_summary(&mut connection, *id).await?;
    Ok(Json(ReviewPage { page, summary }))
}

/// List a company's reviews across its activities, newest first.
#[utoipa::path(tag = "reviews", params(PageQuery), responses((status = OK, body = ReviewPage)))]
#[get("/companies/{id}/reviews")]
pub async fn list_company_reviews(
    caller: AuthenticatedUser,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> Result<Json<ReviewPage>, ApiError> {
    let mut connection = state.pool.acquire().await?;
    let company = fetch_company(&mut *connection, *id, caller.user_id).await?;
    let scope = ReviewScope::Company(company.id);
    let page = load_page(
        &mut connection,
        &state.upload_urls,
        caller.user_id,
        scope,
        &query,
    )
    .await?;
    let summary = fetch_company_summary(&mut connection, company.id).await?;
    Ok(Json(ReviewPage { page, summary }))
}

async fn load_page(
    connection: &mut PgConnection,
    urls: &UploadUrls,
    viewer_id: Uuid,
    scope: ReviewScope,
    query: &PageQuery,
) -> Result<Page<Review>, ApiError> {
    let cursor = decode_cursor(query.cursor.as_deref())?;
    let rows = fetch_review_page(connection, viewer_id, scope, cursor).await?;
    let page = Page::from_rows(rows, |row| (row.created_at, row.id));
    Ok(page.map(|row| Review::from_row(row, urls)))
}
