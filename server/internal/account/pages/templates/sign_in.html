<!doctype html>
<html lang="{{.Text.languageTag}}">
{{template "head" .Text.signInTitle}}
{{template "header" .}}
<main>
  <h1>{{.Text.signInTitle}}</h1>
  <p class="lead">{{if .IsConsoleFlow}}{{.Text.staffSignInLead}}{{else}}{{.Text.signInLead}}{{end}}</p>
  {{template "messages" .}}
  <form method="post" action="{{.SelfLink}}" novalidate>
    {{template "emailField" .Field "email" .Text.email ""}}
    {{template "passwordField" .Field "password" .Text.password ""}}
    <a class="link forgot" href="{{.Link "/auth/forgot-password"}}">{{.Text.forgotPasswordLink}}</a>
    <button class="button" type="submit">{{.Text.signInAction}}</button>
  </form>
  {{if not .IsConsoleFlow}}
  <p class="alternative">{{.Text.noAccountYet}} <a class="link" href="{{.Link "/auth/register"}}">{{.Text.registerLink}}</a></p>
  {{end}}
</main>
{{template "footer" .}}
</html>
