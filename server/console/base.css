/* Colours, type and controls. The colours are the app's. */
@font-face {
  font-family: 'Young Serif';
  src: url('/assets/YoungSerif-Regular.woff2');
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --bg: light-dark(#faf8fb, #131115);
  --surface: light-dark(#ffffff, #1e1b21);
  --sunken: light-dark(#f0ecf2, #2a262e);
  --divider: light-dark(#e6e0e9, #332e38);
  --outline: light-dark(#857d8c, #827a89);
  --text: light-dark(#1d1a20, #f3f0f5);
  --muted: light-dark(#625b68, #b0a8b6);
  --primary: light-dark(#800080, #dda0e0);
  --danger: light-dark(#b3261e, #ffa39a);
  --ace: light-dark(#6b0f6b, #efc6f1);
  --ace-fill: light-dark(#f5e6f5, #3a2140);
  --warm-fill: light-dark(#fdebdd, #38251b);
  --notice: light-dark(#694a00, #f2d58a);
  --notice-fill: light-dark(#fcf0d4, #3a2f12);
  --serif: 'Young Serif', Georgia, serif;
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
[hidden] {
  display: none !important;
}

body {
  background: var(--bg);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
.name,
.brand,
dd {
  font-family: var(--serif);
  font-weight: 400;
  font-variant-numeric: lining-nums;
  line-height: 1.3;
}
h1 {
  font-size: 1.875rem;
  overflow: clip;
}
h1:focus-visible {
  outline: none;
}
h2,
.name {
  font-size: 1.2rem;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
a {
  color: var(--primary);
}
code {
  font-size: 0.875rem;
  user-select: all;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.muted {
  color: var(--muted);
}
.small {
  font-size: 0.875rem;
}

/* What a member typed keeps its own direction and stays inside its box. */
.typed {
  white-space: pre-wrap;
  unicode-bidi: plaintext;
  overflow: clip;
}

button {
  min-height: 44px;
  padding: 0.5rem 1.25rem;
  border: 1px solid var(--outline);
  border-radius: 999px;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  box-shadow: 0 0 0 3px var(--divider);
}
button:active,
[aria-busy] button {
  opacity: 0.6;
}
button:is(.filled, .danger) {
  border-color: transparent;
  background: var(--primary);
  color: var(--bg);
}
button.danger {
  background: var(--danger);
}
button.plain {
  padding-inline: 0.75rem;
  border-color: transparent;
  color: var(--primary);
}

input,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 0.6rem 0.75rem;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  resize: vertical;
}
::placeholder {
  color: var(--muted);
}
.field {
  display: grid;
  gap: 0.5rem;
}
.field > span {
  font-size: 0.875rem;
  font-weight: 500;
}
.problem {
  color: var(--danger);
}
/* It stays in the page, so that screen readers hear it fill. */
.problem:empty {
  position: absolute;
}

.stack,
form,
main,
dialog[open] {
  display: grid;
  gap: 1rem;
  align-content: start;
}
.actions,
.tags,
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}
.heading {
  justify-content: space-between;
  gap: 0.5rem 1rem;
}
.card {
  padding: 1.25rem;
  border: 1px solid var(--divider);
  border-radius: 20px;
  background: var(--surface);
}
.callout {
  padding: 0.75rem 1.25rem;
  border-radius: 12px;
  background: var(--notice-fill);
  color: var(--notice);
}
.tag {
  padding: 0.2rem 0.7rem;
  border-radius: 1rem;
  background: var(--ace-fill);
  color: var(--ace);
  font-size: 0.875rem;
  font-weight: 500;
  overflow: clip;
}
.tag.danger {
  background: var(--danger);
  color: var(--bg);
}
.tag.notice {
  background: var(--notice-fill);
  color: var(--notice);
}
.tag.quiet {
  background: var(--sunken);
  color: var(--text);
}

dialog {
  width: min(30rem, 100% - 2rem);
  max-width: none;
  margin: auto;
  padding: 1.5rem;
  border: 1px solid var(--divider);
  border-radius: 20px;
  background: var(--surface);
  color: inherit;
}
dialog::backdrop {
  background: #131115b3;
}
dialog .actions {
  justify-content: end;
}

#notice {
  position: fixed;
  inset: auto 1rem 1.5rem;
  display: grid;
  justify-items: center;
  pointer-events: none;
}
#notice p {
  padding: 0.75rem 1.25rem;
  border-radius: 12px;
  background: var(--text);
  color: var(--bg);
}
