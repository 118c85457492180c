use actix_web::post;
use actix_web::web::{Data, Json, Path};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{Booking, BookingStatus};
use super::offer::fetch_offer;
use super::queries::lock_booking;
use crate::accounts::lock_user;
use crate::auth::Adventurer;
use crate::error::ApiError;
use crate::notifications::{NotificationKind, insert_notifications};
use crate::state::AppState;
use crate::waitlist::notify_opening;

/// Cancel a booking before its session starts. Repeating the request changes nothing.
#[utoipa::path(tag = "bookings", responses((status = OK, body = Booking)))]
#[post("/bookings/{id}/cancel")]
pub async fn cancel_booking(
    Adventurer { user_id }: Adventurer,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> Result<Json<Booking>, ApiError> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let mut booking = lock_booking(&mut transaction, user_id, *id).await?;
    if booking.status == BookingStatus::Cancelled {
        return Ok(Json(booking));
    }
    let offer = fetch_offer(&mut transaction, user_id, booking.session_id, None).await?;
    offer.session.check_upcoming()?;

    cancel_confirmed_bookings(&mut transaction, user_id, &[booking.session_id]).await?;
    booking.status = BookingStatus::Cancelled;
    let kind = NotificationKind::BookingCancelled;
    let notification = booking.build_notification(kind, "Booking cancelled", &offer.session);
    insert_notifications(&mut transaction, &[notification]).await?;
    transaction.commit().await?;

    Ok(Json(booking))
}

/// Cancels the future bookings of a locked user who is deleting their account. To keep the lock
/// order, one statement locks every session that the user has a confirmed booking or an entry for.
pub async fn cancel_user_bookings(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    let sessions = sqlx::query!(
        r#"SELECT id, starts_at > now() AS "is_future!" FROM sessions
           WHERE id IN (SELECT session_id FROM bookings WHERE user_id = $1 AND status = 'confirmed'
                        UNION SELECT session_id FROM waitlist_entries WHERE user_id = $1)
           ORDER BY id FOR NO KEY UPDATE"#,
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let future_ids: Vec<Uuid> = sessions
        .iter()
        .filter(|session| session.is_future)
        .map(|session| session.id)
        .collect();
    cancel_confirmed_bookings(connection, user_id, &future_ids).await
}

/// Cancels the user's confirmed booking, of which there is at most one, on each locked session.
async fn cancel_confirmed_bookings(
    connection: &mut PgConnection,
    user_id: Uuid,
    session_ids: &[Uuid],
) -> sqlx::Result<()> {
    let releases = sqlx::query!(
        "WITH cancelled AS (
             UPDATE bookings SET status = 'cancelled'
             WHERE user_id = $1 AND session_id = ANY($2) AND status = 'confirmed'
             RETURNING session_id, participants
         )
         UPDATE sessions SET booked = booked - participants FROM cancelled WHERE id = session_id
         RETURNING id AS session_id, participants",
        user_id,
        session_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    for release in releases {
        notify_opening(connection, release.session_id, release.participants).await?;
    }
    Ok(())
}
