/** @import { Link } from '../../utils/journal/records.js' */
/** @import { Passage } from '../../utils/scripture/numbering.js' */
import isEqual from 'lodash/isEqual.js';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '../../components/Button.js';
import { RemovableChip } from '../../components/Chip.js';
import { ScrollingRow } from '../../components/ControlRows.js';
import { Panel } from '../../components/Sheet.js';
import { PlusIcon } from '../../components/icons.js';
import { passageName, toOsis } from '../../utils/scripture/passage.js';
import { SPACE } from '../../utils/theme/tokens.js';
import { PassagePreview } from './PassagePreview.js';

/** @typedef {{onOpen: (passage: Passage) => void, onRemove: (link: Link) => void}} ChipActions */

const PassageChip = memo(
  /** @param {{link: Link} & ChipActions} props */
  function PassageChip({ link, onOpen, onRemove }) {
    return (
      <RemovableChip
        label={passageName(link)}
        onPress={() => onOpen(link)}
        onRemove={() => onRemove(link)}
      />
    );
  },
  isEqual,
);

export const PassageTray = memo(
  /** @param {{links: Link[], current?: Link, onInsert: (text: string) => void, onAdd: () => void} & ChipActions} props */
  function PassageTray({ links, current, onOpen, onRemove, onInsert, onAdd }) {
    const { bottom } = useSafeAreaInsets();
    const row = useRef(/** @type {import('react-native').ScrollView | null} */ (null));
    const shownCount = useRef(links.length);
    // Notes are written downwards, so the newest chip is the last.
    const showNewChip = () => {
      if (links.length > shownCount.current) row.current?.scrollToEnd({ animated: false });
      shownCount.current = links.length;
    };
    return (
      <Panel role="region" aria-label="Passages" style={{ paddingBottom: bottom + SPACE.xs }}>
        {current && <PassagePreview passage={current} onInsert={onInsert} onOpen={onOpen} />}
        <View style={styles.chips}>
          {links.length > 0 ? (
            <>
              <ScrollingRow ref={row} onContentSizeChange={showNewChip} style={styles.row}>
                {links.map((link) => (
                  <PassageChip key={toOsis(link)} link={link} onOpen={onOpen} onRemove={onRemove} />
                ))}
              </ScrollingRow>
              <IconButton label="Add passage" icon={PlusIcon} onPress={onAdd} />
            </>
          ) : (
            <View style={styles.invitation}>
              <Button kind="plain" icon={PlusIcon} label="Add passage" onPress={onAdd} />
            </View>
          )}
        </View>
      </Panel>
    );
  },
);

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.xs,
    paddingRight: SPACE.sm,
  },
  row: { flex: 1 },
  invitation: { paddingLeft: SPACE.lg, paddingVertical: SPACE.xs },
});
