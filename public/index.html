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
        <path
          d="M4 31q0-2.6 2.4-3.7L38 13.4q2-.8 4-.3C52 15.5 60 21.5 60 30v23q0 5-5 5H8q-4 0-4-4z"
          fill="#F7C59F"
        />
        <path d="M9 28.5 39.3 15.3q1-.4 2-.2C49 17 55.5 21.5 57.3 28.5z" fill="#FFE9D6" />
        <path d="M6.5 32H55v5.8H6.5z" fill="#1D1A20" />
        <path d="M6.5 37.8H55v5.8H6.5z" fill="#A3A3A3" />
        <path d="M6.5 43.6H55v5.8H6.5z" fill="#FFFFFF" />
        <path d="M6.5 49.4H55v5.8H6.5z" fill="#800080" />
        <path d="M39 10a6 6 0 1 1 0 12 6 6 0 0 1 0-12z" fill="#D9583B" />
        <path d="M39.4 10.6q.6-5.6 7.2-5.8-.8 6.2-7.2 5.8z" fill="#4E8A4B" />
      </svg>
    </div>
  </body>
</html>
