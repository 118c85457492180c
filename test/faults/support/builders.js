const { registerAccount } = require('../../../dev/seed/api');
const { getDate } = require('../../../dev/seed/dates');

function registerAdventurers({ apiUrl }, count) {
  const register = () => registerAccount(apiUrl, { role: 'adventurer' });
  return Promise.all(Array.from({ length: count }, register));
}

/** Returns `count` sessions of a new Organizer's activity, each with its `organizer`. */
async function createSessions({ apiUrl }, { count = 1, capacity = 10 } = {}) {
  const organizer = await registerAccount(apiUrl, { role: 'organizer' });
  await organizer.api.patch(`/companies/${organizer.user.companyId}`, { currency: 'NOK' });
  const activity = await organizer.api.post('/activities', {
    title: 'Dawn Ridge Hike',
    type: 'hiking',
    description: 'Climb by headlamp and reach the ridge at sunrise.',
    difficulty: 'moderate',
    pricePerPerson: '450',
    lat: 60.3947,
    lng: 5.3422,
    placeName: 'Fløyen, Bergen',
    status: 'published',
  });

  async function createSession(_, index) {
    const localStart = `${getDate(3 + index)}T09:00`;
    const body = { activityId: activity.id, localStart, durationMin: 120, capacity };
    return { ...(await organizer.api.post('/sessions', body)), organizer };
  }
  return Promise.all(Array.from({ length: count }, createSession));
}

module.exports = { createSessions, registerAdventurers };
