import { Chip } from '../../components/Chip.js';
import { WrappingRow } from '../../components/ControlRows.js';
import { useLabels } from '../../hooks/useEntries.js';
import { labelKey } from '../../utils/journal/tags.js';
import { fold } from '../../utils/search/searchText.js';

const MOST_SHOWN = 4;

/**
 * Earlier values that contain what has been typed.
 * @param {{field: 'tag' | 'speaker' | 'church', typed: string, taken: string[], onPick: (value: string) => void}} props
 */
export function Suggestions({ field, typed, taken, onPick }) {
  const wanted = fold(typed.replace('#', '').trim());
  const skipped = taken.map(labelKey);
  const values = useLabels(field)
    .filter((value) => fold(value).includes(wanted) && !skipped.includes(labelKey(value)))
    .slice(0, MOST_SHOWN);
  return (
    values.length > 0 && (
      <WrappingRow>
        {values.map((value) => (
          <Chip key={value} label={value} onPress={() => onPick(value)} />
        ))}
      </WrappingRow>
    )
  );
}
