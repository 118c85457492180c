use serde_json::json;

use super::{AccessCase, Callers};
use crate::builders::activities::{get_activity_path, publish_activity};
use crate::builders::companies::get_company_path;
use crate::builders::reviews::{create_completed_booking, create_review, get_review_path};

pub async fn build_cases(callers: &Callers<'_>) -> Vec<AccessCase> {
    let Callers {
        app,
        adventurer,
        organizer,
        ..
    } = callers;
    let activity = publish_activity(organizer, json!({})).await;
    let unreviewed_booking = create_completed_booking(app, organizer, &activity, adventurer).await;
    let reviewed_booking = create_completed_booking(app, organizer, &activity, adventurer).await;
    let review_path = get_review_path(&create_review(adventurer, &reviewed_booking, 5).await);
    vec![
        AccessCase::new("POST /reviews", [401, 201, 404, 403, 403])
            .with_body(json!({ "bookingId": unreviewed_booking["id"], "stars": 4 })),
        AccessCase::new("PATCH /reviews/{id}", [401, 200, 404, 403, 403])
            .with_path(&review_path)
            .with_body(json!({ "stars": 4 })),
        AccessCase::new("GET /reviews/{id}", [401, 200, 404, 200, 404]).with_path(&review_path),
        AccessCase::new("PUT /reviews/{id}/reply", [401, 403, 403, 200, 404])
            .with_path(format!("{review_path}/reply"))
            .with_body(json!({ "text": "Thank you." })),
        AccessCase::new("DELETE /reviews/{id}/reply", [401, 403, 403, 204, 404])
            .with_path(format!("{review_path}/reply")),
        AccessCase::new("DELETE /reviews/{id}", [401, 204, 404, 403, 403]).with_path(&review_path),
        AccessCase::new("GET /me/reviews", [401, 200, 200, 403, 403]),
        AccessCase::new("GET /activities/{id}/reviews", [401, 200, 200, 200, 200])
            .with_path(format!("{}/reviews", get_activity_path(&activity))),
        AccessCase::new("GET /companies/{id}/reviews", [401, 200, 200, 200, 200])
            .with_path(format!("{}/reviews", get_company_path(organizer))),
    ]
}
