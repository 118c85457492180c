use super::{AccessCase, Callers};

pub async fn build_cases(_callers: &Callers<'_>) -> Vec<AccessCase> {
    vec![
        AccessCase::new("GET /dashboard", [401, 403, 403, 200, 200]),
        AccessCase::new("GET /me/statistics", [401, 200, 200, 403, 403]),
    ]
}
