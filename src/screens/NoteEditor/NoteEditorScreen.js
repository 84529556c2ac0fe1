/** @import { StackParams } from '../../hooks/useAppNavigation.js' */
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Interruption } from '../../components/Interruption.js';
import { useOpenedDraft } from '../../hooks/useOpenedDraft.js';
import { KEEP_DELETED_DAYS } from '../../utils/journal/countdown.js';
import { Editor } from './Editor.js';

/** @param {import('@react-navigation/native-stack').NativeStackScreenProps<StackParams, 'Note'>} props */
export function NoteEditorScreen({ route, navigation }) {
  const { opened, failure } = useOpenedDraft(route.params);
  if (opened) return <Editor opened={opened} />;
  if (opened === undefined && !failure) return null;
  return (
    <Interruption title={failure ? 'This note could not be opened' : 'This note is not here'}>
      <AppText>
        {failure?.message ??
          `If it was deleted in the last ${KEEP_DELETED_DAYS} days, it is in Settings under Recently deleted.`}
      </AppText>
      <Button kind="primary" label="Back" onPress={navigation.goBack} />
    </Interruption>
  );
}
