<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#17402A" />
    <title>Fingerpost</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      :root {
        --page: #f5f8f4;
        --focus-ring: #17402a;
        --hover-brightness: 0.98;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #0e1611;
          --focus-ring: #f6ce5b;
          --hover-brightness: 1.12;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: var(--page);
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
        font:
          600 20px/28px system-ui,
          sans-serif;
      }
      #splash img {
        display: block;
        margin: 0 auto 8px;
        border-radius: 20px;
      }
      [data-screen] {
        flex: 1;
        min-height: 0;
        /* The tab navigator toggles this inherited property, which would restyle every element of two screens. */
        pointer-events: auto;
      }
      /* A change within a screen then needs no layout of the navigators around it. A flex item would. */
      [data-screen] > * {
        height: 100%;
        contain: strict;
      }
      /* Unlike `display: none`, this keeps the screen's layout for when it returns. */
      [data-screen='inactive'] > * {
        content-visibility: hidden;
      }
      @supports not (content-visibility: hidden) {
        [data-screen='inactive'] > * {
          display: none;
        }
      }
      /* Keeps a focused control and its label clear of the bars. */
      :is(input, textarea, [tabindex='0']) {
        scroll-margin-block: 40px;
      }
      /* Two rings, so that one of them contrasts with any background. */
      body :focus-visible {
        outline: 2px solid var(--focus-ring);
        outline-offset: 2px;
        box-shadow: 0 0 0 2px var(--page);
      }
      body :is(input, textarea):focus-visible {
        outline-offset: 0;
      }
      /* A scroll view fills a parent that would clip an outer ring. */
      body :is(div:not([role]), [role='region']):focus-visible {
        outline-offset: -2px;
        box-shadow: none;
      }
      /* Headings and panes take the focus only to orient a screen reader. */
      body [tabindex='-1']:focus-visible {
        outline: none;
        box-shadow: none;
      }
      @media (hover: hover) {
        :is(button, [role='tab'], [role='link'], [aria-checked]):hover {
          filter: brightness(var(--hover-brightness));
        }
        :is(button, [role='tab'], [role='link']):hover {
          background-image: linear-gradient(#7bc88012, #7bc88012);
        }
      }
    </style>
  </head>
  <body>
    <noscript>Fingerpost needs JavaScript. Please turn it on and reload this page.</noscript>
    <div id="root">
      <div id="splash"><img src="/icons/icon-192.png" alt="Loading" width="72" height="72" />Fingerpost</div>
    </div>
  </body>
</html>
