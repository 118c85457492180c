use std::sync::Arc;

use sqlx::PgPool;

use crate::auth::{PasswordHasher, TokenKeys};
use crate::config::Config;
use crate::database;
use crate::mail::Mailer;
use crate::notifications::PushSender;
use crate::uploads::{UploadStorage, UploadUrls};

/// What handlers and jobs share. Everything mutable is in PostgreSQL, so instances can be added.
pub struct AppState {
    pub config: Config,
    pub pool: PgPool,
    pub token_keys: TokenKeys,
    pub password_hasher: PasswordHasher,
    pub upload_storage: UploadStorage,
    pub upload_urls: UploadUrls,
    pub mailer: Arc<dyn Mailer>,
    pub push_sender: Arc<dyn PushSender>,
}

impl AppState {
    pub fn new(
        config: Config,
        mailer: Arc<dyn Mailer>,
        push_sender: Arc<dyn PushSender>,
    ) -> anyhow::Result<Self> {
        Ok(Self {
            pool: database::create_pool(&config),
            token_keys: TokenKeys::new(&config.jwt_secret)?,
            password_hasher: PasswordHasher::new(config.bcrypt_cost)?,
            upload_storage: UploadStorage::new(&config.upload_directory)?,
            upload_urls: UploadUrls::new(&config.public_url),
            mailer,
            push_sender,
            config,
        })
    }
}
