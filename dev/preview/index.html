<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Quillstep</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="app"></main>
    <aside id="dev-panel" aria-label="Dev controls"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
