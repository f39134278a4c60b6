import { keepStored } from '../state/stored';
import { api } from './api';

/**
 * Names a query to show at once, and offline, at the next launch.
 * @param {{name: string, select: (arg: any) => (state: any) => {data?: any}}} endpoint
 * @param {string} [arg]
 * @param {(data: any) => any} [trim]
 */
export function keepQuery(endpoint, arg, trim) {
  const select = endpoint.select(arg);
  keepStored([endpoint.name, arg].filter(Boolean).join('/'), {
    select: (state) => select(state).data,
    trim,
    restore: (value) =>
      api.util.upsertQueryEntries(
        /** @type {never} */ ([{ endpointName: endpoint.name, arg, value }]),
      ),
  });
}
