import { getLocales } from 'expo-localization';
import { z } from 'zod';

import constraints from '../../api/constraints.json';
import { buildTextSchema } from '../../api/textSchema';
import { emailSchema } from '../auth/schemas';

export const STOREFRONT_LIMITS = constraints.UpdateCompanyRequest;

export const storefrontSchema = z.object({
  name: buildTextSchema(STOREFRONT_LIMITS.name, "Enter your company's name."),
  currency: z.string().min(1, 'Choose the currency of your prices.'),
  about: buildTextSchema(STOREFRONT_LIMITS.about),
  contactEmail: z
    .string()
    .trim()
    .transform((email) => email || null)
    .pipe(emailSchema.nullable()),
});

/** A company that has no currency yet starts from the one of the phone's region. */
export function getStorefrontDefaults(company) {
  return {
    name: company.name,
    currency: company.currency ?? getLocales()[0].currencyCode ?? '',
    about: company.about,
    contactEmail: company.contactEmail ?? '',
  };
}
