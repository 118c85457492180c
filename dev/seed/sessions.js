const { REVIEWS } = require('./data/community');
const { getDate, getWeekday, TIME_ZONE } = require('./dates');
const { mapSequentially } = require('./mapSequentially');

// The API refuses a start in the past, so past sessions are created this many days late and
// moved back by SQL once they are booked.
const BACKDATE_DAYS = 140;
const PARTY_SIZES = [2, 1, 2, 1, 3];

function listDayOffsets({ weekdays }, firstOffset, lastOffset) {
  const length = lastOffset - firstOffset + 1;
  const offsets = Array.from({ length }, (_, index) => firstOffset + index);
  return offsets.filter((offset) => weekdays.includes(getWeekday(offset)));
}

/** A session with a `dayOffset` of zero or less needs `completePastSessions`. */
async function createSession(activity, dayOffset, overrides) {
  const { time, durationMin, capacity } = { ...activity.schedule, ...overrides };
  const date = getDate(dayOffset > 0 ? dayOffset : dayOffset + BACKDATE_DAYS);
  const body = { activityId: activity.id, localStart: `${date}T${time}`, durationMin, capacity };
  return { ...(await activity.organizer.api.post('/sessions', body)), dayOffset };
}

/** Creates a session on each of the activity's weekdays between two day offsets, inclusive. */
function createScheduledSessions(activity, firstOffset, lastOffset) {
  const offsets = listDayOffsets(activity.schedule, firstOffset, lastOffset);
  return mapSequentially(offsets, (offset) => createSession(activity, offset));
}

async function createBooking(account, session, participants) {
  const booking = await account.api.post('/bookings', { sessionId: session.id, participants });
  return { ...booking, account, session };
}

/** Books `participantCount` places in small parties. `rotation` varies who books. */
async function fillSession(session, participantCount, adventurers, rotation) {
  const bookings = [];
  for (let remaining = participantCount, index = rotation; remaining > 0; index += 1) {
    const participants = Math.min(PARTY_SIZES[index % PARTY_SIZES.length], remaining);
    bookings.push(
      await createBooking(adventurers[index % adventurers.length], session, participants),
    );
    remaining -= participants;
  }
  return bookings;
}

async function completePastSessions(backend) {
  await backend.runQuery(
    `UPDATE sessions
     SET starts_at = (starts_at AT TIME ZONE $1 - make_interval(days => $2)) AT TIME ZONE $1
     WHERE starts_at > now() + make_interval(days => $2 / 2)`,
    [TIME_ZONE, BACKDATE_DAYS],
  );
  // These confirmations name the dates from before the move.
  await backend.runQuery('DELETE FROM notifications');
  await backend.runJob('complete-sessions');
}

async function createReviews(bookings) {
  // An overnight session from yesterday may still be running.
  const completedBookings = bookings.filter(({ session }) => session.dayOffset < -1);
  for (const [index, { id, account }] of completedBookings.entries()) {
    await account.api.post('/reviews', { bookingId: id, ...REVIEWS[index % REVIEWS.length] });
  }
}

module.exports = {
  completePastSessions,
  createBooking,
  createReviews,
  createScheduledSessions,
  createSession,
  fillSession,
};
