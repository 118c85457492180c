/**
 * The `tel:` URL of a number as a person typed it. The "(0)" of "+44 (0)20 …" is not dialled.
 *
 * @param {string} phone
 */
export function buildTelUrl(phone) {
  const withoutTrunkPrefix = phone.replace(/(\d\W*)\(0\)/, '$1');
  return `tel:${withoutTrunkPrefix.replace(/[^\d+]/g, '')}`;
}
