{{template "header" .}}
{{with .Content}}
<h1>Reports</h1>
<nav class="chips" aria-label="Status">
  <a href="/safety/" {{if eq .Status "open"}}aria-current="page"{{end}}>Open · {{.OpenCount}}</a>
  <a href="/safety/?status=actioned" {{if eq .Status "actioned"}}aria-current="page"{{end}}>Actioned</a>
  <a href="/safety/?status=dismissed" {{if eq .Status "dismissed"}}aria-current="page"{{end}}>Dismissed</a>
</nav>
{{if .Rows}}
<ul class="rows">
  {{range .Rows}}
  <li>
    <a class="row" href="/safety/reports/{{.Report.ID}}">
      <div>
        <p><strong>{{getLabel .Report.TargetType}} · <bdi>{{.SubjectName}}</bdi></strong></p>
        {{template "excerpt" .Report}}
        <p class="caption">Report {{.Report.Sequence}} · {{formatTime .Report.CreatedAt}}{{with .ReporterName}} · from <bdi>{{.}}</bdi>{{end}}</p>
      </div>
      <p class="tags">{{template "tags" .Report}}</p>
    </a>
  </li>
  {{end}}
</ul>
{{if .NextCursor}}<a class="button" href="/safety/?status={{.Status}}&amp;cursor={{.NextCursor}}">Next page</a>{{end}}
{{else}}
<section class="card empty">
  <h2>{{if eq .Status "open"}}All clear{{else}}Nothing here yet{{end}}</h2>
  <p class="secondary">{{if eq .Status "open"}}No report is waiting for a decision.{{else}}Reports appear here once they are decided.{{end}}</p>
</section>
{{end}}
{{end}}
{{template "footer"}}
