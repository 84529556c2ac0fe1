/** @import { FoundPassage } from '../scripture/findReferences.js' */
/** @import { Translation } from '../scripture/numbering.js' */
import { findPassages } from '../scripture/findReferences.js';

/** @type {(text: string, cursor: number) => {from: number, to: number}} */
export const lineAround = (text, cursor) => {
  const end = text.indexOf('\n', cursor);
  return {
    from: cursor === 0 ? 0 : text.lastIndexOf('\n', cursor - 1) + 1,
    to: end < 0 ? text.length : end,
  };
};

/**
 * Finds the passages of a note again and again, reading only the lines that changed.
 * @param {Translation} translation
 */
export function createNoteScanner(translation) {
  /** @type {Map<string, FoundPassage[]>} */
  let byLine = new Map();
  /** @param {string} line */
  const scan = (line) => byLine.get(line) ?? findPassages(line, translation);
  return {
    /** @param {{title: string, body: string}} note */
    passagesIn({ title, body }) {
      byLine = new Map([title, ...body.split('\n')].map((line) => [line, scan(line)]));
      return [...byLine.values()].flat().map((found) => found.passage);
    },
    /** The last passage before the cursor on its line, or else the line's first. @type {(body: string, cursor: number) => FoundPassage['passage'] | undefined} */
    passageAt(body, cursor) {
      const { from, to } = lineAround(body, cursor);
      const found = scan(body.slice(from, to));
      return (found.filter((each) => from + each.from <= cursor).pop() ?? found[0])?.passage;
    },
  };
}

/** @typedef {ReturnType<typeof createNoteScanner>} NoteScanner */
