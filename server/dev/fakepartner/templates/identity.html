<!doctype html>
<html lang="pt-BR">
  <head>{{template "head.html" "Confirme sua identidade"}}</head>
  <body>
    <main class="centered">
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <path d="M3 7V3h4m10 0h4v4m0 10v4h-4M7 21H3v-4m4.5 0a5 5 0 0 1 9 0" />
        <circle cx="12" cy="9.5" r="2.5" />
      </svg>
      <h1>Confirme sua identidade</h1>
      <p>Falta esta etapa para liberar os repasses de {{.Name}}.</p>
      <form method="post">
        <button>Confirmar identidade</button>
        <button class="secondary" name="reject">Simular reprovação</button>
      </form>
      <aside><p>Ambiente de teste: nenhuma foto ou documento é enviado.</p></aside>
    </main>
  </body>
</html>
