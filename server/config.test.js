import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from './config.js';

const MAIL = {
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  MAIL_FROM: 'Codes <codes@example.com>',
};

test('no settings, or blank ones, give a loopback server', () => {
  const { host, port, trustProxy, databaseUrl } = readConfig({ PORT: ' ', DATABASE_URL: '' });
  assert.deepEqual(
    [host, port, trustProxy, databaseUrl],
    ['127.0.0.1', 3000, ['loopback'], undefined],
  );
});

test('only a server that emails its codes may listen beyond loopback', () => {
  for (const HOST of ['localhost', '::1', '127.0.0.2'])
    assert.equal(readConfig({ HOST }).host, HOST);
  for (const HOST of ['0.0.0.0', '::', 'example.com']) {
    assert.throws(() => readConfig({ HOST }), /HOST must be a loopback address until SMTP_URL/);
    assert.equal(readConfig({ HOST, ...MAIL }).host, HOST);
  }
});

test('a bad setting is named, without its value', () => {
  const cases = [
    ['PORT', '70000'],
    ['HOST', 'not a host'],
    ['DATABASE_URL', 'mysql://user:secret@db'],
    ['SMTP_URL', 'mail.example.com:25'],
    ['MAIL_FROM', 'nobody'],
    ['MAIL_FROM', ''],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '1'],
  ];
  for (const [name, value] of cases) {
    assert.throws(
      () => readConfig({ ...MAIL, [name]: value }),
      ({ message }) => message.startsWith(`${name} `) && !message.includes('secret'),
      name,
    );
  }
});
