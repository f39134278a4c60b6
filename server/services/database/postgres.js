import { sql } from 'kysely';
import pg from 'pg';
import { unavailable } from '../../errors.js';

/** @import { PostgresPool } from 'kysely' */

const REPLAN = '/* replan */';

/** Put in a query whose best plan depends on its values. All others are prepared once. */
export const planEachTime = sql.raw(REPLAN);

// Lost connection, read-only standby, deadlock, exhausted resources, shutdown.
const PASSING_FAULT = /^(08|25006|40|53|57)/;

/** @param {unknown} cause */
const databaseUnavailable = (cause) =>
  unavailable('The server is having trouble. Try again in a moment.', cause);

/**
 * @param {string} url
 * @returns {PostgresPool}
 */
export function openPostgresPool(url) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (date) => date);

  const pool = new pg.Pool({
    connectionString: url,
    types,
    // A new connection has no prepared statements, and would be opened just when the server is busy.
    idleTimeoutMillis: 10 * 60_000,
    connectionTimeoutMillis: 5_000,
    query_timeout: 10_000,
    // Compiling a query, or starting a worker for it, takes longer than most of ours run.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
  });
  // A dropped connection emits an error that would end the process. Its queries report it instead.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  /** @type {Map<string, string>} */
  const statementNames = new Map();

  /**
   * @param {string} text
   * @param {unknown[]} values
   */
  function statement(text, values) {
    if (values.length === 0 || text.includes(REPLAN)) return { text, values };
    if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
    return { text, values, name: statementNames.get(text) };
  }

  return {
    async connect() {
      const client = await pool
        .connect()
        .catch((error) => Promise.reject(databaseUnavailable(error)));
      /** @type {Error | undefined} */
      let fault;

      /**
       * @param {string} text
       * @param {unknown[]} values
       */
      async function query(text, values) {
        if (fault) throw fault;
        try {
          return await client.query(statement(text, values));
        } catch (error) {
          if (error instanceof pg.DatabaseError && !PASSING_FAULT.test(error.code ?? ''))
            throw error;
          throw (fault = databaseUnavailable(error));
        }
      }

      return { query: /** @type {any} */ (query), release: () => client.release(fault) };
    },
    end: () => pool.end(),
  };
}
