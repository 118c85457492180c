import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import constraints from '../../api/constraints.json';
import { buildTextSchema } from '../../api/textSchema';

export const CONTACT_LIMITS = constraints.UpdateContactRequest;

// The server decides what counts as a phone number.
const contactSchema = z.object({
  phone: buildTextSchema(CONTACT_LIMITS.phone),
  note: buildTextSchema(CONTACT_LIMITS.note),
});

/**
 * The form behind ContactFields. Call it outside the sheet, so that closing it loses no text.
 *
 * @param {{ phone?: string | null, note?: string | null }} [booking]
 */
export function useContactForm({ phone, note } = {}) {
  return useForm({
    resolver: zodResolver(contactSchema),
    values: { phone: phone ?? '', note: note ?? '' },
  });
}
