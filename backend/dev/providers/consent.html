<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Name}}</title>
    <style>
      form, label { display: grid; gap: 12px; max-width: 340px; font: 16px/1.4 system-ui, sans-serif; }
      form { margin: 48px auto; }
      input, button { padding: 12px; font: inherit; }
    </style>
  </head>
  <body>
    <form method="post">
      <h1>{{.Name}}</h1>
      <p>This is a stand-in for development. Let Fivestack use which account?</p>
      <label>{{.Label}} <input name="account" required autofocus autocapitalize="none" /></label>
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="deny" formnovalidate>Deny</button>
    </form>
  </body>
</html>
