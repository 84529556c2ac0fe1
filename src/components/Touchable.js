import { Platform, Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../utils/theme/tokens.js';

/**
 * Anything that is tapped: large enough for a thumb, and visibly pressed.
 * @param {Omit<import('react-native').PressableProps, 'style'> & {
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>, isSelected?: boolean
 * }} props
 */
export const Touchable = ({ style, isSelected, disabled, ...props }) => (
  <Pressable
    role="button"
    {...{ [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isSelected }}
    disabled={disabled}
    {...props}
    style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.faded]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  faded: { opacity: 0.55 },
});
