<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
        -webkit-font-smoothing: antialiased;
      }
      input[type='date'] {
        font-family:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
      }
      #root {
        display: flex;
      }
      /* The router collapses a covered screen, and a list whose rows have no height draws hundreds
         of them. So the sections are hidden with their layout kept. */
      [aria-hidden='true']:has([data-testid='section']) {
        display: flex !important;
        visibility: hidden;
      }
      :focus-visible {
        outline: 2px solid var(--brand);
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Self Employed Bookkeeping needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
