import { useEffect, useRef } from 'react';

/** Returns a ref that tells a request which outlasts its component whether that is still mounted. */
export function useIsMountedRef() {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return isMountedRef;
}
