import fc from 'fast-check';
import cases from '../../../test/cases/references.json';
import { BOOKS } from './books.js';
import { findPassages, findReferences } from './findReferences.js';
import { fromOsis, passageName } from './passage.js';
import { readPickerText } from './pickerText.js';

const osisIn = (text) => findReferences(text).map((found) => found.osis);

test.each(cases)('$kind: $text', ({ text, expect: expected }) =>
  expect(osisIn(text)).toEqual(expected),
);

test.each([
  ['Rom 8:1 - 3 things', 'Rom.8.1'],
  ['Rom 8:28 - 30 all things', 'Rom.8.28-Rom.8.30'],
  ['Rom 8:28 and 29', 'Rom.8.28 Rom.8.29'],
  ['John 3:16, 2 asked about it', 'John.3.16'],
  ['John 3:16 and verse 18', 'John.3.16 John.3.18'],
  ['Rom 8:1 John 3:16', 'Rom.8.1 John.3.16'],
  ['Rom 3:23;6:23', 'Rom.3.23 Rom.6.23'],
  ['Psalm 23;1 John 4:8', 'Ps.23 1John.4.8'],
  ['Psalms 23, 24', 'Ps.23 Ps.24'],
  ['Psalm 23: 3 things', 'Ps.23'],
  ['Psalm 1 John 3:16', 'Ps.1 John.3.16'],
  ['Point 1 John 4:14', 'John.4.14'],
  ['Matt 5-7', 'Matt.5-Matt.7'],
  ['Jude 20-21', 'Jude.1.20-Jude.1.21'],
  ['Philemon verse 6', 'Phlm.1.6'],
  ['First Corinthians 13', '1Cor.13'],
  ['Phillipians 4:13', 'Phil.4.13'],
  ['Pslams 23:1', 'Ps.23.1'],
  ['Is 53:5', 'Isa.53.5'],
  ['read acts 2 tonight', 'Acts.2'],
  ['John 3:16-99', 'John.3.16'],
  ['1stJohn 1:9', '1John.1.9'],
  ['Revel 3:20', 'Rev.3.20'],
  ['Ezekial 37', 'Ezek.37'],
  ['- acts 2 pentecost', 'Acts.2'],
  ['Rom 8:1, 4 soils', 'Rom.8.1'],
  ['Rom 8:1, 4 says so', 'Rom.8.1 Rom.8.4'],
  ['the 23rd Psalm, then chapter 4 of 1 John', 'Ps.23 1John.4'],
  ['chapter 3 of the book', ''],
  ['see Mark 6:30 Tuesday', ''],
  ['either 1:15 or later, which proves 2 things', ''],
  ['Is 10:30 too late?', ''],
  ['Call Mark 10:30', ''],
  ['number 3:16', ''],
  ['2 John 3:16', ''],
  ['john3@example.com', ''],
  ['Mark 9-11am', ''],
])('%s', (text, expected) => expect(osisIn(text).join(' ')).toBe(expected));

test('offsets point at each reference', () => {
  const text = '🙏 See (1 Cor 13:4–7, 13) and\nII Tim 3:16.';
  expect(findReferences(text).map(({ from, to }) => text.slice(from, to))).toEqual([
    '1 Cor 13:4–7',
    '13',
    'II Tim 3:16',
  ]);
});

test('every book is found by its name and by its code', () => {
  for (const { name, osis } of BOOKS) {
    expect(osisIn(`${name} 1:2 and ${osis} 1:3`)).toEqual([`${osis}.1.2`, `${osis}.1.3`]);
  }
});

test('a verse that one translation lacks is linked in the other', () => {
  const translationOf = (text, preferred) => findPassages(text, preferred)[0].passage.translation;
  expect(translationOf('Acts 8:37', 'WEB')).toBe('KJV');
  expect(translationOf('Rom 16:25', 'WEB')).toBe('KJV');
  expect(translationOf('Rom 14:24', 'KJV')).toBe('WEB');
});

test('the picker needs only the start of a name', () => {
  expect(passageName(readPickerText('song 4', 'WEB').passage)).toBe('Song of Solomon 4');
  expect(passageName(readPickerText('1 thessa 5:16', 'WEB').passage)).toBe('1 Thessalonians 5:16');
  expect(readPickerText('john', 'WEB').books.map((book) => book.osis)).toEqual([
    'John',
    '1John',
    '2John',
    '3John',
  ]);
  expect(readPickerText('john 99', 'WEB').problem).toBe('John has no such chapter or verse.');
});

test('any text gives real passages, in order', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      'Rom',
      'John',
      '1',
      'II',
      'ps',
      'Jude',
      ' ',
      ' ',
      ':',
      '.',
      '-',
      '–',
      ',',
      ';',
      '\n',
      'and',
      'v',
      'pm',
    ),
    fc.nat(200).map(String),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
      let readTo = 0;
      for (const { osis, from, to } of findReferences(pieces.join(''))) {
        expect(fromOsis(osis, 'KJV')).toBeDefined();
        expect(from >= readTo && to > from).toBe(true);
        readTo = to;
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});

// A scan that grew with the square of the length would not finish on these.
test.each(['a', '1', ' ', 'Rom ', '1:', 'song of ', 'Rom 8:99,'])(
  'a million characters of "%s" hold no reference',
  (unit) => {
    expect(findReferences(`${unit.repeat(1e6 / unit.length)} x 1`)).toEqual([]);
  },
);
