import { describeCancellation } from './cancellationText';

test('an empty session says that nobody has booked', () => {
  expect(describeCancellation({ sessionCount: 1, bookingCount: 0, walkInCount: 0 })).toBe(
    "Nobody has booked yet. This can't be undone.",
  );
});

test('several sessions are counted with their bookings', () => {
  expect(describeCancellation({ sessionCount: 3, bookingCount: 1, walkInCount: 0 })).toMatch(
    /^3 sessions and 1 booking will be cancelled\. We'll tell everyone/,
  );
});

test('walk-in guests are left for the Organizer to tell', () => {
  expect(describeCancellation({ sessionCount: 1, bookingCount: 0, walkInCount: 2 })).toBe(
    "Tell your 2 walk-in guests yourself. This can't be undone.",
  );
});
