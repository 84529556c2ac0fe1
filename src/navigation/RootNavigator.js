/** @import { StackParams } from '../hooks/useAppNavigation.js' */
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary.js';
import { useTheme } from '../components/theme.js';
import { PassageScreen } from '../screens/BibleReader/BibleReaderScreen.js';
import { NoteEditorScreen } from '../screens/NoteEditor/NoteEditorScreen.js';
import { RouteFrame } from './RouteFrame.js';
import { Tabs } from './Tabs.js';
import { linking } from './linking.js';

const Stack = /** @type {ReturnType<typeof createNativeStackNavigator<StackParams>>} */ (
  createNativeStackNavigator()
);
const DOCUMENT_TITLE = { formatter: () => 'Sermon Notes Journal' };

/** @param {{navigation: {reset: (state: any) => void}, children: import('react').ReactElement}} props */
const guarded = ({ navigation, children }) => (
  <RouteFrame>
    <ErrorBoundary onRecover={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}>
      {children}
    </ErrorBoundary>
  </RouteFrame>
);

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.accent,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.line,
      },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guarded}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Note" component={NoteEditorScreen} getId={({ params }) => params?.id} />
        <Stack.Screen name="Passage" component={PassageScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
