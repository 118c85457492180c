use actix_web::get;
use actix_web::web::{Data, Json};
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiError;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_health);
}

/// Check that this instance reaches its database.
#[utoipa::path(tag = "health", security(()), responses((status = OK, body = Health)))]
#[get("/health")]
async fn get_health(state: Data<AppState>) -> Result<Json<Health>, ApiError> {
    state.pool.acquire().await?.ping().await?;
    Ok(Json(Health { status: "ok" }))
}
