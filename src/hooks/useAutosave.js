/** @import { Draft } from '../utils/journal/records.js' */
/** @import { QueueStatus } from '../utils/journal/saveQueue.js' */
/** @import { OpenedDraft } from './useOpenedDraft.js' */
import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'lodash/isEqual.js';
import { useCallback, useEffect, useState } from 'react';
import { entriesApi, entriesChanged } from '../redux/entriesApi.js';
import { onBackground, parkDraft, unparkDraft, warnBeforeClosing } from '../utils/device/lifecycle';
import { withinLimits } from '../utils/journal/entry.js';
import { currentLinks } from '../utils/journal/links.js';
import { createSaveQueue } from '../utils/journal/saveQueue.js';
import { useAppDispatch } from './useStore.js';

/**
 * Stores the form as it changes, and says truthfully how far that has got.
 * @param {import('react-hook-form').UseFormReturn<Draft>} form
 * @param {OpenedDraft} opened
 * @param {import('../utils/journal/typedReferences.js').NoteScanner} scanner
 */
export function useAutosave(form, opened, scanner) {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState(/** @type {QueueStatus} */ ({ state: 'clean' }));
  const [limitProblems, setLimitProblems] = useState(/** @type {string[]} */ ([]));
  const [isStored, setIsStored] = useState(opened.origin !== 'new');

  const [saver] = useState(() => {
    let storable = opened.draft;
    let hasWritten = false;
    let fits = true;
    let isClosed = false;
    const queue = createSaveQueue({
      read: () => ({
        ...storable,
        links: currentLinks(storable.links, scanner.passagesIn(storable)),
      }),
      async write(draft) {
        await dispatch(entriesApi.endpoints.saveDraft.initiate(draft, { track: false })).unwrap();
        hasWritten = true;
        setIsStored(true);
      },
      onStatus(next) {
        if (next.state === 'clean') unparkDraft(storable.id);
        setStatus(next);
      },
      startsUnsaved: opened.origin === 'parked',
    });
    return {
      ...queue,
      /** @param {Draft} values */
      take(values) {
        const { draft, problems } = withinLimits(values, storable);
        if (!fits || problems.length > 0) setLimitProblems(problems);
        fits = problems.length === 0;
        if (isEqual(draft, storable)) return;
        storable = draft;
        queue.changed();
      },
      async settle() {
        await queue.flush();
        if (hasWritten) dispatch(entriesChanged());
        hasWritten = false;
      },
      readyToLeave: async () => isClosed || ((await queue.flush()) && fits),
      close() {
        isClosed = true;
        queue.close();
        unparkDraft(storable.id);
      },
    };
  });

  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => saver.take(values) }),
    [form, saver],
  );
  // Runs on leaving the screen, and on unmounting for any reason, a render error included.
  useFocusEffect(useCallback(() => () => saver.settle(), [saver]));
  useEffect(
    () =>
      onBackground(() => {
        const unsaved = saver.unsaved();
        saver.flush();
        if (unsaved) parkDraft(unsaved);
      }),
    [saver],
  );

  const problems =
    status.state === 'failed' ? [status.failure.message, ...limitProblems] : limitProblems;
  const hasProblem = problems.length > 0;
  useEffect(() => (hasProblem ? warnBeforeClosing() : undefined), [hasProblem]);

  return {
    /** @type {'blank' | 'saving' | 'saved' | 'failed' | 'overLimit'} */
    state:
      status.state === 'failed'
        ? 'failed'
        : hasProblem
          ? 'overLimit'
          : status.state === 'pending'
            ? 'saving'
            : isStored
              ? 'saved'
              : 'blank',
    problems,
    isStored,
    flush: saver.flush,
    readyToLeave: saver.readyToLeave,
    close: saver.close,
  };
}

/** @typedef {ReturnType<typeof useAutosave>} Autosave */
