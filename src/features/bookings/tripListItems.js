function buildLabel(title) {
  return { key: title, kind: 'label', title };
}

function buildRows(kind, trips) {
  return trips.map((trip, index) => ({
    key: `${kind}-${trip.id}`,
    kind,
    trip,
    isFirst: index === 0,
    isLast: index === trips.length - 1,
  }));
}

function buildUpcomingItems([nextTrip, ...laterTrips]) {
  if (!nextTrip) return [{ key: 'noUpcoming', kind: 'noUpcoming' }];
  const nextItem = { key: `next-${nextTrip.id}`, kind: 'next', trip: nextTrip };
  if (laterTrips.length === 0) return [nextItem];
  return [nextItem, buildLabel('Later'), ...buildRows('upcoming', laterTrips)];
}

function buildPastItems(trips) {
  if (!trips) return [buildLabel('Past'), { key: 'pastPending', kind: 'pastPending' }];
  if (trips.length === 0) return [];
  const hasCancelled = trips.some((trip) => trip.status === 'cancelled');
  return [buildLabel(hasCancelled ? 'Past and cancelled' : 'Past'), ...buildRows('past', trips)];
}

/** Flattens both periods into the rows of one list. `pastTrips` is undefined until it has loaded. */
export function buildTripListItems(upcomingTrips, pastTrips) {
  if (upcomingTrips.length === 0 && pastTrips?.length === 0) return [];
  return [
    buildLabel('Upcoming'),
    ...buildUpcomingItems(upcomingTrips),
    ...buildPastItems(pastTrips),
  ];
}
