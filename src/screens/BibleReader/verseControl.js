/**
 * Props that make a run of text a control of its own to assistive technology.
 * @param {{isSelected: boolean, isTabStop: boolean, isLink: boolean, onPress: () => void}} verse
 * @returns {import('react-native').TextProps}
 */
export const verseControl = ({ isSelected, isLink }) => ({
  accessibilityRole: isLink ? 'link' : 'button',
  accessibilityState: { selected: isSelected },
});
