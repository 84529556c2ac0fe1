/** @import { Block } from '../../utils/scripture/bibleLines.js' */

/** @typedef {{getBoundingClientRect: () => {top: number, height: number}}} Measurable */

/**
 * How far down the page each verse starts. A phone cannot measure a run of text inside a
 * paragraph, so its place is worked out from the text before it, which is right to about a line.
 * @param {Block[]} blocks
 * @param {(Measurable | null)[]} nodes One for each block.
 * @param {Measurable} page
 * @returns {Map<number, number>}
 */
export function measureVerses(blocks, nodes, page) {
  const pageTop = page.getBoundingClientRect().top;
  const tops = new Map();
  blocks.forEach(({ pieces }, index) => {
    const box =
      pieces.some(({ verse }) => !tops.has(verse)) && nodes[index]?.getBoundingClientRect();
    if (!box) return;
    const length = pieces.reduce((sum, piece) => sum + piece.text.length + 3, 0);
    let before = 0;
    for (const { verse, text } of pieces) {
      if (!tops.has(verse)) tops.set(verse, box.top - pageTop + (box.height * before) / length);
      before += text.length + 3;
    }
  });
  return tops;
}
