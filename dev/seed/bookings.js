const { mapSequentially } = require('./mapSequentially');
const { seedRoster } = require('./roster');
const {
  completePastSessions,
  createBooking,
  createReviews,
  createScheduledSessions,
  createSession,
  fillSession,
} = require('./sessions');
const { seedWaitlists } = require('./waitlist');

const OCCUPANCY_RATES = [0.6, 0.4, 0.8, 0.5, 0.7];
const MAXIMUM_PARTICIPANT_COUNT = 8;

async function fillSessions(sessions, community) {
  const bookings = await mapSequentially(sessions, (session, index) => {
    const rate = OCCUPANCY_RATES[index % OCCUPANCY_RATES.length];
    const count = Math.min(Math.floor(session.capacity * rate), MAXIMUM_PARTICIPANT_COUNT);
    return fillSession(session, count, community, 3 * index);
  });
  return bookings.flat();
}

/** The test Organizer gets a whole past week. Other activities get one session, for reviews. */
function createPastSessions({ activities, organizer }) {
  return mapSequentially(activities, (activity, index) =>
    activity.organizer === organizer
      ? createScheduledSessions(activity, -7, 0)
      : createSession(activity, -3 - index),
  );
}

async function seedPastBookings(context) {
  const { backend, adventurer, community, getActivity } = context;
  const bookings = await fillSessions((await createPastSessions(context)).flat(), community);
  const bookNewSession = async (title, dayOffset) =>
    createBooking(adventurer, await createSession(getActivity(title), dayOffset), 2);
  const unreviewed = await bookNewSession('Morning Mist Kayak', -4);
  const reviewed = await bookNewSession('Vidden Ridge Traverse', -12);
  const olderReviewed = await bookNewSession('Forest Birds for Beginners', -26);

  await completePastSessions(backend);
  await createReviews([reviewed, olderReviewed, ...bookings]);
  return { unreviewed, reviewed };
}

async function seedRegularSessions({ activities, organizer, community }) {
  const sessionsByActivity = await mapSequentially(activities, (activity) =>
    createScheduledSessions(activity, 1, 13),
  );
  const bookedSessions = sessionsByActivity.flatMap((sessions, index) =>
    activities[index].organizer === organizer
      ? sessions.filter(({ dayOffset }) => dayOffset <= 7)
      : sessions.slice(0, 1),
  );
  await fillSessions(bookedSessions, community);
}

/** Adds a session in each notable state to one activity, and the test Adventurer's bookings. */
async function seedUpcomingBookings(context) {
  const { adventurer, community, organizer, getActivity } = context;
  await seedRegularSessions(context);

  const hike = getActivity('Ulriken Sunrise Hike');
  const [nearlyFull, full, empty, cancelled] = await mapSequentially([1, 2, 3, 4], (dayOffset) =>
    createSession(hike, dayOffset, { time: '06:30' }),
  );
  await fillSession(nearlyFull, nearlyFull.capacity - 2, community, 0);
  const fullSessionBookings = await fillSession(full, full.capacity - 2, community, 5);
  const upcoming = await createBooking(adventurer, full, 2);
  await seedWaitlists(context, full);

  const paddle = await createSession(getActivity('Sunset Lake Paddle'), 6, { time: '14:00' });
  await createBooking(adventurer, paddle, 3);
  await createBooking(adventurer, await createSession(getActivity('Red Deer at Dusk'), 12), 1);

  await seedRoster(organizer, fullSessionBookings);

  const cancelledBooking = await createBooking(adventurer, cancelled, 1);
  const reason = 'Gale warning for the summit. We are sorry, and hope to see you another day.';
  await organizer.api.post(`/sessions/${cancelled.id}/cancel`, { reason });

  return {
    sessions: { nearlyFull, full, empty, cancelled },
    bookings: { upcoming, cancelled: cancelledBooking },
  };
}

module.exports = { seedPastBookings, seedUpcomingBookings };
