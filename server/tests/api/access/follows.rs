use serde_json::json;

use super::{AccessCase, Callers};

pub async fn build_cases(callers: &Callers<'_>) -> Vec<AccessCase> {
    let company_id = callers.organizer.get_company_id();
    vec![
        AccessCase::new("POST /follows", [401, 201, 201, 403, 403])
            .with_body(json!({ "companyId": company_id })),
        AccessCase::new("GET /follows", [401, 200, 200, 403, 403]),
        AccessCase::new("DELETE /follows", [401, 204, 204, 403, 403])
            .with_path(format!("/follows?companyId={company_id}")),
    ]
}
