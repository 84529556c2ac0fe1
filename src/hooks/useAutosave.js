/** @import { Draft } from '../utils/journal/records.js' */
/** @import { QueueStatus } from '../utils/editor/saveQueue.js' */
/** @import { OpenedDraft } from './useOpenedDraft.js' */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { entriesApi, entriesChanged } from '../redux/entriesApi.js';
import { createNoteSaver } from '../utils/editor/noteSaver.js';
import { useAppDispatch, useServices } from './useStore.js';

/** @type {(status: QueueStatus, isOverLimit: boolean, isStored: boolean) => 'failed' | 'overLimit' | 'saving' | 'saved' | 'blank'} */
const stateOf = (status, isOverLimit, isStored) => {
  if (status.state === 'failed') return 'failed';
  if (isOverLimit) return 'overLimit';
  if (status.state === 'pending') return 'saving';
  return isStored ? 'saved' : 'blank';
};

/**
 * Stores the form as it changes, and says truthfully how far that has got.
 * @param {import('react-hook-form').UseFormReturn<Draft>} form
 * @param {OpenedDraft} opened
 * @param {import('../utils/editor/typedReferences.js').NoteScanner} scanner
 */
export function useAutosave(form, { draft, origin }, scanner) {
  const dispatch = useAppDispatch();
  const { lifecycle, parking } = useServices();
  const [status, setStatus] = useState(
    /** @type {QueueStatus} */ ({ state: origin === 'parked' ? 'pending' : 'clean' }),
  );
  const [limitProblems, setLimitProblems] = useState(/** @type {string[]} */ ([]));
  const [isStored, setIsStored] = useState(origin !== 'new');
  const areListsStale = useRef(false);

  const [saver] = useState(() =>
    createNoteSaver({
      draft,
      scanner,
      async write(latest) {
        await dispatch(entriesApi.endpoints.saveDraft.initiate(latest, { track: false })).unwrap();
        areListsStale.current = true;
        setIsStored(true);
      },
      parking: { park: (latest) => parking.park({ draft: latest }), unpark: parking.unpark },
      onStatus: setStatus,
      onLimits: setLimitProblems,
    }),
  );

  useEffect(() => {
    if (origin === 'parked') saver.saveAsOpened();
  }, [origin, saver]);
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => saver.take(values) }),
    [form, saver],
  );
  useEffect(() => lifecycle.onBackground(saver.suspend), [lifecycle, saver]);
  // Runs on leaving the screen, and on unmounting for any reason, a render error included.
  useFocusEffect(
    useCallback(
      () => async () => {
        await saver.flush();
        if (areListsStale.current) dispatch(entriesChanged());
        areListsStale.current = false;
      },
      [dispatch, saver],
    ),
  );

  const problems =
    status.state === 'failed' ? [status.failure.message, ...limitProblems] : limitProblems;
  const hasProblem = problems.length > 0;
  useEffect(
    () => (hasProblem ? lifecycle.warnBeforeClosing() : undefined),
    [hasProblem, lifecycle],
  );

  const { flush, readyToLeave, close } = saver;
  return {
    state: stateOf(status, limitProblems.length > 0, isStored),
    problems,
    isStored,
    flush,
    readyToLeave,
    close,
  };
}

/** @typedef {ReturnType<typeof useAutosave>} Autosave */
