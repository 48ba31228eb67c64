import { useEffect, useRef } from 'react';

/** Returns the `scrollRef` of a `Screen` that scrolls to its top whenever `value` changes. */
export function useScrollReset(value) {
  const scrollRef = useRef(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [value]);

  return scrollRef;
}
