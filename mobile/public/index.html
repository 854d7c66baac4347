<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: rgb(var(--page));
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use MBA Prep.</noscript>
    <div id="root"></div>
  </body>
</html>
