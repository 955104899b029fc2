{{define "header" -}}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{.Title}} · Fivestack Safety</title>
  <link rel="icon" href="/safety/static/logo.svg">
  <link rel="stylesheet" href="/safety/static/console.css">
</head>
<body>
  <header class="top-bar">
    <a class="wordmark" href="/safety/"><img src="/safety/static/logo.svg" alt="" width="28" height="28">Fivestack <span>Safety</span></a>
    {{if .ReviewerName}}
    <nav class="chips" aria-label="Console">
      <a href="/safety/" {{if eq .Tab "reports"}}aria-current="page"{{end}}>Reports</a>
      <a href="/safety/log" {{if eq .Tab "log"}}aria-current="page"{{end}}>Action log</a>
    </nav>
    <form class="account" method="post" action="/safety/sign-out">
      <bdi>{{.ReviewerName}}</bdi><button class="compact">Sign out</button>
    </form>
    {{end}}
  </header>
  <main>
{{end}}

{{define "footer"}}
  </main>
</body>
</html>
{{end}}

{{define "alert"}}{{if .Error}}<p class="alert" role="alert">{{.Error}}</p>{{end}}{{end}}

{{define "tags"}}
<span class="tag {{.Status}}">{{getLabel .Status}}</span>
<span class="tag">{{getLabel .Reason}}</span>
{{if not .ReporterID}}<span class="tag">Automatic</span>{{end}}
{{end}}

{{define "excerpt"}}
{{$snapshot := decodeSnapshot .}}
<span class="excerpt" dir="auto">{{or $snapshot.Content $snapshot.ServerName $snapshot.Bio .Note "No text"}}</span>
{{end}}

{{define "actions"}}
<ul class="rows">
  {{range .Actions}}{{$action := .SafetyAction}}
  <li class="row">
    <div>
      <p><strong {{if $action.RevertedAt}}class="reverted"{{end}}>{{getLabel $action.Kind}}</strong> ·
        <a href="/safety/reports/{{$action.ReportID}}">Report {{.ReportNumber}}</a> about <bdi>{{.SubjectName}}</bdi></p>
      {{with $action.Note}}<p class="text" dir="auto">{{.}}</p>{{end}}
      <p class="caption">By <bdi>{{.ReviewerName}}</bdi> on {{formatTime $action.CreatedAt}}
        {{with $action.SuspendedUntil}} · until {{formatTime .}}{{end}}
        {{if $action.RevertedAt}} · undone by <bdi>{{.ReverterName}}</bdi> on {{formatTime $action.RevertedAt}}{{end}}</p>
    </div>
    {{if .IsReversible}}
    <form method="post" action="/safety/reports/{{$action.ReportID}}/actions/{{$action.ID}}/undo">
      <button class="compact" aria-label="Undo: {{getLabel $action.Kind}}, report {{.ReportNumber}}">Undo</button>
    </form>
    {{end}}
  </li>
  {{end}}
</ul>
{{end}}
