import { memo, useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import caretPosition from 'textarea-caret';
import { useBodyInputProps } from './bodyInput.js';

/** A browser scrolls to the cursor on a keystroke, but not when the field shrinks over it. @param {HTMLTextAreaElement} field */
function revealCursor(field) {
  if (document.activeElement !== field || field.scrollHeight <= field.clientHeight) return;
  const { top, height } =
    field.selectionEnd === field.value.length
      ? { top: field.scrollHeight, height: 0 }
      : caretPosition(field, field.selectionEnd);
  field.scrollTop = Math.max(field.scrollTop, top + height - field.clientHeight);
}

/**
 * Stops a refused paste, in any field, before the browser spends seconds laying it out.
 * @param {(text: string) => boolean} accepts
 */
function refuseEarly(accepts) {
  /** @param {InputEvent} event */
  const guard = (event) => {
    if (!event.data) return;
    const { value, selectionStart, selectionEnd } = /** @type {HTMLTextAreaElement} */ (
      event.target
    );
    if (!accepts(value.slice(0, selectionStart) + event.data + value.slice(selectionEnd)))
      event.preventDefault();
  };
  document.addEventListener('beforeinput', guard);
  return () => document.removeEventListener('beforeinput', guard);
}

// React never holds the text: writing 50,000 characters back on each key would cost a frame.
export const NoteBody = memo(
  /** @param {import('./NoteBody.js').BodyProps} props */
  function NoteBody({ initialText, accepts, onFocus, onChangeText, onCursor, ref }) {
    const input = useRef(/** @type {any} */ (null));
    useLayoutEffect(() => {
      /** @type {HTMLTextAreaElement} */
      const field = input.current;
      field.value = initialText;
      let height = Infinity;
      const observer = new ResizeObserver(() => {
        if (field.clientHeight < height) revealCursor(field);
        height = field.clientHeight;
      });
      observer.observe(field);
      field.focus();
      return () => observer.disconnect();
    }, [initialText]);
    useEffect(() => refuseEarly(accepts), [accepts]);
    useImperativeHandle(ref, () => ({
      focus: () => input.current.focus({ preventScroll: true }),
      insert(at, text) {
        input.current.focus();
        input.current.setSelectionRange(at, at);
        // The only way to insert that the browser's own Undo knows about.
        document.execCommand('insertText', false, text);
      },
      replace(text, cursor) {
        input.current.value = text;
        input.current.setSelectionRange(cursor, cursor);
        onCursor(cursor);
      },
    }));

    return (
      <TextInput
        ref={input}
        {...useBodyInputProps()}
        onFocus={onFocus}
        onChangeText={(text) => {
          onChangeText(text);
          onCursor(input.current.selectionEnd);
        }}
        onSelectionChange={({ nativeEvent }) => onCursor(nativeEvent.selection.end)}
      />
    );
  },
);
