import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button.js';
import { TextField } from '../../components/Field.js';
import { CloseIcon } from '../../components/icons.js';
import { queryProblem } from '../../utils/search/searchQuery.js';
import { SPACE, TARGET } from '../../utils/theme/tokens.js';

/** @param {{query: string, onChange: (query: string) => void}} props */
export const SearchField = ({ query, onChange }) => (
  <View style={styles.search}>
    <TextField
      label="Search"
      isLabelHidden
      placeholder="Search words or a passage"
      problem={queryProblem(query)}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      style={styles.input}
    />
    {query !== '' && (
      <View style={styles.clear}>
        <IconButton
          label="Clear"
          icon={CloseIcon}
          size={18}
          tone="muted"
          onPress={() => onChange('')}
        />
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.sm },
  input: { paddingRight: TARGET },
  clear: { position: 'absolute', top: 2, right: 2 },
});
