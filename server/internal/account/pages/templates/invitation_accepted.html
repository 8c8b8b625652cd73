<!doctype html>
<html lang="{{.Text.languageTag}}">
{{template "head" .Text.invitationAcceptedTitle}}
{{template "header" .}}
<main class="result">
  {{template "successIcon"}}
  <h1>{{.Text.invitationAcceptedTitle}}</h1>
  <p class="lead">{{.Text.invitationAcceptedLead}}</p>
  {{with .ConsoleURL}}<a class="button" href="{{.}}">{{$.Text.openConsole}}</a>{{end}}
</main>
{{template "footer" .}}
</html>
