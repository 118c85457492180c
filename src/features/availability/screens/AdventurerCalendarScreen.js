import { router } from 'expo-router';
import { useState } from 'react';

import { useAllPages } from '../../../api/useAllPages';
import {
  GroupLabel,
  MonthGrid,
  QueryView,
  RowsSkeleton,
  TabScreen,
  useIsNarrowScreen,
  WriteButton,
} from '../../../components/ui';
import { getDatePart, getMonthRange, getToday } from '../../../lib/calendarDates';
import { formatLongDate } from '../../../lib/dates';
import { useBookingsQuery } from '../../bookings/api';
import { useAvailabilityListQuery } from '../api';
import { buildAvailabilityHref } from '../availabilityHref';
import { AvailabilityIntroduction } from '../components/AvailabilityIntroduction';
import { AvailabilityList } from '../components/AvailabilityList';
import { DayAgenda } from '../components/DayAgenda';

const getBookingDate = (booking) => getDatePart(booking.session.localStart);

export function AdventurerCalendarScreen() {
  const isNarrow = useIsNarrowScreen();
  const today = getToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const windowsQuery = useAvailabilityListQuery();
  const bookingsQuery = useAllPages(useBookingsQuery(getMonthRange(selectedDate)));
  const windows = windowsQuery.data?.items ?? [];
  const bookings = bookingsQuery.data?.items.filter(({ status }) => status !== 'cancelled') ?? [];

  const isOnSelectedDate = ({ startDate, endDate }) =>
    startDate <= selectedDate && selectedDate <= endDate;
  const selectedWindows = windows.filter(isOnSelectedDate);
  // The agenda needs both queries, so it shows the state of one that has no data yet.
  const agendaQuery = windowsQuery.data ? bookingsQuery : windowsQuery;
  const refetchAll = () => Promise.all([windowsQuery.refetch(), bookingsQuery.refetch()]);

  function selectMonth(firstDay) {
    setSelectedDate(firstDay === getMonthRange(today).from ? today : firstDay);
  }

  function openForm() {
    const isEmptyFutureDay = selectedDate > today && selectedWindows.length === 0;
    router.push(buildAvailabilityHref(isEmptyFutureDay ? { startDate: selectedDate } : {}));
  }

  return (
    <TabScreen
      eyebrow="Trips and free days"
      title="Calendar"
      actions={
        <WriteButton
          size="small"
          icon="plus"
          label={isNarrow ? 'Add' : 'Add availability'}
          aria-label="Add availability"
          onPress={openForm}
        />
      }
      query={windowsQuery}
      onRefresh={refetchAll}
    >
      <MonthGrid
        month={selectedDate}
        onMonthChange={selectMonth}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
        bands={windows.map(({ startDate, endDate }) => ({ from: startDate, to: endDate }))}
        bandLabel="You're free"
        dotDates={bookings.map(getBookingDate)}
        dotLabel="Booked"
      />
      <GroupLabel title={formatLongDate(selectedDate)} />
      <QueryView
        query={{ ...agendaQuery, refetch: refetchAll }}
        subject="your calendar"
        skeleton={<RowsSkeleton count={2} />}
      >
        {() => (
          <DayAgenda
            date={selectedDate}
            bookings={bookings.filter((booking) => getBookingDate(booking) === selectedDate)}
            windows={selectedWindows}
          />
        )}
      </QueryView>
      <AvailabilityList
        title={selectedWindows.length > 0 ? 'Other free days' : 'Your free days'}
        windows={bookingsQuery.data ? windows.filter((item) => !isOnSelectedDate(item)) : windows}
      />
      {windowsQuery.data?.items.length === 0 && <AvailabilityIntroduction />}
    </TabScreen>
  );
}
