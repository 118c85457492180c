use serde_json::json;

use super::{AccessCase, Callers};
use crate::builders::bookings::{create_booking, get_booking_path};
use crate::builders::sessions::publish_session;

pub async fn build_cases(callers: &Callers<'_>) -> Vec<AccessCase> {
    let open_session = publish_session(&callers.organizer, json!({})).await;
    let booked_session = publish_session(&callers.organizer, json!({})).await;
    let path = get_booking_path(&create_booking(&callers.adventurer, &booked_session, 1).await);
    vec![
        AccessCase::new("POST /bookings", [401, 201, 201, 403, 403])
            .with_body(json!({ "sessionId": open_session["id"], "participants": 1 })),
        AccessCase::new("GET /bookings", [401, 200, 200, 403, 403]),
        AccessCase::new("GET /bookings/{id}", [401, 200, 404, 403, 403]).with_path(&path),
        AccessCase::new("PATCH /bookings/{id}", [401, 200, 404, 403, 403])
            .with_path(&path)
            .with_body(json!({ "participants": 2 })),
        AccessCase::new("PUT /bookings/{id}/contact", [401, 200, 404, 403, 403])
            .with_path(format!("{path}/contact"))
            .with_body(json!({ "note": "Two children" })),
        AccessCase::new("POST /bookings/{id}/cancel", [401, 200, 404, 403, 403])
            .with_path(format!("{path}/cancel")),
    ]
}
