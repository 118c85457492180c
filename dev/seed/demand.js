const { createActivity } = require('./companies');
const { BERGEN, DEMAND, VOSS } = require('./data/community');
const { getDate, getDateInWeek } = require('./dates');

const PROPOSAL_WEEK_OFFSET = 3;

// ISO weekdays. Every range includes Saturday, which makes it each cell's best day.
const WEEKDAY_RANGES = [
  [6, 7],
  [5, 6],
  [6, 6],
  [3, 7],
];

const PROPOSED_ACTIVITY = {
  title: 'Three Summits in a Day',
  type: 'hiking',
  difficulty: 'hard',
  pricePerPerson: '850',
  placeName: 'Sandviken, Bergen',
  lat: 60.4145,
  lng: 5.3255,
  description:
    'Up the 801 steps of Stoltzekleiven, then over Sandviksfjellet, Rundemanen and Fløyen. It is a long day with a packed lunch and the best views of the harbour.',
  photos: ['autumn-ridge.jpg', 'summit-sunrise.jpg'],
};

function createWindow(account, { area, types, weekOffset, weekdays, note }) {
  const [startDate, endDate] = weekdays.map((weekday) => getDateInWeek(weekOffset, weekday));
  return account.api.post('/availability', { ...area, types, startDate, endDate, note });
}

async function createCommunityWindows(community) {
  for (const { adventurerCount, ...row } of DEMAND) {
    const windows = community
      .slice(0, adventurerCount)
      .map((account, index) =>
        createWindow(account, { ...row, weekdays: WEEKDAY_RANGES[index % WEEKDAY_RANGES.length] }),
      );
    await Promise.all(windows);
  }
}

async function createAdventurerWindows(adventurer) {
  const weekend = { weekdays: [6, 7] };
  const matched = await adventurer.api.post('/availability', {
    ...BERGEN,
    types: ['hiking', 'kayaking'],
    startDate: getDate(8),
    endDate: getDate(10),
    note: 'Mum is visiting, so nothing too steep.',
  });
  await createWindow(adventurer, {
    ...weekend,
    area: BERGEN,
    types: ['hiking'],
    weekOffset: PROPOSAL_WEEK_OFFSET,
  });
  const unmatched = await createWindow(adventurer, {
    ...weekend,
    area: VOSS,
    types: ['skiing'],
    weekOffset: 5,
  });
  return { matched, unmatched };
}

/** Declares availability, aggregates it, and answers one cell with a proposal. */
async function seedDemand({ backend, adventurer, community, organizer }) {
  await createCommunityWindows(community);
  const windows = await createAdventurerWindows(adventurer);
  await backend.runJob('demand');

  const saturday = getDateInWeek(PROPOSAL_WEEK_OFFSET, 6);
  const { items: cells } = await organizer.api.get(`/demand?from=${saturday}&to=${saturday}`);
  const findKey = (type) => cells.find((cell) => cell.type === type).key;
  const demandKeys = { covered: findKey('hiking'), uncovered: findKey('kayaking') };

  const proposedActivity = await createActivity(organizer, {
    ...PROPOSED_ACTIVITY,
    demandKey: demandKeys.covered,
    firstSession: { localStart: `${saturday}T09:00`, durationMin: 420, capacity: 12 },
  });
  return { windows, demandKeys, proposedActivity };
}

module.exports = { seedDemand };
