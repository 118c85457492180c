use serde_json::{Value, json};
use wildweek_server::moderation::{ContentType, ModerationCommand, Target, run_command};

use crate::support::{TestApp, TestResponse, TestUser, parse_uuid};

pub async fn request_report(
    reporter: &TestUser,
    target_type: &str,
    target_id: &Value,
    details: &str,
) -> TestResponse {
    let request = json!({
        "targetType": target_type,
        "targetId": target_id,
        "reason": "spam",
        "details": details,
    });
    reporter.post("/reports", request).await
}

pub async fn block_company(user: &TestUser, organizer: &TestUser) -> Value {
    let request = json!({ "targetType": "company", "targetId": organizer.get_company_id() });
    user.post("/blocks", request).await.expect_status(201)
}

pub async fn block_author(user: &TestUser, review: &Value) -> Value {
    let request = json!({ "targetType": "review", "targetId": review["id"] });
    user.post("/blocks", request).await.expect_status(201)
}

pub fn get_block_path(block: &Value) -> String {
    format!("/blocks/{}", parse_uuid(&block["id"]))
}

pub async fn hide_content(app: &TestApp, content_type: ContentType, id: &Value) {
    let id = parse_uuid(id);
    let command = ModerationCommand::Hide(Target { content_type, id });
    run_command(&app.state, command).await.unwrap();
}

pub async fn restore_content(app: &TestApp, content_type: ContentType, id: &Value) {
    let id = parse_uuid(id);
    let command = ModerationCommand::Restore(Target { content_type, id });
    run_command(&app.state, command).await.unwrap();
}

pub async fn list_reports(app: &TestApp) -> String {
    let command = ModerationCommand::ListReports { limit: 100 };
    run_command(&app.state, command).await.unwrap()
}
