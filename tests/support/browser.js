import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/lib/chromium.js';

const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
};

export const launchBrowser = async () =>
  chromium.launch({
    executablePath: await findChromium(),
    args: ['--disable-quic', '--disable-background-networking'],
  });

/** Shorthands for finding what a member would, by role and accessible name. */
export function withLocators(page) {
  const named = (role) => (name) => page.getByRole(role, { name, exact: true });
  return Object.assign(page, {
    button: named('button'),
    field: named('textbox'),
    heading: named('heading'),
    tab: (name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }),
    choice: (name) =>
      page
        .getByRole('checkbox', { name: new RegExp(`^${name}`) })
        .or(page.getByRole('radio', { name: new RegExp(`^${name}`) })),
    row: (name) => page.getByRole('button', { name: new RegExp(`^${name}[,.]`) }),
    card: (name) => page.getByRole('article', { name: new RegExp(`^${name}, `) }),
    words: (text) => page.getByText(text).filter({ visible: true }).first(),
    press: (name) => page.button(name).click(),
  });
}

/**
 * A phone-sized browser profile of its own. `member` starts it signed in. Uncaught errors, content
 * policy violations and requests to other hosts are collected in `page.faults`.
 */
export async function openPhone(browser, server, { member, ...options } = {}) {
  const account = member && {
    userId: member.id,
    hasProfile: Boolean(member.photo),
    accessToken: member.accessToken,
    refreshToken: member.refreshToken,
    renewAt: Date.now() + (member.renewInMs ?? 10 * 60_000),
  };
  const localStorage = account ? [{ name: 'account', value: JSON.stringify(account) }] : [];
  const context = await browser.newContext({
    ...PHONE,
    baseURL: server.url,
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(20_000);

  const page = withLocators(await context.newPage());
  page.faults = [];
  page.on('pageerror', (error) => page.faults.push(error.stack));
  page.on(
    'console',
    (message) => /Content Security Policy/.test(message.text()) && page.faults.push(message.text()),
  );
  const checkHost = (target) => {
    const { host, protocol } = new URL(target.url());
    if (protocol !== 'blob:' && protocol !== 'data:' && host !== new URL(server.url).host)
      page.faults.push(target.url());
  };
  page.on('request', checkHost).on('websocket', checkHost);
  return page;
}
