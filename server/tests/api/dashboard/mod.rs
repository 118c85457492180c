mod organizer;
mod statistics;
mod week;

use serde_json::Value;

use crate::support::TestUser;

async fn fetch_dashboard(organizer: &TestUser) -> Value {
    organizer.get("/dashboard").await.expect_status(200)
}
