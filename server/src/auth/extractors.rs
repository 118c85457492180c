//! A handler states its permission by taking one of these as its first parameter.

use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpMessage, HttpRequest};
use uuid::Uuid;

use super::{Claims, Role};
use crate::error::ApiError;

/// A caller of either role. `company_id` is set for an Organizer.
#[derive(Clone, Copy)]
pub struct AuthenticatedUser {
    pub user_id: Uuid,
    pub role: Role,
    pub company_id: Option<Uuid>,
    pub token_version: i32,
}

#[derive(Clone, Copy)]
pub struct Adventurer {
    pub user_id: Uuid,
}

#[derive(Clone, Copy)]
pub struct Organizer {
    pub user_id: Uuid,
    pub company_id: Uuid,
}

impl FromRequest for AuthenticatedUser {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(get_claims(request).map(|claims| Self {
            user_id: claims.user_id,
            role: claims.role,
            company_id: claims.company_id,
            token_version: claims.token_version,
        }))
    }
}

impl FromRequest for Adventurer {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(get_claims(request).and_then(|claims| match claims.role {
            Role::Adventurer => Ok(Self {
                user_id: claims.user_id,
            }),
            Role::Organizer => Err(ApiError::Forbidden),
        }))
    }
}

impl FromRequest for Organizer {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(
            get_claims(request).and_then(|claims| match (claims.role, claims.company_id) {
                (Role::Organizer, Some(company_id)) => Ok(Self {
                    user_id: claims.user_id,
                    company_id,
                }),
                _ => Err(ApiError::Forbidden),
            }),
        )
    }
}

fn get_claims(request: &HttpRequest) -> Result<Claims, ApiError> {
    request
        .extensions()
        .get()
        .copied()
        .ok_or(ApiError::Unauthorized)
}
