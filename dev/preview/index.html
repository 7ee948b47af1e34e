<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lodeline preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel.css" />
  </head>
  <body>
    <iframe id="phone" title="Phone" src="./phone.html"></iframe>
    <form id="panel">
      <h1>Lodeline preview</h1>
      <p>The real app and server. These controls stand in for the phone’s hardware.</p>
      <label class="inline"><input type="checkbox" name="isOnline" /> Network</label>
      <label>
        Position
        <select name="position"></select>
      </label>
      <label>
        Camera permission
        <select name="cameraPermission">
          <option value="granted">Granted</option>
          <option value="blocked">Denied</option>
        </select>
      </label>
      <label>
        Location permission
        <select name="locationPermission">
          <option value="granted">Granted</option>
          <option value="blocked">Denied</option>
        </select>
      </label>
      <label>Label <input name="labelInPhotos" placeholder="TL-30001" /></label>
      <button type="submit">Show the label to the camera</button>
    </form>
    <script type="module" src="./panel.js"></script>
  </body>
</html>
