/** Phones keep the copy they have, so the name must change whenever the contents do. */
export const BIBLE_FILE = 'bible-v1.sqlite';
