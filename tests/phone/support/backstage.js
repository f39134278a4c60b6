// Jest cannot load the server, so it runs here, in a child process. server.js talks to it.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Socket } from 'socket.io-client';
import { Client } from '../../../server/testing/client.js';
import { smallJpeg } from '../../../server/testing/pictures.js';
import { startPushService } from '../../../server/testing/pushService.js';
import { tempFolder } from '../../../server/testing/storage.js';
import { startTestServer } from '../../../server/testing/testServer.js';

const push = await startPushService();
const server = await startTestServer({ env: { ...push.env, ...JSON.parse(process.argv[2]) } });

const phones = new Map();
server.newPushToken = () => {
  const phone = push.newPhone();
  phones.set(phone.token, phone);
  return phone.token;
};
server.waitForPush = (token, text) => phones.get(token).waitFor(text);

const photo = join(tempFolder(), 'photo.jpg');
writeFileSync(photo, smallJpeg);

// Members and sockets stay here, and cross as their place in this list, with their text fields.
const held = [server];
const texts = (object) => Object.entries(object).filter(([, value]) => typeof value === 'string');
const pack = (_key, value) =>
  value instanceof Client || value instanceof Socket
    ? { ...Object.fromEntries(texts(value)), heldAt: held.push(value) - 1 }
    : value;
const unpack = (_key, value) => (value?.heldAt === undefined ? value : held[value.heldAt]);

process.on('message', async (message) => {
  const { id, target, method, args } = JSON.parse(message, unpack);
  try {
    process.send(JSON.stringify({ id, result: await target[method](...args) }, pack));
  } catch (error) {
    process.send(JSON.stringify({ id, error: error.stack }));
  }
});
process.on('disconnect', () => process.exit());
process.send({ url: server.url, photoUri: pathToFileURL(photo).href });
