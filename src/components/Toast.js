import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../utils/theme/tokens.js';
import { AppText } from './AppText.js';
import { themedStyles } from './theme.js';

/** @param {{notice: {message: string, isError?: boolean} | null}} props */
export function Toast({ notice }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice]);
  return (
    notice && (
      <View role="alert" style={[styles.place, { top: top + SPACE.md }]}>
        <View style={[styles.toast, notice.isError && styles.error]}>
          <AppText variant="control" tone="onAccent">
            {notice.message}
          </AppText>
        </View>
      </View>
    )
  );
}

const useStyles = themedStyles(({ colors }) => ({
  place: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    backgroundColor: colors.accent,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  error: { backgroundColor: colors.danger },
}));
