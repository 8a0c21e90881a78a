import {StyleSheet, TextInput, View} from 'react-native';
import {useIsLargeText} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {MAX_QUERY_LENGTH} from '../../Services/Search/searchQuery';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../Theme/layout';
import {getInputFont} from '../../Theme/typography';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** With large text, only one word fits the field. */
function useFittingPlaceholder(placeholder) {
  const {t} = useLocale();
  return useIsLargeText() ? t('search.shortPlaceholder') : placeholder;
}

function SearchFrame({style, children}) {
  const {colors, shadows} = useTheme();

  return (
    <View
      style={[
        styles.frame,
        shadows.floating,
        {backgroundColor: colors.surface},
        style,
      ]}>
      {children}
    </View>
  );
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
  trailing,
  style,
  ...inputProps
}) {
  const {colors} = useTheme();
  const {t, language} = useLocale();
  const visiblePlaceholder = useFittingPlaceholder(placeholder);

  return (
    <SearchFrame style={style}>
      <Icon name="search-outline" color="primary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={visiblePlaceholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          getInputFont(language),
          {color: colors.textPrimary},
        ]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
      {trailing}
    </SearchFrame>
  );
}

/** Looks like a SearchField, and opens the screen that has one. */
export function SearchButton({placeholder, onPress, trailing, style}) {
  const visiblePlaceholder = useFittingPlaceholder(placeholder);

  return (
    <SearchFrame style={style}>
      <Touchable
        aria-label={placeholder}
        onPress={onPress}
        style={styles.button}>
        <Icon name="search-outline" color="primary" />
        <Text
          color="textSecondary"
          numberOfLines={1}
          style={styles.placeholder}>
          {visiblePlaceholder}
        </Text>
      </Touchable>
      {trailing}
    </SearchFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: SPACING.md,
  },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  placeholder: {flex: 1},
});
