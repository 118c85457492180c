use actix_web::get;
use actix_web::web::{self, Json};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use super::search::search_towns;
use super::{Town, find_nearest_town};
use crate::auth::AuthenticatedUser;
use crate::error::ApiError;
use crate::extract::ValidQuery;
use crate::geo::{Point, compute_distance_km, validate_not_nan};
use crate::pagination::Page;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
struct NameQuery {
    /// A town's name or its beginning, optionally followed by a region or a country.
    #[validate(length(max = 100))]
    #[param(max_length = 100)]
    q: String,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
struct PointQuery {
    #[validate(range(min = -90.0, max = 90.0), custom(function = validate_not_nan))]
    #[param(minimum = -90, maximum = 90)]
    lat: f64,
    #[validate(range(min = -180.0, max = 180.0), custom(function = validate_not_nan))]
    #[param(minimum = -180, maximum = 180)]
    lng: f64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GeocodedTown {
    name: &'static str,
    lat: f64,
    lng: f64,
    #[schema(required)]
    region: Option<&'static str>,
    country: &'static str,
    /// ISO 3166-1 alpha-2.
    country_code: &'static str,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NearestTown {
    #[serde(flatten)]
    town: GeocodedTown,
    distance_km: f64,
}

impl From<&'static Town> for GeocodedTown {
    fn from(town: &'static Town) -> Self {
        Self {
            name: &town.name,
            lat: town.point.lat,
            lng: town.point.lng,
            region: Some(town.region.name.as_str()).filter(|name| !name.is_empty()),
            country: town.region.country_name,
            country_code: town.region.country_code,
        }
    }
}

/// Find up to 10 towns by name, the best match first.
#[utoipa::path(
    tag = "geocode",
    params(NameQuery),
    responses((status = OK, body = Page<GeocodedTown>))
)]
#[get("/geocode")]
pub async fn geocode_name(
    _: AuthenticatedUser,
    ValidQuery(query): ValidQuery<NameQuery>,
) -> Result<Json<Page<GeocodedTown>>, ApiError> {
    let towns = web::block(move || search_towns(&query.q))
        .await
        .map_err(anyhow::Error::from)?;
    Ok(Json(Page::from_all(towns).map(GeocodedTown::from)))
}

/// Find the town nearest to a point.
#[utoipa::path(
    tag = "geocode",
    params(PointQuery),
    responses((status = OK, body = NearestTown))
)]
#[get("/geocode/reverse")]
pub async fn geocode_point(
    _: AuthenticatedUser,
    ValidQuery(PointQuery { lat, lng }): ValidQuery<PointQuery>,
) -> Result<Json<NearestTown>, ApiError> {
    let point = Point { lat, lng };
    let town = web::block(move || find_nearest_town(point))
        .await
        .map_err(anyhow::Error::from)?;
    Ok(Json(NearestTown {
        town: town.into(),
        distance_km: compute_distance_km(point, town.point),
    }))
}
