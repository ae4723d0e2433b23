<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        /* Painted before the bundle loads, so that a dark start has no white flash. */
        background: light-dark(#d9fbf4, #0b2b30);
        /* A text selection would cancel a mouse drag of the pager. */
        user-select: none;
      }
      #root {
        display: flex;
        height: 100%;
      }
      :where(:focus-visible) {
        outline: 2px solid light-dark(#0f766e, #5eead4);
      }
    </style>
  </head>
  <body>
    <noscript>Rightaway needs JavaScript to show train times.</noscript>
    <div id="root"></div>
  </body>
</html>
