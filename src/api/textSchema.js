import { z } from 'zod';

import { countCodePoints } from '../lib/text';

/**
 * Trimmed text whose length is counted in code points, as the server counts it.
 *
 * @param {{ minLength?: number, maxLength: number }} limits A field of `constraints.json`.
 * @param {string} [emptyMessage] The error for a required field that was left empty.
 */
export function buildTextSchema({ minLength = 0, maxLength }, emptyMessage) {
  return z
    .string()
    .trim()
    .refine((text) => minLength === 0 || text !== '', emptyMessage)
    .refine((text) => countCodePoints(text) >= minLength, `Use at least ${minLength} characters.`)
    .refine((text) => countCodePoints(text) <= maxLength, `Use at most ${maxLength} characters.`);
}
