// What the account forms ask for. The server checks the same schemas.
import * as z from 'zod';

import { field } from '../model';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
export const CODE_LENGTH = 6;
/** For an address whose short codes someone has been guessing at. */
export const LONG_CODE_LENGTH = 16;

const email = z.string('Enter your email address').trim().toLowerCase().pipe(field.email);

const password = z
  .string('Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

const currentPassword = password.min(1, 'Enter your password');
const newPassword = password.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

const CODE_MESSAGE = 'Enter the code';
const code = z
  .string(CODE_MESSAGE)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .min(1, CODE_MESSAGE)
  .max(LONG_CODE_LENGTH * 2, CODE_MESSAGE);

export const signUpSchema = z.object({ email, password: newPassword });
export const signInSchema = z.object({ email, password: currentPassword });
export const codeRequestSchema = z.object({ email });
export const codeSignInSchema = z.object({
  email,
  code,
  password: password.optional().describe('Keeps the password of an unconfirmed account'),
  ask_for_password: z.boolean().optional().describe('Answer 409 rather than end that password'),
});
export type CodeSignIn = z.output<typeof codeSignInSchema>;

export const passwordResetSchema = z.object({ email, code, password: newPassword });
export const emailConfirmSchema = z.object({ code });
export const emailChangeSchema = z.object({ email, password: currentPassword });

/** An account that was made by code has no current password to give. */
export const passwordChangeSchema = z.object({
  current_password: password.optional(),
  password: newPassword,
});
