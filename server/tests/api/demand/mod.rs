mod aggregation;
mod coverage;
mod job;
mod list;
mod properties;
mod proposals;

use serde_json::Value;

use crate::support::TestUser;

async fn list_all_cells(organizer: &TestUser, query: &str) -> Vec<Value> {
    let mut cells = Vec::new();
    let mut path = Some(format!("/demand?{query}"));
    while let Some(page_path) = path {
        let page = organizer.get(&page_path).await.expect_status(200);
        cells.extend(page["items"].as_array().unwrap().clone());
        path = page["nextCursor"]
            .as_str()
            .map(|cursor| format!("/demand?{query}&cursor={cursor}"));
    }
    cells
}
