import { z } from 'zod';

import constraints from '../../api/constraints.json';
import { displayNameSchema, emailSchema, passwordSchema } from '../auth/schemas';

export const RESET_CODE_LENGTH = constraints.ResetPasswordRequest.code.maxLength;

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  code: z.string().length(RESET_CODE_LENGTH, `Enter all ${RESET_CODE_LENGTH} digits.`),
  password: passwordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password.'),
  newPassword: passwordSchema,
});

export const profileSchema = z.object({ displayName: displayNameSchema });

export const deleteAccountSchema = z.object({
  password: z.string().min(1, 'Enter your password.'),
});
