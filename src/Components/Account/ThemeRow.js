import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {
  selectThemeSetting,
  setThemeSetting,
} from '../../Reducers/appearanceSlice';
import {ChoiceSheet} from '../Common/ChoiceSheet';
import {ListRow} from '../Common/ListRow';

const ICONS_BY_SETTING = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

/** Shows the theme setting, and opens the sheet that changes it. */
export function ThemeRow() {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const currentSetting = useSelector(selectThemeSetting);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = Object.entries(ICONS_BY_SETTING).map(([value, icon]) => ({
    value,
    icon,
    title: t(`theme.settings.${value}`),
  }));

  return (
    <>
      <ListRow
        icon="contrast-outline"
        title={t('theme.title')}
        value={t(`theme.settings.${currentSetting}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet
        isVisible={isSheetVisible}
        title={t('theme.title')}
        options={options}
        value={currentSetting}
        note={t('theme.note')}
        onChange={setting => dispatch(setThemeSetting(setting))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
