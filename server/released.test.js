// Files as this project released them. They are never made again.
import assert from 'node:assert/strict';
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { it } from 'node:test';
import { signedInDevice } from '../test/device.js';
import { recordsOf, testJournal } from '../test/journal.js';
import { startServer } from '../test/server.js';

const BACKUP = readFileSync('test/fixtures/backup-v2.json', 'utf8');
const recordsIn = (backup) => {
  const { entries, ...marks } = recordsOf(backup);
  return { ...marks, entries: entries.sort((a, b) => a.id.localeCompare(b.id)) };
};

it('a version-2 backup restores whole', async () => {
  const journal = await testJournal();
  await journal.restoreText(BACKUP);
  assert.deepEqual(recordsIn(await journal.backupText()), recordsIn(BACKUP));
});

it('a version-3 journal sends its unsent edit to a version-1 server, which has the rest', async (t) => {
  const data = mkdtempSync(`${tmpdir()}/released-`);
  copyFileSync('test/fixtures/server-v1.sqlite', `${data}/server.sqlite`);
  const server = await startServer({ data });
  t.after(() => server.stop().then(() => rmSync(data, { recursive: true })));
  const body = { email: 'one@example.org', password: 'a lamp unto my feet' };
  assert.equal((await server.call('POST', '/auth/login', { body })).status, 200);

  const journal = await testJournal(readFileSync('test/fixtures/journal-v3.sqlite'));
  const { entries } = await journal.listUnsent();
  assert.deepEqual(
    entries.map(({ title }) => title),
    ['For the hospital visit'],
  );
  assert.equal((await journal.listVersions(entries[0].id)).length, 1);
  await (await signedInDevice(server, body.email, journal)).sync();
  const fresh = await signedInDevice(server);
  await fresh.sync();
  assert.deepEqual(recordsIn(await fresh.backupText()), recordsIn(BACKUP));
  assert.deepEqual((await fresh.readSettings()).interests, ['hope']);
});
