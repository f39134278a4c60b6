import { once } from 'node:events';
import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';

const REPLY_MS = 10_000;

/**
 * Our keys and S3's codes need no escaping, so no XML parser is called for.
 * @param {string} xml
 * @param {string} tag
 */
const textsOf = (xml, tag) =>
  Array.from(xml.matchAll(new RegExp(`<${tag}>([^<]*)</${tag}>`, 'g')), ([, text]) => text);

/**
 * @param {NonNullable<import('../../config.js').Config['bucket']>} bucket
 * @returns {import('./photoFiles.js').Store}
 */
export function bucketStore({ url, ...credentials }) {
  const s3 = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  /**
   * @param {string} method
   * @param {string} path
   * @param {Buffer} [body]
   * @returns {Promise<Response | undefined>} Nothing for a key that does not exist.
   */
  async function request(method, path, body) {
    // Only the wait for a reply is limited, as a body goes at the member's pace.
    const patience = new AbortController();
    const late = Object.assign(new Error('The bucket did not answer.'), { code: 'ETIMEDOUT' });
    const timer = setTimeout(() => patience.abort(late), REPLY_MS);
    try {
      const { signal } = patience;
      // Raced as well, since Node can lose the signal of a signed request to garbage collection.
      const response = await Promise.race([
        s3.fetch(url + path, { method, body, signal, redirect: 'manual' }),
        once(signal, 'abort').then(() => Promise.reject(late)),
      ]);
      if (response.ok) return response;
      const [code = `HTTP ${response.status}`] = textsOf(await response.text(), 'Code');
      if (code === 'NoSuchKey' && method !== 'PUT') return undefined;
      throw Object.assign(new Error(`The bucket answered ${code}.`), { code });
    } catch (error) {
      // fetch keeps the network's own error, such as ECONNREFUSED, inside its own.
      throw /** @type {Error} */ (error).cause ?? error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    name: `the bucket ${url}`,

    async put(key, bytes) {
      await (await request('PUT', `/${key}`, bytes))?.arrayBuffer();
    },

    async open(key) {
      const response = await request('GET', `/${key}`);
      if (!response?.body) return undefined;
      const size = Number(response.headers.get('content-length'));
      return { stream: Readable.fromWeb(response.body), size };
    },

    async remove(key) {
      await (await request('DELETE', `/${key}`))?.arrayBuffer();
    },

    async *list(prefix) {
      for (let after = '', hasMore = true; hasMore;) {
        const query = new URLSearchParams({ 'list-type': '2', prefix, 'start-after': after });
        const xml = (await (await request('GET', `?${query}`))?.text()) ?? '';
        const keys = textsOf(xml, 'Key');
        yield* keys;
        after = keys[keys.length - 1];
        hasMore = keys.length > 0 && textsOf(xml, 'IsTruncated')[0] === 'true';
      }
    },
  };
}
