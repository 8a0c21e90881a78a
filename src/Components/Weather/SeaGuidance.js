import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectToday} from '../../Reducers/regionSelectors';
import {getSeaSeason} from '../../Services/sea';
import {SPACING} from '../../Theme/layout';
import {FLAG_COLORS} from '../../Theme/weatherTheme';
import {RowGroup} from '../Common/Card';
import {ListRow} from '../Common/ListRow';
import {Notice} from '../Common/Notice';
import {Section} from '../Common/Section';

function Flag({colors: [upperColor, lowerColor]}) {
  return (
    <View style={styles.flag}>
      <View style={[styles.half, {backgroundColor: upperColor}]} />
      <View style={[styles.half, {backgroundColor: lowerColor}]} />
    </View>
  );
}

/** The season's rip-current advice and what the flags mean. It never calls a beach safe. */
export function SeaGuidance() {
  const {t} = useLocale();
  const season = getSeaSeason(useSelector(selectToday));

  return (
    <Section title={t('sea.beforeYouSwim')}>
      <Notice
        icon="mdi:lifebuoy"
        tone={season === 'monsoon' ? 'danger' : 'warning'}
        title={t(`sea.seasons.${season}.title`)}
        message={t(`sea.seasons.${season}.message`)}
      />
      <RowGroup>
        {Object.entries(FLAG_COLORS).map(([flag, colors]) => (
          <ListRow
            key={flag}
            accessible
            leading={<Flag colors={colors} />}
            title={t(`sea.flags.${flag}.title`)}
            subtitle={t(`sea.flags.${flag}.meaning`)}
            style={styles.row}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: SPACING.sm},
  flag: {width: 32, height: 22, borderRadius: SPACING.xs, overflow: 'hidden'},
  half: {flex: 1},
});
