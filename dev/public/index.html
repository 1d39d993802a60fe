<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Phasewell</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        background: light-dark(#dad6e5, #08070f);
      }
      /* A wide window shows the app at the width of a large phone. */
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
      }
      * {
        scrollbar-width: none;
      }
      /* A covered screen keeps its layout, as on a phone. Otherwise FlashList measures each row
         as 0 high and mounts them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Fields draw their own focus border, as they do on a phone. */
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
