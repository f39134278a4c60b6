import { pino } from 'pino';
import { codeOf } from '../errors.js';

/**
 * Only faults are logged. A request line would show who looked at whom, and an error's message may
 * quote an email address or a row, so only its kind and stack frames are kept.
 * @param {(line: string) => void} print
 * @returns {import('fastify').FastifyBaseLogger}
 */
export const createLog = (print) =>
  pino(
    {
      level: 'warn',
      serializers: {
        req: () => ({}),
        /** @param {Error} error */
        err: (error) => ({
          type: error.name,
          message: codeOf(error) ?? '',
          stack:
            error.stack
              ?.replace(error.message, '')
              .match(/^ +at .*/gm)
              ?.join('\n') ?? '',
        }),
      },
    },
    { write: (line) => print(line.trimEnd()) },
  );
