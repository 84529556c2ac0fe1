<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="%LIGHT_PAGE%" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="%DARK_PAGE%" />
    <title>Sermon Notes Journal</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <script>
      document.documentElement.dataset.theme = localStorage.getItem('theme') ?? 'system';
    </script>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(%LIGHT_PAGE%, %DARK_PAGE%);
      }
      html[data-theme='light'] {
        color-scheme: light;
      }
      html[data-theme='dark'] {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A screen under another leaves the tab order but keeps its size, and so its scroll position. */
      #root div[aria-hidden='true'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
