import { addMinutes } from 'date-fns';

import { ListItem, showErrorToast } from '../../../components/ui';
import { usePlatform } from '../../../platform';

function buildCalendarEvent(activity, session) {
  return {
    title: activity.title,
    start: new Date(session.start),
    end: addMinutes(session.start, session.durationMin),
    timeZone: session.timeZone,
    location: activity.placeName,
    notes: activity.meetingInstructions ?? undefined,
  };
}

/**
 * A row for a RowGroup that opens the phone's event form, prefilled with a booking.
 *
 * @param {{
 *   activity: { title: string, placeName: string, meetingInstructions: string | null },
 *   session: import('../../sessions/api').Session,
 * }} props
 */
export function AddToCalendarRow({ activity, session }) {
  const { addCalendarEvent } = usePlatform();

  function addToCalendar() {
    addCalendarEvent(buildCalendarEvent(activity, session)).catch(() =>
      showErrorToast({ message: "We couldn't open your calendar. Check its access in Settings." }),
    );
  }

  return <ListItem icon="material:calendar-plus" title="Add to calendar" onPress={addToCalendar} />;
}
