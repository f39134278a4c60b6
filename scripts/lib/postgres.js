import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { freePort } from './freePort.js';
import { findOnPath } from './run.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const NOBODY = 65534;

/** The folder of PostgreSQL's programs: `PG_BIN`, else Debian's newest, else the one on PATH. */
export function findPostgres() {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const onPath = findOnPath('initdb');
  return [
    process.env.PG_BIN,
    ...debian
      .sort((a, b) => Number(b) - Number(a))
      .map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
    onPath && dirname(onPath),
  ].find((folder) => folder && existsSync(join(folder, 'initdb')));
}

/**
 * Starts a throwaway PostgreSQL on loopback.
 * @param {Record<string, string>} [settings]
 */
export async function startPostgres(settings = {}) {
  const bin = findPostgres();
  if (!bin)
    throw new Error('PostgreSQL was not found. Install it, or set PG_BIN to the folder of initdb.');

  const folder = mkdtempSync(join(tmpdir(), 'asexual-dating-pg-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);

  /**
   * @param {string} program
   * @param {...string} args
   */
  const run = (program, ...args) =>
    execFileSync(join(bin, program), ['-D', 'data', ...args], {
      cwd: folder,
      stdio: 'pipe',
      ...owner,
    });

  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = () => run('pg_ctl', '-w', '-l', 'log', '-o', options, 'start');
  const stop = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');

  function remove() {
    if (existsSync(join(folder, 'data', 'postmaster.pid'))) stop();
    rmSync(folder, { recursive: true, force: true });
  }
  // pg_ctl detaches the server, so it would outlive this process.
  process.once('exit', remove);
  process.once('SIGINT', () => process.exit(130));

  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop, remove };
}
