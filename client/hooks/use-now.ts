import { SECOND_MS } from '@sparegryde/domain/clock';
import { useEffect, useState } from 'react';
import { useServices } from '../services/services';

const TICK_INTERVAL_MS = 250;

/** Returns the current time, and renders again each time that the clock's second changes. */
export function useNow(): number {
  const { clock } = useServices();
  const [, setSecond] = useState(() => Math.floor(clock.now() / SECOND_MS));

  useEffect(() => {
    const intervalId = setInterval(
      () => setSecond(Math.floor(clock.now() / SECOND_MS)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [clock]);

  return clock.now();
}
