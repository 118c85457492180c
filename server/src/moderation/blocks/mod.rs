mod queries;

use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::accounts::lock_user;
use crate::auth::AuthenticatedUser;
use crate::companies::{fetch_company, lock_company};
use crate::error::ApiError;
use crate::extract::{ValidJson, ValidQuery};
use crate::follows::remove_follower;
use crate::pagination::{Page, PageQuery, decode_cursor};
use crate::state::AppState;
use crate::waitlist::leave_company_waitlists;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum BlockTargetType {
    Company,
    Review,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateBlockRequest {
    /// `review` blocks the author of that review.
    target_type: BlockTargetType,
    target_id: Uuid,
}

/// It carries no user id, so a block reveals no more about an author than their name on a review.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Block {
    id: Uuid,
    /// Null for the block of an author.
    #[schema(required)]
    company_id: Option<Uuid>,
    /// The name of the company, or the display name of the author.
    name: String,
    created_at: DateTime<Utc>,
}

/// Block a company or the author of a review. Repeating the request returns the same block.
#[utoipa::path(
    tag = "moderation",
    request_body = CreateBlockRequest,
    responses((status = CREATED, body = Block)),
)]
#[post("/blocks")]
pub async fn create_block(
    AuthenticatedUser { user_id, .. }: AuthenticatedUser,
    state: Data<AppState>,
    ValidJson(request): ValidJson<CreateBlockRequest>,
) -> Result<HttpResponse, ApiError> {
    let target_id = request.target_id;
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let block = match request.target_type {
        BlockTargetType::Company => block_company(&mut transaction, user_id, target_id).await?,
        BlockTargetType::Review => block_author(&mut transaction, user_id, target_id).await?,
    };
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(block))
}

/// Remove one of the caller's blocks. A follow that the block ended is not restored.
#[utoipa::path(tag = "moderation", responses((status = NO_CONTENT)))]
#[delete("/blocks/{id}")]
pub async fn delete_block(
    caller: AuthenticatedUser,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> Result<HttpResponse, ApiError> {
    queries::remove_block(&state.pool, caller.user_id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// List the caller's blocks, newest first.
#[utoipa::path(
    tag = "moderation",
    params(PageQuery),
    responses((status = OK, body = Page<Block>)),
)]
#[get("/blocks")]
pub async fn list_blocks(
    caller: AuthenticatedUser,
    state: Data<AppState>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> Result<Json<Page<Block>>, ApiError> {
    let cursor = decode_cursor(query.cursor.as_deref())?;
    let blocks = queries::fetch_blocks(&state.pool, caller.user_id, cursor).await?;
    let page = Page::from_rows(blocks, |block| (block.created_at, block.id));
    Ok(Json(page))
}

async fn block_company(
    connection: &mut PgConnection,
    user_id: Uuid,
    company_id: Uuid,
) -> Result<Block, ApiError> {
    lock_company(connection, company_id).await?;
    let company = fetch_company(&mut *connection, company_id, user_id).await?;
    require_other_user(user_id, company.owner_id)?;
    remove_follower(connection, &[company_id], user_id).await?;
    leave_company_waitlists(connection, user_id, company_id).await?;
    queries::delete_company_notifications(connection, user_id, company_id).await?;
    Ok(queries::insert_block(connection, user_id, Some(company_id), None).await?)
}

async fn block_author(
    connection: &mut PgConnection,
    user_id: Uuid,
    review_id: Uuid,
) -> Result<Block, ApiError> {
    let author_id = queries::lock_review_author(connection, review_id).await?;
    require_other_user(user_id, author_id)?;
    Ok(queries::insert_block(connection, user_id, None, Some(author_id)).await?)
}

fn require_other_user(user_id: Uuid, blocked_user_id: Uuid) -> Result<(), ApiError> {
    if user_id == blocked_user_id {
        return Err(ApiError::conflict(
            "own_content",
            "You can't block yourself.",
        ));
    }
    Ok(())
}
