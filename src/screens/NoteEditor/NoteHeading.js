/** @import { Draft } from '../../utils/journal/records.js' */
import capitalize from 'lodash/capitalize.js';
import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Platform, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { useInputColors } from '../../components/Field.js';
import { Touchable } from '../../components/Touchable.js';
import { themedStyles } from '../../components/theme.js';
import { formatDate } from '../../utils/journal/dates.js';
import { SPACE, TARGET } from '../../utils/theme/tokens.js';

export const NoteHeading = memo(
  /** @param {{control: import('react-hook-form').Control<Draft>, accepts: (text: string) => boolean, ref: import('react').Ref<TextInput>, onFocus: () => void, onSubmit: () => void, onDetails: () => void}} props */
  function NoteHeading({ control, accepts, ref, onFocus, onSubmit, onDetails }) {
    const styles = useStyles();
    const { field: title } = useController({ control, name: 'title' });
    const [type, date, answeredAt, speaker, tags] = useWatch({
      control,
      name: ['type', 'sermonDate', 'answeredAt', 'speaker', 'tags'],
    });
    const summary = [
      capitalize(type),
      formatDate(date),
      type === 'prayer' && answeredAt && `Answered ${formatDate(answeredAt)}`,
      speaker.trim(),
      ...tags.map((tag) => `#${tag}`),
    ];
    return (
      <View style={styles.heading}>
        <TextInput
          ref={ref}
          onFocus={onFocus}
          aria-label="Title"
          placeholder="Title"
          value={title.value}
          multiline
          onChangeText={(text) => accepts(text) && title.onChange(text.replace(/[\r\n]+/g, ' '))}
          onSubmitEditing={onSubmit}
          submitBehavior="submit"
          returnKeyType="next"
          autoComplete="off"
          {...useInputColors()}
          style={styles.title}
        />
        <Touchable onPress={onDetails} style={styles.summary}>
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {summary.filter(Boolean).join(' · ')}
          </AppText>
        </Touchable>
      </View>
    );
  },
);

const useStyles = themedStyles(({ colors, type }) => ({
  heading: { paddingHorizontal: SPACE.gutter },
  title: {
    ...type.title,
    lineHeight: undefined,
    color: colors.text,
    minHeight: TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    paddingTop: SPACE.xs,
    maxHeight: 104,
    ...Platform.select({ web: /** @type {{}} */ ({ fieldSizing: 'content' }) }),
  },
  summary: { justifyContent: 'flex-start' },
}));
