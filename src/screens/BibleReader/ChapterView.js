/** @import { Chapter } from '../../hooks/useBible.js' */
/** @import { Passage } from '../../utils/scripture/numbering.js' */
/** @import { Measurable } from './verseGeometry.js' */
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { toBlocks } from '../../utils/scripture/bibleLines.js';
import { passageCovers } from '../../utils/scripture/passage.js';
import { SPACE } from '../../utils/theme/tokens.js';
import { TextBlock } from './TextBlock.js';
import { useVerseScroll } from './useVerseScroll.js';
import { measureVerses } from './verseGeometry';

/**
 * @typedef {{verseInView: (preferred?: number) => number | undefined}} ChapterHandle
 * @typedef {object} Props
 * @property {{verse: number, chapter: Passage, marked?: Passage}} place
 * @property {Passage} [selection]
 * @property {import('react').ReactNode} header
 * @property {(verse: number) => void} onVersePress
 * @property {(verse: number) => void} onOfferKjv
 * @property {(verse: number) => void} onRead
 * @property {import('react').Ref<ChapterHandle>} ref
 */

const BLOCKS_AHEAD = 40;

/** @param {Props & {chapter: Chapter}} props */
function Page({ chapter, place, selection, header, onVersePress, onOfferKjv, onRead, ref }) {
  const { translation, first } = chapter.passage;
  const blocks = useMemo(() => toBlocks(chapter.lines), [chapter.lines]);
  // A long chapter first draws as far as it will be scrolled, and the rest a frame later.
  const firstCount =
    blocks.findIndex(({ pieces }) => pieces.some(({ verse }) => verse === place.verse)) +
    BLOCKS_AHEAD;
  const [isWhole, setIsWhole] = useState(firstCount >= blocks.length);
  useEffect(() => {
    const request = requestAnimationFrame(() => setIsWhole(true));
    return () => cancelAnimationFrame(request);
  }, []);
  const drawnBlocks = isWhole ? blocks : blocks.slice(0, firstCount);
  const page = useRef(/** @type {View | null} */ (null));
  const [drawn] = useState(() => blocks.map(() => ({})));
  // The last chapter stays on screen for the moment that the next takes to load.
  const isCurrent = place.chapter.first === first && place.chapter.translation === translation;

  const measure = () =>
    measureVerses(
      drawnBlocks,
      drawn,
      /** @type {Measurable} */ (/** @type {unknown} */ (page.current)),
    );
  const { verseInView, scrollProps } = useVerseScroll({
    first,
    place: isCurrent ? place : undefined,
    selection,
    measure,
    onRead,
  });
  useImperativeHandle(ref, () => ({ verseInView }));

  /** @type {(passage: Passage | undefined, verse: number) => boolean} */
  const within = (passage, verse) =>
    passage !== undefined && passageCovers(passage, translation, verse);
  return (
    <ScrollView {...scrollProps} style={styles.scroller}>
      <View ref={page} collapsable={false} style={styles.page}>
        {header}
        {drawnBlocks.map(({ kind, pieces }, index) => (
          <TextBlock
            key={index}
            drawn={drawn[index]}
            kind={kind}
            pieces={pieces.map((piece, position) => ({
              ...piece,
              ...chapter.verseMarks.get(piece.verse),
              closesVerse:
                (pieces[position + 1] ?? blocks[index + 1]?.pieces[0])?.verse !== piece.verse,
              isSelected: within(selection, piece.verse),
              isMarked: within(place.marked, piece.verse),
              isTabStop: piece.verse === (selection?.last ?? (isCurrent ? place.verse : first)),
            }))}
            onVersePress={onVersePress}
            onOfferKjv={onOfferKjv}
          />
        ))}
      </View>
    </ScrollView>
  );
}

/** @param {Props & {chapter?: Chapter}} props */
export const ChapterView = ({ chapter, ...props }) =>
  chapter ? (
    <Page
      key={`${chapter.passage.translation} ${chapter.passage.first}`}
      chapter={chapter}
      {...props}
    />
  ) : (
    <View style={styles.scroller} />
  );

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  page: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xl * 2 },
});
