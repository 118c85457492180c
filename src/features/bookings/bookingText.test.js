import { subMinutes } from 'date-fns';

import { describePayment, getBookingBadge } from './bookingText';

function buildStartedBooking(minuteCount) {
  const start = subMinutes(new Date(), minuteCount).toISOString();
  return { status: 'confirmed', session: { start, durationMin: 60 } };
}

test('three places at JPY 10000 cost ¥30,000', () => {
  const booking = { pricePerPerson: '10000', currency: 'JPY', participants: 3 };

  expect(describePayment(booking, 'Ridge Trails Co')).toMatch(
    /^Pay (JP)?¥30,000 to Ridge Trails Co directly$/,
  );
});

test('a free booking asks for no payment', () => {
  const booking = { pricePerPerson: '0.00', currency: 'EUR', participants: 2 };

  expect(describePayment(booking, 'Ridge Trails Co')).toBe('Free of charge');
});

test.each([
  [30, 'Happening now'],
  [61, 'Completed'],
])('a confirmed trip that started %i minutes ago reads %p', (minuteCount, expectedLabel) => {
  expect(getBookingBadge(buildStartedBooking(minuteCount)).label).toBe(expectedLabel);
});
