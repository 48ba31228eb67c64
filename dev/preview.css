:root {
  color-scheme: light dark;
  --inset-top: 47px;
  --inset-bottom: 34px;
  --backdrop: light-dark(#dfe1e6, #1b1c20);
  --surface: light-dark(#fff, #2a2b30);
  --surface-muted: light-dark(#f0f1f4, #3a3b42);
  --text: light-dark(#111214, #fff);
  --text-muted: light-dark(#5a606a, #b9bec7);
  --primary: #0a5fd6;
  --danger: light-dark(#be2819, #ff9d93);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Controls of the fake operating system and the dev panel; the app's views are unaffected. */
.system-ui {
  color: var(--text);
  font:
    15px/1.4 'Outfit-Regular',
    sans-serif;

  h2 {
    margin: 0;
    font: 17px 'Outfit-SemiBold';
  }

  p,
  pre {
    margin: 0;
    font: inherit;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }

  label {
    display: grid;
    gap: 4px;
  }

  button,
  input,
  select {
    box-sizing: border-box;
    min-width: 0;
    padding: 8px 12px;
    border: 0;
    border-radius: 10px;
    background: var(--surface-muted);
    color: inherit;
    font: inherit;
  }

  button {
    cursor: pointer;
    font-family: 'Outfit-Medium';
  }

  .primary {
    background: var(--primary);
    color: #fff;
  }

  .muted {
    color: var(--text-muted);
  }

  [role='alert'] {
    color: var(--danger);
  }
}
