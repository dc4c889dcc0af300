<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="data:," />
    <title>Rangebell</title>
  </head>
  <body style="margin: 0; background: #050505">
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
