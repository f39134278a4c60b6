import { execFile } from 'node:child_process';
import pLimit from 'p-limit';
import { ROOT, announce } from './run.js';

/** @typedef {Record<string, string[]>} Lane Node's arguments for each step, by name. They run in turn. */

/**
 * @param {string} name
 * @param {string[]} args
 * @returns {Promise<boolean>}
 */
const passes = (name, args) =>
  new Promise((resolve) => {
    execFile(process.execPath, args, { cwd: ROOT, maxBuffer: Infinity }, (error, out, err) => {
      announce(`${name}: ${error ? 'FAILED' : 'passed'}`);
      process.stdout.write(out + err);
      resolve(!error);
    });
  });

/**
 * Runs every step, and fails this process if any of them does.
 * @param {number} atOnce How many lanes run side by side.
 * @param {Lane[]} lanes
 */
export async function runLanes(atOnce, lanes) {
  /** @type {string[]} */
  const failed = [];
  /** @param {Lane} lane */
  async function runLane(lane) {
    for (const [name, args] of Object.entries(lane))
      if (!(await passes(name, args))) failed.push(name);
  }
  const inTurn = pLimit(atOnce);
  await Promise.all(lanes.map((lane) => inTurn(runLane, lane)));
  if (failed.length === 0) return announce('Everything passed');
  announce(`Failed: ${failed.join('; ')}`);
  process.exitCode = 1;
}
