use serde_json::{Value, json};

use super::sessions::get_session_path;
use crate::support::{TestResponse, TestUser};

pub async fn request_announcement(
    organizer: &TestUser,
    session: &Value,
    text: &str,
) -> TestResponse {
    let path = format!("{}/announcements", get_session_path(session));
    organizer.post(&path, json!({ "text": text })).await
}

pub async fn send_announcement(organizer: &TestUser, session: &Value, text: &str) -> Value {
    request_announcement(organizer, session, text)
        .await
        .expect_status(201)
}
