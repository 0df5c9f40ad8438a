<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #eef0f4;
        word-break: keep-all;
      }
      #root {
        display: flex;
        position: relative;
        overflow: clip;
        max-width: 720px;
        margin: 0 auto;
        background: #fff;
      }
      /* A covered screen keeps its size. With none, a list would mount every row. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
    <script src="/config.js"></script>
    <script>
      // Moving focus makes a browser scroll even clipped boxes, which shifts a sheet.
      addEventListener(
        'scroll',
        ({target}) => {
          if (
            target instanceof Element &&
            getComputedStyle(target).overflowY === 'hidden'
          )
            target.scrollTop = 0;
        },
        true,
      );
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
