{{template "header" .}}
<div class="heading"><h1>{{.Title}}</h1><p class="tags">{{template "tags" .Content.Report}}</p></div>
{{template "alert" .}}
{{with .Content}}{{$reportID := .Report.ID}}
<div class="columns">
  <div class="stack">
    <section class="card">
      <h2 class="overline">{{getLabel .Report.TargetType}} as reported</h2>
      {{with .BotName}}<p class="secondary">This is about the bot <bdi>{{.}}</bdi>. Warnings and suspensions apply to its owner:</p>{{end}}
      {{if eq .Report.TargetType "server"}}
      <p><strong dir="auto">{{.Snapshot.ServerName}}</strong> <span class="caption">owned by <bdi>{{.User.Username}}</bdi></span></p>
      <p class="tags">{{range .Snapshot.ChannelNames}}<bdi class="tag">{{.}}</bdi>{{end}}</p>
      {{else if eq .Report.TargetType "user"}}
      <p><strong><bdi>{{.User.Username}}</bdi></strong></p>
      {{with .Snapshot.StatusText}}<blockquote class="text" dir="auto">{{.}}</blockquote>{{end}}
      {{with .Snapshot.Bio}}<blockquote class="text" dir="auto">{{.}}</blockquote>{{end}}
      {{with .User.Appearance.AvatarURL}}<details><summary>Show the current avatar</summary><img src="{{.}}" alt="Avatar" loading="lazy"></details>{{end}}
      {{else}}
      <p><strong><bdi>{{.User.Username}}</bdi></strong>
        <span class="caption">
          {{- if .Location.ServerName}}in #<bdi>{{.Location.Name}}</bdi>, <bdi>{{.Location.ServerName}}</bdi>
          {{- else if eq .Location.Type "match"}}in a match room
          {{- else if .Location.Type}}in a direct conversation
          {{- else}}in a deleted channel{{end -}}
        </span></p>
      {{with .Snapshot.Content}}<blockquote class="text" dir="auto">{{.}}</blockquote>{{end}}
      {{with .Snapshot.Components}}<details><summary>Show the card, buttons and menu</summary><p class="text">{{printf "%s" .}}</p></details>{{end}}
      {{range .Attachments}}
      {{if eq .Kind "image"}}
      <details><summary>Show image <bdi>{{.Name}}</bdi></summary><img src="/safety/reports/{{$reportID}}/attachments/{{.ID}}" alt="{{.Name}}" loading="lazy"></details>
      {{else}}
      <a href="/safety/reports/{{$reportID}}/attachments/{{.ID}}">Open file <bdi>{{.Name}}</bdi></a>
      {{end}}
      {{end}}
      {{end}}
    </section>

    <section class="card">
      {{with .Snapshot.Verdict}}
      <h2 class="overline">Held by the classifier · score {{printf "%.2f" .Score}}</h2>
      <ul class="signals">{{range .Signals}}<li><strong>{{getLabel .Category}}</strong> {{.Rule}} <span class="caption">{{printf "%+.2f" .Weight}}</span></li>{{end}}</ul>
      {{else}}
      <h2 class="overline">Reported by <bdi>{{.ReporterName}}</bdi></h2>
      <p class="text" dir="auto">{{or .Report.Note "No note."}}</p>
      {{end}}
      <p class="caption">{{formatTime .Report.CreatedAt}}</p>
    </section>

    <section class="stack">
      <h2>History of <bdi>{{.User.Username}}</bdi></h2>
      <p class="secondary">{{if .User.IsBot}}Bot{{else}}Account{{end}} created on {{formatTime .User.CreatedAt}}.
        {{if .IsSuspended}}<strong class="danger-text">Suspended until {{formatTime .User.SuspendedUntil}}.</strong>{{end}}
        {{if not (or .Log.Actions .OtherReports)}}No other reports or actions.{{end}}</p>
      {{if .Log.Actions}}{{template "actions" .Log}}{{end}}
      {{if .OtherReports}}
      <ul class="rows">
        {{range .OtherReports}}
        <li>
          <a class="row" href="/safety/reports/{{.ID}}">
            <div>{{template "excerpt" .}}<p class="caption">Report {{.Sequence}} · {{getLabel .TargetType}} · {{formatTime .CreatedAt}}</p></div>
            <p class="tags">{{template "tags" .}}</p>
          </a>
        </li>
        {{end}}
      </ul>
      {{end}}
    </section>
  </div>

  <section class="card">
    <h2>Decision</h2>
    {{if eq .Report.Status "dismissed"}}
    <p class="secondary">This report was dismissed. Undo that in the history to decide again.</p>
    {{else}}
    <form method="post" action="/safety/reports/{{$reportID}}/actions">
      <label>Note <textarea name="note" rows="3" dir="auto" aria-describedby="note-hint">{{.Note}}</textarea></label>
      <p class="caption" id="note-hint">It is logged. <bdi>{{.User.Username}}</bdi> sees it with a warning or a removal.</p>
      {{if .IsAvailable "dismiss"}}<button name="kind" value="dismiss" class="primary">{{if .Report.ReporterID}}Dismiss{{else}}Dismiss and release{{end}}</button>{{end}}
      {{if .IsAvailable "removeContent"}}<button name="kind" value="removeContent">{{if eq .Report.TargetType "user"}}Remove avatar, bio and status{{else}}Remove message{{end}}</button>{{end}}
      {{if .IsAvailable "warn"}}<button name="kind" value="warn">Warn</button>{{end}}
      {{if .IsAvailable "suspend"}}
      <div class="inline">
        <select name="suspension" aria-label="Length of the suspension">
          <option value="1d">1 day</option><option value="7d">7 days</option><option value="30d">30 days</option><option value="permanent">Permanent</option>
        </select>
        <button name="kind" value="suspend" class="danger">Suspend</button>
      </div>
      {{end}}
      {{if .IsAvailable "removeServer"}}<button name="kind" value="removeServer" class="danger">Remove server</button>{{end}}
    </form>
    <p class="caption">An action can be undone for 30 days, and a suspension while it lasts.</p>
    {{end}}
    {{if ne .Report.Status "open"}}<a class="button" href="/safety/">Back to open reports</a>{{end}}
  </section>
</div>
{{end}}
{{template "footer"}}
