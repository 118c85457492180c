use actix_web::get;
use actix_web::web::{Data, Json};

use super::model::User;
use super::queries::fetch_user;
use crate::auth::AuthenticatedUser;
use crate::error::ApiError;
use crate::state::AppState;

/// Get the caller's profile.
#[utoipa::path(tag = "accounts", responses((status = OK, body = User)))]
#[get("/me")]
pub async fn get_me(
    caller: AuthenticatedUser,
    state: Data<AppState>,
) -> Result<Json<User>, ApiError> {
    let user = fetch_user(&state.pool, caller.user_id).await?;
    Ok(Json(User::from_row(user)))
}
