import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {getDisplayName} from '../../Services/names';
import {RadioRow} from './RadioRow';
import {Sheet} from './Sheet';

/** Picks one of `areas`, or null for the first row, which is labelled `noAreaLabel`. */
export function AreaSheet({
  isVisible,
  areas,
  areaId,
  noAreaLabel,
  onChange,
  onClose,
}) {
  const {t, language} = useLocale();
  const options = [
    {id: null, label: noAreaLabel},
    ...areas.map(area => ({
      id: area.id,
      label: getDisplayName(area, language),
    })),
  ];

  function selectArea(id) {
    onChange(id);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('filters.groups.areaIds')}>
      <View role="radiogroup">
        {options.map(({id, label}) => (
          <RadioRow
            key={label}
            title={label}
            isSelected={id === areaId}
            onPress={() => selectArea(id)}
            style={styles.row}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {paddingLeft: 0, paddingRight: 10},
});
