import { StartupError } from './errors.js';
import { startServer } from './start.js';

const STOP_WITHIN_MS = 19_800;
const OWN_ADDRESS = /\/\/(127\.0\.0\.1|\[::1\]):/;

/**
 * Runs the server as this process's job: says where it is, and stops cleanly on a signal.
 * @param {() => import('./config.js').Config} getConfig
 * @param {import('./start.js').StartOptions} [options]
 */
export async function serve(getConfig, options) {
  try {
    const config = getConfig();
    console.log(`Data folder: ${config.dataDir}`);
    console.log(`Preparing ${config.databaseUrl ? 'PostgreSQL' : 'the embedded database'}…`);
    const { url, close, notes } = await startServer(config, options);

    function stop() {
      // Whatever has not finished by then is as safe as after a crash.
      setTimeout(() => process.exit(1), STOP_WITHIN_MS);
      return close().then(() => process.exit(0));
    }
    /** @type {Promise<void> | undefined} */
    let stopping;
    for (const signal of ['SIGINT', 'SIGTERM']) {
      // npm passes on a Ctrl-C that the terminal has already delivered, so expect repeats.
      process.on(signal, () => (stopping ??= stop()));
    }

    if (!config.smtpUrl) console.log('SMTP_URL is not set, so sign-in codes will be printed here.');
    for (const note of notes) console.log(note);
    if (config.publicUrl) console.log(`Members open it at ${config.publicUrl}`);
    // Browsers allow passkeys at a name, and not at an IP address.
    console.log(`Asexual Dating is running at ${url.replace(OWN_ADDRESS, '//localhost:')}`);
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
