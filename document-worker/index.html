<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- No network source is allowed. Web views older than iOS 16 need 'unsafe-eval' for WebAssembly. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file: blob: 'unsafe-eval'; worker-src blob:; connect-src 'self' file: blob: data:; img-src blob: data:; base-uri 'none'; form-action 'none'"
    />
    <title>Sihadda document worker</title>
    <script src="worker.js"></script>
  </head>
  <body></body>
</html>
