use actix_web::web::{Data, Json, Path};
use actix_web::{get, patch};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{Company, CompanyRow, Currency, UpdateCompanyRequest};
use super::queries::{fetch_company, lock_company, save_storefront};
use crate::accounts::lock_user;
use crate::auth::{AuthenticatedUser, Organizer};
use crate::error::ApiError;
use crate::extract::ValidJson;
use crate::money;
use crate::pagination::Page;
use crate::state::AppState;
use crate::uploads::resolve_owned_upload;

/// Get a company's storefront.
#[utoipa::path(tag = "companies", responses((status = OK, body = Company)))]
#[get("/companies/{id}")]
pub async fn get_company(
    caller: AuthenticatedUser,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> Result<Json<Company>, ApiError> {
    let company = fetch_company(&state.pool, *id, caller.user_id).await?;
    Ok(Json(Company::from_row(company, &state.upload_urls)))
}

/// Set up or edit the caller's storefront.
#[utoipa::path(
    tag = "companies",
    request_body = UpdateCompanyRequest,
    responses((status = OK, body = Company)),
)]
#[patch("/companies/{id}")]
pub async fn update_company(
    organizer: Organizer,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidJson(request): ValidJson<UpdateCompanyRequest>,
) -> Result<Json<Company>, ApiError> {
    if *id != organizer.company_id {
        return Err(ApiError::NotFound);
    }
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, organizer.user_id).await?;
    lock_company(&mut transaction, *id).await?;
    let mut company = fetch_company(&mut *transaction, *id, organizer.user_id).await?;
    apply_changes(&mut transaction, &mut company, request).await?;
    save_storefront(&mut transaction, &company).await?;
    let company = fetch_company(&mut *transaction, *id, organizer.user_id).await?;
    transaction.commit().await?;
    Ok(Json(Company::from_row(company, &state.upload_urls)))
}

/// List the currencies that a company can choose.
#[utoipa::path(tag = "companies", responses((status = OK, body = Page<Currency>)))]
#[get("/currencies")]
pub async fn list_currencies(_: Organizer) -> Json<Page<Currency>> {
    let currencies = money::list_currencies().map(|currency| Currency {
        code: currency.code(),
        name: currency.name().to_owned(),
    });
    Json(Page::from_all(currencies.collect()))
}

async fn apply_changes(
    connection: &mut PgConnection,
    company: &mut CompanyRow,
    request: UpdateCompanyRequest,
) -> Result<(), ApiError> {
    if let Some(name) = request.name {
        company.name = name;
    }
    if let Some(about) = request.about {
        company.about = about;
    }
    if let Some(contact_email) = request.contact_email {
        company.contact_email = contact_email.as_deref().map(str::to_lowercase);
    }
    if let Some(currency) = request.currency {
        company.currency = Some(currency);
    }
    if let Some(url) = request.logo_url {
        company.logo_upload_id =
            resolve_owned_upload(connection, company.owner_id, "logoUrl", url.as_deref()).await?;
    }
    if let Some(url) = request.cover_url {
        company.cover_upload_id =
            resolve_owned_upload(connection, company.owner_id, "coverUrl", url.as_deref()).await?;
    }
    Ok(())
}
