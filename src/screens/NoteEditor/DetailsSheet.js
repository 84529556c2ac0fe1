/** @import { Draft } from '../../utils/journal/records.js' */
import capitalize from 'lodash/capitalize.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Choice } from '../../components/Chip.js';
import { WrappingRow } from '../../components/ControlRows.js';
import { DateField } from '../../components/DateField';
import { Field, TextField } from '../../components/Field.js';
import { Sheet, SheetBody } from '../../components/Sheet.js';
import { KEEP_DELETED_DAYS } from '../../utils/journal/dates.js';
import { addTags, lengthProblem } from '../../utils/journal/entry.js';
import { ENTRY_TYPES } from '../../utils/journal/records.js';
import { Suggestions } from './Suggestions.js';
import { TagsField } from './TagsField.js';

/** @typedef {import('react-hook-form').Control<Draft>} Control */

/** @param {{control: Control, name: 'speaker' | 'church'}} props */
function NameField({ control, name }) {
  const { field } = useController({ control, name });
  return (
    <>
      <TextField
        label={capitalize(name)}
        problem={lengthProblem(name, field.value)}
        value={field.value}
        onChangeText={field.onChange}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Suggestions field={name} typed={field.value} taken={[field.value]} onPick={field.onChange} />
    </>
  );
}

/** @param {{control: Control, onShare: () => void, onDelete: () => void, onClose: () => void}} props */
export function DetailsSheet({ control, onShare, onDelete, onClose }) {
  const { field: type } = useController({ control, name: 'type' });
  const { field: date } = useController({ control, name: 'sermonDate' });
  const { field: tags } = useController({ control, name: 'tags' });
  const [tagEntry, setTagEntry] = useState(
    /** @type {{typed: string, problem?: string}} */ ({ typed: '' }),
  );
  const [isConfirming, setIsConfirming] = useState(false);

  /** @param {string} typed */
  function commitTags(typed) {
    const { tags: next, rest, problem } = addTags(tags.value, typed);
    tags.onChange(next);
    setTagEntry({ typed: rest, problem });
    return problem;
  }
  // A tag that was typed but not entered is meant too. If it is refused, the sheet says why once.
  const close = () => {
    const wasTold = tagEntry.problem;
    if (!commitTags(tagEntry.typed) || wasTold) onClose();
  };

  if (isConfirming) {
    return (
      <Sheet title="Delete this note?" onClose={() => setIsConfirming(false)}>
        <SheetBody>
          <AppText>You can bring it back from Settings for {KEEP_DELETED_DAYS} days.</AppText>
          <Button kind="danger" label="Delete" onPress={onDelete} />
          <Button label="Cancel" onPress={() => setIsConfirming(false)} />
        </SheetBody>
      </Sheet>
    );
  }
  return (
    <Sheet title="Details" onClose={close}>
      <SheetBody>
        <Field label="Type">
          <Choice
            label="Type"
            options={ENTRY_TYPES}
            value={type.value}
            onChange={type.onChange}
            nameOf={capitalize}
          />
        </Field>
        <DateField
          label={type.value === 'sermon' ? 'Sermon date' : 'Date'}
          value={date.value}
          onChange={date.onChange}
        />
        <NameField control={control} name="speaker" />
        <NameField control={control} name="church" />
        <TagsField
          tags={tags.value}
          {...tagEntry}
          onType={(typed) => setTagEntry({ typed })}
          onCommit={commitTags}
          onRemove={(tag) => {
            tags.onChange(tags.value.filter((each) => each !== tag));
            setTagEntry({ typed: tagEntry.typed });
          }}
        />
        <Button kind="primary" label="Done" onPress={close} />
        <WrappingRow>
          <Button label="Share as text" onPress={onShare} />
          <Button kind="danger" label="Delete note" onPress={() => setIsConfirming(true)} />
        </WrappingRow>
      </SheetBody>
    </Sheet>
  );
}
