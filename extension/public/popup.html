<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Open in Dogear</title>
    <link rel="stylesheet" href="popup.css" />
    <script src="popup.js" defer></script>
  </head>
  <body>
    <header>
      <img src="icon-128.png" alt="" width="36" height="36" />
      <h1>Dogear</h1>
    </header>
    <main>
      <label>
        <span>
          <strong id="switch-label">Open links in Dogear</strong>
          <small id="switch-description"></small>
        </span>
        <input
          id="switch"
          type="checkbox"
          role="switch"
          aria-labelledby="switch-label"
          aria-describedby="switch-description"
        />
      </label>
      <button id="open-page" type="button" hidden>Open this page in Dogear</button>
    </main>
    <footer>
      <small>Needs the Dogear app on this device. Nothing you browse leaves your browser.</small>
    </footer>
  </body>
</html>
