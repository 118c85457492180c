use serde_json::json;

use super::{AccessCase, Callers};
use crate::builders::availability::{build_window, create_window, get_window_path};

const ANY_ADVENTURER: [u16; 5] = [401, 200, 200, 403, 403];
const OWNER_ONLY: [u16; 5] = [401, 200, 404, 403, 403];

pub async fn build_cases(callers: &Callers<'_>) -> Vec<AccessCase> {
    let path = get_window_path(&create_window(&callers.adventurer, json!({})).await);
    vec![
        AccessCase::new("GET /availability", ANY_ADVENTURER),
        AccessCase::new("POST /availability", [401, 201, 201, 403, 403])
            .with_body(build_window(json!({}))),
        AccessCase::new("GET /availability/{id}", OWNER_ONLY).with_path(&path),
        AccessCase::new("GET /availability/{id}/sessions", OWNER_ONLY)
            .with_path(format!("{path}/sessions")),
        AccessCase::new("PATCH /availability/{id}", OWNER_ONLY)
            .with_path(&path)
            .with_body(json!({ "radiusKm": 50 })),
        AccessCase::new("DELETE /availability/{id}", [401, 204, 404, 403, 403]).with_path(&path),
    ]
}
