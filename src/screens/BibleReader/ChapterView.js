/** @import { Chapter } from '../../hooks/useBible.js' */
/** @import { Passage } from '../../utils/scripture/numbering.js' */
/** @import { Measurable } from './verseGeometry.js' */
import debounce from 'lodash/debounce.js';
import { useEffect, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { toBlocks } from '../../utils/scripture/bibleLines.js';
import { passageCovers } from '../../utils/scripture/passage.js';
import { SPACE } from '../../utils/theme/tokens.js';
import { TextBlock } from './TextBlock.js';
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

// Room above a verse that is scrolled to.
const HEADROOM = 48;
const BLOCKS_AHEAD = 40;
const SETTLED_MS = 250;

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
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const page = useRef(/** @type {View | null} */ (null));
  const [drawn] = useState(() => blocks.map(() => ({})));
  const frame = useRef({ offset: 0, height: 0, isPlaced: false });
  // The last chapter stays on screen for the moment that the next takes to load.
  const isCurrent = place.chapter.first === first && place.chapter.translation === translation;

  const measure = () =>
    measureVerses(
      drawnBlocks,
      drawn,
      /** @type {Measurable} */ (/** @type {unknown} */ (page.current)),
    );
  /** @param {number} y */
  const scrollTo = (y) => {
    frame.current.offset = Math.max(0, y);
    scroller.current?.scrollTo({ y: frame.current.offset, animated: false });
  };
  const showPlace = () => {
    if (isCurrent)
      scrollTo(place.verse === first ? 0 : (measure().get(place.verse) ?? 0) - HEADROOM);
  };
  /** @type {ChapterHandle['verseInView']} */
  const verseInView = (preferred) => {
    const { offset, height } = frame.current;
    if (!isCurrent || height === 0) return undefined;
    const tops = measure();
    const preferredTop = tops.get(preferred ?? 0) ?? -1;
    if (preferredTop >= offset && preferredTop < offset + height) return preferred;
    return offset <= 0
      ? first
      : ([...tops].filter(([, top]) => top <= offset + HEADROOM + 1).pop()?.[0] ?? first);
  };
  useImperativeHandle(ref, () => ({ verseInView }));

  const latest = useRef({ showPlace, verseInView });
  useLayoutEffect(() => {
    latest.current = { showPlace, verseInView };
  });
  useLayoutEffect(() => latest.current.showPlace(), [place]);

  const reportPlace = useMemo(
    () =>
      debounce(() => {
        const verse = latest.current.verseInView();
        if (verse) onRead(verse);
      }, SETTLED_MS),
    [onRead],
  );
  useEffect(() => reportPlace.cancel, [reportPlace]);

  /** The verse sheet takes room from the page, and must not cover the verse that opened it. @param {number} height */
  function onResize(height) {
    const hasShrunk = height < frame.current.height;
    frame.current.height = height;
    if (!hasShrunk || !selection) return;
    const tops = measure();
    const [top = 0, end = top + HEADROOM * 2] = [
      tops.get(selection.last),
      tops.get(selection.last + 1),
    ];
    const wanted = Math.min(top - HEADROOM / 2, end + HEADROOM / 2 - height);
    if (wanted > frame.current.offset) scrollTo(wanted);
  }

  /** @type {(passage: Passage | undefined, verse: number) => boolean} */
  const within = (passage, verse) =>
    passage !== undefined && passageCovers(passage, translation, verse);
  return (
    <ScrollView
      ref={scroller}
      style={styles.scroller}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        frame.current.offset = nativeEvent.contentOffset.y;
        reportPlace();
      }}
      onLayout={({ nativeEvent }) => onResize(nativeEvent.layout.height)}
      // On a phone the first scroll can come before there is any content to scroll.
      onContentSizeChange={() => {
        if (!frame.current.isPlaced) showPlace();
        frame.current.isPlaced = true;
      }}
    >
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
