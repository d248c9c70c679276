<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <link rel="icon" href="data:," />
    <title>Sparegryde</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Text fields draw their own focus border, as they do on a phone. */
      input {
        min-width: 0;
        outline: none;
      }
      /* react-native-web ignores thumbColor on a switch that is on, and paints it teal. */
      div:has(> input[role='switch']:checked) > div:nth-child(2) {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
