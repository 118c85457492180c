use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, patch, post};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::model::{Review, ReviewSubject};
use super::queries::fetch_review;
use super::ratings::recompute_ratings;
use crate::accounts::lock_user;
use crate::auth::Adventurer;
use crate::companies::lock_company;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateReviewRequest {
    booking_id: Uuid,
    #[validate(range(min = 1, max = 5))]
    #[schema(minimum = 1, maximum = 5)]
    stars: i32,
    #[serde(default)]
    #[validate(length(max = 1000))]
    #[schema(max_length = 1000)]
    text: String,
}

/// An absent field is left unchanged.
#[derive(Deserialize, Validate, ToSchema)]
pub struct UpdateReviewRequest {
    #[validate(range(min = 1, max = 5))]
    #[schema(minimum = 1, maximum = 5)]
    stars: Option<i32>,
    #[validate(length(max = 1000))]
    #[schema(max_length = 1000)]
    text: Option<String>,
}

/// Review one of the caller's completed bookings.
#[utoipa::path(
    tag = "reviews",
    request_body = CreateReviewRequest,
    responses((status = CREATED, body = Review)),
)]
#[post("/reviews")]
pub async fn create_review(
    Adventurer { user_id }: Adventurer,
    state: Data<AppState>,
    ValidJson(request): ValidJson<CreateReviewRequest>,
) -> Result<HttpResponse, ApiError> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let subject = fetch_booking_subject(&mut transaction, user_id, request.booking_id).await?;
    lock_company(&mut transaction, subject.company_id).await?;
    let id = insert_review(&mut transaction, user_id, subject, &request).await?;
    recompute_ratings(&mut transaction, subject).await?;
    let review = fetch_review(&mut transaction, id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(Review::from_row(review, &state.upload_urls)))
}

/// Edit one of the caller's reviews.
#[utoipa::path(
    tag = "reviews",
    request_body = UpdateReviewRequest,
    responses((status = OK, body = Review)),
)]
#[patch("/reviews/{id}")]
pub async fn update_review(
    Adventurer { user_id }: Adventurer,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidJson(request): ValidJson<UpdateReviewRequest>,
) -> Result<Json<Review>, ApiError> {
    let mut transaction = state.pool.begin().await?;
    let subject = lock_own_review(&mut transaction, user_id, *id).await?;
    save_review(&mut transaction, *id, &request).await?;
    recompute_ratings(&mut transaction, subject).await?;
    let review = fetch_review(&mut transaction, *id).await?;
    transaction.commit().await?;
    Ok(Json(Review::from_row(review, &state.upload_urls)))
}

/// Delete one of the caller's reviews. Its booking can then be reviewed again.
#[utoipa::path(tag = "reviews", responses((status = NO_CONTENT)))]
#[delete("/reviews/{id}")]
pub async fn delete_review(
    Adventurer { user_id }: Adventurer,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> Result<HttpResponse, ApiError> {
    let mut transaction = state.pool.begin().await?;
    let subject = lock_own_review(&mut transaction, user_id, *id).await?;
    remove_review(&mut transaction, *id).await?;
    recompute_ratings(&mut transaction, subject).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// A completed booking never changes again, so it is read without a lock.
async fn fetch_booking_subject(
    connection: &mut PgConnection,
    user_id: Uuid,
    booking_id: Uuid,
) -> Result<ReviewSubject, ApiError> {
    let booking = sqlx::query!(
        r#"SELECT sessions.company_id, activity_id, bookings.status = 'completed' AS "is_completed!"
           FROM bookings JOIN sessions ON sessions.id = session_id
           WHERE bookings.id = $1 AND user_id = $2"#,
        booking_id,
        user_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)?;
    if !booking.is_completed {
        return Err(ApiError::conflict(
            "booking_not_completed",
            "You can review a trip once you've been on it.",
        ));
    }
    Ok(ReviewSubject {
        company_id: booking.company_id,
        activity_id: booking.activity_id,
    })
}

/// Locks the author, which keeps the review from changing, and the company that it rates.
/// Fails for a hidden review, since deleting it would let the author post it again.
async fn lock_own_review(
    connection: &mut PgConnection,
    user_id: Uuid,
    review_id: Uuid,
) -> Result<ReviewSubject, ApiError> {
    lock_user(connection, user_id).await?;
    let subject = sqlx::query_as!(
        ReviewSubject,
        "SELECT company_id, activity_id FROM reviews WHERE id = $1 AND user_id = $2",
        review_id,
        user_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ApiError::NotFound)?;
    lock_company(connection, subject.company_id).await?;
    if fetch_review(connection, review_id).await?.is_hidden {
        return Err(ApiError::conflict(
            "content_hidden",
            "Wildweek has hidden this review, so it can't be changed.",
        ));
    }
    Ok(subject)
}

async fn insert_review(
    connection: &mut PgConnection,
    user_id: Uuid,
    subject: ReviewSubject,
    request: &CreateReviewRequest,
) -> Result<Uuid, ApiError> {
    sqlx::query_scalar!(
        "INSERT INTO reviews (booking_id, user_id, company_id, activity_id, stars, text)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (booking_id) DO NOTHING
         RETURNING id",
        request.booking_id,
        user_id,
        subject.company_id,
        subject.activity_id,
        request.stars,
        request.text,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::conflict("already_reviewed", "You've already reviewed this trip."))
}

async fn save_review(
    connection: &mut PgConnection,
    id: Uuid,
    request: &UpdateReviewRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reviews SET stars = coalesce($2, stars), text = coalesce($3, text) WHERE id = $1",
        id,
        request.stars,
        request.text,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn remove_review(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM reviews WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}
