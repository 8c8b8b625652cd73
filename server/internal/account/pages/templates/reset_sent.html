<!doctype html>
<html lang="{{.Text.languageTag}}">
{{template "head" .Text.resetSentTitle}}
{{template "header" .}}
<main class="result">
  {{template "mailIcon"}}
  <h1>{{.Text.resetSentTitle}}</h1>
  <p class="lead">{{.Text.resetSentLead}} <strong>{{.Email}}</strong></p>
  {{template "backToSignIn" .}}
</main>
{{template "footer" .}}
</html>
