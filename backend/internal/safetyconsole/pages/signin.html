{{template "header" .}}
<section class="card narrow">
  {{if .Content.IsCodeSent}}
  <h1>Check your email</h1>
  <p class="secondary">We sent a six-digit code to <bdi>{{.Content.Email}}</bdi>.</p>
  {{template "alert" .}}
  <form method="post" action="/safety/verify">
    <input type="hidden" name="email" value="{{.Content.Email}}">
    <label>Code <input name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus></label>
    <button class="primary">Sign in</button>
  </form>
  <a href="/safety/sign-in">Request a new code</a>
  {{else}}
  <h1>Safety console</h1>
  <p class="secondary">Sign in with the email address of your reviewer account.</p>
  {{template "alert" .}}
  <form method="post" action="/safety/sign-in">
    <label>Email <input name="email" inputmode="email" autocomplete="email" value="{{.Content.Email}}" required autofocus></label>
    <button class="primary">Send code</button>
  </form>
  {{end}}
</section>
{{template "footer"}}
