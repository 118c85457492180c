const { getDate } = require('./dates');
const { fillSession } = require('./sessions');

const LAST_DAY_OFFSET = 56;

/** Adds an evening series to the test Organizer. Its first session has bookings and walk-ins. */
async function seedSeries({ organizer, community, getActivity }) {
  const firstSession = await organizer.api.post('/sessions', {
    activityId: getActivity('Isdalen Gorge Walk').id,
    localStart: `${getDate(1)}T17:30`,
    durationMin: 120,
    capacity: 10,
    repeat: { weekdays: ['thu'], endDate: getDate(LAST_DAY_OFFSET) },
  });
  await fillSession(firstSession, 5, community, 2);
  return organizer.api.patch(`/sessions/${firstSession.id}`, { walkInCount: 2 });
}

module.exports = { seedSeries };
