import { checkIntegrity, testJournal } from '../../../test/journal.js';
import { describeFailure } from '../journal/failure.js';
import { highlightRuns, marksByVerse } from '../journal/verseMarks.js';
import { fromOsis, toOsis } from '../scripture/passage.js';

let journal;
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 23, 30) });
  journal = await testJournal();
});
const daysLater = (days) => jest.advanceTimersByTime(days * 864e5);

test('an empty title becomes "Untitled note" and the date', async () => {
  await journal.write({ title: '  ', body: 'words' });
  expect(await journal.titles()).toEqual(['Untitled note, 10 Jan 2027']);
});

test('links follow the text, and keep their ids while they stay', async () => {
  const linkId = () =>
    journal.sqlite
      .prepare('SELECT id FROM links WHERE first = 43003016 AND deletedAt IS NULL')
      .pluck()
      .get();
  const draft = await journal.write({ body: 'John 3:16 and Rom 8:28' });
  const before = linkId();
  await journal.write({ ...draft, body: 'John 3:16' });
  expect((await journal.readDraft(draft.id)).links.map(toOsis)).toEqual(['John.3.16']);
  expect(linkId()).toBe(before);
  expect(await journal.titles({ query: 'Rom 8' })).toEqual([]);
});

test('the prayer list follows the type, and an answer takes the local date', async () => {
  const draft = await journal.write({ title: 'p', type: 'prayer' });
  await journal.setAnswered({ id: draft.id, isAnswered: true });
  const answered = await journal.readDraft(draft.id);
  expect(answered).toMatchObject({ prayerStatus: 'answered', answeredAt: '2027-01-10' });
  await journal.write({ ...answered, type: 'study' });
  expect(await journal.titles({ list: 'prayers' })).toEqual([]);
  await journal.write({ ...(await journal.readDraft(draft.id)), type: 'prayer' });
  expect(await journal.titles({ list: 'prayers', prayerStatus: 'open' })).toEqual(['p']);
});

test('a deleted entry is kept for 30 days, then leaves no word in the file', async () => {
  await journal.write({ title: 'stays' });
  const { id } = await journal.write({
    title: 'goes',
    body: 'zzyzxconfession Rom 8:28',
    tags: ['zzyzxtag'],
  });
  await journal.setDeleted({ id, isDeleted: true });
  daysLater(29.9);
  await journal.purge();
  expect(await journal.titles({ list: 'deleted' })).toEqual(['goes']);
  daysLater(0.2);
  expect(await journal.titles({ list: 'deleted' })).toEqual([]);
  await journal.purge();
  expect(journal.sqlite.serialize().includes('zzyzx')).toBe(false);
  expect(journal.sqlite.prepare('SELECT count(*) FROM links').pluck().get()).toBe(0);
  expect(await journal.titles({ query: 'stays' })).toEqual(['stays']);
});

test('a full disk is named, changes nothing, and saving resumes', async () => {
  const draft = await journal.write({ body: 'short' });
  const longer = { ...draft, body: 'long '.repeat(9000) };
  journal.sqlite.pragma('max_page_count = 1');
  expect(await journal.write(longer).catch(describeFailure)).toMatchObject({ kind: 'full' });
  expect((await journal.readDraft(draft.id)).body).toBe('short');
  journal.sqlite.pragma('max_page_count = 100000');
  await journal.write(longer);
  expect((await journal.readDraft(draft.id)).body).toBe(longer.body);
  expect(checkIntegrity(journal.sqlite)).toBe('ok');
});

test('marks hold in both translations, where the numbering differs too', async () => {
  const marksOn = async (osis, translation) => {
    const chapter = fromOsis(osis, translation);
    return marksByVerse(chapter, { ...(await journal.listMarks(chapter)), noted: [] });
  };
  await journal.setHighlight({
    translation: 'WEB',
    verses: [45014024, 45014025, 45014026],
    color: 'green',
  });
  await journal.setHighlight({ translation: 'KJV', verses: [45016027], color: 'pink' });
  await journal.addBookmark({ ...fromOsis('Matt.23.13', 'KJV'), label: '' });
  expect((await marksOn('Rom.16', 'KJV')).get(45016025).color).toBe('green');
  expect((await marksOn('Rom.14', 'WEB')).get(45014026).color).toBe('pink');
  expect((await marksOn('Matt.23', 'WEB')).get(40023014).isBookmarked).toBe(true);
  expect(highlightRuns((await journal.listMarks()).highlights, 'KJV').map(toOsis)).toEqual([
    'Rom.16.25-Rom.16.26',
    'Rom.16.27',
  ]);
  await journal.setHighlight({ translation: 'KJV', verses: [45016025], color: null });
  expect((await marksOn('Rom.14', 'WEB')).get(45014024).color).toBeUndefined();
});
