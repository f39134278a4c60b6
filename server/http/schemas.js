import { domainToASCII } from 'node:url';
import * as z from 'zod';
import { email } from '../../src/utils/rules/schemas/account.js';

const NOBODY = '00000000-0000-0000-0000-000000000000';
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Any other text names nothing, and so gets the same answer as an id that does not exist. */
export const id = z
  .string('Send an id.')
  .toLowerCase()
  .overwrite((given) => (UUID.test(given) ? given : NOBODY));

// Some browsers send "münchen.de" and others "xn--mnchen-3ya.de". Both must reach one account.
export const accountEmail = email
  .overwrite((address) => address.replace(/[^@]*$/, domainToASCII))
  .refine((address) => !address.endsWith('@'), 'Check the part after the @.');

export const otherMember = z.object({ userId: id });
export const pageQuery = z.object({ cursor: z.string('Send one cursor.').optional() });
export const noContent = { 204: z.undefined().meta({ description: 'Done.' }) };
