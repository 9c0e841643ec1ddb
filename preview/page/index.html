<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="referrer" content="no-referrer">
    <link rel="icon" href="data:,">
    <title>Ham Logbook</title>
    <style>
      html, body { height: 100%; margin: 0; overflow: hidden; }
      body { display: flex; flex-direction: column; }
      #practice { padding: 2px; font: 12px Roboto-Medium; text-align: center; color: #2b1400; background: #f79433; }
      #practice:empty { display: none; }
      #app { display: flex; flex: 1; min-height: 0; }
      /* A covered screen keeps its size, as on a phone, or its list would measure nothing and lose its place. */
      #app [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
    </style>
  </head>
  <body>
    <aside id="practice"></aside>
    <main id="app"></main>
    <script type="module" src="./main.js"></script>
  </body>
</html>
