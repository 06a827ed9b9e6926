<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Plenum</title>
    <style>
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100dvh;
      }
      /*
       * A phone keeps the layout of a covered screen. In a browser, React Navigation sets
       * display: none, so a virtualised list measures its rows as 0 high, mounts them all and loses
       * its scroll position. This restores the phone's behaviour.
       */
      #root [aria-hidden="true"][style*="display: none"],
      #root [hidden][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* react-native-web ignores a TextInput's selectionColor. */
      ::selection {
        background-color: rgba(0, 120, 212, 0.35);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
