const { registerAccount } = require('./api');
const { createActivity, createCompany } = require('./companies');
const { ADVENTURER_NAMES } = require('./data/community');
const COMPANIES = require('./data/companies');
const { ARCHIVED_ACTIVITY, DRAFT_ACTIVITY, NEW_ACTIVITY } = require('./data/extraActivities');
const { ADVENTURER_EMAIL } = require('./data/logins');
const { seedDemand } = require('./demand');
const { seedModeration } = require('./moderation');
const { seedSeries } = require('./series');
const { createSession } = require('./sessions');
const { spreadTimestamps } = require('./timestamps');
const { seedPastBookings, seedUpcomingBookings } = require('./bookings');

/**
 * @typedef {object} Seed
 * @property {{ token: string, user: object }} adventurer Maya Keller.
 * @property {{ token: string, user: object }} organizer The owner of Seven Peaks Guides.
 * @property {Record<string, string>} companyIds By name.
 * @property {Record<string, string>} activityIds By title.
 * @property {Record<'nearlyFull' | 'full' | 'empty' | 'cancelled' | 'inSeries', string>} sessionIds
 *   The organizer's sessions. All but `inSeries` are of Ulriken Sunrise Hike.
 * @property {Record<'upcoming' | 'cancelled' | 'unreviewed' | 'reviewed', string>} bookingIds The
 *   adventurer's bookings.
 * @property {Record<'matched' | 'unmatched', string>} availabilityIds The adventurer's windows.
 * @property {Record<'covered' | 'uncovered', string>} demandKeys
 * @property {string} answeredReviewId The adventurer's review that the organizer has replied to.
 */

function mapToIds(records) {
  return Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id]));
}

function indexIds(records, field) {
  return Object.fromEntries(records.map((record) => [record[field], record.id]));
}

async function createAccounts(backend) {
  const registerAdventurer = (displayName, email) =>
    registerAccount(backend.apiUrl, { role: 'adventurer', displayName, email });
  const adventurer = await registerAdventurer('Maya Keller', ADVENTURER_EMAIL);
  const community = await Promise.all(
    ADVENTURER_NAMES.map((name, index) =>
      registerAdventurer(name, `member${index + 1}@wildweek.test`),
    ),
  );
  const companies = await Promise.all(
    COMPANIES.map((company) => createCompany(backend.apiUrl, company)),
  );
  const activities = companies.flatMap((company) => company.activities);
  const getActivity = (title) => activities.find((activity) => activity.title === title);
  const { organizer } = companies[0];
  return { backend, adventurer, community, organizer, companies, activities, getActivity };
}

async function seedFollows({ adventurer, community, companies }) {
  for (const [index, { id }] of companies.entries()) {
    const followers = [...community.slice(2 * index), ...(index < 3 ? [adventurer] : [])];
    await Promise.all(followers.map(({ api }) => api.post('/follows', { companyId: id })));
  }
}

async function seedUnpublishedActivities({ organizer }) {
  const archived = await createActivity(organizer, ARCHIVED_ACTIVITY);
  await organizer.api.patch(`/activities/${archived.id}`, { status: 'archived' });
  return [archived, await createActivity(organizer, DRAFT_ACTIVITY)];
}

/**
 * Fills an empty database with companies, bookings and demand around Bergen, relative to today.
 *
 * @param {{ apiUrl: string, runQuery: Function, runJob: Function }} backend
 * @returns {Promise<Seed>}
 */
async function seedDatabase(backend) {
  const context = await createAccounts(backend);
  const { adventurer, organizer, companies, activities } = context;
  const unpublishedActivities = await seedUnpublishedActivities(context);
  const pastBookings = await seedPastBookings(context);
  const { sessions, bookings } = await seedUpcomingBookings(context);
  const inSeries = await seedSeries(context);
  await seedFollows(context);
  const newActivity = await createActivity(companies[1].organizer, NEW_ACTIVITY);
  await createSession(newActivity, 5);
  const { windows, demandKeys, proposedActivity } = await seedDemand(context);
  const answeredReview = await seedModeration(context);
  await spreadTimestamps(backend);

  const allActivities = [...activities, ...unpublishedActivities, newActivity, proposedActivity];
  return {
    adventurer,
    organizer,
    companyIds: indexIds(companies, 'name'),
    activityIds: indexIds(allActivities, 'title'),
    sessionIds: mapToIds({ ...sessions, inSeries }),
    bookingIds: mapToIds({ ...pastBookings, ...bookings }),
    availabilityIds: mapToIds(windows),
    demandKeys,
    answeredReviewId: answeredReview.id,
  };
}

module.exports = { seedDatabase };
