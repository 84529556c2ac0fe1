/** @import { Translation } from '../utils/scripture/numbering.js' */
import { useEffect, useMemo, useRef } from 'react';
import { marksApi, readPosition } from '../redux/marksApi.js';
import { useAppDispatch, useOutsideChanges } from './useStore.js';

/** @typedef {{translation: Translation, verse: number}} Place */

/**
 * The stored place where reading stopped.
 * @param {(place: Place) => void} onMoved Called when something else, such as a restore, has moved it.
 */
export function useReadingPosition(onMoved) {
  const dispatch = useAppDispatch();
  const known = useRef(/** @type {Place | null} */ (null));
  const position = useMemo(
    () => ({
      /** Null if nothing has been read. The Bible opens even if the journal cannot be read. */
      read: async () => (known.current = await dispatch(readPosition()).catch(() => null)),
      /** @param {Place} place */
      save(place) {
        known.current = place;
        dispatch(marksApi.endpoints.savePosition.initiate(place, { track: false }));
      },
    }),
    [dispatch],
  );

  const outsideChanges = useOutsideChanges();
  const seenChanges = useRef(outsideChanges);
  useEffect(() => {
    if (seenChanges.current === outsideChanges) return;
    seenChanges.current = outsideChanges;
    const before = known.current;
    position.read().then((place) => {
      if (!place) return;
      if (place.translation !== before?.translation || place.verse !== before.verse) onMoved(place);
    });
  }, [onMoved, outsideChanges, position]);

  return position;
}
