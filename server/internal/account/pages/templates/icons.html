{{/* Material Design Icons (Apache 2.0). */}}

{{define "mailIcon" -}}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="M22 6c0-1.1-.9-2-2-2H4c-1.1 0-2 .9-2 2v12c0 1.1.9 2 2 2h16c1.1 0 2-.9 2-2V6m-2 0-8 5-8-5h16m0 12H4V8l8 5 8-5v10Z"/></svg>
{{- end}}

{{define "successIcon" -}}
<svg class="icon success" viewBox="0 0 24 24" aria-hidden="true"><path d="M21 7 9 19l-5.5-5.5 1.41-1.41L9 16.17 19.59 5.59 21 7Z"/></svg>
{{- end}}

{{define "alertIcon" -}}
<svg class="icon danger" viewBox="0 0 24 24" aria-hidden="true"><path d="M11 15h2v2h-2v-2m0-8h2v6h-2V7m1-5C6.47 2 2 6.5 2 12a10 10 0 1 0 10-10m0 18a8 8 0 1 1 0-16 8 8 0 0 1 0 16Z"/></svg>
{{- end}}
