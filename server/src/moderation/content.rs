use clap::{Args, ValueEnum};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, ValueEnum, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "content_type", rename_all = "lowercase")]
pub enum ContentType {
    Activity,
    Company,
    Review,
}

impl ContentType {
    pub fn get_name(self) -> &'static str {
        match self {
            Self::Activity => "activity",
            Self::Company => "company",
            Self::Review => "review",
        }
    }
}

#[derive(Clone, Copy, Args)]
pub struct Target {
    pub content_type: ContentType,
    pub id: Uuid,
}

pub struct Content {
    pub company_id: Uuid,
    /// `None` for a review whose author has deleted their account.
    pub owner_id: Option<Uuid>,
    /// `None` if the owner has deleted their account.
    pub owner_email: Option<String>,
    pub title: String,
    pub is_hidden: bool,
    pub has_reply: bool,
}

pub async fn find_content(
    connection: &mut PgConnection,
    target: Target,
) -> sqlx::Result<Option<Content>> {
    sqlx::query_as!(
        Content,
        r#"SELECT company_id AS "company_id!", owner_id, email AS "owner_email?",
                  title AS "title!", is_hidden AS "is_hidden!", reply IS NOT NULL AS "has_reply!"
           FROM user_content LEFT JOIN users ON users.id = owner_id
           WHERE type = $1 AND user_content.id = $2"#,
        target.content_type as ContentType,
        target.id,
    )
    .fetch_optional(connection)
    .await
}
