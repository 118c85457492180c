//! Photos. An upload is re-encoded into two immutable files, which records attach by URL.

mod cleanup;
mod encoding;
mod handlers;
mod queries;
mod storage;
mod urls;

pub use cleanup::delete_unused_uploads;
pub use queries::{expire_user_uploads, resolve_owned_upload, resolve_owned_uploads};
pub use storage::UploadStorage;
pub use urls::{Photo, StoredPhoto, UploadUrls};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .app_data(handlers::build_multipart_config())
        .service(handlers::create_upload)
        .service(handlers::get_upload_file);
}
