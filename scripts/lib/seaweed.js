import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { freePort } from './freePort.js';
import { findOnPath } from './run.js';

const KEYS = { accessKey: 'test-access-key', secretKey: 'test-secret-key' };

/** SeaweedFS's program: `WEED_PATH`, else the one on PATH. */
export const findSeaweed = () => process.env.WEED_PATH || findOnPath('weed');

/**
 * Starts a throwaway S3 server on loopback.
 * @param {string} program
 */
export async function startSeaweed(program) {
  const folder = mkdtempSync(join(tmpdir(), 'asexual-dating-s3-'));
  const identities = [{ name: 'test', credentials: [KEYS], actions: ['Admin'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));

  const parts = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = Object.fromEntries(
    await Promise.all(parts.map(async (name) => [name, await freePort()])),
  );
  const flags = Object.entries({
    ...ports,
    dir: folder,
    // Its default address is the machine's own, and by default it reports to its makers.
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 16,
    'volume.max': 200,
    'volume.minFreeSpace': 0,
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  }).map(([name, value]) => `-${name}=${value}`);
  const child = spawn(program, ['server', ...flags], { cwd: folder, stdio: 'ignore' });
  await once(child, 'spawn');
  child.unref();
  process.once('exit', () => {
    child.kill('SIGKILL');
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  });

  const url = `http://127.0.0.1:${ports['s3.port']}`;
  const s3 = new AwsClient({
    accessKeyId: KEYS.accessKey,
    secretAccessKey: KEYS.secretKey,
    service: 's3',
  });
  for (
    let tries = 0;
    !(await s3.fetch(url).then(
      ({ ok }) => ok,
      () => false,
    ));
    tries++
  ) {
    if (tries === 600 || child.exitCode !== null) throw new Error('SeaweedFS did not start.');
    await sleep(200);
  }

  return {
    pid: Number(child.pid),
    /** @param {string} name */
    async newBucket(name) {
      // A new SeaweedFS holds one early write for some 20 seconds, which outlasts a server's patience.
      const trial = [
        ['PUT', `${name}/trial`, 'bytes'],
        ['DELETE', `${name}/trial`],
      ];
      for (const [method, path, body] of [['PUT', name], ...trial, ...trial]) {
        const { ok, status } = await s3.fetch(`${url}/${path}`, { method, body });
        if (!ok) throw new Error(`SeaweedFS answered ${status}.`);
      }
      return {
        S3_URL: `${url}/${name}`,
        S3_ACCESS_KEY: KEYS.accessKey,
        S3_SECRET_KEY: KEYS.secretKey,
      };
    },
  };
}
