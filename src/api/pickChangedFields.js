/**
 * The fields of `request` that differ from `original`. A form can open on a stale cached record, so
 * sending its untouched fields would undo an edit made on another device.
 */
export function pickChangedFields(request, original) {
  const isChanged = ([field, value]) => JSON.stringify(value) !== JSON.stringify(original[field]);
  return Object.fromEntries(Object.entries(request).filter(isChanged));
}
