/** @import { Draft } from '../utils/journal/records.js' */
import debounce from 'lodash/debounce.js';
import isEqual from 'lodash/isEqual.js';
import { useEffect, useMemo, useState } from 'react';
import { currentLinks, pickPassage, removePassage, shownLinks } from '../utils/journal/links.js';
import { toOsis } from '../utils/scripture/passage.js';

const PAUSE_MS = 120;
const LONGEST_WAIT_MS = 500;

/**
 * A note's passage chips, and the one on the cursor's line, worked out between keystrokes.
 * @param {import('react-hook-form').UseFormReturn<Draft>} form
 * @param {import('../utils/editor/typedReferences.js').NoteScanner} scanner
 * @param {import('react').RefObject<number>} cursor
 */
export function useTypedReferences(form, scanner, cursor) {
  const read = useMemo(
    () => () => {
      const values = form.getValues();
      const links = shownLinks(currentLinks(values.links, scanner.passagesIn(values)));
      const cited = scanner.passageAt(values.body, cursor.current);
      const onLine = cited && links.find((link) => toOsis(link) === toOsis(cited));
      // A note started from a verse shows that verse until there are words of its own.
      return { links, current: onLine ?? (values.body ? undefined : links[links.length - 1]) };
    },
    [cursor, form, scanner],
  );
  const [references, setReferences] = useState(read);
  const refresh = useMemo(
    () =>
      debounce(
        () => {
          const next = read();
          setReferences((shown) => (isEqual(shown, next) ? shown : next));
        },
        PAUSE_MS,
        { maxWait: LONGEST_WAIT_MS },
      ),
    [read],
  );
  useEffect(() => {
    const stop = form.subscribe({ formState: { values: true }, callback: () => refresh() });
    return () => {
      stop();
      refresh.cancel();
    };
  }, [form, refresh]);

  const actions = useMemo(() => {
    /** @param {Draft['links']} links */
    const setLinks = (links) => {
      form.setValue('links', links);
      refresh.flush();
    };
    return {
      /** @param {import('../utils/scripture/numbering.js').Passage} passage */
      pick: (passage) => setLinks(pickPassage(form.getValues('links'), passage)),
      /** @param {import('../utils/scripture/numbering.js').Passage} passage */
      remove: (passage) =>
        setLinks(
          removePassage(form.getValues('links'), passage, scanner.passagesIn(form.getValues())),
        ),
    };
  }, [form, refresh, scanner]);

  return { ...references, ...actions, refresh };
}
