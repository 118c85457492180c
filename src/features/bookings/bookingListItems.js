function buildLabel(title) {
  return { key: title, kind: 'label', title };
}

function buildRows(kind, records) {
  return records.map((record, index) => ({
    key: `${kind}-${record.id}`,
    kind,
    record,
    isFirst: index === 0,
    isLast: index === records.length - 1,
  }));
}

function buildUpcomingItems([nextBooking, ...laterBookings]) {
  if (!nextBooking) return [{ key: 'noUpcoming', kind: 'noUpcoming' }];
  const nextItem = { key: `next-${nextBooking.id}`, kind: 'next', record: nextBooking };
  if (laterBookings.length === 0) return [nextItem];
  return [nextItem, buildLabel('Later'), ...buildRows('upcoming', laterBookings)];
}

function buildWaitlistItems(entries) {
  return entries.length > 0 ? [buildLabel('Waitlist'), ...buildRows('waitlist', entries)] : [];
}

function buildPastItems(bookings) {
  if (!bookings) return [buildLabel('Past'), { key: 'pastPending', kind: 'pastPending' }];
  if (bookings.length === 0) return [];
  const hasCancelled = bookings.some((booking) => booking.status === 'cancelled');
  return [buildLabel(hasCancelled ? 'Past and cancelled' : 'Past'), ...buildRows('past', bookings)];
}

/** Flattens the sections into the rows of one list. `pastBookings` is undefined while loading. */
export function buildBookingListItems(upcomingBookings, pastBookings, waitlistEntries = []) {
  if ([upcomingBookings, pastBookings, waitlistEntries].every((list) => list?.length === 0))
    return [];
  return [
    buildLabel('Upcoming'),
    ...buildUpcomingItems(upcomingBookings),
    ...buildWaitlistItems(waitlistEntries),
    ...buildPastItems(pastBookings),
  ];
}
