import { resolve } from 'node:path';
import envPaths from 'env-paths';
import ipaddr from 'ipaddr.js';
import * as z from 'zod';
import { StartupError } from './errors.js';
import { accountEmail } from './services/accountEmail.js';
import { isLoopback } from './services/networks.js';

/** Each setting with its help text. */
export const SETTINGS = {
  HOST: 'Address to listen on (default 127.0.0.1)',
  PORT: 'Port to listen on (default 3000)',
  DATA_DIR:
    "Folder for photos, the secret key and the embedded database (default: this user's data folder)",
  DATABASE_URL: 'Use this PostgreSQL instead of the embedded database',
  SECRET_KEY: 'The key that several servers share (default: the file in DATA_DIR)',
  S3_URL: 'Keep photos in this bucket, as https://host/bucket, instead of in DATA_DIR',
  S3_ACCESS_KEY: "The bucket's access key; required with S3_URL",
  S3_SECRET_KEY: "The bucket's secret key; required with S3_URL",
  S3_REGION: "The bucket's region, if its address does not name it (default us-east-1)",
  SMTP_URL: 'Send sign-in codes through this mail server instead of printing them',
  MAIL_FROM: 'Sender of those emails; required with SMTP_URL',
  TRUST_PROXY: 'Comma-separated proxies whose X-Forwarded-For is believed (default loopback)',
  PUBLIC_URL: 'The address that members use; passkeys and notification emails need it',
  MODERATORS: "Moderators' email addresses, comma-separated",
  CONTACT: 'An address for help and appeals, shown to members',
  RULES_FILE: "The community's rules, in Markdown (default: a built-in text)",
  PRIVACY_FILE: 'The privacy notice, in Markdown (default: a built-in text)',
  JOIN: '"open" (default), or "invite" to make joining need an invitation',
  FCM_CREDENTIALS: 'A Firebase service-account file, for push to the phone apps',
  FCM_URL: "Base address of FCM's HTTP v1 API (default Google's)",
  WEB_PUSH_HOSTS:
    "The only hosts that a Web Push subscription may name (default: the browsers' own)",
  APPLE_APP_ID: "The iOS app's TEAM.bundle id, for passkeys",
  ANDROID_PACKAGE: "The Android app's identifier, for passkeys (default org.asexualdating.app)",
  ANDROID_FINGERPRINTS: "SHA-256 fingerprints of the Android app's signing keys, for passkeys",
};

const PORT_MESSAGE = 'must be a number from 0 to 65535';
const PROXY_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

/** @param {string} proxy */
const isProxy = (proxy) =>
  PROXY_NAMES.includes(proxy) ||
  (/[.:]/.test(proxy) &&
    !proxy.endsWith('/0') &&
    (ipaddr.isValid(proxy) || ipaddr.isValidCIDR(proxy)));

/** @param {...string} schemes */
const urlOf = (...schemes) =>
  z
    .string()
    .refine(
      (url) => schemes.some((scheme) => url.startsWith(scheme)) && URL.canParse(url),
      `must be a URL that starts with ${schemes.join(' or ')}`,
    );

const commaSeparated = z
  .string()
  .transform((list) => list.split(',').flatMap((item) => item.trim() || []));

/**
 * The bytes of `secret.key`, written in hex or base64, are the same key as the file.
 * @param {string} text
 */
function keyBytes(text) {
  if (/^[0-9a-f]{64}$/i.test(text)) return Buffer.from(text, 'hex');
  return Buffer.from(text, /^[A-Za-z0-9+/]{43}=$/.test(text) ? 'base64' : 'utf8');
}

/** Each setting that another makes necessary. */
const REQUIRED_WITH = /** @type {const} */ ([
  ['MAIL_FROM', 'SMTP_URL'],
  ['S3_ACCESS_KEY', 'S3_URL'],
  ['S3_SECRET_KEY', 'S3_URL'],
  ['S3_URL', 'S3_ACCESS_KEY'],
]);

