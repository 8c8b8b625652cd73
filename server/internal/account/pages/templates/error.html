<!doctype html>
<html lang="{{.Text.languageTag}}">
{{template "head" .Text.errorTitle}}
{{template "header" .}}
<main class="result">
  {{template "alertIcon"}}
  <h1>{{.Text.errorTitle}}</h1>
  <p class="lead" role="alert">{{.Alert}}</p>
  {{if eq .ErrorCode "reset_link_expired"}}
  <a class="button" href="{{.Link "/auth/forgot-password"}}">{{.Text.newResetLink}}</a>
  {{else if eq .ErrorCode "registration_expired"}}
  <a class="button" href="{{.Link "/auth/register"}}">{{.Text.registerLink}}</a>
  {{end}}
  {{template "backToSignIn" .}}
</main>
{{template "footer" .}}
</html>
