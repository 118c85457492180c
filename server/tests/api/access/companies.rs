use serde_json::json;

use super::{AccessCase, Callers};
use crate::builders::companies::get_company_path;

pub async fn build_cases(callers: &Callers<'_>) -> Vec<AccessCase> {
    let path = get_company_path(&callers.organizer);
    vec![
        AccessCase::new("GET /companies/{id}", [401, 200, 200, 200, 200]).with_path(&path),
        AccessCase::new("PATCH /companies/{id}", [401, 403, 403, 200, 404])
            .with_path(&path)
            .with_body(json!({ "about": "Guides since 2009." })),
        AccessCase::new("GET /currencies", [401, 403, 403, 200, 200]),
    ]
}
