import { buildRosterFile } from './rosterFile';

jest.mock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator: '.' }] }));

const SESSION = { activityTitle: 'Dawn Ridge Hike', localStart: '2027-07-17T05:30', roster: [] };

test('the file is named after the activity and the start', () => {
  expect(buildRosterFile(SESSION).fileName).toBe('Dawn Ridge Hike 2027-07-17 0530.csv');
});

test('walk-in guests get a row of their own', () => {
  const { content } = buildRosterFile({ ...SESSION, walkInCount: 3 });

  expect(content.split('\r\n')[1]).toBe('"Walk-in guests",3,,,,');
});
