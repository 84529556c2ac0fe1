/** @import { Translation } from '../utils/scripture/numbering.js' */
import { useCallback, useEffect, useState } from 'react';
import { bibleApi, readPosition } from '../redux/bibleApi.js';
import { useAppDispatch } from './useStore.js';

/** @typedef {{translation: Translation, verse: number}} Place */

/** Where the reader was when this screen opened: undefined while loading, null if never opened. */
export function useLastPlace() {
  const dispatch = useAppDispatch();
  const [place, setPlace] = useState(/** @type {Place | null | undefined} */ (undefined));
  useEffect(() => {
    dispatch(readPosition()).then(setPlace, () => setPlace(null));
  }, [dispatch]);
  return place;
}

export function useSavePlace() {
  const dispatch = useAppDispatch();
  return useCallback(
    (/** @type {Place} */ place) => {
      dispatch(bibleApi.endpoints.savePosition.initiate(place, { track: false }));
    },
    [dispatch],
  );
}
