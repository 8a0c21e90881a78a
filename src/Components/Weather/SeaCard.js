import {StyleSheet, View} from 'react-native';
import {useCurrentWeather} from '../../Hooks/useCurrentWeather';
import {useLocale} from '../../Hooks/useLocale';
import {formatFixed} from '../../Services/formatting';
import {getSeaState, listTidePoints} from '../../Services/sea';
import {formatTemperature} from '../../Services/weather';
import {SPACING} from '../../Theme/layout';
import {SEA_STATE_TONES} from '../../Theme/weatherTheme';
import {Badge} from '../Common/Badge';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {MetricRow} from '../Common/MetricRow';
import {Text} from '../Common/Text';
import {ReportOrigin} from './ReportOrigin';
import {TideChart} from './TideChart';

function SeaMetrics({conditions}) {
  const {t, language} = useLocale();
  const {waveHeightM, wavePeriodS, waterTemperatureC} = conditions;
  const metrics = [
    waveHeightM !== null && {
      label: t('sea.surf'),
      value: t('units.metres', {value: formatFixed(waveHeightM, language, 1)}),
    },
    wavePeriodS !== null && {
      label: t('sea.period'),
      value: t('sea.seconds', {value: Math.round(wavePeriodS)}),
    },
    waterTemperatureC !== null && {
      label: t('sea.water'),
      value: formatTemperature(waterTemperatureC),
    },
  ].filter(Boolean);

  return <MetricRow metrics={metrics} />;
}

export function SeaCard() {
  const {t} = useLocale();
  const {weather, nowMs, areaName, seaConditions} = useCurrentWeather();
  const sea = weather?.sea;
  const waveHeightM = seaConditions?.waveHeightM ?? null;
  const state = waveHeightM !== null && getSeaState(waveHeightM);
  const tidePoints = sea ? listTidePoints(sea.hours, nowMs) : [];

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.header]}>
        <Text variant="heading" role="heading" style={styles.title}>
          {sea?.isRegional === false
            ? t('sea.atArea', {area: areaName})
            : t('sea.regional')}
        </Text>
        {state && (
          <Badge
            icon="mdi:waves"
            tone={SEA_STATE_TONES[state]}
            label={t(`sea.states.${state}`)}
          />
        )}
      </View>
      {seaConditions ? (
        <SeaMetrics conditions={seaConditions} />
      ) : (
        <Text color="textSecondary">{t('sea.unavailable')}</Text>
      )}
      {tidePoints.length > 0 && <TideChart points={tidePoints} nowMs={nowMs} />}
      <View>
        <View style={styles.row}>
          <Icon name="flag-outline" size={16} color="danger" />
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            {t('sea.followFlags')}
          </Text>
        </View>
        {sea && <ReportOrigin report={sea} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: SPACING.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  header: {flexWrap: 'wrap'},
  title: {flexGrow: 1, flexShrink: 1},
  fill: {flex: 1},
});
