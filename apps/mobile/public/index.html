<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F7F5F0" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121513" media="(prefers-color-scheme: dark)" />
    <title>Campus Health</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        --focus: #14573d;
        color-scheme: light dark;
        background: #f7f5f0;
        word-break: keep-all;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      html :focus-visible:not(h1) {
        outline: 2px solid var(--focus);
        outline-offset: 2px;
      }
      html :is(input, textarea, nav button, [tabindex='0']:not([role], button)):focus-visible {
        outline-offset: -2px;
      }
      [aria-invalid='true'] {
        --focus: #b0261e;
      }
      h1 {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        html {
          --focus: #7bd0a4;
          background: #121513;
        }
        [aria-invalid='true'] {
          --focus: #ff9c92;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Campus Health needs JavaScript. 캠퍼스 헬스를 쓰려면 자바스크립트가 필요해요.</noscript>
    <div id="root"></div>
  </body>
</html>
