use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// A photo as the database holds it. URLs are built on read, so `PUBLIC_URL` can change.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct StoredPhoto {
    pub id: Uuid,
    pub blurhash: String,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Photo {
    pub id: Uuid,
    /// A JPEG of at most 1920 pixels a side.
    pub url: String,
    /// A JPEG of at most 480 pixels a side.
    pub thumbnail_url: String,
    pub blurhash: String,
}

/// One of the two files of an upload.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum UploadFile {
    FullSize(Uuid),
    Thumbnail(Uuid),
}

impl UploadFile {
    pub fn parse_name(file_name: &str) -> Option<Self> {
        let stem = file_name.strip_suffix(".jpg")?;
        match stem.strip_suffix("_thumbnail") {
            Some(id) => id.parse().ok().map(Self::Thumbnail),
            None => stem.parse().ok().map(Self::FullSize),
        }
    }

    pub fn format_name(self) -> String {
        match self {
            Self::FullSize(id) => format!("{id}.jpg"),
            Self::Thumbnail(id) => format!("{id}_thumbnail.jpg"),
        }
    }
}

/// Ignores the origin, so that a URL that a client cached under an earlier `PUBLIC_URL` resolves.
pub fn parse_upload_id(url: &str) -> Option<Uuid> {
    let (_, file_name) = url.rsplit_once("/uploads/")?;
    let (UploadFile::FullSize(id) | UploadFile::Thumbnail(id)) = UploadFile::parse_name(file_name)?;
    Some(id)
}

pub struct UploadUrls {
    public_url: String,
}

impl UploadUrls {
    pub fn new(public_url: &str) -> Self {
        Self {
            public_url: public_url.to_owned(),
        }
    }

    pub fn build_photo(&self, photo: &StoredPhoto) -> Photo {
        Photo {
            id: photo.id,
            url: self.build_full_size_url(photo.id),
            thumbnail_url: self.build_thumbnail_url(photo.id),
            blurhash: photo.blurhash.clone(),
        }
    }

    pub fn build_full_size_url(&self, id: Uuid) -> String {
        self.build_url(UploadFile::FullSize(id))
    }

    pub fn build_thumbnail_url(&self, id: Uuid) -> String {
        self.build_url(UploadFile::Thumbnail(id))
    }

    fn build_url(&self, file: UploadFile) -> String {
        format!("{}/uploads/{}", self.public_url, file.format_name())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn both_urls_of_an_upload_resolve_to_its_id() {
        let (urls, id) = (UploadUrls::new("https://example.com"), Uuid::new_v4());

        assert_eq!(parse_upload_id(&urls.build_full_size_url(id)), Some(id));
        assert_eq!(parse_upload_id(&urls.build_thumbnail_url(id)), Some(id));
    }

    #[test]
    fn file_name_with_a_directory_is_rejected() {
        let file_name = format!("../{}.jpg", Uuid::new_v4());

        assert_eq!(UploadFile::parse_name(&file_name), None);
    }
}
