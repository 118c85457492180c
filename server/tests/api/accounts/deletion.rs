use serde_json::json;
use wildweek_server::jobs::Job;

use super::{delete_account, log_in, request_deletion, request_reset_code};
use crate::builders::announcements::send_announcement;
use crate::builders::availability::create_window;
use crate::builders::bookings::{complete_booking, create_booking, update_contact};
use crate::builders::companies::{follow_company, update_company};
use crate::builders::moderation::{block_author, block_company, request_report};
use crate::builders::reviews::{create_review, request_reply};
use crate::builders::sessions::publish_session;
use crate::builders::uploads::upload_photo;
use crate::builders::waitlist::{join_waitlist, publish_full_session};
use crate::support::{PASSWORD, TestApp, TestUser};

const DISPLAY_NAME: &str = "Sigrun Traceable";
const PRIVATE_TEXT: &str = "traceable private text";
const REPLY_TEXT: &str = "traceable reply";
const PHONE: &str = "+47 912 34 567";
const ANNOUNCEMENT_TEXT: &str = "traceable announcement";

/// Writes a row about the user to every table that either role can reach.
async fn use_account_features(app: &TestApp, user: &TestUser) {
    let photo = upload_photo(user).await;
    let profile = json!({ "displayName": DISPLAY_NAME, "avatarUrl": photo["url"] });
    user.patch("/me", profile).await.expect_status(200);
    user.post("/me/push-token", json!({ "token": user.id }))
        .await
        .expect_status(204);
    log_in(app, &user.email, "wrong").await.expect_status(401);
    request_reset_code(app, &user.email).await;
}

/// Returns an Adventurer and an Organizer who have used every feature. A new table that refers to
/// a user must get its row here.
async fn register_active_users(app: &TestApp) -> (TestUser, TestUser) {
    let (adventurer, organizer) = (
        app.register_adventurer().await,
        app.register_organizer().await,
    );
    follow_company(&adventurer, &organizer).await;
    create_window(&adventurer, json!({ "note": PRIVATE_TEXT })).await;
    create_booking(
        &adventurer,
        &publish_session(&organizer, json!({})).await,
        2,
    )
    .await;
    let past_session = publish_session(&organizer, json!({})).await;
    let booking = complete_booking(app, &adventurer, &past_session).await;
    let review = create_review(&adventurer, &booking, 5).await;
    request_reply(&organizer, &review, REPLY_TEXT)
        .await
        .expect_status(200);
    block_author(&organizer, &review).await;
    let other_organizer = app.register_organizer().await;
    block_company(&adventurer, &other_organizer).await;
    let company_id = json!(other_organizer.get_company_id());
    for reporter in [&adventurer, &organizer] {
        let details = format!("Write to {}", reporter.email);
        request_report(reporter, "company", &company_id, &details)
            .await
            .expect_status(201);
    }
    let contact = json!({ "note": PRIVATE_TEXT, "phone": PHONE });
    update_contact(&adventurer, &booking, contact).await;
    let other_session = publish_full_session(app, &other_organizer).await;
    join_waitlist(&adventurer, &other_session, 1).await;
    update_company(&organizer, json!({ "contactEmail": organizer.email })).await;
    (adventurer, organizer)
}

/// Deletes the account and runs the background work that finishes a deletion.
async fn delete_and_clean_up(app: &TestApp, user: &TestUser) {
    delete_account(user).await;
    app.drain_outbox().await;
    app.run_job(Job::DeleteUnusedUploads).await;
}

async fn assert_in_no_table(app: &TestApp, texts: &[&str]) {
    for text in texts {
        let tables = app.find_tables_containing(text).await;
        assert!(tables.is_empty(), "{text:?} remains in {tables:?}");
    }
}

#[tokio::test]
async fn deleted_adventurer_leaves_only_anonymous_bookings() {
    let app = TestApp::start().await;
    let (adventurer, _) = register_active_users(&app).await;
    use_account_features(&app, &adventurer).await;

    delete_and_clean_up(&app, &adventurer).await;

    assert_in_no_table(
        &app,
        &[&adventurer.email, DISPLAY_NAME, PRIVATE_TEXT, PHONE],
    )
    .await;
    assert_eq!(
        app.find_tables_containing(&adventurer.id.to_string()).await,
        ["bookings", "users"]
    );
}

#[tokio::test]
async fn deleted_organizer_leaves_only_an_anonymous_company_owner() {
    let app = TestApp::start().await;
    let (_, organizer) = register_active_users(&app).await;
    use_account_features(&app, &organizer).await;
    let session = publish_session(&organizer, json!({})).await;
    send_announcement(&organizer, &session, ANNOUNCEMENT_TEXT).await;

    delete_and_clean_up(&app, &organizer).await;

    assert_in_no_table(
        &app,
        &[
            &organizer.email,
            DISPLAY_NAME,
            REPLY_TEXT,
            ANNOUNCEMENT_TEXT,
        ],
    )
    .await;
    assert_eq!(
        app.find_tables_containing(&organizer.id.to_string()).await,
        ["companies", "users"]
    );
}

#[tokio::test]
async fn both_sides_of_a_booking_can_be_deleted_concurrently() {
    let app = TestApp::start().await;

    for _ in 0..5 {
        let (adventurer, organizer) = register_active_users(&app).await;
        tokio::join!(delete_account(&adventurer), delete_account(&organizer));
    }

    let booked = sqlx::query_scalar::<_, i64>(
        "SELECT sum(booked) FROM sessions JOIN companies ON companies.id = company_id
         WHERE starts_at > now() AND deleted_at IS NOT NULL",
    );
    assert_eq!(booked.fetch_one(&app.pool).await.unwrap(), 0);
}

#[tokio::test]
async fn wrong_password_returns_422_and_keeps_the_account() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;

    request_deletion(&user, "wrong")
        .await
        .expect_field_error("password");

    user.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn deletion_revokes_the_token_and_the_password() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;

    delete_account(&user).await;

    user.get("/me").await.expect_status(401);
    log_in(&app, &user.email, PASSWORD).await.expect_status(401);
}

#[tokio::test]
async fn deletion_frees_the_email() {
    let app = TestApp::start().await;
    let user = app.register_organizer().await;
    delete_account(&user).await;

    let new_user = app.register_user(json!({ "email": user.email })).await;

    assert_ne!(new_user.id, user.id);
}

#[tokio::test]
async fn queued_reset_code_is_not_mailed_after_deletion() {
    let app = TestApp::start().await;
    let user = app.register_adventurer().await;
    app.guest
        .post("/auth/forgot", json!({ "email": user.email }))
        .await
        .expect_status(200);

    delete_and_clean_up(&app, &user).await;

    assert!(app.mailer.get_messages().is_empty());
}

#[tokio::test]
async fn preview_counts_only_what_deletion_cancels() {
    let app = TestApp::start().await;
    let (adventurer, organizer) = register_active_users(&app).await;
    publish_session(&organizer, json!({})).await;

    let of_adventurer = adventurer
        .get("/me/deletion-preview")
        .await
        .expect_status(200);
    let of_organizer = organizer
        .get("/me/deletion-preview")
        .await
        .expect_status(200);

    assert_eq!(
        of_adventurer,
        json!({ "sessionCount": 0, "bookingCount": 1 })
    );
    assert_eq!(
        of_organizer,
        json!({ "sessionCount": 2, "bookingCount": 1 })
    );
}
