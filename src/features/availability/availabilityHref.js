/**
 * The route of the availability form, prefilled with whichever fields are given.
 *
 * @param {{
 *   types?: string[],
 *   startDate?: string,
 *   endDate?: string,
 *   lat?: number,
 *   lng?: number,
 *   placeName?: string,
 *   radiusKm?: number,
 * }} [prefill]
 */
export function buildAvailabilityHref({ types, ...fields } = {}) {
  const entries = Object.entries({ ...fields, types: types?.join(',') });
  const params = Object.fromEntries(entries.filter(([, value]) => (value ?? '') !== ''));
  return { pathname: '/availability/new', params };
}
