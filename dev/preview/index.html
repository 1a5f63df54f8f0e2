<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Sihadda preview</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 32px;
        margin: 16px;
        background: #d8d5cd;
        color: #1c211f;
        font:
          14px/1.5 system-ui,
          sans-serif;
      }
      iframe {
        width: 360px;
        height: 780px;
        border: 8px solid #1c211f;
        border-radius: 32px;
        background: #14573f;
      }
      aside {
        width: 280px;
      }
      fieldset {
        display: grid;
        gap: 8px;
        margin: 0 0 12px;
        padding: 12px;
        border: 0;
        border-radius: 12px;
        background: white;
      }
      legend {
        float: left;
        font-weight: 600;
      }
      label {
        display: flex;
        justify-content: space-between;
        align-items: center;
      }
      button,
      select {
        padding: 6px 10px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe title="Sihadda" src="./app.html"></iframe>
    <aside>
      <h1>Sihadda preview</h1>
      <p>The app's own screens, with stand-ins for the phone. Sending a file downloads it.</p>
      <fieldset>
        <legend>Data</legend>
        <button id="load-sample-data">Load sample data</button>
        <button id="receive-files">Share files from another app</button>
        <button id="erase-data">Erase everything</button>
      </fieldset>
      <fieldset>
        <legend>GPS walk</legend>
        <output id="walk-status">Standing at corner 1 of 4</output>
        <button id="walk">Walk to the next corner</button>
        <button id="lose-signal">Lose the GPS signal</button>
      </fieldset>
      <fieldset>
        <legend>Store</legend>
        <label>Available <input id="store-available" type="checkbox" checked /></label>
        <label>
          Purchases end as
          <select id="purchase-outcome">
            <option value="paid">paid</option>
            <option value="cancelled">cancelled</option>
            <option value="pending">pending</option>
            <option value="failed">failed</option>
            <option value="interrupted">interrupted (then reload)</option>
          </select>
        </label>
        <button id="complete-payments">Complete pending payments</button>
      </fieldset>
      <fieldset id="device">
        <legend>Phone</legend>
        <label>Online <input id="online" type="checkbox" checked /></label>
      </fieldset>
    </aside>
    <script type="module" src="./controlPanel.ts"></script>
  </body>
</html>
