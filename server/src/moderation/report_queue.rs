//! The open reports, as the operator reads and resolves them.

use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::content::{ContentType, Target};

struct OpenReport {
    id: Uuid,
    created_at: DateTime<Utc>,
    target_type: ContentType,
    target_id: Uuid,
    reason: String,
    details: Option<String>,
    /// `None` if the target has been deleted.
    title: Option<String>,
    text: Option<String>,
    reply: Option<String>,
    /// The review's author sent the report, so it is about the reply.
    is_about_reply: bool,
}

pub async fn format_open_reports(pool: &PgPool, limit: u32) -> anyhow::Result<String> {
    let reports = fetch_open_reports(pool, limit).await?;
    if reports.is_empty() {
        return Ok("No open reports.".to_owned());
    }
    let entries: Vec<String> = reports.iter().map(format_report).collect();
    Ok(entries.join("\n\n"))
}

pub async fn resolve_report(pool: &PgPool, id: Uuid) -> anyhow::Result<()> {
    sqlx::query!(
        "UPDATE reports SET resolved_at = coalesce(resolved_at, now()) WHERE id = $1 RETURNING id",
        id,
    )
    .fetch_optional(pool)
    .await?
    .map(|_| ())
    .with_context(|| format!("no report has the id {id}"))
}

pub async fn resolve_target_reports(
    connection: &mut PgConnection,
    target: Target,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reports SET resolved_at = now()
         WHERE target_type = $1 AND target_id = $2 AND resolved_at IS NULL",
        target.content_type as ContentType,
        target.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Users' text is printed with `Debug`, which escapes line breaks, terminal control sequences and
/// bidirectional overrides.
fn format_report(report: &OpenReport) -> String {
    let mut lines = vec![
        format!("report   {}", report.id),
        format!("created  {}", report.created_at.format("%F %R UTC")),
        format!("reason   {}", report.reason),
        format!(
            "target   {}{} {}{}",
            if report.is_about_reply {
                "reply to "
            } else {
                ""
            },
            report.target_type.get_name(),
            report.target_id,
            report.title.as_ref().map_or(" (deleted)", |_| ""),
        ),
    ];
    let user_texts = [
        ("details", &report.details),
        ("title", &report.title),
        ("text", &report.text),
        ("reply", &report.reply),
    ];
    for (label, text) in user_texts {
        lines.extend(text.as_ref().map(|text| format!("{label:8} {text:?}")));
    }
    lines.join("\n")
}

/// `OFFSET 0` keeps the lateral subquery as one index lookup per report.
async fn fetch_open_reports(pool: &PgPool, limit: u32) -> sqlx::Result<Vec<OpenReport>> {
    sqlx::query_as!(
        OpenReport,
        r#"SELECT reports.id, created_at, target_type AS "target_type: _", target_id,
                  reason::text AS "reason!", nullif(details, '') AS details,
                  title AS "title?", nullif(text, '') AS text, reply,
                  (reporter_id = owner_id) IS TRUE AS "is_about_reply!"
           FROM reports
           LEFT JOIN LATERAL (
               SELECT * FROM user_content WHERE type = target_type AND id = target_id OFFSET 0
           ) AS content ON true
           WHERE resolved_at IS NULL
           ORDER BY created_at, reports.id
           LIMIT $1"#,
        i64::from(limit),
    )
    .fetch_all(pool)
    .await
}
