<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>{{.}}</title>
<style>
  :root {
    color-scheme: light dark;
    --background: light-dark(#ffffff, #0a0a0b);
    --surface: light-dark(#f4f5f7, #1b1b1e);
    --border: light-dark(#8a909b, #6d717a);
    --text: light-dark(#111214, #ffffff);
    --muted: light-dark(#5a606a, #a5abb5);
    --accent: light-dark(#0a7440, #52dd90);
    --danger: light-dark(#be2819, #ff8a7e);
  }
  * { box-sizing: border-box; margin: 0; }
  body { background: var(--background); color: var(--text); font: 16px/1.4 system-ui, sans-serif; }
  main { display: grid; gap: 16px; max-width: 440px; margin: 0 auto; padding: 16px 20px 24px; overflow-wrap: anywhere; }
  main.centered { min-height: 90vh; align-content: center; text-align: center; }
  h1 { font-size: 22px; line-height: 1.2; }
  p { color: var(--muted); }
  header { display: flex; gap: 16px; justify-content: space-between; align-items: center; }
  header h1 { font-size: 17px; }
  header p, aside p { font-size: 14px; }
  header .total { flex: none; text-align: right; }
  header strong { font-size: 20px; }
  form { display: grid; gap: 12px; }
  .columns { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
  label { display: block; margin-bottom: 4px; font-size: 14px; font-weight: 600; }
  input, button { width: 100%; min-height: 48px; border-radius: 10px; font: inherit; }
  input { padding: 0 12px; border: 1px solid var(--border); background: none; color: inherit; }
  input[aria-invalid] { border: 2px solid var(--danger); }
  :focus-visible { outline: 2px solid var(--accent); outline-offset: 1px; }
  .error { margin-top: 4px; color: var(--danger); font-size: 13px; }
  button { border: 0; background: var(--accent); color: var(--background); font-weight: 700; cursor: pointer; }
  button:active { opacity: 0.75; }
  button.secondary { min-height: 44px; border: 1px solid var(--border); background: none; color: inherit; font-size: 14px; }
  aside { display: grid; gap: 10px; padding: 14px; border-radius: 12px; background: var(--surface); }
  aside b { color: var(--text); white-space: nowrap; }
  svg { width: 72px; margin: 0 auto; fill: none; stroke: var(--accent); stroke-width: 1.5; stroke-linecap: round; stroke-linejoin: round; }
  svg.failure { stroke: var(--danger); }
</style>
