import {useLocale} from '../../Hooks/useLocale';
import {getDisplayName} from '../../Services/names';
import {ChoiceSheet} from './ChoiceSheet';

/** Picks one of `areas`, or null for the row labelled `noAreaLabel`. Other props go to ChoiceSheet. */
export function AreaSheet({areas, areaId, noAreaLabel, ...sheetProps}) {
  const {t, language} = useLocale();
  const options = [
    {value: null, title: noAreaLabel},
    ...areas.map(area => ({
      value: area.id,
      title: getDisplayName(area, language),
    })),
  ];

  return (
    <ChoiceSheet
      title={t('filters.groups.areaIds')}
      options={options}
      value={areaId}
      {...sheetProps}
    />
  );
}
