import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  EmptyCard,
  GroupLabel,
  ListScreen,
  RowGroupItem,
  SegmentedControl,
  WriteButton,
} from '../../../components/ui';
import { getMonthRange, getToday, getWeekRange } from '../../../lib/calendarDates';
import { formatDateRange, formatLongDate } from '../../../lib/dates';
import { spacing } from '../../../theme';
import { buildAgendaItems, listSessionDates } from '../agenda';
import { useCompanySessionsQuery, usePrefetchedSchedule } from '../api';
import { SchedulePicker } from '../components/SchedulePicker';
import { SessionRow } from '../components/SessionRow';
import { formatOccupancy } from '../sessionText';

const VIEWS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

function renderAgendaItem({ item, index }) {
  if (item.kind === 'day') {
    return (
      <GroupLabel
        title={formatLongDate(item.date)}
        meta={item.occupancy.capacity > 0 ? formatOccupancy(item.occupancy) : undefined}
        style={[styles.day, index > 0 && styles.laterDay]}
      />
    );
  }
  if (item.kind === 'cancelDay') {
    return (
      <WriteButton
        label="Cancel sessions on this day"
        variant="text"
        size="small"
        icon="cloud-lightning"
        onPress={() => router.push({ pathname: '/sessions/cancel', params: { date: item.date } })}
        style={styles.cancelDay}
      />
    );
  }
  return (
    <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
      <SessionRow session={item.session} />
    </RowGroupItem>
  );
}

/** Lists the company's sessions from the selected day to the end of its week or month. */
export function CompanyCalendarScreen() {
  const [view, setView] = useState('week');
  const [selectedDate, setSelectedDate] = useState(getToday);
  const range = view === 'week' ? getWeekRange(selectedDate) : getMonthRange(selectedDate);
  const query = useCompanySessionsQuery(range);
  const sessions = query.data?.items ?? [];
  usePrefetchedSchedule();

  function addSession() {
    router.push({ pathname: '/sessions/new', params: { date: selectedDate } });
  }

  return (
    <ListScreen
      isTab
      isGrouped
      eyebrow={formatDateRange(range.from, range.to)}
      title="Calendar"
      actions={
        <SegmentedControl label="Calendar view" options={VIEWS} value={view} onChange={setView} />
      }
      floatingAction={{ label: 'Add session', onPress: addSession }}
      listHeader={
        <SchedulePicker
          view={view}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
          dotDates={listSessionDates(sessions)}
        />
      }
      subject="your sessions"
      query={query}
      items={buildAgendaItems(sessions, selectedDate)}
      getItemType={(item) => item.kind}
      renderItem={renderAgendaItem}
      empty={
        <EmptyCard
          icon="calendar"
          title={`No sessions for ${formatDateRange(selectedDate, range.to)}`}
          message="Add a session to put one of your activities on the map."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: 0, paddingBottom: spacing.sm },
  cancelDay: { marginBottom: -spacing.md },
  laterDay: { paddingTop: spacing.xl },
});
