import { create } from 'axios';
import { addDays, format } from 'date-fns';
import { randomUUID } from 'expo-crypto';

import { backend } from './backend';

export const PASSWORD = 'fjord-trail-27';

/** An axios instance that resolves to the response body, and is not affected by `network.js`. */
function createClient(token) {
  const client = create({
    baseURL: backend.apiUrl,
    headers: { Connection: 'close', ...(token && { Authorization: `Bearer ${token}` }) },
  });
  client.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      const body = JSON.stringify(response?.data);
      throw new Error(`${config.method} ${config.url} failed: ${message} ${body}`);
    },
  );
  return client;
}

export function createEmail() {
  return `${randomUUID()}@wildweek.test`;
}

/** The date `dayCount` days from today, as `YYYY-MM-DD`. */
export function getDateInDays(dayCount) {
  return format(addDays(new Date(), dayCount), 'yyyy-MM-dd');
}

/** Returns an account: `{ token, user, api }`, where `api` calls the server as that user. */
async function register(fields) {
  const body = { email: createEmail(), password: PASSWORD, ...fields };
  const { token, user } = await createClient().post('/auth/register', body);
  return { token, user, api: createClient(token) };
}

export function registerAdventurer(fields) {
  return register({ role: 'adventurer', displayName: 'Maya Keller', ...fields });
}

/** The company is set up with `currency`. Pass null for one that is not set up yet. */
export async function registerOrganizer({ currency = 'EUR', ...fields } = {}) {
  const organizer = await register({
    role: 'organizer',
    displayName: 'Jonas Lind',
    companyName: 'Ridge Trails Co',
    ...fields,
  });
  if (currency) await organizer.api.patch(`/companies/${organizer.user.companyId}`, { currency });
  return organizer;
}

/** Publishes a hike in Bergen. */
export function publishActivity(organizer, fields) {
  return organizer.api.post('/activities', {
    title: 'Dawn Ridge Hike',
    type: 'hiking',
    description: 'Climb by headlamp and reach the ridge at sunrise.',
    difficulty: 'moderate',
    pricePerPerson: '45',
    lat: 60.3947,
    lng: 5.3422,
    placeName: 'Fløyen, Bergen',
    status: 'published',
    ...fields,
  });
}

export function createSession(organizer, activity, fields) {
  return organizer.api.post('/sessions', {
    activityId: activity.id,
    localStart: `${getDateInDays(3)}T09:00`,
    durationMin: 240,
    capacity: 4,
    ...fields,
  });
}

export function createBooking(adventurer, session, participants = 1) {
  return adventurer.api.post('/bookings', { sessionId: session.id, participants });
}

/** Declares kayaking within 25 km of Bergen, on days that include `createSession`'s. */
export function createAvailability(adventurer, fields) {
  return adventurer.api.post('/availability', {
    startDate: getDateInDays(2),
    endDate: getDateInDays(4),
    types: ['kayaking'],
    lat: 60.39,
    lng: 5.32,
    placeName: 'Bergen',
    radiusKm: 25,
    ...fields,
  });
}

/** Creates a new Organizer's activity and session, and a new Adventurer who has booked it. */
export async function createBookingFixture() {
  const [organizer, adventurer] = await Promise.all([registerOrganizer(), registerAdventurer()]);
  const activity = await publishActivity(organizer);
  const session = await createSession(organizer, activity);
  const booking = await createBooking(adventurer, session);
  return { organizer, adventurer, activity, session, booking };
}

/** Moves a session into the past and runs the job that completes it and its bookings. */
export async function completeSession(session) {
  await backend.runQuery(
    "UPDATE sessions SET starts_at = now() - interval '2 days' WHERE id = $1",
    [session.id],
  );
  await backend.runJob('complete-sessions');
}
