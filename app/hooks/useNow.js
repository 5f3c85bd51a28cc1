import { useEffect, useState } from 'react';

/** The time in milliseconds, read again every few seconds. */
export default function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 10_000);
    return () => clearInterval(timer);
  }, []);
  return now;
}
