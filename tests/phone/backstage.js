// Jest cannot load the server, so it runs here, in a child process, and plays the other members.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { smallJpeg } from '../../server/testing/pictures.js';
import { tempFolder } from '../../server/testing/storage.js';
import { startTestServer } from '../../server/testing/testServer.js';

const server = await startTestServer();
const photo = join(tempFolder(), 'photo.jpg');
writeFileSync(photo, smallJpeg);
const bay = await server.join({ displayName: 'Bay', aceIdentities: ['graysexual'] });

const CUES = {
  codeFor: (email) => server.codesFor(email).at(-1),
  likeBack: async () => (await bay.like((await bay.all('/likes/received'))[0])).match.id,
  say: async (matchId, text) => (await bay.connect()).say(matchId, text),
  lastHeard: async () => (await bay.all('/matches'))[0].lastMessage.text,
};

process.on('message', async ([cue, ...args]) => process.send(await CUES[cue](...args)));
process.on('disconnect', () => process.exit());
process.send({ url: server.url, photoUri: pathToFileURL(photo).href });
