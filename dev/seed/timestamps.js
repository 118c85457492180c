const STATEMENTS = [
  // Bookings were made over the days before their session, the newest within the hour.
  `UPDATE bookings SET created_at = ranked.created_at
   FROM (
     SELECT b.id, least(now(), s.starts_at) - interval '47 minutes'
       * row_number() OVER (PARTITION BY b.company_id ORDER BY b.created_at DESC) AS created_at
     FROM bookings b JOIN sessions s ON s.id = b.session_id
   ) ranked WHERE ranked.id = bookings.id`,
  `UPDATE reviews SET created_at = s.starts_at + interval '20 hours'
   FROM bookings b JOIN sessions s ON s.id = b.session_id WHERE b.id = reviews.booking_id`,
  // Each user's three newest notifications stay unread.
  `UPDATE notifications
   SET created_at = now() - interval '25 minutes' * position ^ 3, read = position > 3
   FROM (
     SELECT id, row_number() OVER (PARTITION BY user_id ORDER BY created_at DESC) AS position
     FROM notifications
   ) ranked WHERE ranked.id = notifications.id`,
];

/** Spreads creation times over the past days, since the API stamps every record with now. */
async function spreadTimestamps(backend) {
  for (const statement of STATEMENTS) await backend.runQuery(statement);
}

module.exports = { spreadTimestamps };
