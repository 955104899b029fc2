{{template "header" .}}
<section class="card narrow">
  <h1>{{.Title}}</h1>
  {{template "alert" .}}
  <a class="button" href="/safety/">Back to reports</a>
</section>
{{template "footer"}}
