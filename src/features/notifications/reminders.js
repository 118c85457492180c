import { subMinutes } from 'date-fns';

import { getTimePart } from '../../lib/calendarDates';
import { formatLocalTime } from '../../lib/dates';
import { formatCount, joinDetails } from '../../lib/text';

const ID_PREFIX = 'reminder:';
const REMINDER_HOUR = 18;
// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 50;

/** 18:00 on the day before, in the activity's zone, so that a dawn start wakes nobody a day early. */
function getReminderDate({ start, localStart }) {
  const [hours, minutes] = getTimePart(localStart).split(':').map(Number);
  return subMinutes(new Date(start), (24 - REMINDER_HOUR + hours) * 60 + minutes);
}

function buildReminder({ id, activity, session, participants }) {
  return {
    date: getReminderDate(session),
    notification: {
      id: `${ID_PREFIX}${id}`,
      title: `Tomorrow: ${activity.title}`,
      body: joinDetails(
        formatLocalTime(session.localStart),
        activity.placeName,
        formatCount(participants, 'place'),
      ),
      data: { kind: 'trip_reminder', targetId: id },
    },
  };
}

/**
 * Makes the phone's scheduled reminders match `bookings`: adds, moves and removes them.
 *
 * @param {import('../../platform/contract').NotificationService} service
 * @param {import('../bookings/api').BookingDetails[]} bookings Upcoming, soonest first.
 */
export async function syncReminders(service, bookings, now = new Date()) {
  const reminders = bookings
    .map(buildReminder)
    .filter(({ date }) => date > now)
    .slice(0, MAX_REMINDER_COUNT);
  const expectedIds = reminders.map(({ notification }) => notification.id);

  for (const id of await service.getScheduledIds()) {
    if (!expectedIds.includes(id)) await service.cancel(id);
  }
  for (const { notification, date } of reminders) await service.schedule(notification, date);
}
