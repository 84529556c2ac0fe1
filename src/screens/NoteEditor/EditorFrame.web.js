import { StyleSheet, View } from 'react-native';

/** @type {typeof import('./EditorFrame.js').EditorFrame} */
export const EditorFrame = ({ tray, children }) => (
  <>
    <View style={styles.page}>{children}</View>
    {/* A tap on the tray leaves the focus, and so the keyboard, with the note. */}
    <div onMouseDown={(event) => event.preventDefault()}>{tray}</div>
  </>
);

const styles = StyleSheet.create({ page: { flex: 1 } });
