<!doctype html>
<html lang="hi">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>सिहद्दा · Sihadda</title>
    <link rel="stylesheet" href="styles.css" />
    <script src="main.js" defer></script>
  </head>
  <body>
    <noscript>इसे खोलने के लिए JavaScript चालू करें। Turn JavaScript on to open this.</noscript>
  </body>
</html>
