/** @import { ReaderParams } from '../../hooks/useAppNavigation.js' */
import { useEffect } from 'react';
import { useLastPlace } from '../../hooks/useReadingPosition.js';
import { useDefaultTranslation } from '../../hooks/useSettings.js';
import { convertVerse, verseId } from '../../utils/scripture/numbering.js';
import { Reader } from './Reader.js';
import { paramsAt } from './readerParams.js';

/** @typedef {{route: {params?: ReaderParams}, navigation: {setParams: (params: ReaderParams) => void, goBack: () => void}}} Props */

const FIRST_VISIT = verseId(43, 1, 1);

/** The reader as a tab, which resumes where reading stopped. @param {Props} props */
export function BibleTabScreen({ route: { params }, navigation }) {
  const defaultTranslation = useDefaultTranslation();
  const lastPlace = useLastPlace();
  const needsPlace = !params?.osis;
  const linkedTranslation = params?.translation;

  useEffect(() => {
    if (!needsPlace || lastPlace === undefined) return;
    const place = lastPlace ?? { translation: defaultTranslation, verse: FIRST_VISIT };
    const translation = linkedTranslation ?? place.translation;
    navigation.setParams(
      paramsAt(translation, convertVerse(place.verse, place.translation, translation)),
    );
  }, [defaultTranslation, lastPlace, linkedTranslation, navigation, needsPlace]);

  if (needsPlace || lastPlace === undefined) return null;
  return <Reader params={params} onChange={navigation.setParams} lastPlace={lastPlace} />;
}

/** The reader above a note or Home, with a way back. @param {Props} props */
export const PassageScreen = ({ route, navigation }) => (
  <Reader params={route.params ?? {}} onChange={navigation.setParams} onBack={navigation.goBack} />
);
