import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {toggleItem} from '../../Services/lists';
import {MAX_TAG_COUNT, QUESTION_TAGS} from '../../Services/questions';
import {SPACING} from '../../Theme/layout';
import {Chip, ChipGroup} from '../Common/Chip';
import {Text} from '../Common/Text';

/** A tag beyond the limit replaces the one chosen first. */
export function TagField({tags, onChange}) {
  const {t} = useLocale();
  const toggleTag = tag =>
    onChange(toggleItem(tags, tag).slice(-MAX_TAG_COUNT));

  return (
    <View style={styles.field}>
      <Text variant="label">
        {t('questions.topics', {total: MAX_TAG_COUNT})}
      </Text>
      <ChipGroup>
        {QUESTION_TAGS.map(tag => (
          <Chip
            key={tag}
            label={t(`questions.tags.${tag}`)}
            isSelected={tags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: SPACING.sm}});
