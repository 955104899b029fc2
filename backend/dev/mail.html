<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="2" />
    <meta name="color-scheme" content="dark" />
    <title>Sign-in codes</title>
    <style>
      * { box-sizing: border-box; margin: 0; }
      body { max-width: 480px; padding: 16px; background: #0c112e; color: #e9ebff; font: 13px/18px system-ui, sans-serif; }
      h1 { margin-bottom: 12px; font-size: 17px; line-height: 22px; }
      article { margin-bottom: 8px; padding: 12px 16px; border-radius: 16px; background: #151a3b; }
      article:first-of-type { background: #233672; }
      code { font: 700 24px/32px ui-monospace, monospace; letter-spacing: 3px; user-select: all; }
      time { float: right; color: #bcc2e0; line-height: 32px; }
      p { color: #bcc2e0; overflow-wrap: anywhere; }
    </style>
  </head>
  <body>
    <h1>Sign-in codes</h1>
    {{range .}}
    <article>
      <time>{{.ReceivedAt.Format "15:04:05"}}</time>
      <code>{{.Code}}</code>
      <p>{{.To}}</p>
    </article>
    {{else}}
    <p>No email yet. Ask for a code in the app and it appears here.</p>
    {{end}}
  </body>
</html>
