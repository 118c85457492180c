use serde_json::{Value, json};

use crate::support::TestUser;

pub fn get_company_path(organizer: &TestUser) -> String {
    format!("/companies/{}", organizer.get_company_id())
}

/// Returns the company of `organizer` as `viewer` sees it.
pub async fn fetch_company(viewer: &TestUser, organizer: &TestUser) -> Value {
    let path = get_company_path(organizer);
    viewer.get(&path).await.expect_status(200)
}

pub async fn update_company(organizer: &TestUser, changes: Value) -> Value {
    let path = get_company_path(organizer);
    organizer.patch(&path, changes).await.expect_status(200)
}

pub async fn follow_company(adventurer: &TestUser, organizer: &TestUser) -> Value {
    let request = json!({ "companyId": organizer.get_company_id() });
    adventurer
        .post("/follows", request)
        .await
        .expect_status(201)
}

pub async fn unfollow_company(adventurer: &TestUser, organizer: &TestUser) {
    let path = format!("/follows?companyId={}", organizer.get_company_id());
    adventurer.delete(&path).await.expect_status(204);
}
