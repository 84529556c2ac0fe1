// The phone's own files, end to end, with only the native modules replaced.
import fs from 'node:fs';
import { IOS_LIBRARY_PATH } from '@op-engineering/op-sqlite';
import Clipboard from '@react-native-clipboard/clipboard';
import { pick, saveDocuments } from '@react-native-documents/picker';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import { AppState, Linking } from 'react-native';
import FileShare from 'react-native-share';
import App from './App.js';
import { BIBLE_FILE } from './src/utils/db/bibleFile.js';
import * as dates from './src/utils/journal/dates.js';

configure({ asyncUtilTimeout: 10000 });
// Query results arrive between the test's steps, as they do on a phone.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    if (!/not wrapped in act|on purpose/.test(parts.join(' '))) throw new Error(parts.join(' '));
  });
});
afterAll(() => fs.rmSync(IOS_LIBRARY_PATH, { recursive: true }));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const open = (path) => {
  Linking.getInitialURL.mockResolvedValue(`sermonnotes://${path}`);
  render(<App />);
};
const storedBodies = () =>
  new Sqlite(`${IOS_LIBRARY_PATH}/journal.sqlite`)
    .prepare('SELECT body FROM entries')
    .pluck()
    .all();
const type = async (text) => {
  const body = await screen.findByLabelText('Note');
  fireEvent.changeText(body, text);
  fireEvent(body, 'selectionChange', {
    nativeEvent: { selection: { start: text.length, end: text.length } },
  });
};

test('a typed reference shows its verse, inserts it and opens the reader', async () => {
  open('');
  await press('New sermon note');
  await type('God works in it, rom 8:28');
  await press('Insert text');
  expect(screen.getByLabelText('Note').props.value).toMatch(
    /8:28\nWe know that all things .* \(Romans 8:28, WEB\)\n$/,
  );
  await press('Romans 8:28');
  fireEvent.press(await screen.findByTestId('verse-28'));
  await press('Copy');
  expect(Clipboard.setString).toHaveBeenCalledWith(
    expect.stringMatching(/^We know .* \(Romans 8:28, WEB\)$/),
  );
});

test('going to the background saves at once', async () => {
  open('note/new');
  await type('just before the call came');
  // Only promises run from here on, so the autosave's timer cannot be what saves it.
  await act(async () => {
    AppState.addEventListener.mock.calls
      .filter(([event]) => event === 'change')
      .forEach(([, listener]) => listener('background'));
    for (let turn = 0; turn < 200; turn++) await null;
    expect(storedBodies()).toContain('just before the call came');
  });
});

test.each([0, 4096, 5e6])('a Bible cut off after %i bytes repairs itself', async (length) => {
  const path = `${IOS_LIBRARY_PATH}/${BIBLE_FILE}`;
  fs.writeFileSync(path, fs.readFileSync(`assets/custom/${BIBLE_FILE}`).subarray(0, length));
  open('bible/WEB/Rev.22');
  expect(await screen.findByTestId('verse-21')).toHaveTextContent(
    /The grace of the Lord Jesus Christ/,
  );
});

test('a render error shows a way back, with the draft saved', async () => {
  open('note/new');
  await type('typed before the crash');
  const formatDate = jest.spyOn(dates, 'formatDate').mockImplementation(() => {
    throw new Error('on purpose');
  });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Kept');
  formatDate.mockRestore();
  await press('Back to Home');
  expect(await screen.findByText('typed before the crash')).toBeOnTheScreen();
  expect(screen.getByText('Kept')).toBeOnTheScreen();
});

test('backup, export and restore go through real files', async () => {
  const pathOf = (uri) => decodeURI(uri.replace('file://', ''));
  const sample = `${IOS_LIBRARY_PATH}/picked.json`;
  fs.copyFileSync('test/fixtures/backup-v1.json', sample);
  pick.mockResolvedValueOnce([{ uri: `file://${sample}`, size: 5000 }]);
  open('settings');
  await press('Restore');
  await screen.findByText(/Restored\. 5 entries added/);

  await press('Export as text');
  await screen.findByText(/^Exported/);
  expect(fs.readFileSync(pathOf(FileShare.open.mock.calls[0][0].url), 'utf8')).toContain(
    'Passages: Romans 8:28–30 (WEB)',
  );

  saveDocuments.mockRejectedValueOnce(
    Object.assign(new Error('cancelled'), { code: 'OPERATION_CANCELED' }),
  );
  await press('Back up');
  await waitFor(() => expect(saveDocuments).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Back up' })).toBeEnabled());
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();

  await press('Back up');
  await screen.findByText(/^Last backup/);
  const backup = JSON.parse(
    fs.readFileSync(pathOf(saveDocuments.mock.calls[1][0].sourceUris[0]), 'utf8'),
  );
  expect(backup.entries.map((entry) => entry.title)).toContain('All things for good');
});

test('both native projects ship the Bible under its current name', () => {
  expect(fs.readFileSync('ios/SermonNotes.xcodeproj/project.pbxproj', 'utf8')).toContain(
    `path = "../assets/custom/${BIBLE_FILE}"`,
  );
  expect(fs.readFileSync('android/app/build.gradle', 'utf8')).toContain(
    'rootProject.file("../assets")',
  );
});
