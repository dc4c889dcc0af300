import { SECOND_MS } from '@rangebell/core';
import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 30 * SECOND_MS;

/** The current time, for ages that are displayed in minutes. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
