mod company_list;
mod create;
mod relocation;
mod search;
mod search_geometry;
mod status;
mod update;

use chrono::NaiveDate;
use serde_json::{Value, json};

use crate::builders::activities::publish_activity;
use crate::builders::sessions::get_date_in;
use crate::support::{TestUser, merge_json};

const SEARCH_BERGEN: &str = "/activities?lat=60.393&lng=5.3242";

fn build_schedule(date: NaiveDate, time: &str) -> Value {
    json!({ "localStart": format!("{date}T{time}"), "durationMin": 180, "capacity": 4 })
}

/// Publishes an activity with 4 places in a week.
async fn publish_with_session(organizer: &TestUser, overrides: Value) -> Value {
    let defaults = json!({ "firstSession": build_schedule(get_date_in(7), "09:00") });
    publish_activity(organizer, merge_json(defaults, overrides)).await
}

/// Books the next session of the activity nearest to Bergen.
async fn book_nearest(adventurer: &TestUser, participants: u32) -> Value {
    let activities = adventurer.get(SEARCH_BERGEN).await.expect_items();
    let session_id = &activities[0]["nextSession"]["id"];
    let request = json!({ "sessionId": session_id, "participants": participants });
    adventurer
        .post("/bookings", request)
        .await
        .expect_status(201)
}

async fn list_titles(user: &TestUser, path: &str) -> Vec<String> {
    let items = user.get(path).await.expect_items();
    let get_title = |item: &Value| item["title"].as_str().unwrap().to_owned();
    items.iter().map(get_title).collect()
}

/// Follows `nextCursor` to the end. `path` must have a query string.
async fn list_pages(user: &TestUser, path: &str) -> Vec<Vec<Value>> {
    let mut pages = Vec::new();
    let mut page_path = path.to_owned();
    loop {
        let page = user.get(&page_path).await.expect_status(200);
        pages.push(page["items"].as_array().unwrap().clone());
        let Some(cursor) = page["nextCursor"].as_str() else {
            return pages;
        };
        page_path = format!("{path}&cursor={cursor}");
    }
}

async fn set_currency(organizer: &TestUser, currency: &str) {
    let path = format!("/companies/{}", organizer.get_company_id());
    organizer
        .patch(&path, json!({ "currency": currency }))
        .await
        .expect_status(200);
}
