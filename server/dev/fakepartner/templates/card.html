<!doctype html>
<html lang="pt-BR">
  <head>{{template "head.html" "Pagamento com cartão"}}</head>
  <body>
    <main>
      <header>
        <div>
          <h1>Cartão de crédito</h1>
          <p>{{.Description}}</p>
        </div>
        <div class="total">
          <strong>{{.Total}}</strong>
          <p>{{if eq .InstallmentCount 1}}à vista{{else}}{{.InstallmentCount}}x de {{.Installment}}{{end}}</p>
        </div>
      </header>
      <form method="post" autocomplete="off">
        <div>
          <label for="number">Número do cartão</label>
          <input id="number" name="number" inputmode="numeric" maxlength="19" placeholder="0000 0000 0000 0000"
            value="{{.Values.Number}}" {{if .Errors.Number}}aria-invalid="true" aria-describedby="number-error"{{end}} />
          {{with .Errors.Number}}<p class="error" id="number-error" role="alert">{{.}}</p>{{end}}
        </div>
        <div>
          <label for="holder_name">Nome no cartão</label>
          <input id="holder_name" name="holder_name" autocapitalize="characters" maxlength="64"
            value="{{.Values.HolderName}}" {{if .Errors.HolderName}}aria-invalid="true" aria-describedby="holder-error"{{end}} />
          {{with .Errors.HolderName}}<p class="error" id="holder-error" role="alert">{{.}}</p>{{end}}
        </div>
        <div class="columns">
          <div>
            <label for="expiry">Validade</label>
            <input id="expiry" name="expiry" inputmode="numeric" maxlength="5" placeholder="MM/AA"
              value="{{.Values.Expiry}}" {{if .Errors.Expiry}}aria-invalid="true" aria-describedby="expiry-error"{{end}} />
            {{with .Errors.Expiry}}<p class="error" id="expiry-error" role="alert">{{.}}</p>{{end}}
          </div>
          <div>
            <label for="cvv">CVV</label>
            <input id="cvv" name="cvv" inputmode="numeric" maxlength="4"
              value="{{.Values.CVV}}" {{if .Errors.CVV}}aria-invalid="true" aria-describedby="cvv-error"{{end}} />
            {{with .Errors.CVV}}<p class="error" id="cvv-error" role="alert">{{.}}</p>{{end}}
          </div>
        </div>
        <button>Pagar {{.Total}}</button>
      </form>
      <aside>
        <p>
          Ambiente de teste, sem cobrança. O cartão <b>4000 0000 0000 0010</b> é aprovado.
          O <b>4000 0000 0000 0028</b>, ou um CVV que comece com 6, é recusado.
        </p>
        <div class="columns">
          <button class="secondary" type="button" data-card="4000 0000 0000 0010">Usar aprovado</button>
          <button class="secondary" type="button" data-card="4000 0000 0000 0028">Usar recusado</button>
        </div>
      </aside>
    </main>
    <script>
      const fields = document.forms[0].elements;
      function applyMask(input, groupPattern, separator) {
        input.addEventListener('input', () => {
          // Reformatting during an edit in the middle would move the caret to the end.
          if (input.selectionStart === input.value.length) {
            input.value = (input.value.replace(/\D/g, '').match(groupPattern) ?? []).join(separator);
          }
        });
      }
      applyMask(fields.number, /\d{1,4}/g, ' ');
      applyMask(fields.expiry, /\d{1,2}/g, '/');
      for (const button of document.querySelectorAll('[data-card]')) {
        button.addEventListener('click', () => {
          fields.number.value = button.dataset.card;
          fields.holder_name.value ||= 'MARIA DA SILVA';
          fields.expiry.value = '12/45';
          fields.cvv.value = '123';
        });
      }
    </script>
  </body>
</html>
