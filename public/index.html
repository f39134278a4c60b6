<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <meta name="apple-mobile-web-app-title" content="Cake" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <title>Welcome</title>
    <style>
      @font-face {
        font-family: YoungSerif-Regular;
        src: url(/assets/YoungSerif-Regular.woff2) format('woff2');
        font-display: swap;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#faf8fb, #131115);
      }
      #root {
        display: flex;
      }
      /* Shown until the app takes its place. */
      #opening {
        width: 96px;
        margin: auto;
      }
      @media (prefers-reduced-motion: no-preference) {
        #opening {
          animation: breathe 1.2s ease-in-out infinite alternate;
        }
      }
      @keyframes breathe {
        to {
          opacity: 0.6;
        }
      }
      /* Drawn inside the edge, where a card's rounded corners cannot clip it, in two tones so that it shows on any fill. */
      :focus-visible {
        outline: 2px solid light-dark(#1d1a20, #f3f0f5) !important;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px light-dark(#ffffff, #131115);
      }
    </style>
  </head>
  <body>
    <noscript>This site needs JavaScript.</noscript>
    <div id="root">
      <svg id="opening" role="img" aria-label="Loading" viewBox="0 0 64 64">
        <path d="M4 29l56-6v27q0 4-4 4.5L8 60q-4 .4-4-3.6z" fill="#F7C59F" />
        <path d="M5.5 31.5l49-5.3v5.6l-49 5.3z" fill="#2B2230" />
        <path d="M5.5 38.5l49-5.3v5.6l-49 5.3z" fill="#A3A3A3" />
        <path d="M5.5 45.5l49-5.3v5.6l-49 5.3z" fill="#FFFFFF" />
        <path d="M5.5 52.5l49-5.3v5.6l-49 5.3z" fill="#8E1A8E" />
        <path
          d="M4 29q0-2 2-3.2L35 10q2-1 4-.8C50 10 60 15 60 23v10a2.7 2.7 0 0 1-5.4 0v-3a2.6 2.6 0 0 0-5.2.5 3 3 0 0 1-6 .4q-.4-2.4-3-2.1L6 32.4Q4 32.5 4 31z"
          fill="#F2A872"
        />
        <path d="M6.5 27.5 35.7 11.6q1.5-.8 3.2-.6c9 .7 17.5 4.6 18.8 11z" fill="#FFE3CB" />
        <path d="M38 8.5a5.5 5.5 0 1 1 0 11 5.5 5.5 0 0 1 0-11z" fill="#D9503B" />
        <path d="M38.4 9q.6-5.6 7.2-5.8-.8 6.2-7.2 5.8z" fill="#5C9C58" />
      </svg>
    </div>
  </body>
</html>
