import { useEffect, useState } from 'react';
import { onForeground } from '../utils/device/lifecycle';
import { localDate, msUntilTomorrow } from '../utils/journal/dates.js';

// Timers stand still while a device sleeps, so one long wait for midnight would end late.
const LONGEST_WAIT_MS = 60000;

/** The local date, which changes at midnight. */
export function useToday() {
  const [today, setToday] = useState(() => localDate());
  useEffect(() => {
    /** @type {ReturnType<typeof setTimeout>} */
    let timer;
    const check = () => {
      clearTimeout(timer);
      setToday(localDate());
      timer = setTimeout(check, Math.min(msUntilTomorrow(), LONGEST_WAIT_MS));
    };
    check();
    const stop = onForeground(check);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, []);
  return today;
}
