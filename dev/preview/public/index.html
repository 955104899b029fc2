<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fivestack</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"><p class="bundling-notice">Bundling the app…</p></div>
    <!-- After react-native-web's stylesheet, so that a class overrides its default styles. -->
    <link rel="stylesheet" href="/tailwind.css" />
    <script src="/main.js" defer></script>
  </body>
</html>
