<!doctype html>
<html lang="pt-BR">
  <head>{{template "head.html" .Title}}</head>
  <body>
    <main class="centered">
      <svg viewBox="0 0 24 24" aria-hidden="true" {{if not .IsSuccess}}class="failure"{{end}}>
        <circle cx="12" cy="12" r="10" />
        {{if .IsSuccess}}<path d="m7.5 12.5 3 3 6-7" />{{else}}<path d="m8.5 8.5 7 7m0-7-7 7" />{{end}}
      </svg>
      <h1>{{.Title}}</h1>
      <p>{{.Text}}</p>
    </main>
  </body>
</html>
