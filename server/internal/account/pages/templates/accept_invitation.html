<!doctype html>
<html lang="{{.Text.languageTag}}">
{{template "head" .Text.invitationTitle}}
{{template "header" .}}
<main>
  <h1>{{.Text.invitationTitle}}</h1>
  <p class="lead">{{.Text.invitationLead}} <strong>{{.Email}}</strong></p>
  {{template "messages" .}}
  <form method="post" action="{{.SelfLink}}" novalidate>
    <input type="email" value="{{.Email}}" autocomplete="username" hidden>
    {{template "nameField" .Field "displayName" .Text.displayName .Text.staffNameHint}}
    {{template "passwordField" .Field "password" .Text.password .Text.passwordHint}}
    <button class="button" type="submit">{{.Text.registerAction}}</button>
  </form>
  <p class="consent">{{.Text.registerConsent}}</p>
</main>
{{template "footer" .}}
</html>
