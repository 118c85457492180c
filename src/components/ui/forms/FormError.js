import { useFormState } from 'react-hook-form';

import { Notice } from '../Notice';

/**
 * Shows a form's `root` error, which belongs to no field. FormScreen includes it.
 *
 * @param {{ control: import('react-hook-form').Control }} props
 */
export function FormError({ control }) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}
