<!doctype html>
<html lang="{{.Text.languageTag}}">
{{template "head" .Text.resetDoneTitle}}
{{template "header" .}}
<main class="result">
  {{template "successIcon"}}
  <h1>{{.Text.resetDoneTitle}}</h1>
  <p class="lead">{{.Text.resetDoneLead}}</p>
  {{template "backToSignIn" .}}
  {{if not .HasFlow}}<a class="button" href="ashore://">{{.Text.openApp}}</a>{{end}}
</main>
{{template "footer" .}}
</html>
