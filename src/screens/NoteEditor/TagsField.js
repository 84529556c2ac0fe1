import { RemovableChip } from '../../components/Chip.js';
import { WrappingRow } from '../../components/ControlRows.js';
import { TextField } from '../../components/Field.js';
import { Suggestions } from './Suggestions.js';

/**
 * @param {object} props
 * @param {string[]} props.tags
 * @param {string} props.typed
 * @param {string} [props.problem]
 * @param {(typed: string) => void} props.onType
 * @param {(typed: string) => void} props.onCommit
 * @param {(tag: string) => void} props.onRemove
 */
export const TagsField = ({ tags, typed, problem, onType, onCommit, onRemove }) => (
  <>
    <TextField
      label="Tags"
      placeholder="Add a tag"
      problem={problem}
      value={typed}
      onChangeText={(text) => (text.includes(',') ? onCommit(text) : onType(text))}
      onSubmitEditing={() => onCommit(typed)}
      submitBehavior="submit"
      autoCapitalize="none"
      returnKeyType="done"
    />
    {tags.length > 0 && (
      <WrappingRow>
        {tags.map((tag) => (
          <RemovableChip key={tag} label={`#${tag}`} onRemove={() => onRemove(tag)} />
        ))}
      </WrappingRow>
    )}
    <Suggestions field="tag" typed={typed} taken={tags} onPick={onCommit} />
  </>
);
