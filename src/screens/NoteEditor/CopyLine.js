import { AppText } from '../../components/AppText.js';
import { Gutter } from '../../components/Screen.js';
import { Touchable } from '../../components/Touchable.js';
import { useAppNavigation } from '../../hooks/useAppNavigation.js';
import { useTitle } from '../../hooks/useEntries.js';
import { copyRemark } from '../../utils/journal/wording.js';

/** Says that a note is a copy, and leads to its original. @param {{originalId: string}} props */
export function CopyLine({ originalId }) {
  const { openNote } = useAppNavigation();
  const title = useTitle(originalId);
  return (
    <Gutter>
      <Touchable disabled={!title} onPress={() => openNote(originalId)}>
        <AppText variant="detail" tone="accent" numberOfLines={2}>
          {title === undefined ? 'Copy' : copyRemark(title)}
        </AppText>
      </Touchable>
    </Gutter>
  );
}
