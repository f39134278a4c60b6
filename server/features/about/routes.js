import { readFileSync } from 'node:fs';
import { about } from '../../../src/utils/rules/schemas/about.js';
import { StartupError, codeOf } from '../../errors.js';
import { loadFeatures } from '../features.js';

/** @param {string} path */
const readOwn = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');

/**
 * @param {string} setting
 * @param {string | undefined} path
 * @param {string} builtIn
 */
function readText(setting, path, builtIn) {
  if (!path) return readOwn(builtIn);
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    throw new StartupError(`${setting} cannot be read (${codeOf(error)}).`);
  }
}

/** @type {import('../../http/types.js').Routes} */
export async function aboutRoutes(app, services) {
  const { config } = services;
  const features = await loadFeatures();
  const fixed = {
    version: JSON.parse(readOwn('../../../package.json')).version,
    contact: config.contact ?? null,
    rules: readText('RULES_FILE', config.rulesFile, 'rules.md'),
    privacy: readText('PRIVACY_FILE', config.privacyFile, 'privacy.md'),
    mail: Boolean(config.smtpUrl),
    invitations: config.join === 'invite',
    // Off, unless their features say otherwise.
    passkeys: false,
    fcm: false,
    notificationEmails: false,
    webPushKey: null,
  };

  app.get(
    '/about',
    { schema: { summary: 'This community, and what its server has on', response: { 200: about } } },
    async () => {
      const entries = await Promise.all(features.map((feature) => feature.about?.(services)));
      return Object.assign({}, fixed, ...entries);
    },
  );
}
