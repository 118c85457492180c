use serde_json::json;

use super::{AccessCase, Callers};
use crate::builders::notifications::{create_notifications, get_read_path};

pub async fn build_cases(callers: &Callers<'_>) -> Vec<AccessCase> {
    create_notifications(callers.app, &callers.adventurer, 1).await;
    let device = json!({ "token": "installation-1" });
    vec![
        AccessCase::new("GET /notifications", [401, 200, 200, 200, 200]),
        AccessCase::new("POST /notifications/{id}/read", [401, 204, 404, 404, 404])
            .with_path(get_read_path(&callers.adventurer).await),
        AccessCase::new("POST /notifications/read-all", [401, 204, 204, 204, 204]),
        AccessCase::new("POST /me/push-token", [401, 204, 204, 204, 204]).with_body(device.clone()),
        AccessCase::new("DELETE /push-tokens", [204; 5]).with_body(device),
    ]
}
