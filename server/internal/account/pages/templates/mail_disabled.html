<!doctype html>
<html lang="{{.Text.languageTag}}">
{{template "head" .Text.mailDisabledTitle}}
{{template "header" .}}
<main class="result">
  {{template "mailIcon"}}
  <h1>{{.Text.mailDisabledTitle}}</h1>
  <p class="lead">{{.Text.mailDisabledLead}}</p>
  {{template "backToSignIn" .}}
</main>
{{template "footer" .}}
</html>
