use serde_json::json;

use super::{AccessCase, Callers};
use crate::builders::moderation::{block_company, get_block_path};

pub async fn build_cases(callers: &Callers<'_>) -> Vec<AccessCase> {
    let company_id = callers.organizer.get_company_id();
    let block = block_company(&callers.adventurer, &callers.organizer).await;
    vec![
        AccessCase::new("POST /reports", [401, 201, 201, 409, 201]).with_body(
            json!({ "targetType": "company", "targetId": company_id, "reason": "spam" }),
        ),
        AccessCase::new("POST /blocks", [401, 201, 201, 409, 201])
            .with_body(json!({ "targetType": "company", "targetId": company_id })),
        AccessCase::new("GET /blocks", [401, 200, 200, 200, 200]),
        AccessCase::new("DELETE /blocks/{id}", [401, 204, 404, 404, 404])
            .with_path(get_block_path(&block)),
    ]
}
