import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { ROOT, announce } from './run.js';

/**
 * Runs Node scripts side by side, a core each, and ends this process if any of them fails.
 * @param {Record<string, string[]>} steps The arguments of each, by name.
 */
export async function runTogether(steps) {
  const inTurn = pLimit(availableParallelism());
  /**
   * @param {[string, string[]]} step
   * @returns {Promise<boolean>}
   */
  const passes = ([name, args]) =>
    new Promise((resolve) => {
      execFile(process.execPath, args, { cwd: ROOT, maxBuffer: Infinity }, (error, out, err) => {
        announce(`${name}: ${error ? 'FAILED' : 'passed'}`);
        process.stdout.write(out + err);
        resolve(!error);
      });
    });
  const results = await Promise.all(Object.entries(steps).map((step) => inTurn(passes, step)));
  if (results.includes(false)) process.exit(1);
}
