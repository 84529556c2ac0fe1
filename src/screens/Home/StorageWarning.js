import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/Button.js';
import { Touchable } from '../../components/Touchable.js';
import { CloseIcon } from '../../components/icons.js';
import { useStorageWarning } from '../../hooks/useStorageWarning.js';
import { SPACE } from '../../utils/theme/tokens.js';
import { SafekeepingSheet } from './SafekeepingSheet.js';

export function StorageWarning() {
  const { isDue, dismiss } = useStorageWarning();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  if (!isDue) return null;
  return (
    <View role="region" aria-label="Storage warning" style={styles.warning}>
      <Touchable onPress={() => setIsHelpOpen(true)} style={styles.words}>
        <AppText variant="detail" tone="muted">
          This browser may clear your journal.{' '}
          <AppText variant="detail" tone="accent">
            Install the app or make a backup.
          </AppText>
        </AppText>
      </Touchable>
      <IconButton label="Dismiss storage warning" icon={CloseIcon} tone="muted" onPress={dismiss} />
      {isHelpOpen && <SafekeepingSheet onClose={() => setIsHelpOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.sm,
    paddingBottom: SPACE.sm,
  },
  words: { flex: 1 },
});
