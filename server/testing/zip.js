import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { fromBuffer } from 'yauzl';

/** A ZIP's files, by name. */
export async function unzip(bytes) {
  const zip = await promisify(fromBuffer)(bytes);
  const entries = [];
  await once(
    zip.on('entry', (entry) => entries.push(entry)),
    'end',
  );
  const open = promisify(zip.openReadStream.bind(zip));
  const files = {};
  for (const entry of entries) files[entry.fileName] = await buffer(await open(entry));
  return files;
}

/** The `data.json` of a member's export. */
export const exportOf = async (member) =>
  JSON.parse((await unzip(await member.get('/me/export')))['data.json']);
