import { notFound } from '../../errors.js';
import { bytesOf } from './relyingParty.js';

/** @param {string} fingerprint */
const asAndroidWritesIt = (fingerprint) =>
  bytesOf(fingerprint)
    .toString('hex')
    .toUpperCase()
    .replace(/..(?!$)/g, '$&:');

/**
 * The files by which a phone learns that our app may use this site's passkeys.
 * @type {import('../../http/types.js').Routes}
 */
export function wellKnownRoutes(
  app,
  { config: { appleAppId, androidPackage, androidFingerprints } },
) {
  const options = { schema: { hide: true } };

  app.get('/.well-known/apple-app-site-association', options, async () => {
    if (!appleAppId) throw notFound();
    return { webcredentials: { apps: [appleAppId] } };
  });

  app.get('/.well-known/assetlinks.json', options, async () => {
    if (androidFingerprints.length === 0) throw notFound();
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: androidPackage,
          sha256_cert_fingerprints: androidFingerprints.map(asAndroidWritesIt),
        },
      },
    ];
  });
}
