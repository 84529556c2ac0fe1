import { memo, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { useBodyInputProps } from './bodyInput.js';

/**
 * @typedef {{focus: () => void, insert: (at: number, text: string) => void, replace: (text: string, cursor: number) => void}} BodyHandle
 *   `replace` only shows a text that the form already has.
 * @typedef {object} BodyProps
 * @property {string} initialText
 * @property {(text: string) => boolean} accepts
 * @property {() => void} onFocus
 * @property {(text: string) => void} onChangeText
 * @property {(position: number) => void} onCursor
 * @property {import('react').Ref<BodyHandle>} ref
 */

export const NoteBody = memo(
  /** @param {BodyProps} props */
  function NoteBody({ initialText, accepts, onFocus, onChangeText, onCursor, ref }) {
    const input = useRef(/** @type {TextInput | null} */ (null));
    const [text, setText] = useState(initialText);
    const [placed, setPlaced] = useState({ cursor: initialText.length });

    /** @param {string} next */
    const change = (next) => {
      if (!accepts(next)) return;
      setText(next);
      onChangeText(next);
    };
    // After the render that gives the native field its new text.
    useEffect(() => {
      input.current?.setSelection(placed.cursor, placed.cursor);
      onCursor(placed.cursor);
    }, [onCursor, placed]);
    useImperativeHandle(ref, () => ({
      focus: () => input.current?.focus(),
      insert(at, inserted) {
        change(text.slice(0, at) + inserted + text.slice(at));
        setPlaced({ cursor: at + inserted.length });
      },
      replace(next, cursor) {
        setText(next);
        setPlaced({ cursor });
      },
    }));

    return (
      <TextInput
        ref={input}
        {...useBodyInputProps()}
        autoFocus
        // It grows instead, so that the frame around it can keep the cursor above the keyboard.
        scrollEnabled={false}
        onFocus={onFocus}
        value={text}
        onChangeText={change}
        onSelectionChange={({ nativeEvent }) => onCursor(nativeEvent.selection.end)}
      />
    );
  },
);
