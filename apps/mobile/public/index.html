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
      /* Without this, a rightward swipe also triggers the browser's Back gesture. */
      div {
        touch-action: pan-y pinch-zoom;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* The pager. With hidden overflow, moving the focus could scroll it between two pages. */
      div:has(> nav) {
        overflow: clip !important;
      }
      /* The pages and the highlight, so that a drag moves them without a repaint. */
      div:has(+ nav),
      [role='tablist'] > :first-child {
        will-change: transform;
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
