import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1500;

/** Polls `listItems`, which must have a stable identity. */
export function usePolledList(listItems) {
  const [result, setResult] = useState({ items: [] });

  useEffect(() => {
    const loadItems = () =>
      listItems().then(
        items => setResult({ items }),
        error => setResult({ items: [], error }),
      );
    loadItems();
    const timer = setInterval(loadItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [listItems]);

  return result;
}
