import { useEffect } from 'react';
import { logReading } from '../redux/marksApi.js';
import { useIsInView } from './useIsInView.js';
import { useAppDispatch } from './useStore.js';

// Longer than it takes to flip past a chapter.
const READ_AFTER_MS = 5000;

/** Logs a chapter as read today once it has stayed in view. @param {number | undefined} verse Any of the chapter on screen. */
export function useReadingLog(verse) {
  const dispatch = useAppDispatch();
  const isInView = useIsInView();
  useEffect(() => {
    if (!verse || !isInView) return undefined;
    const timer = setTimeout(() => dispatch(logReading(verse)), READ_AFTER_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isInView, verse]);
}
