use serde_json::json;

use super::{AccessCase, Callers};
use crate::builders::activities::{get_activity_path, publish_activity};
use crate::builders::sessions::{build_session_request, create_session, get_session_path};

pub async fn build_cases(callers: &Callers<'_>) -> Vec<AccessCase> {
    let activity = publish_activity(&callers.organizer, json!({})).await;
    let path = get_session_path(&create_session(&callers.organizer, &activity, json!({})).await);
    let other_session = create_session(&callers.organizer, &activity, json!({})).await;
    vec![
        AccessCase::new("POST /sessions", [401, 403, 403, 201, 404])
            .with_body(build_session_request(&activity, json!({}))),
        AccessCase::new("GET /sessions", [401, 403, 403, 200, 200]),
        AccessCase::new("GET /rosters", [401, 403, 403, 200, 200]),
        AccessCase::new("GET /activities/{id}/sessions", [401, 200, 200, 200, 200])
            .with_path(format!("{}/sessions", get_activity_path(&activity))),
        AccessCase::new("GET /sessions/{id}", [401, 403, 403, 200, 404]).with_path(&path),
        AccessCase::new("PATCH /sessions/{id}", [401, 403, 403, 200, 404])
            .with_path(&path)
            .with_body(json!({ "capacity": 6 })),
        AccessCase::new("GET /sessions/{id}/following", [401, 403, 403, 200, 404])
            .with_path(format!("{path}/following")),
        AccessCase::new("POST /sessions/cancel", [401, 403, 403, 200, 404])
            .with_body(json!({ "sessionIds": [other_session["id"]] })),
        AccessCase::new("POST /sessions/{id}/cancel", [401, 403, 403, 200, 404])
            .with_path(format!("{path}/cancel"))
            .with_body(json!({})),
    ]
}
