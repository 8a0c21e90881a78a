import {StyleSheet, View} from 'react-native';

import {RADII, SPACING} from '../../Theme/layout';
import {Card} from '../Common/Card';
import {Text} from '../Common/Text';

const MAX_LARGE_LENGTH = 28;
const MAX_MEDIUM_LENGTH = 90;

function pickTextVariant({length}) {
  if (length <= MAX_LARGE_LENGTH) {
    return 'metricLarge';
  }
  return length <= MAX_MEDIUM_LENGTH ? 'display' : 'title';
}

/** A phrase as large as its length allows, above `children`. */
export function PhraseDisplay({
  text,
  romanised,
  isCompact = false,
  style,
  children,
}) {
  return (
    <Card style={[styles.card, isCompact && styles.compact, style]}>
      <View>
        <Text
          testID="phrase-text"
          variant={isCompact ? 'display' : pickTextVariant(text)}
          align="center"
          selectable>
          {text}
        </Text>
        {Boolean(romanised) && (
          <Text
            variant={text.length > MAX_LARGE_LENGTH ? 'body' : 'subheading'}
            color="primary"
            align="center">
            {romanised}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl,
    borderRadius: RADII.sheet,
  },
  compact: {gap: SPACING.md, paddingVertical: SPACING.lg},
});
