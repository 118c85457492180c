import { buildAgendaItems, listSessionDates } from './agenda';

function buildSession(localStart, fields) {
  const times = { localStart, start: '2999-01-01T00:00:00Z', durationMin: 60 };
  return { id: localStart, ...times, status: 'scheduled', booked: 2, capacity: 8, ...fields };
}

test('sessions are grouped by local date and ordered by local time', () => {
  const sessions = ['2027-07-17T18:30', '2027-07-18T05:30', '2027-07-17T05:30'].map((start) =>
    buildSession(start),
  );

  expect(buildAgendaItems(sessions, '2027-07-17').map((item) => item.key)).toEqual([
    '2027-07-17',
    '2027-07-17T05:30',
    '2027-07-17T18:30',
    'cancelDay',
    '2027-07-18',
    '2027-07-18T05:30',
  ]);
});

test('days before the first date are left out', () => {
  expect(buildAgendaItems([buildSession('2027-07-16T23:30')], '2027-07-17')).toEqual([]);
});

test('the places of a day exclude cancelled sessions', () => {
  const sessions = [
    buildSession('2027-07-17T05:30'),
    buildSession('2027-07-17T14:00', { status: 'cancelled', booked: 0 }),
  ];

  expect(buildAgendaItems(sessions, '2027-07-17')[0].occupancy).toEqual({ booked: 2, capacity: 8 });
});

test('a day with only cancelled sessions has no dot', () => {
  const sessions = [
    buildSession('2027-07-17T05:30'),
    buildSession('2027-07-18T05:30', { status: 'cancelled' }),
  ];

  expect(listSessionDates(sessions)).toEqual(['2027-07-17']);
});

test.each([
  ['a later day', '2027-07-16', {}],
  ['a day with one session that is not cancelled', '2027-07-17', { status: 'cancelled' }],
  ['a day with one session that has not ended', '2027-07-17', { start: '2020-01-01T00:00:00Z' }],
])('%s does not offer to cancel several sessions', (_, firstDate, fields) => {
  const sessions = [buildSession('2027-07-17T05:30', fields), buildSession('2027-07-17T14:00')];

  expect(buildAgendaItems(sessions, firstDate).map((item) => item.kind)).toEqual([
    'day',
    'session',
    'session',
  ]);
});
