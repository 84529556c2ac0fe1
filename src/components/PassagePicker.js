/** @import { Book } from '../utils/scripture/books.js' */
/** @import { Passage, Translation } from '../utils/scripture/numbering.js' */
import { useState } from 'react';
import { FIRST_NEW_TESTAMENT_BOOK } from '../utils/scripture/books.js';
import { chapterCount, verseId, verseParts } from '../utils/scripture/numbering.js';
import { chapterPassage, passageName, versePassage, withText } from '../utils/scripture/passage.js';
import { readPickerText } from '../utils/scripture/pickerText.js';
import { RADIUS, SPACE } from '../utils/theme/tokens.js';
import { AppText, SectionHeading } from './AppText.js';
import { Button } from './Button.js';
import { Chip } from './Chip.js';
import { WrappingRow } from './ControlRows.js';
import { TextField } from './Field.js';
import { Gutter } from './Screen.js';
import { Sheet, SheetBody } from './Sheet.js';
import { Touchable } from './Touchable.js';
import { LeftIcon } from './icons.js';
import { themedStyles } from './theme.js';

/** @param {{noun: string, count: number, onPick: (number: number) => void}} props */
function NumberGrid({ noun, count, onPick }) {
  const styles = useStyles();
  return (
    <WrappingRow>
      {Array.from({ length: count }, (_, index) => (
        <Touchable
          key={index}
          aria-label={`${noun} ${index + 1}`}
          onPress={() => onPick(index + 1)}
          style={styles.number}
        >
          <AppText>{index + 1}</AppText>
        </Touchable>
      ))}
    </WrappingRow>
  );
}

/** @param {{heading: string, books: Book[], onPick: (book: Book) => void}} props */
const BookGroup = ({ heading, books, onPick }) =>
  books.length > 0 && (
    <>
      <SectionHeading>{heading}</SectionHeading>
      <WrappingRow>
        {books.map((book) => (
          <Chip key={book.osis} label={book.name} onPress={() => onPick(book)} />
        ))}
      </WrappingRow>
    </>
  );

/**
 * Book, chapter and verse, by tapping or by typing a reference.
 * @param {{title: string, verb: string, translation: Translation, onPick: (passage: Passage) => void, onClose: () => void}} props
 */
export function PassagePicker({ title, verb, translation, onPick, onClose }) {
  const styles = useStyles();
  const [text, setText] = useState('');
  const [{ book, chapter }, setStep] = useState(
    /** @type {{book?: Book, chapter?: number}} */ ({}),
  );
  const typed = readPickerText(text, translation);

  /** @param {Book} picked */
  const pickBook = (picked) =>
    setStep({ book: picked, chapter: chapterCount(picked.number) === 1 ? 1 : undefined });
  const submit = () => {
    if (typed.passage) onPick(typed.passage);
    else if (text.trim() && typed.books[0]) pickBook(typed.books[0]);
  };

  function renderStep() {
    if (book && chapter) {
      const whole = chapterPassage(translation, verseId(book.number, chapter, 1));
      return (
        <>
          <WrappingRow>
            <Button
              kind="plain"
              icon={LeftIcon}
              label="Chapters"
              onPress={() => setStep({ book })}
            />
          </WrappingRow>
          <Button
            kind="primary"
            label={`${verb} ${passageName(whole)}`}
            onPress={() => onPick(whole)}
          />
          <SectionHeading>Or choose a verse</SectionHeading>
          <NumberGrid
            noun="Verse"
            count={verseParts(whole.last).verse}
            onPick={(verse) => onPick(withText(versePassage(translation, whole.first + verse - 1)))}
          />
        </>
      );
    }
    if (book) {
      return (
        <>
          <WrappingRow>
            <Button kind="plain" icon={LeftIcon} label="Books" onPress={() => setStep({})} />
          </WrappingRow>
          <SectionHeading>{`${book.name}: choose a chapter`}</SectionHeading>
          <NumberGrid
            noun="Chapter"
            count={chapterCount(book.number)}
            onPick={(picked) => setStep({ book, chapter: picked })}
          />
        </>
      );
    }
    if (typed.passage)
      return (
        <Button kind="primary" label={`${verb} ${passageName(typed.passage)}`} onPress={submit} />
      );
    return (
      <>
        <BookGroup
          heading="Old Testament"
          books={typed.books.filter((each) => each.number < FIRST_NEW_TESTAMENT_BOOK)}
          onPick={pickBook}
        />
        <BookGroup
          heading="New Testament"
          books={typed.books.filter((each) => each.number >= FIRST_NEW_TESTAMENT_BOOK)}
          onPick={pickBook}
        />
      </>
    );
  }

  return (
    <Sheet isTall title={title} onClose={onClose}>
      <Gutter style={styles.search}>
        <TextField
          label="Reference"
          isLabelHidden
          placeholder="Type a reference, like Rom 8:28-30"
          problem={typed.problem}
          value={text}
          onChangeText={(next) => {
            setText(next);
            setStep({});
          }}
          onSubmitEditing={submit}
          autoCorrect={false}
          returnKeyType="go"
        />
      </Gutter>
      <SheetBody key={`${book?.osis} ${chapter}`}>{renderStep()}</SheetBody>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  search: { paddingBottom: SPACE.md },
  number: {
    minWidth: 50,
    minHeight: 48,
    paddingHorizontal: SPACE.sm,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.control,
  },
}));