const settings = z
  .object({
    HOST: z
      .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
      .default('127.0.0.1'),
    PORT: z.coerce
      .number(PORT_MESSAGE)
      .int(PORT_MESSAGE)
      .min(0, PORT_MESSAGE)
      .max(65535, PORT_MESSAGE)
      .default(3000),
    DATA_DIR: z.string().default(envPaths('asexual-dating', { suffix: '' }).data),
    DATABASE_URL: urlOf('postgres://', 'postgresql://').optional(),
    SECRET_KEY: z
      .string()
      .min(32, 'must have at least 32 characters; `openssl rand -hex 32` makes one')
      .transform(keyBytes)
      .optional(),
    S3_URL: urlOf('https://', 'http://')
      .regex(/^\w+:\/\/[^/@?#]+(\/[^/?#]+)?\/?$/, 'must name a bucket, as https://host/bucket')
      .transform((url) => url.replace(/\/$/, ''))
      .optional(),
    S3_ACCESS_KEY: z.string().optional(),
    S3_SECRET_KEY: z.string().optional(),
    S3_REGION: z.string().optional(),
    SMTP_URL: urlOf('smtp://', 'smtps://').optional(),
    MAIL_FROM: z
      .string()
      .regex(/^.*\S@\S.*$/, 'must hold an email address')
      .optional(),
    TRUST_PROXY: z
      .string()
      .default('loopback')
      .transform((list) => list.split(',').map((proxy) => proxy.trim()))
      .refine(
        (proxies) => proxies.every(isProxy),
        `must list IP addresses, CIDR ranges, ${PROXY_NAMES.join(', ')}`,
      ),
    PUBLIC_URL: urlOf('https://', 'http://')
      .transform((url) => new URL(url).origin)
      .optional(),
    MODERATORS: commaSeparated
      .refine(
        (list) => list.every((item) => accountEmail.safeParse(item).success),
        'must list email addresses',
      )
      .transform((list) => list.map((item) => accountEmail.parse(item)))
      .default([]),
    CONTACT: z.string().optional(),
    RULES_FILE: z.string().optional(),
    PRIVACY_FILE: z.string().optional(),
    JOIN: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['open', 'invite'], 'must be open or invite'))
      .default('open'),
    FCM_CREDENTIALS: z.string().optional(),
    FCM_URL: urlOf('https://', 'http://').default('https://fcm.googleapis.com'),
    WEB_PUSH_HOSTS: commaSeparated.optional(),
    APPLE_APP_ID: z.string().optional(),
    ANDROID_PACKAGE: z.string().default('org.asexualdating.app'),
    ANDROID_FINGERPRINTS: commaSeparated
      .refine(
        (list) => list.every((item) => /^([0-9a-f]{2}:?){32}$/i.test(item)),
        'must list SHA-256 fingerprints',
      )
      .default([]),
  })
  .superRefine((given, context) => {
    for (const [name, other] of REQUIRED_WITH) {
      if (!given[other] || given[name]) continue;
      context.addIssue({
        code: 'custom',
        path: [name],
        message: `is required when ${other} is set`,
      });
    }
  })
  .refine(({ SMTP_URL, HOST }) => SMTP_URL || isLoopback(HOST), {
    path: ['HOST'],
    error: 'must be a loopback address until SMTP_URL is set, as sign-in codes are only printed',
  });

/**
 * Blank settings count as unset. Errors never repeat a value, which may hold a password.
 * @param {Record<string, string | undefined>} env
 */
export function readConfig(env) {
  const given = Object.keys(SETTINGS).map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) {
    throw new StartupError(
      error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'),
    );
  }
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    secretKey: data.SECRET_KEY,
    bucket: data.S3_URL
      ? {
          url: data.S3_URL,
          accessKeyId: String(data.S3_ACCESS_KEY),
          secretAccessKey: String(data.S3_SECRET_KEY),
          region: data.S3_REGION,
        }
      : undefined,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    trustProxy: data.TRUST_PROXY,
    publicUrl: data.PUBLIC_URL,
    moderators: data.MODERATORS,
    contact: data.CONTACT,
    rulesFile: data.RULES_FILE,
    privacyFile: data.PRIVACY_FILE,
    join: data.JOIN,
    fcmCredentials: data.FCM_CREDENTIALS,
    fcmUrl: data.FCM_URL,
    webPushHosts: data.WEB_PUSH_HOSTS,
    appleAppId: data.APPLE_APP_ID,
    androidPackage: data.ANDROID_PACKAGE,
    androidFingerprints: data.ANDROID_FINGERPRINTS,
  };
}

/** @typedef {ReturnType<typeof readConfig>} Config */
