import * as z from 'zod';
import { instant } from '../../../src/utils/rules/schemas/replies.js';

export const invite = z.object({
  id: z.string(),
  code: z.string(),
  uses: z.int(),
  usesLeft: z.int(),
  createdAt: instant,
});

/** @typedef {z.infer<typeof invite>} Invite */
