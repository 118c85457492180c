use std::io::{self, ErrorKind};
use std::path::{Path, PathBuf};

use anyhow::Context;
use tokio::fs::{self, File};
use tokio::io::AsyncWriteExt;
use uuid::Uuid;

use super::encoding::EncodedPhoto;
use super::urls::UploadFile;

/// The files in `UPLOAD_DIRECTORY`.
pub struct UploadStorage {
    directory: PathBuf,
}

impl UploadStorage {
    pub fn new(directory: &Path) -> anyhow::Result<Self> {
        std::fs::create_dir_all(directory)
            .with_context(|| format!("cannot create UPLOAD_DIRECTORY {}", directory.display()))?;
        Ok(Self {
            directory: directory.to_owned(),
        })
    }

    pub(super) fn get_path(&self, file: UploadFile) -> PathBuf {
        self.directory.join(file.format_name())
    }

    pub(super) async fn write_files(&self, id: Uuid, photo: &EncodedPhoto) -> anyhow::Result<()> {
        tokio::try_join!(
            self.write_file(UploadFile::FullSize(id), &photo.full_size_jpeg),
            self.write_file(UploadFile::Thumbnail(id), &photo.thumbnail_jpeg),
        )
        .with_context(|| format!("cannot write the files of upload {id}"))?;
        Ok(())
    }

    /// Succeeds if the files are already gone.
    pub(super) async fn delete_files(&self, id: Uuid) -> anyhow::Result<()> {
        for file in [UploadFile::FullSize(id), UploadFile::Thumbnail(id)] {
            match fs::remove_file(self.get_path(file)).await {
                Err(error) if error.kind() == ErrorKind::NotFound => {}
                result => result.with_context(|| format!("cannot delete {file:?}"))?,
            }
        }
        Ok(())
    }

    async fn write_file(&self, file: UploadFile, content: &[u8]) -> io::Result<()> {
        let mut handle = File::create(self.get_path(file)).await?;
        handle.write_all(content).await?;
        handle.flush().await?;
        handle.sync_all().await
    }
}
