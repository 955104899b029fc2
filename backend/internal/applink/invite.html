<!doctype html>
<html lang="{{.Locale}}" dir="{{.Direction}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#0C112E" />
    <meta property="og:title" content="{{.GetText `invitePage.description`}}" />
    <title>{{.GetText "invitePage.title"}} · Fivestack</title>
    <style>
      * { box-sizing: border-box; margin: 0; }
      body { display: grid; place-items: center; min-height: 100dvh; padding: 16px; background: #0c112e; color: #e9ebff; font: 16px/23px Inter, system-ui, sans-serif; text-align: center; }
      main { display: grid; justify-items: center; gap: 16px; width: 100%; max-width: 380px; padding: 32px 24px; border-radius: 24px; background: #151a3b; }
      h1 { font: 800 28px/34px Manrope, system-ui, sans-serif; letter-spacing: -0.7px; }
      p { color: #bcc2e0; }
      a { width: 100%; margin: 8px 0; padding: 17px; border-radius: 999px; background: linear-gradient(120deg, #b9cdff, #5b8fff); color: #04194a; font: 800 16px/20px Manrope, system-ui, sans-serif; text-decoration: none; }
      a:active { transform: scale(0.97); }
      code { width: 100%; padding: 13px; border-radius: 16px; background: #1c2247; font: 700 22px/28px ui-monospace, monospace; letter-spacing: 3px; overflow-wrap: anywhere; -webkit-user-select: all; user-select: all; }
    </style>
  </head>
  <body>
    <main>
      <svg width="72" height="72" viewBox="0 0 96 96" role="img" aria-label="Fivestack">
        <linearGradient id="logo" gradientUnits="userSpaceOnUse" x1="16" y1="8" x2="80" y2="88">
          <stop stop-color="#D6E2FF" /><stop offset="1" stop-color="#5B8FFF" />
        </linearGradient>
        <path
          d="M8 38v0M8 58v14M28 24v0M28 44v35M48 10v0M48 30v56M68 24v0M68 44v35M88 38v0M88 58v14"
          stroke="url(#logo)" stroke-width="16" stroke-linecap="round"
        />
      </svg>
      {{if .Code}}
      <h1>{{.GetText "invitePage.title"}}</h1>
      <p>{{.GetText "invitePage.description"}}</p>
      <a href="fivestack://invite/{{.Code}}">{{.GetText "invitePage.open"}}</a>
      <p>{{.GetText "invitePage.codeHint"}}</p>
      <code dir="ltr">{{.Code}}</code>
      {{else}}
      <h1>{{.GetText "invitePage.brokenTitle"}}</h1>
      <p>{{.GetText "invitePage.brokenDescription"}}</p>
      {{end}}
    </main>
  </body>
</html>
