<!doctype html>
<html lang="{{.Text.languageTag}}">
{{template "head" .Text.forgotPasswordTitle}}
{{template "header" .}}
<main>
  <h1>{{.Text.forgotPasswordTitle}}</h1>
  <p class="lead">{{.Text.forgotPasswordLead}}</p>
  {{template "messages" .}}
  <form method="post" action="{{.SelfLink}}" novalidate>
    {{template "emailField" .Field "email" .Text.email ""}}
    <button class="button" type="submit">{{.Text.forgotPasswordAction}}</button>
  </form>
  {{template "backToSignIn" .}}
</main>
{{template "footer" .}}
</html>
