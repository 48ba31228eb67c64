.system-sheet[open] {
  display: flex;
  flex-direction: column;
  gap: 12px;
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  max-height: calc(100% - var(--inset-top));
  margin: auto 0 0;
  padding: 20px 16px var(--inset-bottom);
  border: 0;
  border-radius: 20px 20px 0 0;
  outline: 0;
  background: var(--surface);

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }

  form {
    display: contents;
  }

  button,
  input {
    flex: none;
    min-height: 46px;
  }

  pre {
    overflow: auto;
  }

  iframe {
    height: 100vh;
    min-height: 0;
    border: 0;
    border-radius: 12px;
    background: #fff;
  }
}
