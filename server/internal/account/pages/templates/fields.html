{{/* Each of these takes the result of page.Field. */}}

{{define "inputAttributes" -}}
id="{{.Name}}" name="{{.Name}}" aria-describedby="{{.Name}}-note" required{{if .Error}} aria-invalid="true"{{end}}
{{- end}}

{{define "note" -}}
{{if .Error}}<p id="{{.Name}}-note" class="note invalid" role="alert">{{.Error}}</p>
{{- else}}<p id="{{.Name}}-note" class="note">{{.Hint}}</p>{{end}}
{{- end}}

{{define "emailField" -}}
<div class="field">
  <label for="{{.Name}}">{{.Label}}</label>
  <input {{template "inputAttributes" .}} type="email" value="{{.Value}}" autocomplete="username" autocapitalize="none" spellcheck="false" maxlength="254">
  {{template "note" .}}
</div>
{{- end}}

{{define "nameField" -}}
<div class="field">
  <label for="{{.Name}}">{{.Label}}</label>
  <input {{template "inputAttributes" .}} type="text" value="{{.Value}}" autocomplete="nickname" maxlength="50">
  {{template "note" .}}
</div>
{{- end}}

{{define "codeField" -}}
<div class="field">
  <label for="{{.Name}}">{{.Label}}</label>
  <input {{template "inputAttributes" .}} class="code" type="text" value="{{.Value}}" inputmode="numeric" autocomplete="one-time-code" maxlength="12" autofocus>
  {{template "note" .}}
</div>
{{- end}}

{{/* Only a new password has a hint. A password is never sent back to the browser. */}}
{{define "passwordField" -}}
<div class="field">
  <label for="{{.Name}}">{{.Label}}</label>
  <div class="password">
    <input {{template "inputAttributes" .}} type="password" autocomplete="{{if .Hint}}new-password{{else}}current-password{{end}}" autocapitalize="none" spellcheck="false" maxlength="256">
    <button type="button" aria-controls="{{.Name}}" data-show="{{.Text.showPassword}}" data-hide="{{.Text.hidePassword}}" hidden>{{.Text.showPassword}}</button>
  </div>
  {{template "note" .}}
</div>
{{- end}}
