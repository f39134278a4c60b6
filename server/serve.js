import { StartupError } from './errors.js';
import { startServer } from './start.js';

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

    /** @type {Promise<void> | undefined} */
    let closing;
    for (const signal of ['SIGINT', 'SIGTERM']) {
      // npm passes on a Ctrl-C that the terminal has already delivered, so expect repeats.
      process.on(signal, () => (closing ??= close().then(() => process.exit(0))));
    }

    if (!config.smtpUrl) console.log('SMTP_URL is not set, so sign-in codes will be printed here.');
    for (const note of notes) console.log(note);
    console.log(`Asexual Dating is running at ${url}`);
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
