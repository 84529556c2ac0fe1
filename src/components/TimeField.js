import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { formatTime, timeOfDay, toClockFace } from '../utils/journal/reminder.js';
import { Button } from './Button.js';
import { WrappingRow } from './ControlRows.js';
import { Field } from './Field.js';
import { useTheme } from './theme.js';

/** A time of day, as HH:MM. @param {{label: string, value: string, onChange: (time: string) => void}} props */
export function TimeField({ label, value, onChange }) {
  const { isDark } = useTheme();
  const picker = /** @type {const} */ ({
    mode: 'time',
    value: toClockFace(value),
    /** @type {(event: unknown, date: Date) => void} */
    onValueChange: (_event, date) => onChange(timeOfDay(date)),
  });
  return (
    <Field label={label}>
      <WrappingRow>
        {Platform.OS === 'android' ? (
          <Button
            label={formatTime(value)}
            name={`${label}, ${formatTime(value)}`}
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
