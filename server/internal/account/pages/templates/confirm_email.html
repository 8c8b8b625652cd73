<!doctype html>
<html lang="{{.Text.languageTag}}">
{{template "head" .Text.confirmEmailTitle}}
{{template "header" .}}
<main>
  <h1>{{.Text.confirmEmailTitle}}</h1>
  <p class="lead">{{.Text.confirmEmailLead}} <strong>{{.Email}}</strong></p>
  {{template "messages" .}}
  <form method="post" action="{{.SelfLink}}" novalidate>
    {{template "codeField" .Field "code" .Text.confirmationCode .Text.confirmationCodeHint}}
    <button class="button" type="submit">{{.Text.confirmEmailAction}}</button>
  </form>
  <form method="post" action="{{.SelfLink}}">
    <input type="hidden" name="intent" value="resend">
    <button class="button secondary" type="submit">{{.Text.resendAction}}</button>
  </form>
  <p class="alternative">
    <a class="link" href="{{.Link "/auth/register"}}">{{.Text.changeEmailLink}}</a>
    <a class="link" href="{{.Link "/auth/sign-in"}}">{{.Text.backToSignIn}}</a>
  </p>
</main>
{{template "footer" .}}
</html>
