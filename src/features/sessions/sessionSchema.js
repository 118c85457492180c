import { z } from 'zod';

import constraints from '../../api/constraints.json';
import { buildTextSchema } from '../../api/textSchema';
import {
  getDatePart,
  getTimePart,
  getToday,
  isCalendarDate,
  shiftDate,
} from '../../lib/calendarDates';
import { findRepeatError } from './repeat';

const { minimum, maximum } = constraints.CreateSessionRequest.capacity;
const CAPACITY_MESSAGE = `Enter a number from ${minimum} to ${maximum}.`;

export const CANCELLATION_REASON_LIMITS = constraints.CancelSessionRequest.reason;

/** The values of SessionFields. */
export const sessionFieldsSchema = z.object({
  date: z.string().min(1, 'Choose a date.'),
  time: z.string().min(1, 'Choose a start time.'),
  durationMin: z.number('Choose a duration.'),
  capacity: z
    .string()
    .trim()
    .regex(/^\d+$/, CAPACITY_MESSAGE)
    .refine((text) => Number(text) >= minimum && Number(text) <= maximum, CAPACITY_MESSAGE),
});

function checkRepeatRule({ date, isRepeating, repeat }, context) {
  const error = isRepeating && findRepeatError(date, repeat);
  if (error)
    context.addIssue({ code: 'custom', path: ['repeat', error.field], message: error.message });
}

export const newSessionSchema = sessionFieldsSchema
  .extend({
    activityId: z.string().min(1, 'Choose an activity.'),
    isRepeating: z.boolean(),
    repeat: z.object({ weekdays: z.array(z.string()), endDate: z.string() }),
  })
  .superRefine(checkRepeatRule);

export const cancellationSchema = z.object({
  reason: buildTextSchema(CANCELLATION_REASON_LIMITS),
});

/** The values of a new session: on `date`, or tomorrow if that is missing or has passed. */
export function getSessionDefaults({ date } = {}) {
  const today = getToday();
  const isUsable = isCalendarDate(date) && date >= today;
  return {
    date: isUsable ? date : shiftDate(today, 1),
    time: '09:00',
    durationMin: 180,
    capacity: '8',
  };
}

/** @param {import('./api').Session} session */
export function toSessionValues({ localStart, durationMin, capacity }) {
  return {
    date: getDatePart(localStart),
    time: getTimePart(localStart),
    durationMin,
    capacity: String(capacity),
  };
}

export function toSessionRequest({ date, time, durationMin, capacity }) {
  return { localStart: `${date}T${time}`, durationMin, capacity: Number(capacity) };
}

/** Renames the server's `localStart` error to the form's `time`, for `setServerErrors`. */
export function toSessionFormError({ message, fieldErrors }) {
  const entries = Object.entries(fieldErrors).map(([field, text]) => [
    field.replace(/localStart$/, 'time'),
    text,
  ]);
  return { message, fieldErrors: Object.fromEntries(entries) };
}
