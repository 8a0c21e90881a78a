import {useDispatch, useSelector} from 'react-redux';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {StateView} from '../../Components/Common/StateView';
import {RadarMap} from '../../Components/Weather/RadarMap';
import {useLocale} from '../../Hooks/useLocale';
import {selectIsCatalogRefreshing} from '../../Reducers/catalogSlice';
import {refreshContent, selectIsOnline} from '../../Reducers/deviceSlice';
import {selectWeather} from '../../Reducers/weatherSlice';

export function RadarScreen() {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isRefreshing = useSelector(selectIsCatalogRefreshing);
  const radar = useSelector(selectWeather)?.radar;
  if (radar && isOnline) {
    return <RadarMap radar={radar} />;
  }

  const state = isOnline
    ? {
        icon: 'rainy-outline',
        title: t('radar.unavailableTitle'),
        message: t('radar.unavailableMessage'),
        action: {
          label: t('common.tryAgain'),
          icon: 'refresh',
          isBusy: isRefreshing,
          onPress: () => dispatch(refreshContent()),
        },
      }
    : {
        icon: 'cloud-offline-outline',
        title: t('radar.needsSignal'),
        message: t('player.offlineMessage'),
      };

  return (
    <Screen>
      <ScreenHeader title={t('radar.title')} />
      <ScreenScroll>
        <StateView
          illustration={{scene: 'waterfall', palette: 'dusk'}}
          tone="warning"
          {...state}
        />
      </ScreenScroll>
    </Screen>
  );
}
