import { createTransport } from 'nodemailer';
import { createLog } from './log.js';
import { MailFailure } from './mailFailure.js';
import { isLoopback } from './networks.js';

/** @import { Config } from '../config.js' */

/** @typedef {{to: string, subject: string, text: string, headers?: Record<string, string>}} Email */

/**
 * @typedef {object} Mail Both calls log the cause of a failure, and reject with a MailFailure.
 * @property {(email: Email) => Promise<unknown>} send Prints the email if there is no mail server.
 * @property {() => Promise<unknown>} check Connects and signs in, and sends nothing.
 */

/** @param {string} url */
export const openTransport = (url) =>
  createTransport({
    url,
    // Otherwise a server that offers no STARTTLS would get the password and the codes in clear.
    requireTLS: !isLoopback(new URL(url).hostname),
    // Nodemailer would wait for minutes.
    dnsTimeout: 5_000,
    connectionTimeout: 12_000,
    greetingTimeout: 12_000,
    socketTimeout: 60_000,
  });

/**
 * @param {Config} config
 * @param {(line: string) => void} print
 * @returns {Mail}
 */
export function createMail({ smtpUrl, mailFrom }, print) {
  if (!smtpUrl) {
    return {
      send: async ({ to, subject, text }) => print(`Email for ${to}: ${subject}\n${text}`),
      check: async () => {},
    };
  }

  const transport = openTransport(smtpUrl);
  const log = createLog(print);
  /** @param {Error} error */
  function fail(error) {
    const failure = new MailFailure(error);
    log.error({ cause: failure.message }, 'mail');
    throw failure;
  }

  return {
    send: ({ to, ...email }) =>
      transport.sendMail({ ...email, from: mailFrom, to: { name: '', address: to } }).catch(fail),
    check: () => transport.verify().catch(fail),
  };
}
