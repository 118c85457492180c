//! Finds the windows that a listing matches and enforces their notification limits.

use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::listing::Listing;
use super::responses::Response;
use crate::activities::ActivityType;
use crate::availability::MAX_RADIUS_KM;

pub struct MatchedWindow {
    pub id: Uuid,
    pub user_id: Uuid,
    pub place_name: String,
    pub distance_km: f64,
    pub local_date: NaiveDate,
    pub is_response: bool,
}

/// Locks, by ascending id, each window that a session fits by type, radius and date, or that is
/// counted in the cell of a response. Skips users who have booked one of the sessions or
/// blocked the company.
pub async fn lock_matched_windows(
    connection: &mut PgConnection,
    listing: &Listing,
    responses: &[Response],
) -> sqlx::Result<Vec<MatchedWindow>> {
    let (session_ids, session_dates): (Vec<Uuid>, Vec<NaiveDate>) = listing
        .sessions
        .iter()
        .map(|session| (session.id, session.local_date))
        .unzip();
    let response_dates: Vec<NaiveDate> = responses.iter().map(|item| item.local_date).collect();
    let (response_lats, response_lngs): (Vec<f64>, Vec<f64>) = responses
        .iter()
        .map(|response| response.key.area.center())
        .map(|center| (center.lat, center.lng))
        .unzip();

    // MAX_RADIUS_KM also bounds the responses: a window is at most 40 km from the centre of its
    // cell, and a covering session at most 50 km.
    sqlx::query_as!(
        MatchedWindow,
        r#"SELECT availability.id, user_id, place_name,
                  distance_km(lat, lng, $1, $2) AS "distance_km!",
                  offer.local_date AS "local_date!", offer.is_response AS "is_response!"
           FROM bounding_boxes($1, $2, $3) AS bounds
           JOIN availability ON point(lng, lat) <@ bounds
           CROSS JOIN LATERAL (
               SELECT local_date, true AS is_response
               FROM unnest($7::date[], $8::float8[], $9::float8[])
                   AS responses (local_date, cell_lat, cell_lng)
               WHERE cell_lat = area_lat AND cell_lng = area_lng
                 AND date_trunc('week', local_date::timestamp)::date
                     BETWEEN start_date - 6 AND end_date
                 AND end_date >= today_in(time_zone)
               UNION ALL
               SELECT local_date, false
               FROM unnest($6::date[]) AS local_date
               WHERE local_date BETWEEN start_date AND end_date
                 AND distance_km(lat, lng, $1, $2) <= radius_km
               ORDER BY is_response DESC, local_date
               LIMIT 1
           ) AS offer
           WHERE $4 = ANY(types)
             AND user_id NOT IN (
                 SELECT user_id FROM bookings WHERE session_id = ANY($5) AND status <> 'cancelled'
             )
             AND user_id NOT IN (SELECT user_id FROM company_blocks WHERE company_id = $10)
           ORDER BY availability.id
           FOR NO KEY UPDATE OF availability"#,
        listing.meeting_point.lat,
        listing.meeting_point.lng,
        f64::from(MAX_RADIUS_KM),
        listing.activity_type as ActivityType,
        &session_ids,
        &session_dates,
        &response_dates,
        &response_lats,
        &response_lngs,
        listing.company_id,
    )
    .fetch_all(connection)
    .await
}

/// Returns the ids of the `windows` that may be notified: none in the last 24 hours, and none
/// for `activity_id` before unless this is a response.
pub async fn claim_windows(
    connection: &mut PgConnection,
    activity_id: Uuid,
    windows: &[MatchedWindow],
) -> sqlx::Result<Vec<Uuid>> {
    let (ids, response_flags): (Vec<Uuid>, Vec<bool>) = windows
        .iter()
        .map(|window| (window.id, window.is_response))
        .unzip();
    sqlx::query_scalar!(
        "UPDATE availability SET last_notified_at = now()
         FROM unnest($2::uuid[], $3::bool[]) AS matched (id, is_response)
         WHERE availability.id = matched.id
           AND (last_notified_at IS NULL OR last_notified_at <= now() - interval '24 hours')
           AND (is_response OR NOT EXISTS (
               SELECT FROM availability_matches
               WHERE availability_id = availability.id AND activity_id = $1
           ))
         RETURNING availability.id",
        activity_id,
        &ids,
        &response_flags,
    )
    .fetch_all(connection)
    .await
}

/// Counts a notification about `activity_id` against each of `window_ids`.
pub async fn record_matches(
    connection: &mut PgConnection,
    activity_id: Uuid,
    window_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH notified AS (
             UPDATE availability SET last_notified_at = now() WHERE id = ANY($2) RETURNING id
         )
         INSERT INTO availability_matches (availability_id, activity_id)
         SELECT id, $1 FROM notified
         ON CONFLICT DO NOTHING",
        activity_id,
        window_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
