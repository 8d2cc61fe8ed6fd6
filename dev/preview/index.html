<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dinavaravu</title>
    <link rel="icon" href="data:," />
    <style>
      /* FONT_FACES */
      html,
      body {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #fff;
      }
      #root {
        display: flex;
        height: 100%;
      }
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      #loading,
      #shared-item {
        color: #5b6270;
        font:
          14px/22px Poppins-Regular,
          HindMadurai-Regular,
          sans-serif;
      }
      #loading {
        margin: auto;
        text-align: center;
      }
      strong {
        display: block;
        color: #1a1a1a;
        font:
          20px/36px Poppins-SemiBold,
          sans-serif;
      }
      progress {
        display: block;
        margin: 16px auto;
        accent-color: #ff7b00;
      }
      #shared-item {
        display: none;
      }
      @media (min-width: 600px) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
          background: #d9dce3;
        }
        /* The transform confines modals, which are fixed children of the body, to the frame. */
        body {
          width: 360px;
          height: min(780px, 100vh - 32px);
          overflow: visible;
          border-radius: 24px;
          box-shadow: 0 0 0 8px #111;
          transform: translateZ(0);
        }
        #root,
        body > div > div {
          overflow: hidden;
          border-radius: 24px;
        }
        #shared-item {
          position: absolute;
          top: 0;
          left: 392px;
          display: block;
          width: 300px;
          white-space: pre-wrap;
        }
      }
      /* Metro inlines the iOS shadow of react-native-sortables, whose colour is set only on iOS. */
      [style*='drop-shadow'] {
        box-shadow: none !important;
      }
      /* A covered screen keeps its layout, as on a phone. Without one, its list loses its scroll position. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root" data-api-port="API_PORT">
      <div id="loading">
        <strong>Dinavaravu</strong><progress></progress>The first build takes
        about 30 seconds.
      </div>
    </div>
    <aside id="shared-item"></aside>
    <script defer src="BUNDLE_URL"></script>
  </body>
</html>
