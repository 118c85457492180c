use serde_json::json;

use super::{AccessCase, Callers};
use crate::builders::activities::{build_activity_request, get_activity_path, publish_activity};

pub async fn build_cases(callers: &Callers<'_>) -> Vec<AccessCase> {
    let activity_path = get_activity_path(&publish_activity(&callers.organizer, json!({})).await);
    let company_id = callers.organizer.get_company_id();
    vec![
        AccessCase::new("GET /activities", [401, 200, 200, 200, 200])
            .with_path("/activities?lat=60.39&lng=5.32"),
        AccessCase::new("GET /activities/pins", [401, 200, 200, 200, 200])
            .with_path("/activities/pins?lat=60.39&lng=5.32"),
        AccessCase::new("POST /activities", [401, 403, 403, 201, 201])
            .with_body(build_activity_request(json!({}))),
        AccessCase::new("GET /activities/{id}", [401, 200, 200, 200, 200])
            .with_path(&activity_path),
        AccessCase::new("PATCH /activities/{id}", [401, 403, 403, 200, 404])
            .with_path(&activity_path)
            .with_body(json!({ "title": "Dusk Ridge Hike" })),
        AccessCase::new("GET /companies/{id}/activities", [401, 200, 200, 200, 200])
            .with_path(format!("/companies/{company_id}/activities")),
    ]
}
