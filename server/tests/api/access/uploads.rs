use super::{AccessCase, Callers};
use crate::builders::uploads::{build_jpeg, build_upload_form, get_url_path, upload_photo};

pub async fn build_cases(callers: &Callers<'_>) -> Vec<AccessCase> {
    let photo = upload_photo(&callers.organizer).await;
    vec![
        AccessCase::new("POST /uploads", [401, 201, 201, 201, 201])
            .with_request(|request| request.multipart(build_upload_form(build_jpeg(16, 12)))),
        AccessCase::new("GET /uploads/{fileName}", [200; 5])
            .with_path(get_url_path(&callers.organizer, &photo["url"])),
    ]
}
