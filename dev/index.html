<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel.css" />
    <title>Inkfield preview</title>
  </head>
  <body>
    <iframe id="phone" title="Inkfield" src="./phone.html"></iframe>
    <aside>
      <h1>Inkfield preview</h1>
      <p>The phone app, with stand-ins for everything native. Double-click a page to zoom.</p>
      <h2>Send a sample to the phone</h2>
      <fieldset id="samples" disabled></fieldset>
      <h2>Device</h2>
      <div id="outcomes"></div>
    </aside>
    <script type="module" src="./panel.js"></script>
  </body>
</html>
