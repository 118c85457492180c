import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  EmptyCard,
  Heading,
  Icon,
  ListItem,
  ListScreen,
  navigateBack,
  RowGroupItem,
  showToast,
  SubmitButton,
} from '../../../components/ui';
import { getToday, isCalendarDate } from '../../../lib/calendarDates';
import { formatLongDate } from '../../../lib/dates';
import { formatCount, joinDetails } from '../../../lib/text';
import { toggleItem } from '../../../lib/toggleItem';
import { useCancelSessionsMutation, useDayRostersQuery } from '../api';
import { countCancellations, describeCancellation } from '../cancellationText';
import { CancellationSheet } from '../components/CancellationSheet';
import { isActive } from '../sessionState';
import { formatOccupancy, formatSessionTime } from '../sessionText';

const EMPTY = (
  <EmptyCard
    hasScene
    icon="calendar"
    title="Nothing to cancel"
    message="This day has no sessions left to run."
    actions={[{ label: 'Go back', onPress: navigateBack }]}
  />
);

function SessionCheckbox({ session, isSelected, onToggle }) {
  return (
    <ListItem
      repeatable
      role="checkbox"
      aria-checked={isSelected}
      leading={
        <Icon
          name={isSelected ? 'material:checkbox-marked' : 'material:checkbox-blank-outline'}
          size={26}
          color={isSelected ? 'textPrimary' : 'inputBorder'}
        />
      }
      title={session.activityTitle}
      subtitle={joinDetails(formatSessionTime(session), formatOccupancy(session))}
      showChevron={false}
      onPress={onToggle}
    />
  );
}

function CancelSelectionButton({ selection }) {
  const mutation = useCancelSessionsMutation();
  // A copy, so that the sheet keeps its text when a refresh removes the cancelled sessions.
  const [sessions, setSessions] = useState([]);
  const counts = countCancellations(sessions);
  const sessionText = formatCount(sessions.length, 'session');

  function handleCancelled() {
    showToast(`${sessionText} cancelled`);
    setSessions([]);
    navigateBack();
  }

  return (
    <>
      <SubmitButton
        label={
          selection.length > 0
            ? `Cancel ${formatCount(selection.length, 'session')}`
            : 'Select sessions to cancel'
        }
        variant="danger"
        disabled={selection.length === 0}
        onPress={() => setSessions(selection)}
      />
      <CancellationSheet
        isOpen={sessions.length > 0}
        title={`Cancel ${sessionText}?`}
        message={describeCancellation(counts)}
        confirmLabel="Yes, cancel"
        mutation={mutation}
        request={{ sessionIds: sessions.map(({ id }) => id) }}
        hasBookings={counts.bookingCount > 0}
        onCancelled={handleCancelled}
        onClose={() => setSessions([])}
      />
    </>
  );
}

/** Cancels several sessions of the route's `date`, or of today, with one reason. */
export function CancelSessionsScreen() {
  const params = useLocalSearchParams();
  const date = isCalendarDate(params.date) ? params.date : getToday();
  const query = useDayRostersQuery(date);
  const [selectedIds, setSelectedIds] = useState([]);
  const sessions = query.data?.items.filter(isActive) ?? [];
  const selection = sessions.filter(({ id }) => selectedIds.includes(id));

  const selectionAction =
    selection.length < sessions.length
      ? { label: 'Select all', onPress: () => setSelectedIds(sessions.map(({ id }) => id)) }
      : { label: 'Clear', onPress: () => setSelectedIds([]) };

  return (
    <ListScreen
      isGrouped
      title="Cancel sessions"
      subject="this day's sessions"
      query={query}
      listHeader={
        <Heading title={formatLongDate(date)} action={sessions.length > 0 && selectionAction} />
      }
      items={sessions}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === sessions.length - 1}>
          <SessionCheckbox
            session={item}
            isSelected={selection.includes(item)}
            onToggle={() => setSelectedIds(toggleItem(selectedIds, item.id))}
          />
        </RowGroupItem>
      )}
      empty={EMPTY}
      footer={sessions.length > 0 && <CancelSelectionButton selection={selection} />}
    />
  );
}
