use serde_json::{Value, json};
use wildweek_server::jobs::Job;
use wildweek_server::uploads::resolve_owned_upload;

use crate::builders::activities::create_draft;
use crate::builders::companies::update_company;
use crate::builders::uploads::{download_file, upload_photo};
use crate::support::TestApp;

async fn end_retention(app: &TestApp) {
    sqlx::query("UPDATE uploads SET retained_until = now()")
        .execute(&app.pool)
        .await
        .unwrap();
}

/// Returns the statuses of the full-size file and the thumbnail.
async fn fetch_file_statuses(app: &TestApp, photo: &Value) -> [u16; 2] {
    [
        download_file(&app.guest, &photo["url"]).await.status,
        download_file(&app.guest, &photo["thumbnailUrl"])
            .await
            .status,
    ]
}

#[tokio::test]
async fn unused_upload_is_deleted_after_its_retention() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let photo = upload_photo(&organizer).await;
    end_retention(&app).await;

    app.run_job(Job::DeleteUnusedUploads).await;

    assert_eq!(fetch_file_statuses(&app, &photo).await, [404, 404]);
}

#[tokio::test]
async fn new_upload_is_kept_for_a_form_that_is_still_open() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let photo = upload_photo(&organizer).await;

    app.run_job(Job::DeleteUnusedUploads).await;

    assert_eq!(fetch_file_statuses(&app, &photo).await, [200, 200]);
}

#[tokio::test]
async fn avatar_logo_cover_and_activity_photo_are_kept() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let avatar = upload_photo(&organizer).await;
    let logo = upload_photo(&organizer).await;
    let cover = upload_photo(&organizer).await;
    let activity_photo = upload_photo(&organizer).await;
    let profile = json!({ "avatarUrl": avatar["url"] });
    organizer.patch("/me", profile).await.expect_status(200);
    update_company(
        &organizer,
        json!({ "logoUrl": logo["url"], "coverUrl": cover["url"] }),
    )
    .await;
    create_draft(&organizer, json!({ "photoUrls": [activity_photo["url"]] })).await;
    end_retention(&app).await;

    app.run_job(Job::DeleteUnusedUploads).await;

    for photo in [avatar, logo, cover, activity_photo] {
        assert_eq!(fetch_file_statuses(&app, &photo).await, [200, 200]);
    }
}

#[tokio::test]
async fn upload_that_is_being_attached_is_kept() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let photo = upload_photo(&organizer).await;
    end_retention(&app).await;
    let mut open_transaction = app.pool.begin().await.unwrap();
    resolve_owned_upload(
        &mut open_transaction,
        organizer.id,
        "logoUrl",
        photo["url"].as_str(),
    )
    .await
    .unwrap();

    app.run_job(Job::DeleteUnusedUploads).await;

    assert_eq!(fetch_file_statuses(&app, &photo).await, [200, 200]);
}

#[tokio::test]
async fn cleanup_succeeds_when_the_files_are_already_gone() {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    upload_photo(&organizer).await;
    end_retention(&app).await;
    std::fs::remove_dir_all(&app.state.config.upload_directory).unwrap();

    app.run_job(Job::DeleteUnusedUploads).await;

    let row_count = sqlx::query_scalar::<_, i64>("SELECT count(*) FROM uploads");
    assert_eq!(row_count.fetch_one(&app.pool).await.unwrap(), 0);
}
