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

function buildUpcomingItems([nextTrip, ...laterTrips]) {
  if (!nextTrip) return [{ key: 'noUpcoming', kind: 'noUpcoming' }];
  const nextItem = { key: `next-${nextTrip.id}`, kind: 'next', record: nextTrip };
  if (laterTrips.length === 0) return [nextItem];
  return [nextItem, buildLabel('Later'), ...buildRows('upcoming', laterTrips)];
}

function buildWaitlistItems(entries) {
  return entries.length > 0 ? [buildLabel('Waitlist'), ...buildRows('waitlist', entries)] : [];
}

function buildPastItems(trips) {
  if (!trips) return [buildLabel('Past'), { key: 'pastPending', kind: 'pastPending' }];
  if (trips.length === 0) return [];
  const hasCancelled = trips.some((trip) => trip.status === 'cancelled');
  return [buildLabel(hasCancelled ? 'Past and cancelled' : 'Past'), ...buildRows('past', trips)];
}

/** Flattens the sections into the rows of one list. `pastTrips` is undefined until it has loaded. */
export function buildTripListItems(upcomingTrips, pastTrips, waitlistEntries = []) {
  if ([upcomingTrips, pastTrips, waitlistEntries].every((list) => list?.length === 0)) return [];
  return [
    buildLabel('Upcoming'),
    ...buildUpcomingItems(upcomingTrips),
    ...buildWaitlistItems(waitlistEntries),
    ...buildPastItems(pastTrips),
  ];
}
