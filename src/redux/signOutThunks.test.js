import { testJournal } from '../../test/journal.js';
import { blankDraft } from '../utils/journal/entry.js';
import { DEFAULT_SETTINGS } from '../utils/journal/settings.js';
import { createClient } from '../utils/server/client.js';
import { createSyncRunner } from '../utils/server/syncRunner.js';
import { findUnsent, signOut } from './signOutThunks.js';
import { createStore } from './store.js';
import { transferSlice } from './transferSlice.js';

const owner = { server: 'http://localhost', email: 'ruth@example.org', accountId: 'ruth' };

/** A device whose sign-in has ended, with an edit that its full disk could not store. */
async function pausedDevice() {
  const journal = await testJournal();
  await journal.adopt(owner);
  jest.spyOn(journal, 'saveDraft').mockRejectedValue(new Error('full'));
  const parked = new Map([
    ['a', { draft: { ...blankDraft('sermon'), id: 'a', title: 'Kept aside' } }],
  ]);
  const parking = { all: () => [...parked.values()], unpark: (id) => parked.delete(id) };
  const client = createClient({ clear: async () => {} });
  const services = { journal, parking, client, sync: createSyncRunner({ journal, client }) };
  return { ...services, store: createStore(services, DEFAULT_SETTINGS, { owner }) };
}

test('a parked edit is named before signing out, and removed with the journal', async () => {
  const { store, journal, parking } = await pausedDevice();
  expect(await store.dispatch(findUnsent())).toMatchObject({
    isChecked: false,
    parkedTitles: ['Kept aside'],
  });
  await store.dispatch(signOut());
  expect([parking.all(), await journal.readOwner()]).toEqual([[], null]);
});

test('a journal that could not be removed is still its owner’s', async () => {
  const { store, journal } = await pausedDevice();
  jest.spyOn(journal, 'erase').mockRejectedValue(new Error('full'));
  await expect(store.dispatch(signOut())).rejects.toThrow('full');
  expect(store.getState().account.owner).toEqual(owner);
});

test('signing out is refused while a restore is writing', async () => {
  const { store, journal } = await pausedDevice();
  store.dispatch(transferSlice.actions.started('Restoring'));
  await expect(store.dispatch(signOut())).rejects.toThrow('Restoring is still under way');
  expect(await journal.readOwner()).toEqual(owner);
});
