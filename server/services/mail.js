import { createTransport } from 'nodemailer';
import { unavailable } from '../errors.js';

/** @import { Config } from '../config.js' */

/**
 * @param {Config} config
 * @param {(line: string) => void} print
 * @returns {(email: string, code: string) => Promise<void>}
 */
function createCodeSender({ smtpUrl, mailFrom }, print) {
  if (!smtpUrl) return async (email, code) => print(`Sign-in code for ${email}: ${code}`);

  // Nodemailer would wait for minutes; the app gives up after 15 seconds.
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: 5_000,
    connectionTimeout: 5_000,
    greetingTimeout: 5_000,
    socketTimeout: 10_000,
  });

  return async (email, code) => {
    try {
      // Others may see this inbox, so nothing here says what the code is for.
      await transport.sendMail({
        from: mailFrom,
        to: { name: '', address: email },
        subject: 'Your sign-in code',
        text: `Your code is ${code}\n\nIt works once, for 10 minutes.\nIf you did not ask for it, ignore this email.\n`,
      });
    } catch (error) {
      throw unavailable(
        'We could not send the email. Check the address, or try again shortly.',
        error,
      );
    }
  };
}

/** @param {Parameters<typeof createCodeSender>} settings */
export const createMail = (...settings) => ({ sendCode: createCodeSender(...settings) });
