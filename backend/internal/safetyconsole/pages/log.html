{{template "header" .}}
<h1>Action log</h1>
{{with .Content}}
{{if .Actions}}
{{template "actions" .}}
{{with .NextCursor}}<a class="button" href="/safety/log?cursor={{.}}">Next page</a>{{end}}
{{else}}
<section class="card empty">
  <h2>No actions yet</h2>
  <p class="secondary">Every decision and reversal is recorded here.</p>
</section>
{{end}}
{{end}}
{{template "footer"}}
