use actix_web::HttpMessage;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header;
use actix_web::middleware::Next;
use actix_web::web::Data;
use sqlx::PgPool;

use super::Claims;
use crate::error::ApiError;
use crate::state::AppState;

/// Attaches the [`Claims`] of a valid, unrevoked token to the request, for the extractors.
///
/// Actix polls extractors concurrently and reports the first failure. Doing the lookup here keeps
/// them synchronous, so a 401 or 403 always precedes a 422.
pub async fn authenticate(
    state: Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let claims = get_bearer_token(&request).and_then(|token| state.token_keys.verify_token(token));
    if let Some(claims) = claims {
        match is_token_current(&state.pool, &claims).await {
            Ok(true) => {
                request.extensions_mut().insert(claims);
            }
            Ok(false) => {}
            Err(error) => return Ok(request.error_response(error).map_into_right_body()),
        }
    }
    Ok(next.call(request).await?.map_into_left_body())
}

fn get_bearer_token(request: &ServiceRequest) -> Option<&str> {
    let authorization = request
        .headers()
        .get(header::AUTHORIZATION)?
        .to_str()
        .ok()?;
    let (scheme, token) = authorization.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}

async fn is_token_current(pool: &PgPool, claims: &Claims) -> Result<bool, ApiError> {
    let token_version = sqlx::query_scalar!(
        "SELECT token_version FROM users WHERE id = $1 AND deleted_at IS NULL",
        claims.user_id,
    )
    .fetch_optional(pool)
    .await?;
    Ok(token_version == Some(claims.token_version))
}
