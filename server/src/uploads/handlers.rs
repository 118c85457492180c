use std::io::ErrorKind;
use std::time::Duration;

use actix_files::NamedFile;
use actix_multipart::MultipartError;
use actix_multipart::form::tempfile::TempFile;
use actix_multipart::form::{MultipartForm, MultipartFormConfig};
use actix_web::error::PayloadError;
use actix_web::http::header;
use actix_web::web::{self, Data, Path};
use actix_web::{HttpResponse, Responder, get, post};
use anyhow::Context;
use tokio::sync::Semaphore;
use utoipa::ToSchema;

use super::encoding::{EncodedPhoto, EncodingError, encode_photo};
use super::queries::insert_upload;
use super::urls::{Photo, UploadFile};
use crate::auth::AuthenticatedUser;
use crate::error::ApiError;
use crate::rate_limit::{AttemptCounter, RateLimit};
use crate::state::AppState;

const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;
const UPLOAD_RATE_LIMIT: RateLimit = RateLimit {
    name: "upload",
    max_attempt_count: 60,
    window_seconds: 10 * 60,
};
const QUEUE_TIMEOUT: Duration = Duration::from_secs(30);
/// A file name is never reused, so a client can keep the file for good.
const CACHE_CONTROL: &str = "public, max-age=31536000, immutable";

/// Bounds the cores and the memory that photos take. Waiting uploads stay in temporary files.
static ENCODING_PERMITS: Semaphore = Semaphore::const_new(2);

#[derive(MultipartForm, ToSchema)]
pub struct UploadForm {
    /// A JPEG, PNG or WebP image of at most 10 MiB and 64 megapixels.
    #[schema(value_type = String, format = Binary)]
    file: TempFile,
}

pub fn build_multipart_config() -> MultipartFormConfig {
    MultipartFormConfig::default().total_limit(MAX_FILE_BYTES)
}

/// Upload a photo. It is deleted unless a record refers to it a day later.
#[utoipa::path(
    tag = "uploads",
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses((status = CREATED, body = Photo)),
)]
#[post("/uploads")]
pub async fn create_upload(
    caller: AuthenticatedUser,
    state: Data<AppState>,
    // The config's error handler is not called for a wrong content type.
    form: actix_web::Result<MultipartForm<UploadForm>>,
) -> Result<HttpResponse, ApiError> {
    AttemptCounter::new(
        &state.config,
        UPLOAD_RATE_LIMIT,
        &caller.user_id.to_string(),
    )
    .record_attempt(&state.pool)
    .await?;
    let MultipartForm(form) = form.map_err(convert_multipart_error)?;
    let encoded = encode_in_background(form.file).await?;
    // The row comes first, because the cleanup finds files only through their rows.
    let photo = insert_upload(&state.pool, caller.user_id, &encoded.blurhash).await?;
    state.upload_storage.write_files(photo.id, &encoded).await?;
    Ok(HttpResponse::Created().json(state.upload_urls.build_photo(&photo)))
}

/// Download a photo or its thumbnail. The random file name is the only access control.
#[utoipa::path(
    tag = "uploads",
    security(()),
    params(("fileName" = String, Path)),
    responses((status = OK, content_type = "image/jpeg")),
)]
#[get("/uploads/{fileName}")]
pub async fn get_upload_file(
    state: Data<AppState>,
    file_name: Path<String>,
) -> Result<impl Responder, ApiError> {
    let file = UploadFile::parse_name(&file_name).ok_or(ApiError::NotFound)?;
    let path = state.upload_storage.get_path(file);
    let opened = web::block(|| NamedFile::open(path))
        .await
        .context("file task panicked")?;
    let named_file = match opened {
        Err(error) if error.kind() == ErrorKind::NotFound => return Err(ApiError::NotFound),
        result => result.with_context(|| format!("cannot open {file:?}"))?,
    };
    Ok(named_file
        .customize()
        .insert_header((header::CACHE_CONTROL, CACHE_CONTROL))
        .insert_header((header::X_CONTENT_TYPE_OPTIONS, "nosniff")))
}

async fn encode_in_background(upload: TempFile) -> Result<EncodedPhoto, ApiError> {
    let permit = tokio::time::timeout(QUEUE_TIMEOUT, ENCODING_PERMITS.acquire())
        .await
        .context("photo queue exceeded QUEUE_TIMEOUT")
        .map_err(ApiError::Unavailable)?;
    // The permit moves into the task, which keeps running if the client disconnects.
    web::block(move || {
        let _permit = permit;
        let content = std::fs::read(&upload.file).context("cannot read the temporary file")?;
        encode_photo(&content).map_err(convert_encoding_error)
    })
    .await
    .context("photo task panicked")?
}

fn convert_multipart_error(error: actix_web::Error) -> ApiError {
    match error.as_error() {
        Some(MultipartError::Payload(PayloadError::Overflow)) => {
            ApiError::PayloadTooLarge { limit: "10 MiB" }
        }
        Some(MultipartError::MissingField(_)) => ApiError::invalid_field("file", "Choose a photo."),
        Some(MultipartError::Field { source, .. }) => {
            anyhow::anyhow!("cannot write the temporary file: {source}").into()
        }
        _ => ApiError::MalformedRequest,
    }
}

fn convert_encoding_error(error: EncodingError) -> ApiError {
    let message = match error {
        EncodingError::InvalidImage(_) => "We couldn't read that photo. Use a JPEG, PNG or WebP.",
        EncodingError::TooLarge => "That photo is too large. The limit is 64 megapixels.",
        EncodingError::Internal(cause) => return cause.into(),
    };
    ApiError::invalid_field("file", message)
}
