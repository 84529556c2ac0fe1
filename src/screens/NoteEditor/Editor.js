/** @import { OpenedDraft } from '../../hooks/useOpenedDraft.js' */
/** @import { Draft } from '../../utils/journal/records.js' */
/** @import { BodyHandle } from './NoteBody.js' */
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { PassagePicker } from '../../components/PassagePicker.js';
import { Screen } from '../../components/Screen.js';
import { useAppNavigation } from '../../hooks/useAppNavigation.js';
import { useAutosave } from '../../hooks/useAutosave.js';
import { useSetDeleted } from '../../hooks/useEntries.js';
import { useDefaultTranslation } from '../../hooks/useSettings.js';
import { useSharing } from '../../hooks/useSharing.js';
import { useTypedReferences } from '../../hooks/useTypedReferences.js';
import { entryAsText } from '../../utils/backup/exportText.js';
import { createNoteScanner, lineAround } from '../../utils/editor/typedReferences.js';
import { DetailsSheet } from './DetailsSheet.js';
import { EditorBar, SaveProblems } from './EditorBar.js';
import { EditorFrame } from './EditorFrame';
import { LeaveGuard } from './LeaveGuard.js';
import { NoteBody } from './NoteBody';
import { NoteHeading } from './NoteHeading.js';
import { PassageTray } from './PassageTray.js';

/** @param {{opened: OpenedDraft}} props */
export function Editor({ opened }) {
  const { id } = opened.draft;
  const navigation = useNavigation();
  const { goBack, openPassage } = useAppNavigation();
  const { copy, share } = useSharing();
  const setDeleted = useSetDeleted();
  const translation = useDefaultTranslation();

  const form = useForm({ defaultValues: opened.draft });
  const [scanner] = useState(() => createNoteScanner(translation));
  const body = useRef(/** @type {BodyHandle | null} */ (null));
  const cursor = useRef(opened.draft.body.length);
  const autosave = useAutosave(form, opened, scanner);
  const { links, current, pick, remove, refresh } = useTypedReferences(form, scanner, cursor);
  const [sheet, setSheet] = useState(/** @type {'details' | 'picker' | undefined} */ (undefined));

  // Once there is an entry, the address names it, so that a reload or a link comes back to it.
  useEffect(() => {
    if (autosave.isStored) navigation.setParams(/** @type {never} */ ({ id }));
  }, [autosave.isStored, id, navigation]);
  const focusBody = useCallback(() => body.current?.focus(), []);
  useFocusEffect(focusBody);

  const onChangeText = useCallback(
    (/** @type {string} */ text) => form.setValue('body', text),
    [form],
  );
  const onCursor = useCallback(
    (/** @type {number} */ position) => {
      cursor.current = position;
      refresh();
    },
    [refresh],
  );
  const openDetails = useCallback(() => setSheet('details'), []);
  const openPicker = useCallback(() => setSheet('picker'), []);

  const insertBelowCursor = useCallback(
    (/** @type {string} */ quotation) => {
      const { from, to } = lineAround(form.getValues('body'), cursor.current);
      body.current?.insert(to, `${from === to ? '' : '\n'}${quotation}\n`);
    },
    [form],
  );

  /** @returns {Draft} */
  const onScreen = () => ({ ...form.getValues(), links });
  const copyNote = () => copy(entryAsText(onScreen()));

  async function deleteNote() {
    setSheet(undefined);
    await autosave.flush();
    if ((await setDeleted({ id, isDeleted: true })).error) return;
    autosave.close();
    goBack();
  }

  return (
    <>
      <Screen>
        <EditorBar state={autosave.state} onBack={goBack} onDetails={openDetails} />
        <SaveProblems autosave={autosave} onCopy={copyNote} />
        <EditorFrame
          tray={
            <PassageTray
              links={links}
              current={current}
              onOpen={openPassage}
              onRemove={remove}
              onInsert={insertBelowCursor}
              onAdd={openPicker}
            />
          }
        >
          <NoteHeading control={form.control} onSubmit={focusBody} onDetails={openDetails} />
          <NoteBody
            ref={body}
            initialText={opened.draft.body}
            onChangeText={onChangeText}
            onCursor={onCursor}
          />
        </EditorFrame>
      </Screen>
      {sheet === 'details' && (
        <DetailsSheet
          control={form.control}
          onShare={() => share(onScreen())}
          onDelete={deleteNote}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'picker' && (
        <PassagePicker
          title="Add a passage"
          verb="Add"
          translation={translation}
          onPick={(passage) => {
            pick(passage);
            setSheet(undefined);
          }}
          onClose={() => setSheet(undefined)}
        />
      )}
      <LeaveGuard autosave={autosave} onCopy={copyNote} />
    </>
  );
}
