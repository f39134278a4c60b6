const KEY = 'invitation';

// Read at launch, before the navigator rewrites the address. The tab keeps it through sign-in.
const linked = new URLSearchParams(window.location.search).get('invite');
if (linked) sessionStorage.setItem(KEY, linked);

/** @type {typeof import('./invitation').takeInvitation} */
export function takeInvitation() {
  const code = sessionStorage.getItem(KEY);
  sessionStorage.removeItem(KEY);
  return code;
}
