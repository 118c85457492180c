/**
 * Shows a failed request in a react-hook-form form: each field error under its field, and anything
 * else as `formState.errors.root.message`, which the next submit clears.
 *
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {import('./ApiError').ApiError} error
 */
export function setServerErrors(form, error) {
  const fieldErrors = Object.entries(error.fieldErrors);
  if (fieldErrors.length === 0) form.setError('root', { message: error.message });

  fieldErrors.forEach(([field, message], index) => {
    const name = form.getValues(field) === undefined ? 'root' : field;
    form.setError(name, { message }, { shouldFocus: index === 0 });
  });
}
