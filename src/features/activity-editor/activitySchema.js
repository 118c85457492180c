import { z } from 'zod';

import constraints from '../../api/constraints.json';
import { buildTextSchema } from '../../api/textSchema';
import { getCurrencyDecimals, parsePrice } from '../../lib/money';
import { suggestResponseDate } from '../demand/coverage';
import {
  getSessionDefaults,
  sessionFieldsSchema,
  toSessionRequest,
} from '../sessions/sessionSchema';

export const ACTIVITY_LIMITS = constraints.CreateActivityRequest;

function buildPriceSchema(currency) {
  const decimalCount = getCurrencyDecimals(currency);
  const formatMessage =
    decimalCount === 0
      ? `Enter a whole amount in ${currency}.`
      : `Enter an amount with at most ${decimalCount} decimals.`;
  return z
    .string()
    .trim()
    .min(1, 'Enter a price, or 0.')
    .transform((text) => parsePrice(text, currency))
    .refine((price) => price !== null, formatMessage);
}

/** The values of ActivityForm. `firstSession` is validated only while `hasFirstSession`. */
export function buildActivitySchema(currency) {
  const fields = z.object({
    title: buildTextSchema(ACTIVITY_LIMITS.title, 'Give your activity a title.'),
    type: z.string().min(1, 'Choose a type.'),
    difficulty: z.string(),
    pricePerPerson: buildPriceSchema(currency),
    point: z.object({ lat: z.number(), lng: z.number() }, 'Choose where you meet.'),
    placeName: buildTextSchema(ACTIVITY_LIMITS.placeName, 'Name the meeting point.'),
    meetingInstructions: buildTextSchema(ACTIVITY_LIMITS.meetingInstructions),
    description: buildTextSchema(ACTIVITY_LIMITS.description),
  });
  return z.discriminatedUnion('hasFirstSession', [
    fields.extend({ hasFirstSession: z.literal(false) }),
    fields.extend({ hasFirstSession: z.literal(true), firstSession: sessionFieldsSchema }),
  ]);
}

/**
 * The values of a new activity, prefilled to cover `cell` if one is given.
 *
 * @param {import('./api').Schemas['DemandCell']} [cell]
 */
export function getActivityDefaults(cell) {
  const values = {
    title: '',
    type: '',
    difficulty: 'moderate',
    pricePerPerson: '',
    point: null,
    placeName: '',
    meetingInstructions: '',
    description: '',
    hasFirstSession: false,
    firstSession: getSessionDefaults(),
  };
  if (!cell) return values;
  return {
    ...values,
    type: cell.type,
    point: { lat: cell.town.lat, lng: cell.town.lng },
    placeName: cell.town.name,
    hasFirstSession: true,
    firstSession: getSessionDefaults({ date: suggestResponseDate(cell) }),
  };
}

/** @param {import('./api').Schemas['Activity']} activity */
export function toActivityValues(activity) {
  return {
    title: activity.title,
    type: activity.type,
    difficulty: activity.difficulty,
    pricePerPerson: activity.pricePerPerson.replace(/\.0+$/, ''),
    point: { lat: activity.lat, lng: activity.lng },
    placeName: activity.placeName,
    meetingInstructions: activity.meetingInstructions ?? '',
    description: activity.description,
    hasFirstSession: false,
  };
}

/** Converts the output of the schema to the fields of a create or update request. */
export function toActivityRequest({ point, hasFirstSession, firstSession, ...fields }) {
  return {
    ...fields,
    ...point,
    ...(hasFirstSession && { firstSession: toSessionRequest(firstSession) }),
  };
}
