use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::ReviewSubject;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RatingSummary {
    /// The mean of the stars, or 0 while `ratingCount` is 0.
    rating_avg: f64,
    rating_count: i64,
    /// Five entries, from 5 stars to 1.
    distribution: Vec<StarCount>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
pub struct StarCount {
    stars: i32,
    count: i64,
}

impl RatingSummary {
    fn from_counts(counts: &[StarCount]) -> Self {
        let rating_count: i64 = counts.iter().map(|entry| entry.count).sum();
        let star_total: i64 = counts
            .iter()
            .map(|entry| i64::from(entry.stars) * entry.count)
            .sum();
        let distribution = (1..=5).rev().map(|stars| {
            let entry = counts.iter().find(|entry| entry.stars == stars);
            entry.copied().unwrap_or(StarCount { stars, count: 0 })
        });
        Self {
            rating_avg: star_total as f64 / rating_count.max(1) as f64,
            rating_count,
            distribution: distribution.collect(),
        }
    }
}

/// The caller has held the company's lock since before it changed a review, so this statement sees
/// every committed review.
pub async fn recompute_ratings(
    connection: &mut PgConnection,
    subject: ReviewSubject,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH updated_company AS (
             UPDATE companies SET (rating_avg, rating_count) =
                 (SELECT coalesce(avg(stars), 0), count(*) FROM reviews
                  WHERE company_id = $1 AND NOT is_hidden)
             WHERE id = $1
         )
         UPDATE activities SET (rating_avg, rating_count) =
             (SELECT coalesce(avg(stars), 0), count(*) FROM reviews
              WHERE activity_id = $2 AND NOT is_hidden)
         WHERE id = $2",
        subject.company_id,
        subject.activity_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The caller holds the lock of the review's company.
pub async fn set_review_hidden(
    connection: &mut PgConnection,
    review_id: Uuid,
    is_hidden: bool,
) -> sqlx::Result<()> {
    let subject = sqlx::query_as!(
        ReviewSubject,
        "UPDATE reviews SET is_hidden = $2 WHERE id = $1 RETURNING company_id, activity_id",
        review_id,
        is_hidden,
    )
    .fetch_one(&mut *connection)
    .await?;
    recompute_ratings(connection, subject).await
}

pub async fn fetch_activity_summary(
    connection: &mut PgConnection,
    activity_id: Uuid,
) -> sqlx::Result<RatingSummary> {
    sqlx::query_as!(
        StarCount,
        r#"SELECT stars, count(*) AS "count!" FROM reviews
           WHERE activity_id = $1 AND NOT is_hidden GROUP BY stars"#,
        activity_id,
    )
    .fetch_all(connection)
    .await
    .map(|counts| RatingSummary::from_counts(&counts))
}

pub async fn fetch_company_summary(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<RatingSummary> {
    sqlx::query_as!(
        StarCount,
        r#"SELECT stars, count(*) AS "count!" FROM reviews
           WHERE company_id = $1 AND NOT is_hidden GROUP BY stars"#,
        company_id,
    )
    .fetch_all(connection)
    .await
    .map(|counts| RatingSummary::from_counts(&counts))
}
