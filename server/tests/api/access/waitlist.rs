use serde_json::json;

use super::{AccessCase, Callers};
use crate::builders::waitlist::{get_entry_path, join_waitlist, publish_full_session};

pub async fn build_cases(callers: &Callers<'_>) -> Vec<AccessCase> {
    let session = publish_full_session(callers.app, &callers.organizer).await;
    let entry = join_waitlist(&callers.adventurer, &session, 1).await;
    vec![
        AccessCase::new("POST /waitlist", [401, 201, 201, 403, 403])
            .with_body(json!({ "sessionId": session["id"], "participants": 2 })),
        AccessCase::new("GET /waitlist", [401, 200, 200, 403, 403]),
        AccessCase::new("DELETE /waitlist/{id}", [401, 204, 404, 403, 403])
            .with_path(get_entry_path(&entry)),
    ]
}
