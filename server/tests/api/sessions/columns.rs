use serde_json::json;

use crate::builders::activities::publish_activity;
use crate::builders::sessions::build_session_request;
use crate::support::TestApp;

/// Returns the name without the differences between snake_case and camelCase.
fn normalize_name(name: &str) -> String {
    name.replace('_', "").to_lowercase()
}

// `Session` decodes the view by position, so two swapped fields of one type would still compile.
#[tokio::test]
async fn session_has_the_columns_of_its_view_in_the_same_order() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let activity = publish_activity(&organizer, json!({})).await;
    let columns: Vec<String> = sqlx::query_scalar(
        "SELECT replace(column_name, 'starts_at', 'start') FROM information_schema.columns
         WHERE table_name = 'session_details' ORDER BY ordinal_position",
    )
    .fetch_all(&app.pool)
    .await
    .unwrap();

    let request = build_session_request(&activity, json!({}));
    let response = organizer.post("/sessions", request).await;

    // serde writes a struct's fields in declaration order, which only the raw text keeps.
    let text = String::from_utf8(response.bytes).unwrap();
    let mut fields: Vec<_> = response.body.as_object().unwrap().keys().collect();
    fields.sort_by_key(|field| text.find(&format!("\"{field}\":")));
    assert_eq!(
        Vec::from_iter(fields.iter().map(|field| normalize_name(field))),
        Vec::from_iter(columns.iter().map(|column| normalize_name(column))),
    );
}
