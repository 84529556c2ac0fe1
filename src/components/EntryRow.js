/** @import { Matcher } from '../utils/search/excerpt.js' */
/** @import { EntrySummary } from '../utils/journal/records.js' */
import capitalize from 'lodash/capitalize.js';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { formatDate } from '../utils/journal/dates.js';
import { copyRemark } from '../utils/journal/wording.js';
import { SPACE } from '../utils/theme/tokens.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';
import { themedStyles } from './theme.js';

/** @param {{text: string, matcher?: Matcher}} props */
function Marked({ text, matcher }) {
  const styles = useStyles();
  return (matcher?.split(text) ?? [text]).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} style={styles.match}>
        {run}
      </Text>
    ),
  );
}

/**
 * The frame of any row in a list.
 * @param {{onPress?: () => unknown, testID?: string, action?: import('react').ReactNode, children: import('react').ReactNode}} props
 */
export function Row({ onPress, testID, action, children }) {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {children}
        </Touchable>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

export const EntryRow = memo(
  /** @param {{entry: EntrySummary, onOpen?: (id: string) => void, matcher?: Matcher, remark?: string, action?: import('react').ReactNode}} props */
  function EntryRow({ entry, onOpen, matcher, remark, action }) {
    const answered = entry.answeredAt && `Answered ${formatDate(entry.answeredAt)}`;
    return (
      <Row testID="entry-row" onPress={onOpen && (() => onOpen(entry.id))} action={action}>
        <AppText variant="strong" numberOfLines={2}>
          <Marked text={entry.title} matcher={matcher} />
        </AppText>
        <AppText variant="caption" tone="muted">
          {[capitalize(entry.type), formatDate(entry.sermonDate), answered, remark]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        {entry.originalTitle !== null && (
          <AppText variant="caption" tone="accent" numberOfLines={1}>
            {copyRemark(entry.originalTitle)}
          </AppText>
        )}
        {entry.excerpt !== '' && (
          <AppText variant="detail" tone="muted" numberOfLines={matcher ? 2 : 1}>
            <Marked text={entry.excerpt} matcher={matcher} />
          </AppText>
        )}
      </Row>
    );
  },
);

const useStyles = themedStyles(({ colors }) => ({
  row: {
    marginHorizontal: SPACE.gutter,
    borderBottomWidth: 1,
    borderColor: colors.line,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 170, paddingVertical: SPACE.md, gap: 2 },
  action: { paddingVertical: SPACE.sm, maxWidth: '100%' },
  match: { backgroundColor: colors.yellow, color: colors.text },
}));
