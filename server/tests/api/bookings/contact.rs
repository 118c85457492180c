use serde_json::{Value, json};

use super::fixture::SessionFixture;
use crate::builders::bookings::{fetch_booking, update_contact};
use crate::builders::sessions::fetch_session;
use crate::support::{TestResponse, merge_json};

async fn book_with_contact(fixture: &SessionFixture, contact: Value) -> TestResponse {
    let request = json!({ "sessionId": fixture.session["id"], "participants": 1 });
    fixture
        .adventurer
        .post("/bookings", merge_json(request, contact))
        .await
}

#[tokio::test]
async fn roster_shows_the_note_and_the_phone_number() {
    let fixture = SessionFixture::with_capacity(4).await;
    let contact = json!({ "note": " Nut allergy ", "phone": "+47 912 34 567" });
    book_with_contact(&fixture, contact)
        .await
        .expect_status(201);

    let session = fetch_session(&fixture.organizer, &fixture.session).await;

    assert_eq!(session["roster"][0]["note"], "Nut allergy");
    assert_eq!(session["roster"][0]["phone"], "+47 912 34 567");
}

#[tokio::test]
async fn phone_number_is_kept_as_it_was_typed() {
    let fixture = SessionFixture::with_capacity(4).await;
    let booking = fixture.create_booking(1).await;

    for phone in [
        "91234567",
        "(415) 555-0132",
        "06.12.34.56.78",
        "0049 (0)30 / 123456",
        "\u{202a}+47\u{a0}912\u{2011}34\u{2011}567\u{202c}",
    ] {
        update_contact(&fixture.adventurer, &booking, json!({ "phone": phone })).await;

        assert_eq!(
            fetch_booking(&fixture.adventurer, &booking).await["phone"],
            phone
        );
    }
}

#[tokio::test]
async fn invalid_phone_number_returns_422() {
    let fixture = SessionFixture::with_capacity(4).await;

    for phone in [
        "1234",
        "call me",
        "912 34 567 or 413 22 110",
        "1234567890123456789",
    ] {
        book_with_contact(&fixture, json!({ "phone": phone }))
            .await
            .expect_field_error("phone");
    }
}

#[tokio::test]
async fn blank_values_erase_the_note_and_the_phone_number() {
    let fixture = SessionFixture::with_capacity(4).await;
    let contact = json!({ "note": "Nut allergy", "phone": "91234567" });
    let booking = book_with_contact(&fixture, contact)
        .await
        .expect_status(201);

    update_contact(
        &fixture.adventurer,
        &booking,
        json!({ "note": " ", "phone": "" }),
    )
    .await;

    let details = fetch_booking(&fixture.adventurer, &booking).await;
    assert!(details["note"].is_null() && details["phone"].is_null());
}
