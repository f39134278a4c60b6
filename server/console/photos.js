// A photo needs the token, so it is fetched by script, once it is in view.
import { ask } from './api.js';
import { button, h } from './dom.js';
import { openDialog } from './forms.js';

/**
 * @param {string} path
 * @param {string} alt
 */
export function picture(path, alt) {
  const image = h('img', { className: 'photo', alt });
  const watcher = new IntersectionObserver(async (entries) => {
    if (!entries.some(({ isIntersecting }) => isIntersecting)) return;
    watcher.disconnect();
    try {
      image.onload = () => URL.revokeObjectURL(image.src);
      image.src = URL.createObjectURL(await ask('GET', path));
    } catch {
      image.alt &&= `${alt} did not load`;
      image.classList.add('missing');
    }
  });
  watcher.observe(image);
  return image;
}

/**
 * A thumbnail that opens the whole photo.
 * @param {import('../../src/utils/rules/schemas/replies.js').Photo} photo
 * @param {string} label
 */
export function thumbnail({ url, thumbUrl }, label) {
  function open() {
    const dialog = openDialog(
      picture(url, label),
      button('Close', () => dialog.close()),
    );
    Object.assign(dialog, { className: 'viewer', ariaLabel: label });
  }
  return h(
    'button',
    { type: 'button', className: 'thumb', onclick: open },
    picture(thumbUrl, label),
  );
}
