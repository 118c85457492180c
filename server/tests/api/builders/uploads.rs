use std::io::Cursor;

use image::{DynamicImage, ImageFormat};
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::Value;

use crate::support::{TestClient, TestResponse, TestUser};

pub fn encode_image(image: impl Into<DynamicImage>, format: ImageFormat) -> Vec<u8> {
    let mut content = Cursor::new(Vec::new());
    image.into().write_to(&mut content, format).unwrap();
    content.into_inner()
}

pub fn build_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_image(DynamicImage::new_rgb8(width, height), ImageFormat::Jpeg)
}

/// The part always claims to be a JPEG, whatever `content` is.
pub fn build_upload_form(content: Vec<u8>) -> Form {
    let part = Part::bytes(content).file_name("photo.jpg");
    Form::new().part("file", part.mime_str("image/jpeg").unwrap())
}

pub async fn send_upload(client: &TestClient, content: Vec<u8>) -> TestResponse {
    let request = client.build_request(Method::POST, "/uploads");
    TestResponse::receive(request.multipart(build_upload_form(content))).await
}

/// Uploads a small JPEG and returns the `Photo`.
pub async fn upload_photo(user: &TestUser) -> Value {
    send_upload(user, build_jpeg(16, 12))
        .await
        .expect_status(201)
}

/// Returns the path of `url`, a URL of the server under test.
pub fn get_url_path(client: &TestClient, url: &Value) -> String {
    let url = url.as_str().unwrap();
    url.strip_prefix(&client.base_url).unwrap().to_owned()
}

pub async fn download_file(client: &TestClient, url: &Value) -> TestResponse {
    client.get(&get_url_path(client, url)).await
}
