import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../utils/theme/tokens.js';
import { Gutter, Screen, ScreenTitle } from './Screen.js';

/** A page that stands in for the one that was wanted. @param {{title: string, children: import('react').ReactNode}} props */
export const Interruption = ({ title, children }) => (
  <Screen>
    <ScrollView contentContainerStyle={styles.centred}>
      <ScreenTitle>{title}</ScreenTitle>
      <Gutter>{children}</Gutter>
    </ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACE.xl * 2 },
});
