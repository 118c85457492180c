import { z } from 'zod';

import constraints from '../../api/constraints.json';
import { buildTextSchema } from '../../api/textSchema';
import { isCalendarDate, shiftDate } from '../../lib/calendarDates';
import { ACTIVITY_TYPES } from '../activities/activityTypes';
import { DEFAULT_RADIUS_KM, RADIUS_OPTIONS } from '../geocode/radius';

const limits = constraints.CreateAvailabilityRequest;

export const MAX_DAYS_AHEAD = 180;
export const NOTE_MAX_LENGTH = limits.note.maxLength;

const buildCoordinateSchema = ({ minimum, maximum }) => z.coerce.number().min(minimum).max(maximum);

const centerSchema = z.object(
  {
    lat: buildCoordinateSchema(limits.lat),
    lng: buildCoordinateSchema(limits.lng),
    placeName: buildTextSchema(limits.placeName),
  },
  'Choose a town or use your location.',
);

/** `endDate` is empty until a second day is picked, and then stands for `startDate`. */
export const availabilitySchema = z.object({
  startDate: z.string().min(1, 'Tap the days you are free.'),
  endDate: z.string(),
  types: z.array(z.string()).min(limits.types.minItems, 'Choose at least one activity.'),
  center: centerSchema,
  radiusKm: z.number(),
  note: buildTextSchema(limits.note),
});

/** @param {import('./api').Schemas['Availability']} availability */
export function toAvailabilityValues({ startDate, endDate, types, radiusKm, note, ...rest }) {
  const center = { lat: rest.lat, lng: rest.lng, placeName: rest.placeName };
  return { startDate, endDate, types, center, radiusKm, note: note ?? '' };
}

export function toAvailabilityRequest({ center, endDate, ...values }) {
  return { ...values, ...center, endDate: endDate || values.startDate };
}

/** Keeps the part of a prefilled range that can be saved. */
function parseDates({ startDate, endDate = startDate }, today) {
  const isRange = [startDate, endDate].every(isCalendarDate);
  const lastDate = shiftDate(today, MAX_DAYS_AHEAD);
  const from = startDate > today ? startDate : today;
  const to = endDate < lastDate ? endDate : lastDate;
  if (!isRange || from > to) return { startDate: '', endDate: '' };
  return { startDate: from, endDate: from === to ? '' : to };
}

/** The values of a new window from the params of `buildAvailabilityHref`. Invalid ones are dropped. */
export function parseAvailabilityParams(params, today) {
  const types = String(params.types).split(',');
  const radiusOption = RADIUS_OPTIONS.find(({ value }) => value === Number(params.radiusKm));
  return {
    ...parseDates(params, today),
    types: Object.keys(ACTIVITY_TYPES).filter((type) => types.includes(type)),
    center: centerSchema.safeParse(params).data ?? null,
    radiusKm: radiusOption?.value ?? DEFAULT_RADIUS_KM,
    note: '',
  };
}
