<!doctype html>
<html lang="{{.Text.languageTag}}">
{{template "head" .Text.resetPasswordTitle}}
{{template "header" .}}
<main>
  <h1>{{.Text.resetPasswordTitle}}</h1>
  <p class="lead">{{.Text.resetPasswordLead}} <strong>{{.Email}}</strong></p>
  {{template "messages" .}}
  <form method="post" action="{{.SelfLink}}" novalidate>
    <input type="email" value="{{.Email}}" autocomplete="username" hidden>
    {{template "passwordField" .Field "password" .Text.newPassword .Text.passwordHint}}
    <button class="button" type="submit">{{.Text.resetPasswordAction}}</button>
  </form>
</main>
{{template "footer" .}}
</html>
