use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::content::{ContentType, Target, find_content};
use crate::accounts::lock_user;
use crate::activities::require_visible_activity;
use crate::auth::AuthenticatedUser;
use crate::companies::fetch_company;
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::rate_limit::{AttemptCounter, RateLimit};
use crate::state::AppState;

const REPORT_LIMIT: RateLimit = RateLimit {
    name: "report",
    max_attempt_count: 10,
    window_seconds: 60 * 60,
};

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "report_reason", rename_all = "lowercase")]
enum ReportReason {
    Spam,
    Offensive,
    Misleading,
    Unsafe,
    Other,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateReportRequest {
    target_type: ContentType,
    target_id: Uuid,
    reason: ReportReason,
    #[serde(default)]
    #[validate(length(max = 500))]
    #[schema(max_length = 500)]
    details: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Report {
    id: Uuid,
    target_type: ContentType,
    target_id: Uuid,
    reason: ReportReason,
    details: String,
    created_at: DateTime<Utc>,
}

/// Report an activity, a company or a review to the operator.
///
/// While the caller's report of the target is open, repeating the request updates that report.
#[utoipa::path(
    tag = "moderation",
    request_body = CreateReportRequest,
    responses((status = CREATED, body = Report)),
)]
#[post("/reports")]
pub async fn create_report(
    caller: AuthenticatedUser,
    state: Data<AppState>,
    ValidJson(request): ValidJson<CreateReportRequest>,
) -> Result<HttpResponse, ApiError> {
    let target = Target {
        content_type: request.target_type,
        id: request.target_id,
    };
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, caller.user_id).await?;
    require_reportable(&mut transaction, caller, target).await?;
    let new_id = Uuid::new_v4();
    let report = upsert_report(&mut transaction, new_id, caller.user_id, &request).await?;
    if report.id == new_id {
        AttemptCounter::new(&state.config, REPORT_LIMIT, &caller.user_id.to_string())
            .record_attempt(&mut *transaction)
            .await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(report))
}

/// Fails unless `caller` can see `target` and someone else wrote some of it, such as its reply.
async fn require_reportable(
    connection: &mut PgConnection,
    caller: AuthenticatedUser,
    target: Target,
) -> Result<(), ApiError> {
    let content = find_content(connection, target)
        .await?
        .ok_or(ApiError::NotFound)?;
    if content.owner_id == Some(caller.user_id) && !content.has_reply {
        return Err(ApiError::conflict(
            "own_content",
            "You can't report something that you posted.",
        ));
    }
    match target.content_type {
        ContentType::Activity => require_visible_activity(connection, caller, target.id).await,
        ContentType::Company => fetch_company(connection, target.id, caller.user_id)
            .await
            .map(|_| ()),
        ContentType::Review if content.is_hidden => Err(ApiError::NotFound),
        ContentType::Review => Ok(()),
    }
}

/// The returned report has `new_id` only if it was inserted.
async fn upsert_report(
    connection: &mut PgConnection,
    new_id: Uuid,
    reporter_id: Uuid,
    request: &CreateReportRequest,
) -> sqlx::Result<Report> {
    sqlx::query_as!(
        Report,
        r#"INSERT INTO reports (id, reporter_id, target_type, target_id, reason, details)
           VALUES ($1, $2, $3, $4, $5, $6)
           ON CONFLICT (target_id, target_type, reporter_id) WHERE resolved_at IS NULL
           DO UPDATE SET reason = excluded.reason,
                         details = coalesce(nullif(excluded.details, ''), reports.details)
           RETURNING id, target_type AS "target_type: _", target_id, reason AS "reason: _",
                     details, created_at"#,
        new_id,
        reporter_id,
        request.target_type as ContentType,
        request.target_id,
        request.reason as ReportReason,
        request.details,
    )
    .fetch_one(connection)
    .await
}
