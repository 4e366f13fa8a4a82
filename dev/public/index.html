<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        overflow: hidden;
        background: light-dark(#d8d3c7, #050605);
      }
      #root {
        display: flex;
      }
      body {
        /* A phone-width column; `contain` keeps modals inside it. */
        max-width: 430px;
        margin: 0 auto;
        contain: paint;
        /* Korean wraps at word boundaries. */
        word-break: keep-all;
      }
      body [dir="auto"] {
        overflow-wrap: anywhere;
      }
      * {
        scrollbar-width: none;
      }
      /* The border around each field already shows the focus. */
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* A phone's multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* react-native-web's Switch has a thin track, and ignores `thumbColor` while it is on. */
      div:has(> input[role="switch"]) {
        width: 48px !important;
        height: 28px !important;
        > :nth-child(1) {
          height: 100%;
          border-radius: 14px !important;
        }
        > :nth-child(2) {
          background-color: white !important;
          scale: 1.2;
          translate: 4px 4px;
        }
        &:has(:checked) > :nth-child(2) {
          translate: -4px 4px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
