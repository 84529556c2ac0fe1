import { blankDraft } from '../journal/entry.js';
import { createNoteSaver } from './noteSaver.js';
import { createNoteScanner } from './typedReferences.js';

test('a parked draft stays until a write that holds its words has landed, and no longer', async () => {
  const draft = blankDraft('sermon');
  const writes = [];
  let parked;
  const saver = createNoteSaver({
    draft,
    scanner: createNoteScanner('WEB'),
    write: () => new Promise((resolve) => writes.push(resolve)),
    parking: { park: ({ body }) => (parked = body), unpark: () => (parked = undefined) },
    onStatus: () => {},
    onLimits: () => {},
  });
  const landWrite = async () => {
    writes.shift()();
    await new Promise(setImmediate);
  };

  saver.take({ ...draft, body: 'a' });
  saver.flush();
  saver.take({ ...draft, body: 'ab' });
  saver.suspend();
  await landWrite();
  expect(parked).toBe('ab');
  saver.take({ ...draft, body: 'abc' });
  await landWrite();
  expect(parked).toBeUndefined();
  saver.close();
});
