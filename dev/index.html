<!doctype html>
<html lang="zh-CN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Headnote</title>
    <link rel="icon" href="app-icon.svg" />
    <link rel="stylesheet" href="preview.css" />
    <script defer src="main.js"></script>
  </head>
  <body>
    <div id="app"></div>
    <aside id="controls" lang="en"></aside>
  </body>
</html>
