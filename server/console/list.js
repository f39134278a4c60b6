import { ask } from './api.js';
import { h } from './dom.js';
import { form } from './forms.js';

/**
 * A list that the server pages by cursor.
 * @template Item
 * @param {string} path
 * @param {(item: Item) => import('./dom.js').Child} draw
 * @param {{title: string, body: string}} empty
 */
export async function pagedList(path, draw, empty) {
  const rows = h('ul', 'rows card');
  const more = form(null, [h('button', '', 'Show more')], load);
  let cursor = '';

  async function load() {
    /** @type {{items: Item[], nextCursor: string | null}} */
    const { items, nextCursor } = await ask('GET', cursor ? `${path}?cursor=${cursor}` : path);
    rows.append(...items.map((item) => h('li', '', draw(item))));
    cursor = nextCursor ?? '';
    more.hidden = !nextCursor;
  }

  await load();
  if (rows.childElementCount > 0) return [rows, more];
  return h('div', 'empty card', h('h2', '', empty.title), h('p', 'muted', empty.body));
}
