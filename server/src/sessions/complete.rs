use sqlx::PgConnection;

/// Completes every scheduled session that has ended, with its confirmed bookings, and deletes its
/// waitlist.
pub async fn complete_ended_sessions(connection: &mut PgConnection) -> sqlx::Result<()> {
    // The condition on `starts_at` alone is what the index can serve.
    let session_ids = sqlx::query_scalar!(
        "SELECT id FROM sessions
         WHERE status = 'scheduled' AND starts_at <= now()
           AND session_end(starts_at, duration_min) <= now()
         ORDER BY id FOR NO KEY UPDATE"
    )
    .fetch_all(&mut *connection)
    .await?;
    sqlx::query!(
        "WITH completed_bookings AS (
             UPDATE bookings SET status = 'completed'
             WHERE session_id = ANY($1) AND status = 'confirmed'
         ),
         expired_entries AS (DELETE FROM waitlist_entries WHERE session_id = ANY($1))
         UPDATE sessions SET status = 'completed' WHERE id = ANY($1)",
        &session_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
