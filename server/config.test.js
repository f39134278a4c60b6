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

test('a bucket needs both of its keys', () => {
  const S3_URL = 'https://s3.example.com/photos/';
  assert.throws(() => readConfig({ S3_URL }), /S3_ACCESS_KEY is required[^]*S3_SECRET_KEY is req/);
  assert.throws(() => readConfig({ S3_ACCESS_KEY: 'a' }), /S3_URL is required/);
  const { bucket } = readConfig({ S3_URL, S3_ACCESS_KEY: 'a', S3_SECRET_KEY: 'b' });
  assert.equal(bucket.url, 'https://s3.example.com/photos');
});

test('SECRET_KEY may be the key file, in hex or base64', () => {
  const file = Buffer.alloc(32, 0xfb);
  for (const encoding of ['hex', 'base64'])
    assert.deepEqual(readConfig({ SECRET_KEY: file.toString(encoding) }).secretKey, file);
});

test('a bad setting is named, without its value', () => {
  const cases = [
    ['PORT', '70000'],
    ['HOST', 'not a host'],
    ['DATABASE_URL', 'mysql://user:secret@db'],
    ['SMTP_URL', 'mail.example.com:25'],
    ['MAIL_FROM', 'nobody'],
    ['MAIL_FROM', ''],
    ['SECRET_KEY', 'secret'],
    ['S3_URL', 'https://key:secret@s3.example.com/photos'],
    ['S3_URL', 'bucket'],
    ['ANDROID_FINGERPRINTS', 'AB:CD'],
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
