use serde_json::json;

use super::{AccessCase, Callers};
use crate::builders::availability::{create_demand, get_test_demand_key};

const ANY_ORGANIZER: [u16; 5] = [401, 403, 403, 200, 200];

pub async fn build_cases(callers: &Callers<'_>) -> Vec<AccessCase> {
    create_demand(callers.app, 3, json!({})).await;
    vec![
        AccessCase::new("GET /demand", ANY_ORGANIZER),
        AccessCase::new("GET /demand/weeks", ANY_ORGANIZER),
        AccessCase::new("GET /demand/{key}", ANY_ORGANIZER)
            .with_path(format!("/demand/{}", get_test_demand_key())),
        AccessCase::new("GET /proposals", ANY_ORGANIZER),
    ]
}
