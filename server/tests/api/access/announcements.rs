use serde_json::json;

use super::{AccessCase, Callers};
use crate::builders::sessions::{get_session_path, publish_session};

pub async fn build_cases(callers: &Callers<'_>) -> Vec<AccessCase> {
    let session = publish_session(&callers.organizer, json!({})).await;
    vec![
        AccessCase::new(
            "POST /sessions/{id}/announcements",
            [401, 403, 403, 201, 404],
        )
        .with_path(format!("{}/announcements", get_session_path(&session)))
        .with_body(json!({ "text": "Bring a headlamp" })),
    ]
}
