import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { formatDate, localDate, toLocalNoon } from '../utils/journal/dates.js';
import { Button } from './Button.js';
import { WrappingRow } from './ControlRows.js';
import { Field } from './Field.js';
import { useTheme } from './theme.js';

/** @param {{label: string, value: string, onChange: (date: string) => void}} props */
export function DateField({ label, value, onChange }) {
  const { isDark } = useTheme();
  const picker = /** @type {const} */ ({
    mode: 'date',
    value: toLocalNoon(value),
    /** @type {(event: unknown, date: Date) => void} */
    onValueChange: (_event, date) => onChange(localDate(date)),
  });
  return (
    <Field label={label}>
      <WrappingRow>
        {Platform.OS === 'android' ? (
          <Button
            label={formatDate(value)}
            name={`${label}, ${formatDate(value)}`}
            onPress={() => DateTimePickerAndroid.open(picker)}
          />
        ) : (
          <DateTimePicker
            {...picker}
            accessibilityLabel={label}
            display="compact"
            themeVariant={isDark ? 'dark' : 'light'}
          />
        )}
      </WrappingRow>
    </Field>
  );
}
