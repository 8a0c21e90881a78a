import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectToday} from '../../Reducers/regionSelectors';
import {capitalize, formatDay} from '../../Services/formatting';
import {getIntervals} from '../../Services/openingHours';
import {formatIntervals} from '../../Services/openingHoursText';
import {SPACING} from '../../Theme/layout';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {FactRow} from './FactRow';
import {SourceLink, describeSource} from './SourceLink';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

function KnownHours({schedule, source}) {
  const locale = useLocale();
  const {t, language} = locale;
  const today = useSelector(selectToday);
  const isNarrow = useIsNarrowScreen();
  const [isExpanded, setIsExpanded] = useState(false);
  const dayTexts = DAY_OFFSETS.map(offset =>
    formatIntervals(getIntervals(schedule, today + offset), locale),
  );
  const isSameDaily =
    new Set(dayTexts).size === 1 && getIntervals(schedule, today).length > 0;

  return (
    <View>
      <FactRow
        icon="time-outline"
        title={t(isSameDaily ? 'hours.daily' : 'hours.todaysHours', {
          hours: dayTexts[0],
        })}
        subtitle={source ? describeSource(source, locale) : t('hours.seeWeek')}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="textSecondary"
          />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={[styles.week, isNarrow && styles.narrowWeek]}>
          {DAY_OFFSETS.map(offset => (
            <View key={offset} accessible style={styles.day}>
              <Text variant={offset === 0 ? 'label' : 'caption'}>
                {capitalize(formatDay(today + offset, language, 'weekday'))}
              </Text>
              <Text
                variant={offset === 0 ? 'label' : 'caption'}
                align="right"
                style={styles.hours}>
                {dayTexts[offset]}
              </Text>
            </View>
          ))}
          {source && <SourceLink source={source} />}
        </View>
      )}
    </View>
  );
}

/** Today's hours, which expand to the next seven days. `schedule` may have `hours` and `seasonMonths`. */
export function WeekHours({schedule, source}) {
  const {t} = useLocale();

  return schedule.hours ? (
    <KnownHours schedule={schedule} source={source} />
  ) : (
    <FactRow
      icon="time-outline"
      title={t('hours.unknown')}
      subtitle={t('hours.unknownAdvice')}
    />
  );
}

const styles = StyleSheet.create({
  week: {
    gap: 6,
    paddingLeft: 66,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  narrowWeek: {paddingLeft: SPACING.lg},
  day: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md},
  hours: {flexGrow: 1, flexShrink: 1},
});
