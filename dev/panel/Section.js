import { useState } from 'react';

export function Section({ title, error, isInitiallyOpen = true, children }) {
  return (
    <details open={isInitiallyOpen}>
      <summary>{title}</summary>
      <div className="section-content">
        {error ? <p role="alert">The dev server did not answer: {error.message}</p> : children}
      </div>
    </details>
  );
}

/** A button that is disabled while `onPress` runs, and shows the error if it rejects. */
export function ActionButton({ onPress, children }) {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  function handleClick() {
    setIsRunning(true);
    setError(null);
    onPress()
      .catch(setError)
      .finally(() => setIsRunning(false));
  }

  return (
    <>
      <button disabled={isRunning} onClick={handleClick}>
        {children}
      </button>
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}
