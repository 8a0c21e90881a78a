import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {RadioRow} from './RadioRow';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {TextField} from './TextField';

function ChoiceRows({title, options, value, onSelect}) {
  return (
    <View role="radiogroup" aria-label={title}>
      {options.map(({value: optionValue, detail, ...rowProps}) => (
        <RadioRow
          key={String(optionValue)}
          {...rowProps}
          value={detail}
          isSelected={optionValue === value}
          onPress={() => onSelect(optionValue)}
          style={styles.row}
        />
      ))}
    </View>
  );
}

/** Its query lasts only while the sheet is open. */
function ChoiceSearch({
  search: {label, listOptions, emptyMessage},
  ...rowsProps
}) {
  const [query, setQuery] = useState('');
  const options = listOptions(query);

  return (
    <>
      <TextField
        isInSheet
        icon="search-outline"
        label={label}
        value={query}
        autoCorrect={false}
        onChangeText={setQuery}
      />
      <View style={styles.results}>
        <ChoiceRows options={options} {...rowsProps} />
        {options.length === 0 && (
          <Text color="textSecondary">{emptyMessage}</Text>
        )}
      </View>
    </>
  );
}

/**
 * Picks one option, and closes. An option is `{value, title, subtitle?, icon?, detail?}`.
 * For a long list, `search` replaces `options`: `{label, listOptions(query), emptyMessage}`.
 */
export function ChoiceSheet({
  isVisible,
  title,
  options,
  search,
  value,
  note,
  onChange,
  onClose,
}) {
  function selectValue(newValue) {
    onChange(newValue);
    onClose();
  }

  const rowsProps = {title, value, onSelect: selectValue};

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      {search ? (
        <ChoiceSearch search={search} {...rowsProps} />
      ) : (
        <ChoiceRows options={options} {...rowsProps} />
      )}
      {Boolean(note) && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Lines the texts up with the title, and the marks with the close button.
  row: {paddingLeft: 0, paddingRight: 10},
  // Keeps the sheet from jumping as the results narrow.
  results: {minHeight: 340},
});
