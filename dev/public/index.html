<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      html {
        background: #e6e4df;
      }
      body {
        max-width: 430px;
        margin: auto;
        /* Makes the phone-sized column the containing block of fixed overlays. */
        transform: translateZ(0);
      }
      #root {
        display: flex;
      }
      /* Approximates a phone's text. Icons set their font inline, which takes precedence. */
      body :is([dir], span, input, textarea) {
        font-family: Inter, system-ui, sans-serif;
      }
      :lang(ko) {
        word-break: keep-all;
      }
      body :is(input, textarea) {
        outline: none;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
