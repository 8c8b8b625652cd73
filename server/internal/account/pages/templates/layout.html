{{/* A page is: "head" with its title, "header", its own <main>, and "footer". */}}

{{define "head" -}}
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="color-scheme" content="light dark">
<meta name="theme-color" content="#0A47A8">
<link rel="icon" href="/auth/assets/icon.svg">
<link rel="preload" href="/auth/assets/inter.woff2" as="font" type="font/woff2" crossorigin>
<link rel="stylesheet" href="/auth/assets/theme.css">
<link rel="stylesheet" href="/auth/assets/pages.css">
<link rel="stylesheet" href="/auth/assets/controls.css">
<script src="/auth/assets/pages.js" defer></script>
<title>{{.}}</title>
{{- end}}

{{define "header" -}}
<header>
  <span class="brand">{{.Text.appName}}</span>
  <svg viewBox="0 0 390 96" aria-hidden="true">
    <circle class="sun" cx="330" cy="40" r="25"/>
    <path class="wave-back" d="M0 62c60-20 120-16 190-8s130 10 200-8v51H0z"/>
    <path class="sail" d="M243 2c15 13 25 32 27 52h-27z"/>
    <path class="sail-front" d="M239 15c-10 11-16 24-17 39h17z"/>
    <path class="hull" d="M217 58h58l-9 13h-40z"/>
    <path class="wave-middle" d="M0 76c70-16 130-6 200-7s130 6 190-4v32H0z"/>
    <path class="shore" d="M0 90c70-13 130-6 200 0s130 3 190-5v13H0z"/>
  </svg>
</header>
{{- end}}

{{define "footer" -}}
<footer>
  <a href="{{.Link "/terms"}}">{{.Text.termsTitle}}</a>
  <a href="{{.Link "/privacy"}}">{{.Text.privacyTitle}}</a>
  <a href="{{.OtherLanguageLink}}" lang="{{.Text.otherLanguageTag}}">{{.Text.otherLanguageName}}</a>
</footer>
{{- end}}

{{define "messages" -}}
{{with .Alert}}<p class="banner danger" role="alert">{{.}}</p>{{end}}
{{with .Notice}}<p class="banner success" role="status">{{.}}</p>{{end}}
{{- end}}

{{define "backToSignIn" -}}
{{if .HasFlow}}<a class="button secondary" href="{{.Link "/auth/sign-in"}}">{{.Text.backToSignIn}}</a>{{end}}
{{- end}}
