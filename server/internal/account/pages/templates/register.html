<!doctype html>
<html lang="{{.Text.languageTag}}">
{{template "head" .Text.registerTitle}}
{{template "header" .}}
<main>
  <h1>{{.Text.registerTitle}}</h1>
  <p class="lead">{{.Text.registerLead}}</p>
  {{template "messages" .}}
  <form method="post" action="{{.SelfLink}}" novalidate>
    {{template "nameField" .Field "displayName" .Text.displayName .Text.displayNameHint}}
    {{template "emailField" .Field "email" .Text.email ""}}
    {{template "passwordField" .Field "password" .Text.password .Text.passwordHint}}
    <button class="button" type="submit">{{.Text.registerAction}}</button>
  </form>
  <p class="consent">{{.Text.registerConsent}}</p>
  <p class="alternative">{{.Text.hasAccount}} <a class="link" href="{{.Link "/auth/sign-in"}}">{{.Text.signInAction}}</a></p>
</main>
{{template "footer" .}}
</html>
