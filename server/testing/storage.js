import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'asexual-dating-test-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
process.setMaxListeners(0);

/** Settings for an empty server: on PostgreSQL if TEST_DATABASE_URL is set, else embedded. */
export async function emptyStorage() {
  const settings = { DATA_DIR: tempFolder(), PORT: '0' };
  if (!POSTGRES_URL) return settings;

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(POSTGRES_URL);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return { ...settings, DATABASE_URL: new URL(name, POSTGRES_URL).href };
}
