use std::collections::HashMap;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiError;
use crate::pagination::FETCH_LIMIT;
use crate::sessions::Session;

#[derive(Serialize, ToSchema)]
pub struct WaitlistEntry {
    pub id: Uuid,
    pub participants: i32,
    pub session: Session,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WaitlistSize {
    party_count: i64,
    /// The sum of the party sizes.
    participant_count: i64,
}

/// Returns the id of the user's entry for the session.
pub async fn upsert_entry(
    connection: &mut PgConnection,
    user_id: Uuid,
    session_id: Uuid,
    participants: i32,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO waitlist_entries (user_id, session_id, participants) VALUES ($1, $2, $3)
         ON CONFLICT (session_id, user_id) DO UPDATE SET participants = $3
         RETURNING id",
        user_id,
        session_id,
        participants,
    )
    .fetch_one(connection)
    .await
}

pub async fn fetch_entries(
    pool: &PgPool,
    user_id: Uuid,
    cursor: Option<(DateTime<Utc>, Uuid)>,
) -> sqlx::Result<Vec<WaitlistEntry>> {
    let (after_start, after_id) = cursor.unzip();
    sqlx::query_as!(
        WaitlistEntry,
        r#"SELECT entry.id, participants, session AS "session!: Session"
           FROM waitlist_entries AS entry
           JOIN session_details AS session ON session.id = session_id
           JOIN activities ON activities.id = activity_id
           WHERE user_id = $1 AND starts_at > now() AND activities.status = 'published'
             AND ($2::timestamptz IS NULL OR (starts_at, entry.id) > ($2, $3))
           ORDER BY starts_at, entry.id LIMIT $4"#,
        user_id,
        after_start,
        after_id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}

/// Returns the sizes by session id. A session that nobody waits for has no key.
pub async fn fetch_waitlist_sizes(
    pool: &PgPool,
    session_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, WaitlistSize>> {
    let rows = sqlx::query!(
        r#"SELECT session_id, count(*) AS "party_count!", sum(participants) AS "participant_count!"
           FROM waitlist_entries WHERE session_id = ANY($1) GROUP BY session_id"#,
        session_ids,
    )
    .fetch_all(pool)
    .await?;
    let sizes = rows.into_iter().map(|row| {
        let size = WaitlistSize {
            party_count: row.party_count,
            participant_count: row.participant_count,
        };
        (row.session_id, size)
    });
    Ok(sizes.collect())
}

pub async fn delete_entry(pool: &PgPool, user_id: Uuid, entry_id: Uuid) -> Result<(), ApiError> {
    sqlx::query!(
        "DELETE FROM waitlist_entries WHERE id = $1 AND user_id = $2 RETURNING id",
        entry_id,
        user_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(())
}

/// Call this after `cancel_user_bookings`, which locks the sessions of these entries.
pub async fn delete_user_waitlist_entries(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM waitlist_entries WHERE user_id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Deletes the user's entries for the sessions of one company, and locks those sessions first.
pub async fn leave_company_waitlists(
    connection: &mut PgConnection,
    user_id: Uuid,
    company_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM waitlist_entries WHERE user_id = $1 AND session_id = ANY(ARRAY(
             SELECT id FROM sessions
             WHERE company_id = $2
               AND id IN (SELECT session_id FROM waitlist_entries WHERE user_id = $1)
             ORDER BY id FOR NO KEY UPDATE))",
        user_id,
        company_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
