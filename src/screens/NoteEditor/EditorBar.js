/** @import { Autosave } from '../../hooks/useAutosave.js' */
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { WrappingRow } from '../../components/ControlRows.js';
import { LeftIcon } from '../../components/icons.js';
import { themedStyles } from '../../components/theme.js';
import { RADIUS, SPACE } from '../../utils/theme/tokens.js';

const STATUS = {
  blank: '',
  saving: 'Saving…',
  saved: 'Saved',
  failed: 'Can’t save',
  overLimit: 'Too long',
};

/** @param {{state: Autosave['state'], onBack: () => void, onDetails: () => void}} props */
export function EditorBar({ state, onBack, onDetails }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <AppText role="heading" aria-level={1} style={styles.unseen}>
        Note editor
      </AppText>
      <Button kind="plain" icon={LeftIcon} label="Back" onPress={onBack} />
      <AppText
        variant="caption"
        tone={state === 'failed' || state === 'overLimit' ? 'danger' : 'muted'}
        style={styles.status}
      >
        {STATUS[state]}
      </AppText>
      <Button kind="plain" label="Details" onPress={onDetails} />
    </View>
  );
}

/** @param {{autosave: Autosave, onCopy: () => void}} props */
export function SaveProblems({ autosave: { state, problems }, onCopy }) {
  const styles = useStyles();
  if (problems.length === 0) return null;
  const advice =
    state === 'failed'
      ? 'Your text is still here, and the app keeps trying.'
      : 'Nothing has been cut, but this change is stored only once it fits. The rest of the note is stored as usual.';
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.problems}
      contentContainerStyle={styles.problemsContent}
    >
      <AppText role="alert" aria-live="polite" variant="detail" tone="danger">
        {[...problems, advice].join(' ')}
      </AppText>
      <WrappingRow>
        <Button kind="plain" label="Copy text" onPress={onCopy} />
      </WrappingRow>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.gutter,
    paddingTop: SPACE.sm,
  },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0.01 },
  status: { flex: 1, textAlign: 'center' },
  problems: {
    flexGrow: 0,
    maxHeight: '30%',
    marginHorizontal: SPACE.gutter,
    borderWidth: 1,
    borderColor: colors.danger,
    borderRadius: RADIUS.control,
  },
  problemsContent: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md },
}));
