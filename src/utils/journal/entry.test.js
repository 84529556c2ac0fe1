import { fromOsis, toOsis } from '../scripture/passage.js';
import { addTags, blankDraft, lengthProblem, withinLimits } from './entry.js';
import { entryAsText } from '../backup/exportText.js';
import { currentLinks, pickPassage, removePassage, shownLinks } from './links.js';
import { createNoteScanner } from '../editor/typedReferences.js';

test('a field over its limit keeps its last value, and the others are stored', () => {
  const last = { ...blankDraft('sermon'), title: 'fits' };
  const { draft, problems } = withinLimits({ ...last, title: 'x'.repeat(123), body: 'new' }, last);
  expect(draft).toMatchObject({ title: 'fits', body: 'new' });
  expect(problems).toEqual(['The title is 3 characters over the limit of 120.']);
  expect(lengthProblem('title', '🙏'.repeat(120))).toBeUndefined();
});

test('tags are tidied, and those that do not fit are handed back', () => {
  expect(addTags(['Hope'], ' #hope, new  life,,').tags).toEqual(['Hope', 'new life']);
  const { tags, rest, problem } = addTags([...'abcdefghi'], 'j, k, l');
  expect([tags.length, rest]).toEqual([10, 'k, l']);
  expect(problem).toMatch(/up to 10 tags/);
});

test('a removed chip stays removed until it is picked', () => {
  const passage = fromOsis('Mark.2.15', 'WEB');
  const shown = (links, typed) => shownLinks(currentLinks(links, typed)).map(toOsis);
  const removed = removePassage([], passage, [passage]);
  expect(shown(currentLinks(removed, []), [passage])).toEqual([]);
  expect(shown(pickPassage(removed, passage), [])).toEqual(['Mark.2.15']);
});

test('the previewed passage is the one at the cursor, on its line', () => {
  const body = '\nJn 3:16 then Rom 8:28\nplain';
  const at = (cursor) => createNoteScanner('WEB').passageAt(body, cursor);
  expect([at(0), toOsis(at(1)), toOsis(at(22)), at(23)]).toEqual([
    undefined,
    'John.3.16',
    'Rom.8.28',
    undefined,
  ]);
});

test('an entry reads as text, with its details and passages', () => {
  const draft = {
    ...blankDraft('prayer', fromOsis('Ps.23', 'KJV')),
    title: 'Rest',
    body: 'One\nTwo',
    sermonDate: '2027-01-03',
    answeredAt: '2027-01-04',
    tags: ['a', 'b'],
  };
  expect(entryAsText(draft)).toBe(
    'Rest\nType: Prayer\nDate: 3 Jan 2027\nTags: a, b\nPassages: Psalm 23 (KJV)\nPrayer: Answered 4 Jan 2027\n\nOne\nTwo',
  );
});
