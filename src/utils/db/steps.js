/** @typedef {(fraction: number) => void} OnProgress */

// About a tenth of a second's work, which is all that a save should ever wait.
const TEXT_PER_STEP = 200000;
const COST_OF_AN_ENTRY = 400;

/**
 * Works through many entries a few at a time, so that other work goes in between.
 * @template T
 * @param {T[]} items
 * @param {(item: T) => number} lengthOf
 * @param {(step: T[]) => Promise<unknown>} work
 * @param {OnProgress} onProgress
 */
export async function inSteps(items, lengthOf, work, onProgress) {
  for (let from = 0, to = 0; from < items.length; from = to) {
    for (let size = 0; size < TEXT_PER_STEP && to < items.length; to++)
      size += COST_OF_AN_ENTRY + lengthOf(items[to]);
    await work(items.slice(from, to));
    onProgress(to / items.length);
  }
}
