import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * A real test server for this file's tests, with the methods of server/testing, each of which
 * returns a promise here: `await server.join()`, `await bay.like(ash)`, `await socket.say(…)`.
 * It also has `url`, and `photoUri`, a JPEG for a picker to return.
 *
 * The app reads the server's address as it loads, so `require` the app's modules inside a test.
 */
export function backstageServer(env = {}) {
  const waiting = [];
  let child;
  let exited;

  const call = (target, method, args) =>
    new Promise((resolve, reject) => {
      const id = waiting.push({ resolve, reject }) - 1;
      child.send(JSON.stringify({ id, target, method, args }));
    });
  const remote = (fields) =>
    new Proxy(fields, {
      get: (_, name) =>
        name in fields || typeof name === 'symbol' || ['then', 'toJSON'].includes(name)
          ? fields[name]
          : (...args) => call(fields, name, args),
    });
  const unpack = (_key, value) => (value?.heldAt === undefined ? value : remote(value));

  const server = { heldAt: 0 };
  beforeAll(async () => {
    child = fork('tests/phone/support/backstage.js', [JSON.stringify(env)]);
    exited = once(child, 'exit');
    const [ready] = await Promise.race([once(child, 'message'), exited]);
    if (!ready?.url) throw new Error('The server did not start.');
    Object.assign(server, ready);
    process.env.EXPO_PUBLIC_SERVER_URL = server.url;
    child.on('message', (message) => {
      const { id, result, error } = JSON.parse(message, unpack);
      if (error) waiting[id].reject(new Error(error));
      else waiting[id].resolve(result);
    });
  });
  afterAll(async () => {
    if (child.connected) child.disconnect();
    await exited;
  });
  return remote(server);
}
