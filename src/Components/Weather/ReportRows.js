import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useCurrentWeather} from '../../Hooks/useCurrentWeather';
import {useInstantFormatter} from '../../Hooks/useInstantFormatter';
import {useLocale} from '../../Hooks/useLocale';
import {selectIsOnline} from '../../Reducers/deviceSlice';
import {joinDetails} from '../../Services/formatting';
import {ROUTES} from '../../Services/routeNames';
import {getUvLevel} from '../../Services/weather';
import {AIR_QUALITY_COLORS} from '../../Theme/weatherTheme';
import {RowGroup} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {ListRow} from '../Common/ListRow';

function ReportRow({icon, color, ...rowProps}) {
  const {t} = useLocale();

  return (
    <ListRow
      accessible
      leading={<IconTile icon={icon} color={color} />}
      subtitle={t('weather.unavailable')}
      {...rowProps}
    />
  );
}

function RadarRow({radar}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const onlineSubtitle = t(radar ? 'radar.hint' : 'weather.unavailable');

  return (
    <ReportRow
      icon="rainy-outline"
      title={t('radar.title')}
      subtitle={isOnline ? onlineSubtitle : t('radar.needsSignal')}
      onPress={() => navigation.navigate(ROUTES.RADAR)}
    />
  );
}

function UvRow({uvIndex}) {
  const {t} = useLocale();
  if (uvIndex === null) {
    return <ReportRow icon="sunny-outline" title={t('weather.uvTitle')} />;
  }
  const level = getUvLevel(uvIndex);

  return (
    <ReportRow
      icon="sunny-outline"
      color="viewpoint"
      title={joinDetails(
        t('weather.uv', {value: Math.round(uvIndex)}),
        t(`weather.uvLevels.${level}.label`),
      )}
      subtitle={t(`weather.uvLevels.${level}.advice`)}
    />
  );
}

function AirQualityRow({report}) {
  const {t} = useLocale();
  const formatTime = useInstantFormatter();
  if (!report) {
    return <ReportRow icon="leaf-outline" title={t('air.title')} />;
  }
  const reading = joinDetails(
    report.aqi === null ? t('air.offScale') : t('air.aqi', {value: report.aqi}),
    t('air.pm25', {value: report.pm25}),
  );

  return (
    <ReportRow
      icon="leaf-outline"
      color={AIR_QUALITY_COLORS[report.level]}
      title={t(`air.levels.${report.level}`)}
      subtitle={`${reading}\n${joinDetails(formatTime(report.time), report.credit)}`}
    />
  );
}

function DiveRow({report}) {
  const {t} = useLocale();
  const formatTime = useInstantFormatter();
  if (!report) {
    return <ReportRow icon="mdi:diving-snorkel" title={t('dive.title')} />;
  }

  return (
    <ReportRow
      icon="mdi:diving-snorkel"
      color="beach"
      title={joinDetails(
        t('dive.title'),
        report.visibilityM !== null &&
          t('dive.visibility', {value: report.visibilityM}),
      )}
      subtitle={`${report.summary}\n${joinDetails(formatTime(report.reportedAt), report.credit)}`}
    />
  );
}

/** Radar, UV, air quality and the dive report; each says so when it is unavailable. */
export function ReportRows() {
  const {weather, conditions} = useCurrentWeather();

  return (
    <RowGroup>
      <RadarRow radar={weather?.radar} />
      <UvRow uvIndex={conditions?.uvIndex ?? null} />
      <AirQualityRow report={weather?.airQuality} />
      <DiveRow report={weather?.diveReport} />
    </RowGroup>
  );
}
