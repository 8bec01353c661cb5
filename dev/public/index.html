<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Rainvane</title>
    <style>
      /* As on a phone: the page itself does not scroll, and a drag selects no text. */
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        overscroll-behavior: none;
        user-select: none;
      }
      #root {
        display: flex;
      }
    </style>
    <!-- A new browser process loads all storage and its locale data at their first use. This
         overlaps both with the download of the bundle. -->
    <script>
      localStorage.getItem('preview');
      new Intl.DateTimeFormat();
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
