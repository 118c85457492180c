//! The one public reply that a company can give to each of its reviews.

use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, put};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::model::{Review, ReviewRow};
use super::queries::fetch_review;
use crate::accounts::lock_user;
use crate::auth::Organizer;
use crate::companies::fetch_company;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::notifications::{NewNotification, NotificationKind, insert_notifications};
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
pub struct SaveReplyRequest {
    #[validate(length(min = 1, max = 1000))]
    #[schema(min_length = 1, max_length = 1000)]
    text: String,
}

/// Write or replace the reply to a review of the caller's company.
///
/// The author is notified of the first reply only.
#[utoipa::path(
    tag = "reviews",
    request_body = SaveReplyRequest,
    responses((status = OK, body = Review)),
)]
#[put("/reviews/{id}/reply")]
pub async fn save_reply(
    organizer: Organizer,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidJson(request): ValidJson<SaveReplyRequest>,
) -> Result<Json<Review>, ApiError> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, organizer.user_id).await?;
    let company = fetch_company(&mut *transaction, organizer.company_id, organizer.user_id).await?;
    if company.is_hidden {
        return Err(ApiError::conflict(
            "content_hidden",
            "Wildweek has hidden your company, so you can't reply to reviews.",
        ));
    }
    let is_first_reply = update_reply(&mut transaction, company.id, *id, &request.text).await?;
    let review = fetch_review(&mut transaction, *id).await?;
    if is_first_reply {
        notify_author(&mut transaction, &review).await?;
    }
    transaction.commit().await?;
    Ok(Json(Review::from_row(review, &state.upload_urls)))
}

/// Remove the reply to a review of the caller's company. It also succeeds if there is none.
#[utoipa::path(tag = "reviews", responses((status = NO_CONTENT)))]
#[delete("/reviews/{id}/reply")]
pub async fn delete_reply(
    organizer: Organizer,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> Result<HttpResponse, ApiError> {
    sqlx::query!(
        "UPDATE reviews SET reply = NULL WHERE id = $1 AND company_id = $2 RETURNING id",
        *id,
        organizer.company_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(HttpResponse::NoContent().finish())
}

pub async fn delete_company_replies(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reviews SET reply = NULL WHERE id IN (
             SELECT id FROM reviews WHERE company_id = $1 AND reply IS NOT NULL
             ORDER BY id FOR NO KEY UPDATE)",
        company_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns whether the review has never had a reply before.
async fn update_reply(
    connection: &mut PgConnection,
    company_id: Uuid,
    review_id: Uuid,
    text: &str,
) -> Result<bool, ApiError> {
    // now() is constant within a transaction, so it equals only a value that this one has set.
    sqlx::query_scalar!(
        r#"UPDATE reviews SET reply = $3, first_replied_at = coalesce(first_replied_at, now())
           WHERE id = $1 AND company_id = $2 AND NOT is_hidden
           RETURNING first_replied_at = now() AS "is_first_reply!""#,
        review_id,
        company_id,
        text,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)
}

/// Skips an author who has deleted their account or blocked the company.
async fn notify_author(connection: &mut PgConnection, review: &ReviewRow) -> Result<(), ApiError> {
    let Some(user_id) = review.user_id else {
        return Ok(());
    };
    let company = fetch_company(&mut *connection, review.company_id, user_id).await?;
    if company.block_id.is_some() {
        return Ok(());
    }
    let notification = NewNotification {
        user_id,
        kind: NotificationKind::ReviewReply,
        target_id: review.id,
        title: "A reply to your review".to_owned(),
        body: format!("{} replied to your review.", company.name),
    };
    Ok(insert_notifications(connection, &[notification]).await?)
}
