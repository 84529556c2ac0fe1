import fs from 'node:fs';
import fc from 'fast-check';
import { recordsOf, testJournal } from '../../../test/journal.js';
import { checkBackupSize, parseBackup } from '../backup/backupFormat.js';
import { ENTRY_TYPES, HIGHLIGHT_COLORS } from '../journal/records.js';
import { fromOsis, toOsis } from '../scripture/passage.js';

const SAMPLE = fs.readFileSync('test/fixtures/backup-v1.json', 'utf8');
const restore = (journal, text) => journal.restore(parseBackup(text), () => {});
const edited = (change) => {
  const file = JSON.parse(SAMPLE);
  change(file);
  return JSON.stringify(file);
};
const later = () => jest.advanceTimersByTime(1000);
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10) }));

const reversedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
test.each([
  ['as released', SAMPLE],
  ['with a byte-order mark', `\ufeff${SAMPLE}`],
  ['with CRLF', SAMPLE.replaceAll('\n', '\r\n')],
  ['re-indented, with keys reordered', JSON.stringify(JSON.parse(SAMPLE), reversedKeys, '\t')],
  ['with times respelt', SAMPLE.replace(/T([\d:.]+)Z"/g, ' $1+00:00"')],
])('the version-1 backup restores whole %s', async (_, text) => {
  const journal = await testJournal();
  expect(await restore(journal, text)).toMatchObject({ added: 5, marks: 3 });
  expect(recordsOf(await journal.backupText())).toEqual(recordsOf(SAMPLE));
});

test.each([
  ['', /is empty/],
  [SAMPLE.slice(0, 900), /cut off/],
  ['Dear diary', /not a Sermon Notes Journal backup/],
  ['null', /not a Sermon Notes Journal backup/],
  ['{"notes":[]}', /not a Sermon Notes Journal backup/],
  [edited((file) => (file.version = 2)), /newer version/],
  [edited((file) => delete file.bookmarks), /damaged at bookmarks/],
  [edited((file) => (file.entries[1].sermonDate = '2027-02-30')), /entries #2 sermonDate/],
  [
    edited((file) => (file.entries[0].title = 'x'.repeat(121))),
    /1 character over the limit of 120/,
  ],
  [edited((file) => (file.entries[0].links[0].last = 45008099)), /not in the Bible/],
  [edited((file) => (file.entries[0].prayerStatus = 'open')), /prayer status/],
  [edited((file) => file.entries.push(file.entries[0])), /same id/],
])('bad file %# is refused with its cause', (text, cause) =>
  expect(() => parseBackup(text)).toThrow(cause),
);

test('a file over the limit is refused by its size', () => {
  expect(() => checkBackupSize(151e6)).toThrow(/up to 150 MB/);
});

test('a restore that fails part of the way changes nothing', async () => {
  const journal = await testJournal();
  journal.sqlite.exec(
    "CREATE TRIGGER fail BEFORE INSERT ON bookmarks BEGIN SELECT RAISE(ABORT, 'no'); END",
  );
  await expect(restore(journal, SAMPLE)).rejects.toMatchObject({ message: 'no' });
  expect(await journal.titles()).toEqual([]);
});

test('what was deleted since comes back', async () => {
  const journal = await testJournal();
  await restore(journal, SAMPLE);
  const { entries, bookmarks } = JSON.parse(SAMPLE);
  await journal.setDeleted({ id: entries[0].id, isDeleted: true });
  await journal.removeBookmark(bookmarks[0].id);
  await journal.setHighlight({ translation: 'KJV', verses: [43003016], color: null });
  expect(await restore(journal, SAMPLE)).toMatchObject({
    broughtBack: 1,
    marks: 2,
    added: 0,
    setAside: 0,
  });
  expect(recordsOf(await journal.backupText())).toEqual(recordsOf(SAMPLE));
});

test.each(['journal', 'backup'])(
  'where the %s is newer it stays, and the other text is kept',
  async (newer) => {
    const [first, second] = [await testJournal(), await testJournal()];
    const draft = await first.write({ title: 'old', body: 'John 1:1' });
    await restore(second, await first.backupText());
    later();
    await second.write({ ...draft, title: 'new', body: 'Rom 8:28' });
    const [target, source] = newer === 'journal' ? [second, first] : [first, second];

    expect(await restore(target, await source.backupText())).toMatchObject({ setAside: 1 });
    expect(await target.titles()).toEqual(['new']);
    expect((await target.readDraft(draft.id)).links.map(toOsis)).toEqual(['Rom.8.28']);
    const [copy] = await target.listEntries({ list: 'deleted' }, 10);
    await target.setDeleted({ id: copy.id, isDeleted: false });
    expect(await target.titles({ query: 'John 1' })).toEqual(['old']);
  },
);

describe('on random journals', () => {
  const text = (maxLength) => fc.string({ unit: 'binary', maxLength });
  const passage = fc.constantFrom(
    fromOsis('Rom.14.24', 'WEB'),
    fromOsis('Rom.16.25', 'KJV'),
    fromOsis('Ps.23', 'KJV'),
    fromOsis('Gen.1.26-Gen.2.3', 'WEB'),
  );
  const change = fc.record({
    slot: fc.nat(4),
    fields: fc.record({
      type: fc.constantFrom(...ENTRY_TYPES),
      title: text(20),
      body: text(60),
      speaker: text(8),
      tags: fc.uniqueArray(fc.string({ unit: 'binary', minLength: 1, maxLength: 6 }), {
        maxLength: 3,
      }),
      answeredAt: fc.constantFrom(null, '2026-05-05'),
    }),
    passage,
    isDeleted: fc.boolean(),
    color: fc.constantFrom(null, ...HIGHLIGHT_COLORS),
    label: text(10),
  });
  const changes = fc.array(change, { maxLength: 8 });
  async function journalAfter(steps) {
    const journal = await testJournal();
    for (const { slot, fields, passage: place, isDeleted, color, label } of steps) {
      later();
      const id = `00000000-0000-4000-8000-00000000000${slot}`;
      await journal.write({ ...fields, id, links: [{ ...place, source: 'picked' }] });
      await journal.setDeleted({ id, isDeleted });
      await journal.setHighlight({ translation: place.translation, verses: [place.first], color });
      await journal.addBookmark({ ...place, label });
      await journal.savePosition({ translation: place.translation, verse: place.last });
    }
    return journal;
  }

  test('backing up, restoring into an empty app and backing up again gives the same records', () =>
    fc.assert(
      fc.asyncProperty(changes, async (steps) => {
        const backup = await (await journalAfter(steps)).backupText();
        const empty = await testJournal();
        await restore(empty, backup);
        expect(recordsOf(await empty.backupText())).toEqual(recordsOf(backup));
      }),
      { seed: 4, numRuns: 60 },
    ));

  test('a merge discards no words, and a second one changes nothing', () =>
    fc.assert(
      fc.asyncProperty(changes, changes, fc.boolean(), async (earlier, recent, isBackupNewer) => {
        const journals = [await journalAfter(earlier), await journalAfter(recent)];
        const [target, source] = isBackupNewer ? journals : journals.reverse();
        const wordsIn = (backup) =>
          recordsOf(backup).entries.map(({ title, body }) => [title, body]);
        const [own, backup] = [await target.backupText(), await source.backupText()];
        await restore(target, backup);
        const merged = await target.backupText();
        expect(wordsIn(merged)).toEqual(
          expect.arrayContaining([...wordsIn(own), ...wordsIn(backup)]),
        );
        later();
        expect(await restore(target, backup)).toMatchObject({
          added: 0,
          broughtBack: 0,
          updated: 0,
          setAside: 0,
          marks: 0,
        });
        expect(recordsOf(await target.backupText())).toEqual(recordsOf(merged));
      }),
      { seed: 5, numRuns: 60 },
    ));
});
