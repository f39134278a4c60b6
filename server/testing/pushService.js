// Stand-ins on loopback for a browser's push service (RFC 8030, 8291, 8292), Google's token
// endpoint and FCM's HTTP v1 API. Each checks what the real one checks, with none of the sender's code.
import assert from 'node:assert/strict';
import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  generateKeyPairSync,
  hkdfSync,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { eventually } from './eventually.js';
import { tempFolder } from './storage.js';

const PROJECT = 'test-project';
const CLIENT_EMAIL = 'sender@example.com';

const FCM_ERROR = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
/** FCM's answer for a dead token. */
export const UNREGISTERED = {
  status: 404,
  json: {
    error: { status: 'NOT_FOUND', details: [{ '@type': FCM_ERROR, errorCode: 'UNREGISTERED' }] },
  },
};

function decrypt(body, { pair, auth }) {
  const salt = body.subarray(0, 16);
  const senderKey = body.subarray(21, 21 + body[20]);
  const record = body.subarray(21 + body[20]);
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), pair.getPublicKey(), senderKey]);
  const secret = hkdfSync('sha256', pair.computeSecret(senderKey), auth, info, 32);
  const derive = (name, length) =>
    Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${name}\0`, length));
  const decipher = createDecipheriv('aes-128-gcm', derive('aes128gcm', 16), derive('nonce', 12));
  decipher.setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([decipher.update(record.subarray(0, -16)), decipher.final()]);
  return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)));
}

async function verifyVapid(authorization, { serverKey, audience }) {
  const [, token, key] = authorization.match(/^vapid t=(\S+), k=(\S+)$/);
  assert.equal(key, serverKey);
  const point = Buffer.from(key, 'base64url');
  const [x, y] = [1, 33].map((at) => point.toString('base64url', at, at + 32));
  const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  const { payload } = await jwtVerify(token, publicKey, { audience, algorithms: ['ES256'] });
  assert.match(payload.sub, /^(mailto|https):/);
  assert.ok(payload.exp <= Date.now() / 1000 + 24 * 60 * 60);
}

/**
 * Start a server with its `env`. Then `await push.browserOf(member)` or `push.phoneOf(member)`
 * registers a device, whose `received` holds each `{title, body, tag, data}` that reached it.
 */
export async function startPushService() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const devices = new Map();

  async function grantAccess(_request, body) {
    const form = new URLSearchParams(String(body));
    assert.equal(form.get('grant_type'), 'urn:ietf:params:oauth:grant-type:jwt-bearer');
    const { payload } = await jwtVerify(form.get('assertion'), publicKey, {
      issuer: CLIENT_EMAIL,
      audience: `${url}/token`,
      maxTokenAge: '1h',
    });
    assert.equal(payload.scope, 'https://www.googleapis.com/auth/firebase.messaging');
    push.accessTokens.push(randomUUID());
    return { status: 200, json: { access_token: push.accessTokens.at(-1), expires_in: 3599 } };
  }

  function sendFcm({ headers }, body) {
    if (!push.accessTokens.includes(headers.authorization.replace('Bearer ', '')))
      return { status: 401 };
    const { message, validate_only: isTrial } = JSON.parse(body);
    if (isTrial) return push.trialAnswer;
    assert.ok(body.length <= 4096);
    assert.ok(Object.values(message.data).every((value) => typeof value === 'string'));
    const { token, notification, data, android } = message;
    return deliver(devices.get(token), 200, { ...notification, ...android.notification, data });
  }

  async function sendWeb({ headers, url: path }, body) {
    const device = devices.get(url + path);
    if (!device) return { status: 404 };
    await verifyVapid(headers.authorization, { serverKey: device.serverKey, audience: url });
    assert.equal(headers['content-encoding'], 'aes128gcm');
    assert.match(headers.ttl, /^\d+$/);
    return deliver(device, 201, decrypt(body, device));
  }

  function deliver(device, status, payload) {
    if (!device) return UNREGISTERED;
    device.tries++;
    if (device.answer) return device.answer;
    device.received.push(payload);
    return { status };
  }

  const ROUTES = { '/token': grantAccess, [`/v1/projects/${PROJECT}/messages:send`]: sendFcm };
  const http = createServer(async (request, response) => {
    let answer;
    try {
      answer = await (ROUTES[request.url] ?? sendWeb)(request, await buffer(request));
    } catch (error) {
      answer = { status: 400, json: { error: 'invalid_grant', error_description: error.message } };
    }
    if (answer === 'silence') return;
    response.writeHead(answer.status, answer.headers).end(JSON.stringify(answer.json ?? {}));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${http.address().port}`;

  /** Set a device's `answer` to `{status, headers}` or 'silence', and the service fails that way. */
  function addDevice(address, fields) {
    const device = { ...fields, received: [], tries: 0, answer: undefined };
    device.texts = () => device.received.map(({ body }) => body);
    device.waitFor = (text) =>
      eventually(
        () => device.received.find(({ body }) => body === text) ?? assert.fail(`No push: ${text}`),
      );
    devices.set(address, device);
    return device;
  }

  const serviceAccount = {
    project_id: PROJECT,
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };
  const credentials = join(tempFolder(), 'service-account.json');
  writeFileSync(credentials, JSON.stringify(serviceAccount));

  const push = {
    env: { WEB_PUSH_HOSTS: new URL(url).host, FCM_URL: url, FCM_CREDENTIALS: credentials },
    serviceAccount,
    accessTokens: [],
    trialAnswer: { status: 200 },

    /** A device that has an FCM `token`. */
    newPhone: (token = randomUUID()) => addDevice(token, { token }),

    /** A device that has a `subscription` for the server with this public key. */
    newBrowser(serverKey) {
      const [pair, auth] = [createECDH('prime256v1'), randomBytes(16)];
      const keys = { p256dh: pair.generateKeys('base64url'), auth: auth.toString('base64url') };
      const subscription = { endpoint: `${url}/push/${randomUUID()}`, keys };
      return addDevice(subscription.endpoint, { subscription, serverKey, pair, auth });
    },

    async phoneOf(member) {
      const phone = push.newPhone();
      await member.ok('POST', '/devices', { token: phone.token });
      return phone;
    },

    async browserOf(member) {
      const browser = push.newBrowser((await member.get('/about')).webPushKey);
      await member.ok('POST', '/devices', { subscription: browser.subscription });
      return browser;
    },

    close() {
      http.closeAllConnections();
      return new Promise((resolve) => http.close(resolve));
    },
  };
  return push;
}
