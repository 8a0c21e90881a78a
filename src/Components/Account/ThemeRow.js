import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {
  selectThemeSetting,
  setThemeSetting,
} from '../../Reducers/appearanceSlice';
import {ListRow} from '../Common/ListRow';
import {RadioRow} from '../Common/RadioRow';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';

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

  function chooseSetting(setting) {
    dispatch(setThemeSetting(setting));
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="contrast-outline"
        title={t('theme.title')}
        value={t(`theme.settings.${currentSetting}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('theme.title')}
        onClose={() => setIsSheetVisible(false)}>
        <View role="radiogroup" aria-label={t('theme.title')}>
          {Object.entries(ICONS_BY_SETTING).map(([setting, icon]) => (
            <RadioRow
              key={setting}
              icon={icon}
              title={t(`theme.settings.${setting}`)}
              isSelected={setting === currentSetting}
              onPress={() => chooseSetting(setting)}
            />
          ))}
        </View>
        <Text variant="caption" color="textSecondary">
          {t('theme.note')}
        </Text>
      </Sheet>
    </>
  );
}
