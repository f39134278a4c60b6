#!/usr/bin/env node
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import { SETTINGS, readConfig } from './config.js';

const HELP = `Usage: asexual-dating [--help] [--version]

Serves the API, the chat socket and the web app at one address.

Settings are environment variables:
${Object.entries(SETTINGS)
  .map(([name, meaning]) => `  ${name.padEnd(22)}${meaning}`)
  .join('\n')}`;

function readFlags() {
  try {
    return parseArgs({
      options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
    }).values;
  } catch (error) {
    console.error(`${/** @type {Error} */ (error).message}\n\n${HELP}`);
    process.exit(2);
  }
}

const flags = readFlags();
if (flags.help) {
  console.log(HELP);
} else if (flags.version) {
  console.log(createRequire(import.meta.url)('../package.json').version);
} else {
  const { serve } = await import('./serve.js');
  await serve(() => readConfig(process.env));
}
