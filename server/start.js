import { buildApp } from './app.js';
import { StartupError, codeOf } from './errors.js';
import { startHousekeeping } from './housekeeping.js';
import { loadCities } from './services/cities/cityIndex.js';
import { openServices } from './services/services.js';

/** @import { Config } from './config.js' */
/** @import { App } from './http/types.js' */
/** @import { Services, Surroundings } from './services/services.js' */

/** @typedef {Surroundings & {extend?: (app: App, services: Services) => unknown}} StartOptions */

/**
 * Migrates, then serves the API, the socket and the web app.
 * @param {Config} config
 * @param {StartOptions} [options]
 */
export async function startServer(config, { extend, ...surroundings } = {}) {
  const services = await openServices(config, surroundings);
  loadCities();
  const app = await buildApp(services, (built) => extend?.(built, services));
  const stopHousekeeping = startHousekeeping(services, (err) =>
    app.log.error({ err }, 'housekeeping'),
  );

  async function close() {
    await app.close();
    await stopHousekeeping();
    await services.close();
  }

  const { host, port } = config;
  try {
    return { url: await app.listen({ host, port }), services, close };
  } catch (error) {
    await close();
    throw new StartupError(
      codeOf(error) === 'EADDRINUSE'
        ? `PORT ${port} is already in use. Stop what is using it, or set another.`
        : `Cannot listen on HOST ${host} and PORT ${port} (${codeOf(error)}).`,
    );
  }
}
