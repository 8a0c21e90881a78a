import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectEvents} from '../../Reducers/listingSelectors';
import {SPACING} from '../../Theme/layout';
import {EVENT_THEMES} from '../../Theme/listingTheme';
import {ChipRow} from '../Common/Chip';
import {ChoiceChips} from '../Common/ChoiceChips';
import {AreaChip} from '../Listings/AreaChip';

export function EventFilterBar({filters, onChange}) {
  const {t} = useLocale();
  const events = useSelector(selectEvents);
  const categoryOptions = Object.entries(EVENT_THEMES).map(
    ([value, {icon}]) => ({
      value,
      icon,
      label: t(`events.categories.${value}`),
    }),
  );
  if (events.length === 0) {
    return null;
  }

  return (
    <View style={styles.bar}>
      <ChipRow>
        <AreaChip
          listings={events}
          areaId={filters.areaId}
          onChange={areaId => onChange({...filters, areaId})}
        />
        <ChoiceChips
          options={categoryOptions}
          iconColor="event"
          value={filters.category}
          onChange={category => onChange({...filters, category})}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingTop: SPACING.md, paddingBottom: SPACING.xs},
});
