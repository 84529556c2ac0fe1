/** @import { Content, Draft } from '../../utils/journal/records.js' */
/** @import { BodyHandle } from './NoteBody.js' */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { useNotify } from '../../hooks/useNotices.js';
import { cursorAfter } from '../../utils/editor/cursor.js';
import { lineAround } from '../../utils/editor/typedReferences.js';
import { lengthProblem } from '../../utils/journal/limits.js';

/**
 * The title and body fields: which one is being typed in, and changes that come from elsewhere.
 * @param {import('react-hook-form').UseFormReturn<Draft>} form
 */
export function useNoteFields(form) {
  const notify = useNotify();
  const title = useRef(/** @type {import('react-native').TextInput | null} */ (null));
  const body = useRef(/** @type {BodyHandle | null} */ (null));
  const cursor = useRef(form.getValues('body').length);
  const focused = useRef(/** @type {typeof title | typeof body} */ (body));
  useFocusEffect(useCallback(() => focused.current.current?.focus(), []));

  return useMemo(
    () => ({
      title,
      body,
      cursor,
      onTitleFocus: () => (focused.current = title),
      onBodyFocus: () => (focused.current = body),
      focusBody: () => body.current?.focus(),
      /** @param {Partial<Content>} fields */
      setFields(fields) {
        const before = form.getValues('body');
        for (const [name, value] of Object.entries(fields))
          form.setValue(/** @type {keyof Content} */ (name), value);
        if (fields.body !== undefined && fields.body !== before)
          body.current?.replace(fields.body, cursorAfter(before, fields.body, cursor.current));
      },
      /** @param {string} quotation */
      insertBelowCursor(quotation) {
        const text = form.getValues('body');
        const { from, to } = lineAround(text, cursor.current);
        const inserted = `${from === to ? '' : '\n'}${quotation}\n`;
        if (!lengthProblem('body', text + inserted)) return body.current?.insert(to, inserted);
        notify({
          message: 'That passage is too long to fit in this note, so nothing was inserted.',
          isError: true,
        });
      },
    }),
    [form, notify],
  );
}
