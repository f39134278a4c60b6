import * as z from 'zod';
import { plainDigits } from '../digits.js';
import { LIMITS } from '../limits.js';

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
const CODE_MESSAGE = `Enter the ${LIMITS.codeDigits} digits from the email.`;

const email = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.email, EMAIL_MESSAGE);

const code = z
  .string(CODE_MESSAGE)
  .overwrite((typed) => plainDigits(typed).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), CODE_MESSAGE);

export const codeRequest = z.object({ email });
export const codeAnswer = z.object({ email, code });

export const deleteConfirmation = z.object({
  confirm: z
    .string('Type DELETE to confirm.')
    .trim()
    .toUpperCase()
    .regex(/^DELETE$/, 'Type DELETE to confirm.'),
});
