import { testJournal } from '../../../test/journal.js';

const DOXOLOGY = { translation: 'WEB', verse: 45014024 };

test('a new default translation moves the reading place to the same words, and makes it no newer', async () => {
  const journal = await testJournal();
  await journal.savePosition(DOXOLOGY);
  journal.sqlite.exec("UPDATE readingPosition SET updatedAt = '2020-01-01T00:00:00.000Z'");
  await journal.saveSettings({ theme: 'dark' });
  expect(await journal.readPosition()).toMatchObject(DOXOLOGY);
  await journal.saveSettings({ translation: 'KJV' });
  expect(await journal.readPosition()).toMatchObject({
    translation: 'KJV',
    verse: 45016025,
    updatedAt: '2020-01-01T00:00:00.000Z',
  });
});

test('a new default translation makes no reading place where there was none', async () => {
  const journal = await testJournal();
  await journal.saveSettings({ translation: 'KJV' });
  expect(await journal.readPosition()).toBeNull();
});

test('the setting is not stored if the place cannot follow it', async () => {
  const journal = await testJournal();
  await journal.savePosition(DOXOLOGY);
  journal.sqlite.exec(
    "CREATE TRIGGER refuse BEFORE UPDATE ON readingPosition BEGIN SELECT RAISE(ABORT, 'refused'); END",
  );
  await expect(journal.saveSettings({ translation: 'KJV' })).rejects.toMatchObject({
    message: 'refused',
  });
  expect((await journal.readSettings()).translation).toBe('WEB');
});
