use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageEncoder, ImageFormat, Rgb, RgbImage, RgbaImage};
use serde_json::Value;

use crate::builders::uploads::{build_jpeg, download_file, encode_image, send_upload};
use crate::support::TestApp;

const PRIVATE_METADATA: &[u8] = b"60.3913N 5.3221E";

async fn upload_content(app: &TestApp, content: Vec<u8>) -> Value {
    let adventurer = app.register_adventurer().await;
    send_upload(&adventurer, content).await.expect_status(201)
}

async fn download_pixels(app: &TestApp, url: &Value) -> RgbImage {
    let jpeg = download_file(&app.guest, url).await.bytes;
    let image = image::load_from_memory_with_format(&jpeg, ImageFormat::Jpeg);
    image.unwrap().into_rgb8()
}

/// A 64x32 JPEG, white on the left and black on the right, whose EXIF holds `orientation` and
/// `PRIVATE_METADATA`.
fn build_jpeg_with_exif(orientation: u8) -> Vec<u8> {
    let tiff_header = b"MM\0\x2a\0\0\0\x08";
    let directory = [
        0,
        1,
        1,
        0x12,
        0,
        3,
        0,
        0,
        0,
        1,
        0,
        orientation,
        0,
        0,
        0,
        0,
        0,
        0,
    ];
    let exif = [tiff_header, &directory[..], PRIVATE_METADATA].concat();
    let pixels = RgbImage::from_fn(64, 32, |x, _| Rgb([if x < 32 { 255 } else { 0 }; 3]));

    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new(&mut jpeg);
    encoder.set_exif_metadata(exif).unwrap();
    pixels.write_with_encoder(encoder).unwrap();
    jpeg
}

fn contains_bytes(content: &[u8], needle: &[u8]) -> bool {
    content.windows(needle.len()).any(|window| window == needle)
}

#[tokio::test]
async fn png_and_webp_are_recognized_by_content_and_stored_as_jpeg() {
    let app = TestApp::start().await;

    for format in [ImageFormat::Png, ImageFormat::WebP] {
        let photo = upload_content(&app, encode_image(RgbImage::new(16, 12), format)).await;

        let pixels = download_pixels(&app, &photo["url"]).await;
        assert_eq!(pixels.dimensions(), (16, 12), "{format:?}");
    }
}

#[tokio::test]
async fn png_with_16_bit_channels_is_accepted() {
    let app = TestApp::start().await;
    let png = encode_image(DynamicImage::new_rgb16(16, 12), ImageFormat::Png);

    let photo = upload_content(&app, png).await;

    let pixels = download_pixels(&app, &photo["url"]).await;
    assert_eq!(pixels.dimensions(), (16, 12));
}

#[tokio::test]
async fn large_photo_is_scaled_to_a_full_size_and_a_thumbnail() {
    let app = TestApp::start().await;

    let photo = upload_content(&app, build_jpeg(2400, 600)).await;

    let full_size = download_pixels(&app, &photo["url"]).await;
    let thumbnail = download_pixels(&app, &photo["thumbnailUrl"]).await;
    assert_eq!(full_size.dimensions(), (1920, 480));
    assert_eq!(thumbnail.dimensions(), (480, 120));
}

#[tokio::test]
async fn rotated_photo_is_stored_upright() {
    let app = TestApp::start().await;
    let rotate_90_clockwise = 6;

    let photo = upload_content(&app, build_jpeg_with_exif(rotate_90_clockwise)).await;

    let pixels = download_pixels(&app, &photo["url"]).await;
    assert_eq!(pixels.dimensions(), (32, 64));
    assert_eq!(pixels[(16, 8)], Rgb([255; 3]));
    assert_eq!(pixels[(16, 56)], Rgb([0; 3]));
}

#[tokio::test]
async fn metadata_is_removed_from_both_files() {
    let app = TestApp::start().await;
    let original = build_jpeg_with_exif(1);
    assert!(contains_bytes(&original, PRIVATE_METADATA));

    let photo = upload_content(&app, original).await;

    for field in ["url", "thumbnailUrl"] {
        let stored = download_file(&app.guest, &photo[field]).await.bytes;
        assert!(!contains_bytes(&stored, PRIVATE_METADATA), "{field}");
        assert!(!contains_bytes(&stored, b"Exif"), "{field}");
    }
}

#[tokio::test]
async fn transparent_pixels_become_white() {
    let app = TestApp::start().await;
    let transparent_black = encode_image(RgbaImage::new(16, 16), ImageFormat::Png);

    let photo = upload_content(&app, transparent_black).await;

    let pixels = download_pixels(&app, &photo["url"]).await;
    assert_eq!(pixels[(8, 8)], Rgb([255; 3]));
}

#[tokio::test]
async fn blurhash_decodes_to_the_color_of_the_photo() {
    let app = TestApp::start().await;
    let red = RgbImage::from_pixel(64, 64, Rgb([200, 0, 0]));

    let photo = upload_content(&app, encode_image(red, ImageFormat::Png)).await;

    let rgba = blurhash::decode(photo["blurhash"].as_str().unwrap(), 2, 2, 1.0).unwrap();
    let center = RgbaImage::from_raw(2, 2, rgba).unwrap()[(1, 1)];
    assert!(center[0].abs_diff(200) < 20 && center[1] < 20, "{center:?}");
}
