import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {EmergencyNumbers} from '../../Components/Emergency/EmergencyNumbers';
import {EmergencyPhrases} from '../../Components/Emergency/EmergencyPhrases';
import {Hospitals} from '../../Components/Emergency/Hospitals';
import {MyPosition} from '../../Components/Emergency/MyPosition';
import {useLocale} from '../../Hooks/useLocale';

/** Uses neither the catalog nor the network. */
export function EmergencyScreen() {
  const {t} = useLocale();

  return (
    <Screen>
      <ScreenHeader
        title={t('emergency.title')}
        subtitle={t('emergency.subtitle')}
      />
      <ScreenScroll isFullBleed>
        <EmergencyNumbers />
        <MyPosition />
        <Hospitals />
        <EmergencyPhrases />
      </ScreenScroll>
    </Screen>
  );
}
