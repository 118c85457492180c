use std::collections::BTreeSet;

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::rules::{MAX_RADIUS_KM, round_coordinate};
use crate::activities::ActivityType;
use crate::extract::deserialize_nullable;
use crate::geo::Point;
use crate::geocode::{find_nearest_town, find_time_zone};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Availability {
    pub id: Uuid,
    pub user_id: Uuid,
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    pub types: Vec<ActivityType>,
    pub lat: f64,
    pub lng: f64,
    pub place_name: String,
    pub radius_km: i32,
    #[schema(required)]
    pub note: Option<String>,
    /// The number of activities with a bookable session that matches this window.
    pub matching_activity_count: i64,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateAvailabilityRequest {
    start_date: NaiveDate,
    /// From today to 180 days ahead, in the time zone of the centre.
    end_date: NaiveDate,
    #[validate(length(min = 1, message = "Choose at least one activity."))]
    #[schema(min_items = 1)]
    types: Vec<ActivityType>,
    #[validate(range(min = -90.0, max = 90.0))]
    #[schema(minimum = -90, maximum = 90)]
    lat: f64,
    #[validate(range(min = -180.0, max = 180.0))]
    #[schema(minimum = -180, maximum = 180)]
    lng: f64,
    /// Defaults to the nearest town.
    #[validate(length(min = 1, max = 120))]
    #[schema(min_length = 1, max_length = 120)]
    place_name: Option<String>,
    #[validate(range(min = 1, max = MAX_RADIUS_KM))]
    #[schema(minimum = 1, maximum = 100)]
    radius_km: i32,
    /// Shown to its author only.
    #[validate(length(max = 500))]
    #[schema(max_length = 500)]
    note: Option<String>,
}

/// An absent field keeps its value. The limits are those of `CreateAvailabilityRequest`.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateAvailabilityRequest {
    start_date: Option<NaiveDate>,
    end_date: Option<NaiveDate>,
    #[schema(min_items = 1)]
    types: Option<Vec<ActivityType>>,
    #[schema(minimum = -90, maximum = 90)]
    lat: Option<f64>,
    #[schema(minimum = -180, maximum = 180)]
    lng: Option<f64>,
    #[schema(min_length = 1, max_length = 120)]
    place_name: Option<String>,
    #[schema(minimum = 1, maximum = 100)]
    radius_km: Option<i32>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[schema(max_length = 500)]
    note: Option<Option<String>>,
}

impl UpdateAvailabilityRequest {
    /// Returns the whole window that results, which the caller still has to validate.
    pub fn apply_to(self, current: Availability) -> CreateAvailabilityRequest {
        let lat = self.lat.unwrap_or(current.lat);
        let lng = self.lng.unwrap_or(current.lng);
        let has_same_center = (lat, lng) == (current.lat, current.lng);
        CreateAvailabilityRequest {
            start_date: self.start_date.unwrap_or(current.start_date),
            end_date: self.end_date.unwrap_or(current.end_date),
            types: self.types.unwrap_or(current.types),
            lat,
            lng,
            place_name: self
                .place_name
                .or(has_same_center.then_some(current.place_name)),
            radius_km: self.radius_km.unwrap_or(current.radius_km),
            note: self.note.unwrap_or(current.note),
        }
    }
}

/// The values of a window as they are stored.
pub struct AvailabilityValues {
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    pub types: Vec<ActivityType>,
    pub center: Point,
    pub time_zone: &'static str,
    pub place_name: String,
    pub radius_km: i32,
    pub note: Option<String>,
}

impl From<CreateAvailabilityRequest> for AvailabilityValues {
    fn from(request: CreateAvailabilityRequest) -> Self {
        let center = Point {
            lat: round_coordinate(request.lat),
            lng: round_coordinate(request.lng),
        };
        Self {
            start_date: request.start_date,
            end_date: request.end_date,
            types: BTreeSet::from_iter(request.types).into_iter().collect(),
            center,
            time_zone: find_time_zone(center),
            place_name: request
                .place_name
                .unwrap_or_else(|| find_nearest_town(center).name.to_string()),
            radius_km: request.radius_km,
            note: request.note.filter(|note| !note.is_empty()),
        }
    }
}
