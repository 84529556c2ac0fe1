/** @import { EntryType } from '../utils/journal/records.js' */
/** @import { Passage, Translation } from '../utils/scripture/numbering.js' */
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { toOsis } from '../utils/scripture/passage.js';

/**
 * @typedef {{id?: string, type?: EntryType, passage?: Passage}} NoteParams Without an id, a new note.
 * @typedef {{translation?: Translation, osis?: string, scrollTo?: {verse: number}}} ReaderParams
 * @typedef {{Tabs: undefined, Note: NoteParams, Passage: ReaderParams, Welcome: undefined, Onboarding: undefined}} StackParams
 */

export function useAppNavigation() {
  /** @type {import('@react-navigation/native').NavigationProp<StackParams>} */
  const navigation = useNavigation();
  return useMemo(
    () => ({
      /** Returns to the note's editor if one is open, since two would overwrite each other. @param {string} id */
      openNote: (id) => navigation.navigate('Note', { id }, { pop: true }),
      /** @type {(type: EntryType, passage?: Passage) => void} */
      newNote: (type, passage) => navigation.dispatch(StackActions.push('Note', { type, passage })),
      /** @param {Passage} passage */
      openPassage: (passage) =>
        navigation.dispatch(
          StackActions.push('Passage', { translation: passage.translation, osis: toOsis(passage) }),
        ),
      openWelcome: () => navigation.navigate('Welcome'),
      openOnboarding: () => navigation.dispatch(StackActions.replace('Onboarding')),
      /** Also from a screen that the app opened on, which has no tabs beneath it. @param {'Home'} [tab] */
      backToTabs: (tab) => navigation.dispatch(StackActions.popTo('Tabs', tab && { screen: tab })),
      isNoteOpen: () =>
        (navigation.getParent() ?? navigation)
          .getState()
          .routes.some(({ name }) => name === 'Note'),
      goBack: () => navigation.goBack(),
    }),
    [navigation],
  );
}
