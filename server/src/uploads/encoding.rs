//! Turns an untrusted image file into the two JPEGs and the blurhash that the server stores.
//! Only pixels are carried over, so no metadata survives. All of it is CPU-bound and blocking.

use std::io::Cursor;
use std::sync::Mutex;

use anyhow::Context;
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, Limits};

const MAX_PIXEL_COUNT: u64 = 64_000_000;
/// Four bytes a pixel. An image with 16-bit channels reaches this limit before `MAX_PIXEL_COUNT`.
const MAX_DECODED_BYTES: u64 = MAX_PIXEL_COUNT * 4;
/// What a decoder may allocate besides pixels. A PNG's colour profile can inflate a thousandfold.
const MAX_METADATA_BYTES: u64 = 16 * 1024 * 1024;
/// Far more than the app sends, which scales photos down.
const LARGE_PHOTO_BYTES: u64 = 32_000_000;
const FULL_SIZE_EDGE_PX: u32 = 1920;
const THUMBNAIL_EDGE_PX: u32 = 480;
const BLURHASH_SAMPLE_EDGE_PX: u32 = 32;
const JPEG_QUALITY: u8 = 82;

/// Keeps at most one photo over [`LARGE_PHOTO_BYTES`] in memory.
static LARGE_PHOTO_LOCK: Mutex<()> = Mutex::new(());

pub struct EncodedPhoto {
    pub full_size_jpeg: Vec<u8>,
    pub thumbnail_jpeg: Vec<u8>,
    pub blurhash: String,
}

#[derive(Debug, thiserror::Error)]
pub enum EncodingError {
    #[error("content is not a decodable JPEG, PNG or WebP image: {0}")]
    InvalidImage(ImageError),
    #[error("dimensions exceed MAX_PIXEL_COUNT or MAX_DECODED_BYTES")]
    TooLarge,
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

impl From<ImageError> for EncodingError {
    fn from(error: ImageError) -> Self {
        match error {
            ImageError::Limits(_) => Self::TooLarge,
            _ => Self::InvalidImage(error),
        }
    }
}

pub fn encode_photo(content: &[u8]) -> Result<EncodedPhoto, EncodingError> {
    let format = image::guess_format(content)?;
    let mut decoder = open_decoder(content, format)?;
    let orientation = decoder.orientation()?;
    let _guard = (decoder.total_bytes() > LARGE_PHOTO_BYTES).then(|| LARGE_PHOTO_LOCK.lock());
    let original = match format {
        ImageFormat::Png => DynamicImage::from_decoder(decoder)?,
        // These formats do not compress their metadata. This function is not generic, so its
        // decoders are compiled inside the `image` crate, which the dev profile optimises.
        _ => image::load_from_memory(content)?,
    };

    let mut full_size = scale_down(flatten_onto_white(original), FULL_SIZE_EDGE_PX);
    full_size.apply_orientation(orientation);
    let full_size_jpeg = encode_jpeg(&full_size)?;
    let thumbnail = scale_down(full_size, THUMBNAIL_EDGE_PX);

    Ok(EncodedPhoto {
        full_size_jpeg,
        thumbnail_jpeg: encode_jpeg(&thumbnail)?,
        blurhash: compute_blurhash(&thumbnail)?,
    })
}

/// Checks the declared dimensions before any pixel buffer is allocated.
fn open_decoder(content: &[u8], format: ImageFormat) -> Result<impl ImageDecoder, EncodingError> {
    let mut limits = Limits::default();
    limits.max_alloc = Some(MAX_METADATA_BYTES);
    let mut reader = ImageReader::with_format(Cursor::new(content), format);
    reader.limits(limits);
    let decoder = reader.into_decoder()?;
    let (width, height) = decoder.dimensions();
    let pixel_count = u64::from(width) * u64::from(height);
    if pixel_count > MAX_PIXEL_COUNT || decoder.total_bytes() > MAX_DECODED_BYTES {
        return Err(EncodingError::TooLarge);
    }
    Ok(decoder)
}

/// Runs before scaling, which would blend the hidden colour of transparent pixels into the edges.
fn flatten_onto_white(image: DynamicImage) -> DynamicImage {
    if !image.has_alpha() {
        return image;
    }
    let mut pixels = image.into_rgba8();
    for pixel in pixels.pixels_mut() {
        let alpha = u16::from(pixel[3]);
        for channel in &mut pixel.0[..3] {
            *channel = ((u16::from(*channel) * alpha + 255 * (255 - alpha)) / 255) as u8;
        }
        pixel[3] = u8::MAX;
    }
    pixels.into()
}

fn scale_down(image: DynamicImage, max_edge_px: u32) -> DynamicImage {
    if image.width().max(image.height()) <= max_edge_px {
        return image;
    }
    image.thumbnail(max_edge_px, max_edge_px)
}

fn encode_jpeg(image: &DynamicImage) -> anyhow::Result<Vec<u8>> {
    let mut jpeg = Vec::new();
    image
        .write_with_encoder(JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY))
        .context("JPEG encoding failed")?;
    Ok(jpeg)
}

fn compute_blurhash(image: &DynamicImage) -> anyhow::Result<String> {
    let sample = image
        .thumbnail_exact(BLURHASH_SAMPLE_EDGE_PX, BLURHASH_SAMPLE_EDGE_PX)
        .into_rgba8();
    blurhash::encode(4, 3, sample.width(), sample.height(), &sample)
        .context("blurhash encoding failed")
}
