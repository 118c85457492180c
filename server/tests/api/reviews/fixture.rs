use serde_json::{Value, json};

use crate::builders::activities::{get_activity_path, publish_activity};
use crate::builders::companies::fetch_company;
use crate::builders::reviews::{create_completed_booking, create_review};
use crate::support::{TestApp, TestUser};

/// A published activity with no reviews, and an Adventurer to write them.
pub struct Fixture {
    pub app: TestApp,
    pub organizer: TestUser,
    pub adventurer: TestUser,
    pub activity: Value,
}

impl Fixture {
    pub async fn create() -> Self {
        let app = TestApp::start().await;
        let organizer = app.register_organizer().await;
        Self {
            adventurer: app.register_adventurer().await,
            activity: publish_activity(&organizer, json!({})).await,
            organizer,
            app,
        }
    }

    pub async fn create_completed_booking(&self) -> Value {
        create_completed_booking(&self.app, &self.organizer, &self.activity, &self.adventurer).await
    }

    pub async fn review_new_booking(&self, stars: i32) -> Value {
        create_review(
            &self.adventurer,
            &self.create_completed_booking().await,
            stars,
        )
        .await
    }

    /// Reviews a booking on a second activity of the same company.
    pub async fn review_other_activity(&self, stars: i32) -> Value {
        let activity = publish_activity(&self.organizer, json!({ "title": "Gorge Walk" })).await;
        let booking =
            create_completed_booking(&self.app, &self.organizer, &activity, &self.adventurer).await;
        create_review(&self.adventurer, &booking, stars).await
    }

    pub async fn list_activity_reviews(&self, viewer: &TestUser) -> Vec<Value> {
        let path = format!("{}/reviews", get_activity_path(&self.activity));
        viewer.get(&path).await.expect_items()
    }

    pub async fn fetch_company_rating(&self) -> (f64, i64) {
        get_rating(&fetch_company(&self.adventurer, &self.organizer).await)
    }

    pub async fn fetch_activity_rating(&self) -> (f64, i64) {
        let path = get_activity_path(&self.activity);
        get_rating(&self.adventurer.get(&path).await.expect_status(200))
    }
}

/// Returns `ratingAvg` and `ratingCount`.
pub fn get_rating(record: &Value) -> (f64, i64) {
    (
        record["ratingAvg"].as_f64().unwrap(),
        record["ratingCount"].as_i64().unwrap(),
    )
}
