import { router } from 'expo-router';

import { useIsOnline } from '../../../api/useIsOnline';
import { ListItem, RowGroup } from '../../../components/ui';
import { countDaysBetween, getToday } from '../../../lib/calendarDates';
import { BookingRow } from '../../bookings/components/BookingRow';
import { buildAvailabilityHref } from '../availabilityHref';
import { MAX_DAYS_AHEAD } from '../availabilitySchema';
import { AvailabilityCard } from './AvailabilityCard';

function EmptyDay({ date }) {
  const isOnline = useIsOnline();
  const daysAhead = countDaysBetween(getToday(), date);
  const canAdd = isOnline && daysAhead >= 0 && daysAhead <= MAX_DAYS_AHEAD;
  const addProps = canAdd && {
    subtitle: "Free this day? We'll look for something that fits.",
    onPress: () => router.push(buildAvailabilityHref({ startDate: date })),
  };
  return (
    <RowGroup>
      <ListItem icon="sun" title={daysAhead < 0 ? 'No trips' : 'Nothing planned'} {...addProps} />
    </RowGroup>
  );
}

/** The bookings and the windows of one day. */
export function DayAgenda({ date, bookings, windows }) {
  if (bookings.length + windows.length === 0) return <EmptyDay date={date} />;
  return (
    <>
      {bookings.length > 0 && (
        <RowGroup>
          {bookings.map((booking) => (
            <BookingRow key={booking.id} booking={booking} />
          ))}
        </RowGroup>
      )}
      {windows.map((availability) => (
        <AvailabilityCard key={availability.id} availability={availability} />
      ))}
    </>
  );
}
