import { createHash } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { dayOfYear } from '../journal/dates.js';
import { plainText, toBlocks } from '../scripture/bibleLines.js';
import { DAILY_VERSES, dailyVerse } from '../scripture/dailyVerse.js';
import { BLANK_IN_WEB, TRANSLATIONS, verseId } from '../scripture/numbering.js';
import {
  adjacentChapter,
  chapterPassage,
  fromOsis,
  toOsis,
  versesOf,
} from '../scripture/passage.js';
import { openBible } from './bible.js';
import { BIBLE_FILE } from './bibleFile.js';
import { betterSqliteDriver } from './drivers/betterSqlite.js';

const bible = openBible(
  betterSqliteDriver(new Sqlite(`assets/custom/${BIBLE_FILE}`, { readonly: true })),
);
const linesOf = (osis, translation) => bible.readLines(fromOsis(osis, translation));
const textOf = async (osis, translation) => plainText(await linesOf(osis, translation));
const whole = (translation) => bible.readLines({ translation, first: 0, last: verseId(67, 0, 0) });

describe.each(TRANSLATIONS)('%s', (translation) => {
  test('every chapter opens a block and has exactly its verses', async () => {
    for (let first = verseId(1, 1, 1); first; first = adjacentChapter(first, 1)) {
      const lines = await bible.readLines({ translation, first, last: first + 998 });
      const opened = toBlocks(lines)
        .flatMap((block) => block.pieces)
        .filter((piece) => piece.opensVerse);
      expect(opened.map((piece) => piece.verse)).toEqual(
        versesOf(chapterPassage(translation, first)),
      );
    }
  });

  test('has its titles and Selahs, and no stray markup', async () => {
    const lines = await whole(translation);
    expect(lines.filter((line) => line.starts === 'title')).toHaveLength(116);
    expect(lines.filter((line) => line.starts === 'heading')).toHaveLength(22);
    expect(
      lines.filter(
        (line) => line.verse > verseId(19, 0, 0) && /Selah\W*$|Selah\.|Selah:/.test(line.text),
      ),
    ).toHaveLength(74);
    expect(
      lines.filter((line) => /[#*<>\u00a0]| {2}|^ | $| [.,]|[a-z][.‘][A-Za-z]|--/.test(line.text)),
    ).toEqual([]);
    expect(lines.filter((line) => !line.text).map((line) => line.verse)).toEqual(
      translation === 'WEB' ? BLANK_IN_WEB : [],
    );
  });

  test('every day of a leap year has its own verse, a whole sentence', async () => {
    expect(DAILY_VERSES).toHaveLength(365);
    const passages = Array.from({ length: dayOfYear('2028-12-31') }, (_, index) =>
      dailyVerse(index + 1, translation),
    );
    expect(new Set(passages.map(toOsis)).size).toBe(366);
    const broken = [];
    for (const passage of passages) {
      const text = plainText(await bible.readLines(passage));
      // The KJV ends many a whole thought with a colon.
      const sentence = translation === 'WEB' ? /^[“‘]*[A-Z].*[.!?][’”]*$/ : /^\(?[A-Z].{10}/;
      if (passage.translation !== translation || !sentence.test(text))
        broken.push(`${toOsis(passage)} ${text}`);
    }
    expect(broken).toEqual([]);
  });
});

test('the WEB is mended', async () => {
  expect(await textOf('Ps.9.16', 'WEB')).toMatch(/hands\. Meditation\. Selah\.$/);
  expect(await textOf('Ps.55.19', 'WEB')).toContain('answer them. Selah. They never');
  expect(await textOf('Hab.3.3', 'WEB')).toContain('Paran. Selah. His glory');
  expect((await linesOf('Ps.90.1', 'WEB'))[0]).toMatchObject({
    starts: 'title',
    text: 'A Prayer by Moses, the man of God.',
  });
  expect((await linesOf('Ps.119.9', 'WEB'))[0]).toMatchObject({ starts: 'heading', text: 'BET' });
});

test('the KJV keeps its italics and paragraphs, and sets verses alone where it has no marks', async () => {
  expect((await linesOf('Gen.1.4', 'KJV'))[0]).toMatchObject({
    starts: null,
    text: expect.stringContaining('[it was]'),
  });
  expect((await linesOf('Gen.1.6', 'KJV'))[0].starts).toBe('paragraph');
  expect((await linesOf('Rom.8.28', 'KJV'))[0].starts).toBe('verse');
});

test('the file gets a new name when its text changes', async () => {
  const digest = createHash('sha256')
    .update(JSON.stringify([await whole('KJV'), await whole('WEB')]))
    .digest('hex');
  expect([BIBLE_FILE, digest.slice(0, 12)]).toEqual(['bible-v1.sqlite', 'ea3db16523a8']);
});
