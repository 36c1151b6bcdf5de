<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Find the nearest hospital, pharmacy or police post, call it and get there, with no signal."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F1F4F6" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0B151C" />
    <title>Najik</title>
    <link rel="manifest" href="/app.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        background: #f1f4f6;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b151c;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Najik needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));
    </script>
  </body>
</html>
