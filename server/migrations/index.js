import { readdirSync } from 'node:fs';
import { sql } from 'kysely';

/** @import { Kysely, Migration } from 'kysely' */

/**
 * A migration exports its `STATEMENTS`, or an `up` of its own.
 * @param {string} file
 * @returns {Promise<[string, Migration]>}
 */
async function load(file) {
  const { STATEMENTS, up } = await import(`./${file}`);
  /** @param {Kysely<unknown>} db */
  async function runStatements(db) {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  }
  return [file.replace('.js', ''), { up: up ?? runStatements }];
}

const files = readdirSync(new URL('.', import.meta.url)).filter((file) =>
  /^\d{4}-[\w-]+\.js$/.test(file),
);

/** Run in name order. A released migration is never edited: add another. */
export const migrations = Object.fromEntries(await Promise.all(files.sort().map(load)));
