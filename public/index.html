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
    <div id="root"></div>
  </body>
</html>
