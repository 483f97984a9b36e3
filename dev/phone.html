<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="data:," />
    <title>Inkfield</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      #root {
        display: flex;
        user-select: none;
      }
      * {
        scrollbar-width: none;
        -webkit-tap-highlight-color: transparent;
      }
      /* The browser would otherwise scroll the list and cancel the drag. */
      [data-testid='drag-handle'] {
        touch-action: none;
      }
    </style>
  </head>
  <body>
    <div id="root"><p style="margin: auto; font-family: sans-serif">Starting Inkfield…</p></div>
    <script type="module" src="./phone.js"></script>
  </body>
</html>
