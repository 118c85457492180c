use uuid::Uuid;

use crate::builders::uploads::{download_file, upload_photo};
use crate::support::TestApp;

#[tokio::test]
async fn file_is_served_as_a_jpeg_that_can_be_cached_for_a_year() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let photo = upload_photo(&adventurer).await;

    let headers = download_file(&app.guest, &photo["url"]).await.headers;

    assert_eq!(headers["content-type"], "image/jpeg");
    assert_eq!(
        headers["cache-control"],
        "public, max-age=31536000, immutable"
    );
}

#[tokio::test]
async fn unknown_upload_returns_404() {
    let app = TestApp::start().await;

    let response = app
        .guest
        .get(&format!("/uploads/{}.jpg", Uuid::new_v4()))
        .await;

    assert_eq!(response.expect_status(404)["code"], "not_found");
}

#[tokio::test]
async fn other_file_in_the_upload_directory_is_not_served() {
    let app = TestApp::start().await;
    std::fs::write(
        app.state.config.upload_directory.join("notes.jpg"),
        "private",
    )
    .unwrap();

    let response = app.guest.get("/uploads/notes.jpg").await;

    response.expect_status(404);
}
