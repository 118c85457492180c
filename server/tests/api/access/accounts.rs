use serde_json::json;

use super::{AccessCase, Callers};
use crate::support::{PASSWORD, build_registration};

pub async fn build_cases(callers: &Callers<'_>) -> Vec<AccessCase> {
    let email = &callers.adventurer.email;
    vec![
        AccessCase::new("GET /health", [200; 5]),
        AccessCase::new("POST /auth/register", [201; 5])
            .with_request(|request| request.json(&build_registration(json!({})))),
        AccessCase::new("POST /auth/login", [200; 5])
            .with_body(json!({ "email": email, "password": PASSWORD })),
        AccessCase::new("POST /auth/refresh", [401, 200, 200, 200, 200]),
        AccessCase::new("GET /me", [401, 200, 200, 200, 200]),
        AccessCase::new("POST /auth/forgot", [200; 5]).with_body(json!({ "email": email })),
        // A token is no substitute for the code.
        AccessCase::new("POST /auth/reset", [422; 5])
            .with_body(json!({ "email": email, "code": "000000", "password": PASSWORD })),
        // A token is no substitute for the password.
        AccessCase::new("POST /me/password", [401, 422, 422, 422, 422])
            .with_body(json!({ "currentPassword": "wrong", "newPassword": PASSWORD })),
        AccessCase::new("DELETE /me", [401, 422, 422, 422, 422])
            .with_body(json!({ "password": "wrong" })),
        AccessCase::new("PATCH /me", [401, 200, 200, 200, 200])
            .with_body(json!({ "displayName": "Ana" })),
        AccessCase::new("GET /me/deletion-preview", [401, 200, 200, 200, 200]),
    ]
}
