//! Account deletion. A module that stores anything about a user adds its step here.

use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, get};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::credentials::confirm_password;
use super::queries::lock_user;
use crate::auth::AuthenticatedUser;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::rate_limit::ClientAddress;
use crate::state::AppState;
use crate::{
    activities, announcements, availability, bookings, companies, follows, idempotency, moderation,
    notifications, reviews, sessions, uploads, waitlist,
};

pub const DELETED_USER_NAME: &str = "Former member";

#[derive(Deserialize, Validate, ToSchema)]
struct DeleteAccountRequest {
    #[schema(format = Password)]
    password: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeletionPreview {
    /// The future sessions of the caller's company.
    session_count: i64,
    /// The future bookings of the caller, or of the caller's company.
    booking_count: i64,
}

/// Count what deleting the caller's account would cancel.
#[utoipa::path(tag = "accounts", responses((status = OK, body = DeletionPreview)))]
#[get("/me/deletion-preview")]
pub async fn get_deletion_preview(
    caller: AuthenticatedUser,
    state: Data<AppState>,
) -> Result<Json<DeletionPreview>, ApiError> {
    Ok(Json(count_cancellations(&state.pool, caller).await?))
}

/// Delete the caller's account.
///
/// Future bookings are cancelled and reviews are anonymized. For an Organizer, activities are
/// archived and future sessions are cancelled, with notice to those who booked.
#[utoipa::path(tag = "accounts", request_body = DeleteAccountRequest, responses((status = NO_CONTENT)))]
#[delete("/me")]
pub async fn delete_account(
    caller: AuthenticatedUser,
    address: ClientAddress,
    state: Data<AppState>,
    ValidJson(request): ValidJson<DeleteAccountRequest>,
) -> Result<HttpResponse, ApiError> {
    let user_id = caller.user_id;
    confirm_password(&state, address, user_id, "password", &request.password).await?;

    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    match caller.company_id {
        Some(company_id) => close_company(&mut transaction, company_id).await?,
        None => remove_adventurer_records(&mut transaction, user_id).await?,
    }
    moderation::delete_user_moderation_records(&mut transaction, user_id, caller.company_id)
        .await?;
    uploads::expire_user_uploads(&mut transaction, user_id).await?;
    idempotency::delete_user_keys(&mut transaction, user_id).await?;
    // Erasing the email blocks inserts that refer to the user, so every shared lock precedes it.
    // It also waits for such inserts, so the next step sees their notifications.
    erase_user(&mut transaction, user_id).await?;
    notifications::delete_user_notifications(&mut transaction, user_id).await?;
    if let Some(company_id) = caller.company_id {
        announcements::delete_company_announcements(&mut transaction, company_id).await?;
    }
    transaction.commit().await?;

    Ok(HttpResponse::NoContent().finish())
}

/// The steps are in lock order: company, activities, sessions, bookings, reviews.
async fn close_company(connection: &mut PgConnection, company_id: Uuid) -> Result<(), ApiError> {
    companies::lock_company(connection, company_id).await?;
    activities::archive_company_activities(connection, company_id).await?;
    sessions::cancel_company_sessions(connection, company_id).await?;
    reviews::delete_company_replies(connection, company_id).await?;
    Ok(companies::erase_company(connection, company_id).await?)
}

/// The steps are in lock order: companies, sessions, bookings, windows.
async fn remove_adventurer_records(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    follows::delete_user_follows(connection, user_id).await?;
    bookings::cancel_user_bookings(connection, user_id).await?;
    bookings::erase_user_contacts(connection, user_id).await?;
    waitlist::delete_user_waitlist_entries(connection, user_id).await?;
    availability::delete_user_availability(connection, user_id).await?;
    reviews::anonymize_user_reviews(connection, user_id).await
}

/// The row stays without personal data, so that past rosters stay whole.
async fn erase_user(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted_code AS (DELETE FROM password_reset_codes WHERE user_id = $1)
         UPDATE users
         SET email = NULL, password_hash = NULL, display_name = $2, avatar_upload_id = NULL,
             push_enabled = false, token_version = token_version + 1, deleted_at = now()
         WHERE id = $1",
        user_id,
        DELETED_USER_NAME,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn count_cancellations(
    pool: &PgPool,
    caller: AuthenticatedUser,
) -> sqlx::Result<DeletionPreview> {
    sqlx::query_as!(
        DeletionPreview,
        r#"WITH company_sessions AS (
               SELECT id FROM sessions
               WHERE company_id = $2 AND starts_at > now() AND status = 'scheduled'
           ),
           future_bookings AS (
               SELECT bookings.id FROM bookings JOIN sessions ON sessions.id = session_id
               WHERE user_id = $1 AND starts_at > now() AND bookings.status = 'confirmed'
               UNION ALL
               SELECT id FROM bookings
               WHERE session_id IN (SELECT id FROM company_sessions) AND status = 'confirmed'
           )
           SELECT (SELECT count(*) FROM company_sessions) AS "session_count!",
                  (SELECT count(*) FROM future_bookings) AS "booking_count!""#,
        caller.user_id,
        caller.company_id,
    )
    .fetch_one(pool)
    .await
}
