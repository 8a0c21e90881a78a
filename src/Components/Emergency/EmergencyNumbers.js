import {StyleSheet, View} from 'react-native';
import {useHandoff} from '../../Hooks/useHandoff';
import {useIsLargeText, useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {
  AMBULANCE_NUMBER,
  OTHER_EMERGENCY_NUMBERS,
} from '../../Services/emergency';
import {buildPhoneUrl} from '../../Services/links';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {IconTile} from '../Common/IconTile';
import {Text} from '../Common/Text';

export function EmergencyNumbers() {
  const {t} = useLocale();
  const {colors} = useTheme();
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const {openUrl} = useHandoff();
  const getCallProps = (key, number) => ({
    'aria-label': t('emergency.call', {
      service: t(`emergency.services.${key}`),
      number,
    }),
    onPress: () => openUrl(buildPhoneUrl(number)),
  });

  return (
    <View style={styles.grid}>
      <Card
        {...getCallProps('ambulance', AMBULANCE_NUMBER)}
        style={[styles.ambulance, {backgroundColor: colors.danger}]}>
        <View style={styles.texts}>
          <Text variant="subheading" color="onPrimary">
            {t('emergency.services.ambulance')}
          </Text>
          <Text variant="metricLarge" color="onPrimary">
            {AMBULANCE_NUMBER}
          </Text>
        </View>
        <Icon name="call" size={36} color="onPrimary" />
      </Card>
      {OTHER_EMERGENCY_NUMBERS.map(({key, number, icon}) => (
        <Card
          key={key}
          {...getCallProps(key, number)}
          style={[styles.number, isLargeText && styles.fullWidth]}>
          {(isLargeText || !isNarrow) && (
            <IconTile icon={icon} color="danger" />
          )}
          <View style={styles.texts}>
            <Text variant="metric">{number}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`emergency.services.${key}`)}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  ambulance: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  number: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  fullWidth: {flexBasis: '100%'},
  texts: {flex: 1},
});
