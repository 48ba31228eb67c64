import { createRoot } from 'react-dom/client';
import './systemSheet.css';

/**
 * Shows a sheet of the fake operating system above the app, as a `dialog` named `title`.
 *
 * @param {object} options
 * @param {string} options.title
 * @param {(close: (result: unknown) => void) => import('react').ReactNode} options.renderContent
 * @param {string} [options.dismissLabel]
 * @param {AbortSignal} [options.signal] Dismisses the sheet.
 * @returns {Promise<unknown>} The value passed to `close`, or null when dismissed.
 */
export function showSystemSheet({ title, renderContent, dismissLabel = 'Cancel', signal }) {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'system-ui system-sheet';
  dialog.ariaLabel = title;
  const root = createRoot(dialog);
  let result = null;

  function close(value) {
    result = value;
    dialog.close();
  }

  root.render(
    <>
      <h2>{title}</h2>
      {renderContent(close)}
      <button onClick={() => close(null)}>{dismissLabel}</button>
    </>,
  );
  dialog.showModal();
  signal?.addEventListener('abort', () => close(null));

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      root.unmount();
      dialog.remove();
      resolve(result);
    });
  });
}

/** Shows `text` and resolves to whether the user pressed `confirmLabel`. */
export async function showConfirmation({ title, text, confirmLabel }) {
  const result = await showSystemSheet({
    title,
    renderContent: close => (
      <>
        <pre tabIndex={0}>{text}</pre>
        <button className="primary" onClick={() => close(true)}>
          {confirmLabel}
        </button>
      </>
    ),
  });
  return result === true;
}

/** Shows what another app would receive. Like `Linking.openURL`, it resolves before dismissal. */
export async function showExternalApp(title, text) {
  showSystemSheet({ title, dismissLabel: 'Close', renderContent: () => <pre>{text}</pre> });
}
