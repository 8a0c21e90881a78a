import {useSelector} from 'react-redux';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {PlaceList} from '../../Components/Places/PlaceList';
import {useLocale} from '../../Hooks/useLocale';
import {selectSuggestions} from '../../Reducers/placeSelectors';

export function SuggestionsScreen() {
  const {t} = useLocale();
  const {period, places} = useSelector(selectSuggestions);

  return (
    <Screen>
      <ScreenHeader title={t(`explore.suggestions.${period}`)} />
      <PlaceList places={places} />
    </Screen>
  );
}
