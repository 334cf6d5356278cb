<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Bare TextInput, the baseline of the typing benchmark</title>
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./bareInput.tsx"></script>
  </body>
</html>
