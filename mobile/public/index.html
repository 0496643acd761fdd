<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Family Organizer</title>
    <meta name="description" content="Shopping lists, tasks, bills and budgets that work with no signal." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#edf7fb" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0c181d" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #edf7fb;
        /* Pulling a list down must not reload the page. */
        overscroll-behavior: none;
        -webkit-tap-highlight-color: transparent;
        touch-action: manipulation;
      }
      /* Buttons keep the browser's own two-tone ring, which shows on any fill. */
      :is(input, textarea, select):focus-visible {
        outline: 2px solid #006e94;
        outline-offset: -1px;
      }
      textarea::placeholder {
        overflow: hidden;
        font-size: min(1em, 24px);
        white-space: nowrap;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0c181d;
        }
        :is(input, textarea, select):focus-visible {
          outline-color: #62c6ee;
        }
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Navigators hide a screen with an inline style that drops its layout. This hides it and keeps that. */
      @supports (content-visibility: hidden) {
        #root [style*='display: none'] {
          display: flex !important;
          content-visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Family Organizer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
