import { findCoverageGaps, findCoveringActivities, suggestResponseDate } from './coverage';

const CELL = {
  type: 'kayaking',
  lat: 60.5,
  lng: 5.5,
  weekStart: '2027-07-19',
  weekEnd: '2027-07-25',
  bestDay: '2027-07-22',
};

test.each([
  [{}, []],
  [{ type: 'kayaking', date: '2027-07-25', lat: 60.945, lng: 5.5 }, []],
  [{ type: 'hiking' }, ['type']],
  [{ date: '2027-07-18' }, ['week']],
  [{ date: '2027-07-26' }, ['week']],
  [{ lat: 60.955, lng: 5.5 }, ['distance']],
])('the session %j has the coverage gaps %j', (session, expectedGaps) => {
  expect(findCoverageGaps(CELL, session)).toEqual(expectedGaps);
});

test.each([
  ['the best day', CELL, '2027-07-14', '2027-07-22'],
  ['Saturday without a best day', { ...CELL, bestDay: null }, '2027-07-14', '2027-07-24'],
  ['tomorrow when the best day is today', CELL, '2027-07-22', '2027-07-23'],
  ['today on the last day of the week', CELL, '2027-07-25', '2027-07-25'],
])('the suggested date is %s', (_description, cell, today, expectedDate) => {
  expect(suggestResponseDate(cell, today)).toBe(expectedDate);
});

test('only activities that can cover the cell are offered, nearest first', () => {
  const [far, near, tooFar] = [60.8, 60.6, 61].map((lat) => ({ type: 'kayaking', lat, lng: 5.5 }));
  const otherType = { ...near, type: 'hiking' };

  expect(findCoveringActivities(CELL, [far, otherType, tooFar, near])).toEqual([near, far]);
});
