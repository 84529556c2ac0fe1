/** @import { EntryFilter } from '../../utils/journal/records.js' */
import capitalize from 'lodash/capitalize.js';
import { memo } from 'react';
import { Chip } from '../../components/Chip.js';
import { ScrollingRow } from '../../components/ControlRows.js';
import { useLabels } from '../../hooks/useEntries.js';
import { ENTRY_TYPES } from '../../utils/journal/records.js';

/** @typedef {Pick<EntryFilter, 'type' | 'tag'>} Chips */

export const FilterChips = memo(
  /** @param {{chips: Chips, onChange: (chips: Chips) => void}} props */
  function FilterChips({ chips: { type, tag }, onChange }) {
    const used = useLabels('tag');
    // The chosen tag stays, to be turned off, even when its last note has gone.
    const tags = tag && !used.includes(tag) ? [tag, ...used] : used;
    return (
      <ScrollingRow role="group" aria-label="Filters">
        <Chip label="All" isSelected={!type && !tag} onPress={() => onChange({})} />
        {ENTRY_TYPES.map((each) => (
          <Chip
            key={each}
            label={capitalize(each)}
            isSelected={each === type}
            onPress={() => onChange({ tag, type: each === type ? undefined : each })}
          />
        ))}
        {tags.map((each) => (
          <Chip
            key={`#${each}`}
            label={`#${each}`}
            isSelected={each === tag}
            onPress={() => onChange({ type, tag: each === tag ? undefined : each })}
          />
        ))}
      </ScrollingRow>
    );
  },
);
