import { BLANK_IN_WEB } from './numbering.js';
import { chapterPassage, versePassage, withText } from './passage.js';
import { selectionOn } from './selection.js';

describe.each(BLANK_IN_WEB)('verse %i, which the WEB leaves blank', (blank) => {
  const selected = (translation, first, last) =>
    selectionOn({ translation, first, last }, chapterPassage(translation, blank));

  test('is picked from the KJV', () => {
    expect(withText(versePassage('WEB', blank))).toEqual(versePassage('KJV', blank));
    expect(withText(versePassage('WEB', blank - 1)).translation).toBe('WEB');
  });

  test('is never an end of a selection there', () => {
    expect(selected('WEB', blank, blank)).toBeUndefined();
    expect(selected('WEB', blank - 1, blank)).toEqual(versePassage('WEB', blank - 1));
    expect(selected('WEB', blank, blank + 1)).toEqual(versePassage('WEB', blank + 1));
    expect(selected('WEB', blank - 1, blank + 1)).toMatchObject({
      first: blank - 1,
      last: blank + 1,
    });
    expect(selected('KJV', blank, blank)).toEqual(versePassage('KJV', blank));
  });
});
