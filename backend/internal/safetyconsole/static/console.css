:root {
  color-scheme: dark;
  --surface0: #070b24;
  --background: #0c112e;
  --surface1: #151a3b;
  --surface2: #1c2247;
  --surface3: #262d56;
  --text: #e9ebff;
  --text-secondary: #bcc2e0;
  --text-tertiary: #98a0c8;
  --primary: #b0c6ff;
  --primary-container: #233672;
  --on-primary: #04194a;
  --danger: #ff9aa2;
  --danger-fill: #d42a4c;
  --warning: #ffbe7a;
  --on-warning: #331c00;
  --heading-font: Manrope, system-ui, sans-serif;
}

* { box-sizing: border-box; margin: 0; min-width: 0; }
body { background: var(--background); color: var(--text); font: 15px/21px Inter, system-ui, sans-serif; }
main { display: grid; gap: 16px; max-width: 1040px; margin: auto; padding: 24px 16px 48px; }
h1 { font: 800 28px/34px var(--heading-font); letter-spacing: -0.7px; }
h2 { font: 800 17px/22px var(--heading-font); }
ul { padding: 0; list-style: none; }
a { color: var(--primary); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

.top-bar { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 24px; min-height: 68px; padding: 12px 16px; background: var(--surface0); }
.wordmark { display: flex; align-items: center; gap: 8px; color: var(--text); font: 800 20px/44px var(--heading-font); text-decoration: none; }
.wordmark span { color: var(--primary); }
.top-bar .account { display: flex; align-items: center; margin-left: auto; color: var(--text-secondary); }

.overline { color: var(--text-tertiary); font-size: 12px; letter-spacing: 0.9px; text-transform: uppercase; }
.secondary { color: var(--text-secondary); }
.caption { color: var(--text-tertiary); font-size: 13px; }
.danger-text { color: var(--danger); }
.reverted { text-decoration: line-through; }
.text { overflow: hidden; overflow-wrap: anywhere; white-space: pre-wrap; }
.excerpt { display: block; overflow: hidden; color: var(--text-secondary); text-overflow: ellipsis; white-space: nowrap; }
.alert { padding: 12px 16px; border-radius: 16px; background: #d42a4c29; color: var(--danger); }

.stack, .card, form { display: grid; align-content: start; gap: 12px; }
.heading, .inline, .tags, .chips { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.heading { gap: 16px; }
.inline > * { flex: 1; }
.columns { display: grid; grid-template-columns: 1fr 340px; align-items: start; gap: 16px; }
.card { padding: 20px; border-radius: 20px; background: var(--surface1); }
.narrow { width: min(100%, 400px); margin: 10vh auto 0; gap: 16px; padding: 28px 24px; }
.empty { padding: 56px 20px; text-align: center; }
blockquote { padding: 14px 16px; border-radius: 16px; background: var(--surface2); font-size: 16px; line-height: 23px; }
summary { color: var(--primary); line-height: 44px; cursor: pointer; }
details img { max-width: 100%; max-height: 480px; border-radius: 16px; }

.rows, .signals { display: grid; gap: 8px; }
.row { display: flex; align-items: center; gap: 16px; padding: 14px 16px; border-radius: 20px; background: var(--surface1); color: inherit; text-decoration: none; }
.row > div { display: grid; flex: 1; gap: 2px; }
a.row:hover { background: var(--surface2); }
.tag { padding: 3px 8px; border-radius: 8px; background: var(--surface3); color: var(--text-secondary); font-size: 13px; font-weight: 600; }
.tag.open { background: var(--warning); color: var(--on-warning); }
.tag.actioned { background: var(--primary-container); color: var(--primary); }

.chips a { padding: 0 18px; border-radius: 999px; background: var(--surface2); color: var(--text-secondary); font: 700 15px/44px var(--heading-font); text-decoration: none; }
.chips a[aria-current] { background: var(--primary); color: var(--on-primary); }
label { display: grid; gap: 6px; color: var(--text-secondary); font-weight: 500; }
input, textarea, select { min-height: 54px; padding: 14px 16px; border: 0; border-radius: 16px; background: var(--surface2); color: var(--text); font: inherit; resize: vertical; }
button, .button { padding: 17px 20px; border: 0; border-radius: 999px; background: var(--surface3); color: var(--text); font: 800 16px/20px var(--heading-font); text-align: center; text-decoration: none; cursor: pointer; }
button:hover, .button:hover { filter: brightness(1.12); }
button.compact { padding: 12px 18px; font-size: 15px; }
button.primary { background: linear-gradient(120deg, #b9cdff, #5b8fff); color: var(--on-primary); }
button.danger { background: var(--danger-fill); color: #fff; }

@media (max-width: 760px) {
  .columns { grid-template-columns: 1fr; }
  .row { flex-wrap: wrap; gap: 8px; }
  .row > div { flex-basis: 100%; }
}
