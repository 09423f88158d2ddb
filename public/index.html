<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>Blog Publishing Editor</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* A box with hidden overflow would scroll to a field that takes focus while its sheet is sliding in. */
      [aria-modal] > div {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <noscript>Blog Publishing Editor needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
