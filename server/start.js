import { buildApp } from './app.js';
import { StartupError, codeOf } from './errors.js';
import { loadFeatures } from './features/features.js';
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
  const features = await loadFeatures();
  const stops = features.flatMap(({ start }) => start?.(services) ?? []);

  async function close() {
    await app.close();
    await Promise.all(stops.map((stop) => stop()));
    await stopHousekeeping();
    await services.close();
  }

  const { host, port } = config;
  try {
    const url = await app.listen({ host, port });
    services.listening.port = Number(new URL(url).port);
    return {
      url,
      services,
      close,
      notes: features.flatMap(({ notes }) => notes?.(services) ?? []),
    };
  } catch (error) {
    await close();
    throw new StartupError(
      codeOf(error) === 'EADDRINUSE'
        ? `PORT ${port} is already in use. Stop what is using it, or set another.`
        : `Cannot listen on HOST ${host} and PORT ${port} (${codeOf(error)}).`,
    );
  }
}
