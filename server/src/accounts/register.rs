use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::model::{AuthResponse, deserialize_email, validate_email};
use super::queries::fetch_user;
use crate::auth::{Role, validate_password};
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::rate_limit::{AttemptCounter, ClientAddress};
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RegisterRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[validate(custom(function = validate_email), length(max = 254))]
    #[schema(format = Email, max_length = 254)]
    email: String,
    /// At least one letter and one digit, and at most 71 bytes of UTF-8.
    #[validate(custom(function = validate_password))]
    #[schema(format = Password, min_length = 8, max_length = 71)]
    password: String,
    #[validate(length(min = 1, max = 60))]
    #[schema(min_length = 1, max_length = 60)]
    display_name: String,
    role: Role,
    /// Required for an Organizer, and ignored for an Adventurer.
    #[validate(length(max = 80))]
    #[schema(min_length = 1, max_length = 80)]
    company_name: Option<String>,
}

impl RegisterRequest {
    fn get_company_name(&self) -> Result<Option<&str>, ApiError> {
        match (self.role, self.company_name.as_deref()) {
            (Role::Adventurer, _) => Ok(None),
            (Role::Organizer, None | Some("")) => Err(ApiError::invalid_field(
                "companyName",
                "Enter your company's name.",
            )),
            (Role::Organizer, company_name) => Ok(company_name),
        }
    }
}

/// Create an account, and for an Organizer its company.
#[utoipa::path(
    tag = "accounts",
    security(()),
    request_body = RegisterRequest,
    responses((status = CREATED, body = AuthResponse))
)]
#[post("/auth/register")]
pub async fn register_user(
    address: ClientAddress,
    state: Data<AppState>,
    ValidJson(request): ValidJson<RegisterRequest>,
) -> Result<HttpResponse, ApiError> {
    let company_name = request.get_company_name()?;
    AttemptCounter::for_client(&state.config, "registration_by_client", address)
        .record_attempt(&state.pool)
        .await?;
    let password_hash = state
        .password_hasher
        .hash_password(&request.password)
        .await?;

    let mut transaction = state.pool.begin().await?;
    let user_id = insert_user(&mut transaction, &request, &password_hash).await?;
    if let Some(company_name) = company_name {
        insert_company(&mut transaction, user_id, company_name).await?;
    }
    let user = fetch_user(&mut *transaction, user_id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(AuthResponse::new(&state, user, 0)?))
}

async fn insert_user(
    connection: &mut PgConnection,
    request: &RegisterRequest,
    password_hash: &str,
) -> Result<Uuid, ApiError> {
    sqlx::query_scalar!(
        "INSERT INTO users (role, email, password_hash, display_name) VALUES ($1, $2, $3, $4)
         ON CONFLICT (email) DO NOTHING
         RETURNING id",
        request.role as Role,
        request.email,
        password_hash,
        request.display_name,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        ApiError::conflict(
            "email_taken",
            "This email already has an account. Log in instead.",
        )
    })
}

async fn insert_company(
    connection: &mut PgConnection,
    owner_id: Uuid,
    name: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO companies (owner_id, name) VALUES ($1, $2)",
        owner_id,
        name
    )
    .execute(connection)
    .await?;
    Ok(())
}
