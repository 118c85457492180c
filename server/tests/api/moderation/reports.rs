use serde_json::{Value, json};
use uuid::Uuid;
use wildweek_server::moderation::{ContentType, ModerationCommand, run_command};

use crate::builders::activities::{create_draft, publish_activity};
use crate::builders::moderation::{hide_content, list_reports, request_report};
use crate::builders::reviews::{get_review_path, request_reply};
use crate::reviews::fixture::Fixture;
use crate::support::{TestResponse, parse_uuid};

async fn report_activity(fixture: &Fixture, details: &str) -> TestResponse {
    request_report(
        &fixture.adventurer,
        "activity",
        &fixture.activity["id"],
        details,
    )
    .await
}

#[tokio::test]
async fn operator_sees_the_reason_and_the_reported_text() {
    let fixture = Fixture::create().await;
    let review = fixture.review_new_booking(1).await;

    request_report(
        &fixture.organizer,
        "review",
        &review["id"],
        "Aldri vært her",
    )
    .await
    .expect_status(201);

    let output = list_reports(&fixture.app).await;
    let target = format!("review {}", parse_uuid(&review["id"]));
    for expected in [&target, "spam", "Aldri vært her", "Worth the climb."] {
        assert!(output.contains(expected), "{output}");
    }
}

#[tokio::test]
async fn report_list_escapes_control_characters() {
    let fixture = Fixture::create().await;

    report_activity(&fixture, "a\u{1b}[2J\nb\u{202e}c")
        .await
        .expect_status(201);

    let output = list_reports(&fixture.app).await;
    assert!(output.contains(r#""a\u{1b}[2J\nb\u{202e}c""#), "{output}");
}

#[tokio::test]
async fn repeated_report_returns_the_same_record_and_is_not_rate_limited() {
    let fixture = Fixture::create().await;
    let first = report_activity(&fixture, "").await.expect_status(201);

    for _ in 0..11 {
        assert_eq!(
            report_activity(&fixture, "").await.expect_status(201),
            first
        );
    }
}

#[tokio::test]
async fn eleventh_report_in_an_hour_returns_429() {
    let fixture = Fixture::create().await;
    for _ in 0..10 {
        let activity = publish_activity(&fixture.organizer, json!({})).await;
        request_report(&fixture.adventurer, "activity", &activity["id"], "")
            .await
            .expect_status(201);
    }

    report_activity(&fixture, "").await.expect_status(429);
}

#[tokio::test]
async fn reporting_a_draft_or_an_unknown_id_returns_404() {
    let fixture = Fixture::create().await;
    let draft = create_draft(&fixture.organizer, json!({})).await;

    for id in [&draft["id"], &json!(Uuid::new_v4())] {
        request_report(&fixture.adventurer, "activity", id, "")
            .await
            .expect_status(404);
    }
}

#[tokio::test]
async fn resolved_report_leaves_the_list() {
    let fixture = Fixture::create().await;
    let report = report_activity(&fixture, "").await.expect_status(201);

    let id = parse_uuid(&report["id"]);
    run_command(&fixture.app.state, ModerationCommand::ResolveReport { id })
        .await
        .unwrap();

    assert_eq!(list_reports(&fixture.app).await, "No open reports.");
}

#[tokio::test]
async fn hiding_content_resolves_its_reports() {
    let fixture = Fixture::create().await;
    report_activity(&fixture, "").await.expect_status(201);

    hide_content(&fixture.app, ContentType::Activity, &fixture.activity["id"]).await;

    assert_eq!(list_reports(&fixture.app).await, "No open reports.");
}

#[tokio::test]
async fn report_outlives_a_deleted_review() {
    let fixture = Fixture::create().await;
    let review = fixture.review_new_booking(1).await;
    request_report(&fixture.organizer, "review", &review["id"], "")
        .await
        .expect_status(201);

    fixture
        .adventurer
        .delete(&get_review_path(&review))
        .await
        .expect_status(204);

    assert!(list_reports(&fixture.app).await.contains("(deleted)"));
}

/// Returns a review whose author has reported its reply.
async fn report_reply(fixture: &Fixture) -> Value {
    let review = fixture.review_new_booking(1).await;
    request_reply(&fixture.organizer, &review, "Never come back")
        .await
        .expect_status(200);
    request_report(&fixture.adventurer, "review", &review["id"], "")
        .await
        .expect_status(201);
    review
}

#[tokio::test]
async fn report_by_the_review_author_is_listed_as_about_the_reply() {
    let fixture = Fixture::create().await;

    report_reply(&fixture).await;

    assert!(
        list_reports(&fixture.app)
            .await
            .contains("target   reply to review")
    );
}

#[tokio::test]
async fn delete_reply_command_keeps_the_review_and_closes_its_reports() {
    let fixture = Fixture::create().await;
    let review_id = parse_uuid(&report_reply(&fixture).await["id"]);

    run_command(
        &fixture.app.state,
        ModerationCommand::DeleteReply { review_id },
    )
    .await
    .unwrap();

    let reviews = fixture.list_activity_reviews(&fixture.adventurer).await;
    assert_eq!(reviews[0]["reply"], Value::Null);
    assert_eq!(list_reports(&fixture.app).await, "No open reports.");
}
