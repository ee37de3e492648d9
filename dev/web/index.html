<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bukoor preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <iframe
      id="phone"
      title="Bukoor"
      src="./phone.html"
      allow="autoplay"
    ></iframe>
    <aside id="panel" aria-label="Simulated phone"></aside>
  </body>
</html>
