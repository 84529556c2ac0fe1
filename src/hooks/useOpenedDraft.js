/** @import { Failure } from '../utils/journal/failure.js' */
/** @import { Draft } from '../utils/journal/records.js' */
import { useEffect, useState } from 'react';
import { readDraft } from '../redux/entriesApi.js';
import { blankDraft, withoutDefaultTitle } from '../utils/journal/entry.js';
import { describeFailure } from '../utils/journal/failure.js';
import { useAppDispatch, useServices } from './useStore.js';

/**
 * `origin` says whether the draft is blank, as stored, or left over from a save that never landed.
 * @typedef {{draft: Draft, origin: 'new' | 'stored' | 'parked'}} OpenedDraft
 */

/**
 * The note as it stood when the editor opened. It is read once and never again.
 * @param {import('./useAppNavigation.js').NoteParams} params
 * @returns {{opened?: OpenedDraft | null, failure?: Failure}} Null if there is no such note.
 */
export function useOpenedDraft({ id, type = 'sermon', passage }) {
  const dispatch = useAppDispatch();
  const { parking } = useServices();
  const [storedId] = useState(id);
  const [result, setResult] = useState(
    /** @returns {ReturnType<typeof useOpenedDraft>} */
    () => {
      if (!id) return { opened: { draft: blankDraft(type, passage), origin: 'new' } };
      const draft = parking.all().find((each) => each.draft.id === id)?.draft;
      return { opened: draft && { draft, origin: 'parked' } };
    },
  );
  const isLoading = result.opened === undefined;
  useEffect(() => {
    if (!storedId || !isLoading) return;
    dispatch(readDraft(storedId)).then(
      (draft) =>
        setResult({ opened: draft && { draft: withoutDefaultTitle(draft), origin: 'stored' } }),
      (error) => setResult({ failure: describeFailure(error) }),
    );
  }, [dispatch, isLoading, storedId]);
  return result;
}
