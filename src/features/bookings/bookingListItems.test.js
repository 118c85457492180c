import { buildBookingListItems } from './bookingListItems';

const CONFIRMED = { id: 'a', status: 'confirmed' };

function describeItems(...sections) {
  return buildBookingListItems(...sections).map((item) => item.title ?? item.kind);
}

test('only the first upcoming trip gets the large card', () => {
  expect(describeItems([CONFIRMED, { ...CONFIRMED, id: 'b' }], [])).toEqual([
    'Upcoming',
    'next',
    'Later',
    'upcoming',
  ]);
});

test('upcoming trips are listed while the past ones are unavailable', () => {
  expect(describeItems([CONFIRMED], undefined)).toEqual([
    'Upcoming',
    'next',
    'Past',
    'pastPending',
  ]);
});

test('the past section says so when it holds a cancelled trip', () => {
  expect(describeItems([], [{ id: 'b', status: 'cancelled' }])).toContain('Past and cancelled');
});

test('waitlist entries are listed also without any trip', () => {
  expect(describeItems([], [], [{ id: 'c' }])).toEqual([
    'Upcoming',
    'noUpcoming',
    'Waitlist',
    'waitlist',
  ]);
});

test('the list is empty without any trip', () => {
  expect(describeItems([], [])).toEqual([]);
});
