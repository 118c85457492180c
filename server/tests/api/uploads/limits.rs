use flate2::Crc;
use image::{ImageFormat, RgbImage};
use reqwest::Method;
use reqwest::multipart::Form;
use serde_json::json;

use crate::builders::uploads::{
    build_jpeg, build_upload_form, encode_image, send_upload, upload_photo,
};
use crate::support::{TestApp, TestResponse};

const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;
const MAX_UPLOADS_PER_WINDOW: usize = 60;
const UNREADABLE_MESSAGE: &str = "We couldn't read that photo. Use a JPEG, PNG or WebP.";

async fn upload_to_new_app(content: Vec<u8>) -> TestResponse {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    send_upload(&adventurer, content).await
}

/// Decoders ignore the bytes after the end of a JPEG.
fn build_padded_jpeg(byte_count: usize) -> Vec<u8> {
    let mut jpeg = build_jpeg(16, 12);
    jpeg.resize(byte_count, 0);
    jpeg
}

/// A PNG with one pixel of data, whose header chunk declares `width` and `height`.
fn build_png_declaring(width: u32, height: u32) -> Vec<u8> {
    let mut png = encode_image(RgbImage::new(1, 1), ImageFormat::Png);
    png[16..20].copy_from_slice(&width.to_be_bytes());
    png[20..24].copy_from_slice(&height.to_be_bytes());
    let mut checksum = Crc::new();
    checksum.update(&png[12..29]);
    png[29..33].copy_from_slice(&checksum.sum().to_be_bytes());
    png
}

#[tokio::test]
async fn file_of_exactly_10_mib_is_accepted() {
    let response = upload_to_new_app(build_padded_jpeg(MAX_FILE_BYTES)).await;

    response.expect_status(201);
}

#[tokio::test]
async fn file_over_10_mib_returns_413_that_names_the_limit() {
    let response = upload_to_new_app(build_padded_jpeg(MAX_FILE_BYTES + 1)).await;

    let problem = response.expect_status(413);
    assert_eq!(problem["detail"], "That is too large. The limit is 10 MiB.");
}

#[tokio::test]
async fn tiny_png_declaring_over_64_megapixels_returns_422_that_names_the_limit() {
    for (width, height) in [(8000, 8001), (100_000, 100_000), (2_000_000_000, 1)] {
        let response = upload_to_new_app(build_png_declaring(width, height)).await;

        assert_eq!(
            response.expect_field_error("file"),
            "That photo is too large. The limit is 64 megapixels.",
            "{width}x{height}"
        );
    }
}

#[tokio::test]
async fn text_file_named_jpg_returns_422() {
    let response = upload_to_new_app(b"Not a photo".to_vec()).await;

    assert_eq!(response.expect_field_error("file"), UNREADABLE_MESSAGE);
}

#[tokio::test]
async fn heic_file_named_jpg_returns_422() {
    let response = upload_to_new_app(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic".to_vec()).await;

    assert_eq!(response.expect_field_error("file"), UNREADABLE_MESSAGE);
}

#[tokio::test]
async fn empty_file_returns_422() {
    let response = upload_to_new_app(Vec::new()).await;

    assert_eq!(response.expect_field_error("file"), UNREADABLE_MESSAGE);
}

#[tokio::test]
async fn png_with_missing_pixel_data_returns_422() {
    let response = upload_to_new_app(build_png_declaring(100, 100)).await;

    assert_eq!(response.expect_field_error("file"), UNREADABLE_MESSAGE);
}

#[tokio::test]
async fn form_without_a_file_returns_422() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let request = adventurer.build_request(Method::POST, "/uploads");

    let response = TestResponse::receive(request.multipart(Form::new().text("name", "x"))).await;

    assert_eq!(response.expect_field_error("file"), "Choose a photo.");
}

#[tokio::test]
async fn json_body_returns_422() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;

    let problem = adventurer
        .post("/uploads", json!({}))
        .await
        .expect_status(422);

    assert_eq!(problem["code"], "malformed_request");
}

#[tokio::test]
async fn field_without_a_name_is_ignored() {
    let app = TestApp::start().await;
    let adventurer = app.register_adventurer().await;
    let form = build_upload_form(build_jpeg(16, 12)).text("", "value");

    let request = adventurer.build_request(Method::POST, "/uploads");
    let response = TestResponse::receive(request.multipart(form)).await;

    response.expect_status(201);
}

#[tokio::test]
async fn rate_limit_applies_to_one_user_and_counts_refused_files() {
    let app = TestApp::start().await;
    let (uploader, other_user) = (
        app.register_adventurer().await,
        app.register_adventurer().await,
    );
    for _ in 0..MAX_UPLOADS_PER_WINDOW {
        send_upload(&uploader, Vec::new()).await.expect_status(422);
    }

    let response = send_upload(&uploader, build_jpeg(16, 12)).await;

    assert!(response.headers.contains_key("retry-after"));
    response.expect_status(429);
    upload_photo(&other_user).await;
}
