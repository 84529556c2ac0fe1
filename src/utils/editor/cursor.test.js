import { cursorAfter } from './cursor.js';

test.each([
  ['one| two', 'one| two three'],
  ['one two|', 'zero one two|'],
  ['one two| three', 'zero one two| three four'],
])('a cursor at %j stays by its words: %j', (before, after) => {
  const texts = [before, after].map((text) => text.replace('|', ''));
  expect(cursorAfter(...texts, before.indexOf('|'))).toBe(after.indexOf('|'));
});
