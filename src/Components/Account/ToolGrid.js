import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText, useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {SPACING} from '../../Theme/layout';
import {Card, RowGroup} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {Text} from '../Common/Text';
import {ToolRow} from './ToolRow';
import {FEATURED_TOOLS} from './tools';

/** Three tiles a row, two on a small phone, and a list with large text. */
export function ToolGrid() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();

  if (isLargeText) {
    return (
      <RowGroup>
        {FEATURED_TOOLS.map(tool => (
          <ToolRow key={tool.route} tool={tool} />
        ))}
      </RowGroup>
    );
  }
  return (
    <View style={styles.grid}>
      {FEATURED_TOOLS.map(({route, titleKey, icon, color}) => (
        <Card
          key={route}
          onPress={() => navigation.navigate(route)}
          style={[styles.tile, isNarrow && styles.halfTile]}>
          <IconTile icon={icon} color={color} />
          <Text variant="label" align="center">
            {t(titleKey)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  tile: {
    flexBasis: '28%',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  halfTile: {flexBasis: '40%'},
});
