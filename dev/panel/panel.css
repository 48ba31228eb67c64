.panel {
  box-sizing: border-box;
  padding: 20px;
  overflow-y: auto;
  background: var(--surface);
  font-size: 14px;

  > details {
    margin-top: 12px;
    padding-top: 12px;
    border-top: 1px solid var(--surface-muted);
  }

  summary {
    cursor: pointer;
    font-family: 'Outfit-SemiBold';
    overflow-wrap: anywhere;
  }

  .section-content {
    display: grid;
    gap: 8px;
    margin-top: 8px;
  }

  .item {
    padding: 10px;
    border: 1px solid var(--surface-muted);
    border-radius: 12px;
  }

  .row {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin-top: 4px;

    button {
      padding-inline: 8px;
    }
  }

  .columns {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
  }
}

.collapsed-panel .panel {
  position: fixed;
  inset: 0;
  padding-top: var(--inset-top);
}

.panel-toggle {
  position: fixed;
  inset: 10px 0 auto;
  width: 104px;
  height: 30px;
  margin: auto;
  border: 0;
  border-radius: 15px;
  background: #000;
  color: #fff;
  cursor: pointer;
  font: 13px 'Outfit-Medium';
}
