use super::{AccessCase, Callers};

pub async fn build_cases(_: &Callers<'_>) -> Vec<AccessCase> {
    vec![
        AccessCase::new("GET /geocode", [401, 200, 200, 200, 200]).with_path("/geocode?q=bergen"),
        AccessCase::new("GET /geocode/reverse", [401, 200, 200, 200, 200])
            .with_path("/geocode/reverse?lat=60.39&lng=5.32"),
    ]
}
