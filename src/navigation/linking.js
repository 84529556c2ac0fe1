/** @import { NavigationState, PartialState } from '@react-navigation/native' */
/** @import { NoteParams, ReaderParams } from '../hooks/useAppNavigation.js' */
import { CommonActions, StackActions, findFocusedRoute } from '@react-navigation/native';

// The reader is both a tab and a page above a note, under one address, which a path table cannot say.

/** @typedef {PartialState<NavigationState>} State */

const TAB_PATHS = {
  Home: '',
  Bible: 'bible',
  Library: 'library',
  Prayers: 'prayers',
  Settings: 'settings',
};

/** @type {(name: string, params?: object) => State['routes'][number]} */
const tabs = (name, params) => ({ name: 'Tabs', state: { routes: [{ name, params }] } });

/** @type {(path: string) => State} */
export const getStateFromPath = (path) => {
  const [section, first, second] = path.split(/[?#]/)[0].split('/').filter(Boolean);
  if (section === 'note' && first) {
    return {
      index: 1,
      routes: [tabs('Home'), { name: 'Note', params: first === 'new' ? {} : { id: first } }],
    };
  }
  if (section === 'bible' && /^(KJV|WEB)$/i.test(first ?? '')) {
    return { routes: [tabs('Bible', { translation: first.toUpperCase(), osis: second })] };
  }
  return {
    routes: [tabs(Object.entries(TAB_PATHS).find(([, each]) => each === section)?.[0] ?? 'Home')],
  };
};

/** @type {(state: State) => string} */
export const getPathFromState = (state) => {
  const route = findFocusedRoute(state);
  const { id, translation, osis } = /** @type {NoteParams & ReaderParams} */ (route?.params ?? {});
  if (route?.name === 'Note') return `/note/${id ?? 'new'}`;
  if (osis) return `/bible/${translation}/${osis}`;
  return `/${TAB_PATHS[/** @type {keyof typeof TAB_PATHS} */ (route?.name)] ?? ''}`;
};

/** For a link that arrives while the app is running. @param {State} state */
export function getActionFromState(state) {
  const { name, params } = /** @type {{name: string, params?: NoteParams}} */ (
    findFocusedRoute(state)
  );
  if (name !== 'Note') {
    return CommonActions.navigate('Tabs', { screen: name, params, merge: !params }, { pop: true });
  }
  return params?.id
    ? CommonActions.navigate('Note', params, { pop: true })
    : StackActions.push('Note', {});
}

export const linking = /** @type {import('@react-navigation/native').LinkingOptions<{}>} */ ({
  prefixes: ['sermonnotes://'],
  getStateFromPath,
  getPathFromState,
  getActionFromState,
});
