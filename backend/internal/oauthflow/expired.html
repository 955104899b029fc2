<!doctype html>
<html lang="{{.Locale}}" dir="{{.Direction}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0C112E" />
    <title>Fivestack</title>
    <style>
      body { display: grid; place-content: center; gap: 16px; min-height: 100dvh; margin: 0 24px; background: #0c112e; color: #bcc2e0; font: 16px/23px Inter, system-ui, sans-serif; text-align: center; }
      h1 { margin: 0; color: #e9ebff; font: 800 28px/34px Manrope, system-ui, sans-serif; letter-spacing: -0.7px; }
    </style>
  </head>
  <body>
    <h1>{{.GetText "expiredPage.title"}}</h1>
    {{.GetText "expiredPage.description"}}
  </body>
</html>
