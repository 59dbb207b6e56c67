import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** `readValue` must be a stable reference. */
export function usePolledValue<Value>(
  readValue: () => Promise<Value>,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    const timer = setInterval(
      () => readValue().then(setValue),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [readValue]);
  return value;
}
