import { formatLongDate } from '../../lib/dates';
import { groupByDay } from './groupByDay';

test('each day gets one heading and one last row', () => {
  const times = ['2027-07-14T09:00', '2027-07-14T00:01', '2027-07-13T23:59', '2027-07-05T12:00'];

  const rows = groupByDay(
    times.map((createdAt) => ({ id: createdAt, createdAt })),
    '2027-07-14',
  );

  expect(rows.map(({ heading, isLastOfDay }) => [heading, isLastOfDay])).toEqual([
    ['Today', false],
    [null, true],
    ['Yesterday', true],
    [formatLongDate('2027-07-05'), true],
  ]);
});
