import { StyleSheet } from 'react-native';
import { Field, useFieldStyles } from './Field.js';

/** @type {typeof import('./DateField.js').DateField} */
export const DateField = ({ label, value, onChange }) => {
  const { paddingHorizontal, paddingVertical, ...style } = StyleSheet.flatten(
    useFieldStyles().input,
  );
  return (
    <Field label={label}>
      <input
        type="date"
        aria-label={label}
        required
        min="1000-01-01"
        max="9999-12-31"
        // Uncontrolled, since a date is not valid while it is half typed.
        defaultValue={value}
        onChange={({ target }) => target.validity.valid && onChange(target.value)}
        onBlur={({ target }) => (target.value = value)}
        style={{
          ...style,
          ...BOX,
          paddingInline: paddingHorizontal,
          paddingBlock: paddingVertical,
        }}
      />
    </Field>
  );
};

const BOX = /** @type {const} */ ({
  borderStyle: 'solid',
  boxSizing: 'border-box',
  fontFamily: 'system-ui, sans-serif',
  width: '100%',
});
