import { find } from 'linkifyjs';

/** @typedef {{text: string, url?: URL}} Part */

/** @param {string} href */
function webAddress(href) {
  try {
    const url = new URL(href);
    return ['https:', 'http:'].includes(url.protocol) ? url : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Text, split around its web addresses. The host that is shown and the address that is opened both
 * come from one parsed `url`, so that they cannot differ.
 * @param {string} text
 */
export function partsOf(text) {
  /** @type {Part[]} */
  const parts = [];
  let from = 0;
  for (const { href, start, end } of find(text, 'url', { defaultProtocol: 'https' })) {
    const url = webAddress(href);
    if (!url) continue;
    parts.push({ text: text.slice(from, start) }, { text: text.slice(start, end), url });
    from = end;
  }
  return [...parts, { text: text.slice(from) }].filter((part) => part.text);
}
