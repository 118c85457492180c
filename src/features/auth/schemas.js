import { z } from 'zod';

import constraints from '../../api/constraints.json';
import { buildTextSchema } from '../../api/textSchema';
import { countCodePoints } from '../../lib/text';

const limits = constraints.RegisterRequest;

/** The rules that a form ticks off while a password is typed. */
export const PASSWORD_RULES = [
  {
    label: `${limits.password.minLength}+ characters`,
    message: `Use at least ${limits.password.minLength} characters.`,
    isMet: (password) => countCodePoints(password.normalize()) >= limits.password.minLength,
  },
  {
    label: 'A letter',
    message: 'Include at least one letter.',
    isMet: (password) => /\p{L}/u.test(password),
  },
  {
    label: 'A digit',
    message: 'Include at least one digit.',
    isMet: (password) => /\p{N}/u.test(password),
  },
];

/** The upper limit is in bytes, because that is what bcrypt reads. */
function fitsPasswordHash(password) {
  return new TextEncoder().encode(password.normalize()).length <= limits.password.maxLength;
}

export const passwordSchema = z
  .string()
  .superRefine((password, context) => {
    const brokenRule = PASSWORD_RULES.find((rule) => !rule.isMet(password));
    if (brokenRule) context.addIssue(brokenRule.message);
  })
  .refine(
    fitsPasswordHash,
    `Use at most ${limits.password.maxLength} characters, or fewer with accents or emoji.`,
  );

export const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter your email.')
  .regex(z.regexes.unicodeEmail, 'Enter an email like name@example.com.');

export const displayNameSchema = buildTextSchema(limits.displayName, 'Enter your name.');

export const loginSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

const adventurerSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: passwordSchema,
});

export const REGISTER_SCHEMAS = {
  adventurer: adventurerSchema,
  organizer: adventurerSchema.extend({
    companyName: buildTextSchema(limits.companyName, "Enter your company's name."),
  }),
};
