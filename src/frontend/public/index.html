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
    </style>
    <script src="/config.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
