<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>Intro Network</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A screen beneath another keeps its layout, so that its list keeps its place. */
      [aria-hidden='true'][style*='display: none']:has([role='main']) {
        display: flex !important;
        visibility: hidden;
      }
      /* A list reuses its rows out of order. The keyboard and screen readers follow the right one. */
      div:has(> [style*='reading-order']) {
        reading-flow: source-order;
      }
      textarea {
        field-sizing: content;
      }
      /* A field's ring goes round its whole box, with its icon and buttons. */
      :is(textarea, input[dir]):focus-visible {
        outline: none;
      }
      div:has(> :is(textarea, input[dir]):focus-visible),
      :focus-visible {
        outline: 3px solid var(--focus);
        outline-offset: 1px;
      }
      /* It takes the border's place, clear of the label above and the error below. */
      div:has(> :is(textarea, input[dir]):focus-visible),
      input:is([type='date'], [type='time']):focus-visible {
        outline-width: 2px;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Intro Network needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
