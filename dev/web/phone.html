<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bukoor</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea,
      select,
      [tabindex="-1"] {
        outline: none;
      }
      select {
        text-align: center;
      }
      /* safe-area-context measures this element: simulate a status bar and a home bar. */
      body > div[style*="safe-area-inset"] {
        padding-top: 28px !important;
        padding-bottom: 12px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
