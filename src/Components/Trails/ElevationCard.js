import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLocale} from '../../Hooks/useLocale';
import {
  formatDistance,
  formatNumber,
  joinDetails,
} from '../../Services/formatting';
import {
  findSteepestSection,
  getHeightAxis,
  getSampleAt,
} from '../../Services/Tracks/profile';
import {formatHeight} from '../../Services/Tracks/trackText';
import {SPACING} from '../../Theme/layout';
import {Card} from '../Common/Card';
import {Text} from '../Common/Text';
import {CHART_INSET, ElevationChart} from './ElevationChart';

const CHART_HEIGHT = 88;
const MIN_STEEP_PERCENT = 10;
const ACCESSIBLE_STEP_COUNT = 10;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

function AxisLabels({labels, style}) {
  return (
    <View aria-hidden style={[styles.axis, style]}>
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="caption"
          color="textSecondary"
          allowFontScaling={false}>
          {label}
        </Text>
      ))}
    </View>
  );
}

/** An elevation profile that reports the distance under the finger. `cursorM` is null until then. */
export function ElevationCard({profile, cursorM, onMoveCursor}) {
  const locale = useLocale();
  const {t, language} = locale;
  const [width, setWidth] = useState(0);
  const {axis, steepest} = useMemo(
    () => ({
      axis: getHeightAxis(profile),
      steepest: findSteepestSection(profile),
    }),
    [profile],
  );
  const lengthM = profile.at(-1).distanceM;
  const steepSection = steepest?.percent >= MIN_STEEP_PERCENT ? steepest : null;
  const shownM =
    cursorM ??
    (steepSection ? (steepSection.startM + steepSection.endM) / 2 : 0);
  const gridlinesM = [axis.maxM, (axis.minM + axis.maxM) / 2, axis.minM];
  const cursorText = joinDetails(
    formatDistance(shownM, locale),
    t('trails.profile.height', {
      height: formatHeight(getSampleAt(profile, shownM).elevationM, locale),
    }),
  );
  const steepText =
    steepSection &&
    t('trails.profile.steepest', {
      percent: Math.round(steepSection.percent),
      distance: formatDistance(steepSection.startM, locale),
    });

  const moveCursor = distanceM =>
    onMoveCursor(Math.min(Math.max(distanceM, 0), lengthM));

  function handleTouch({nativeEvent}) {
    moveCursor(
      ((nativeEvent.locationX - CHART_INSET) / (width - 2 * CHART_INSET)) *
        lengthM,
    );
    // On Android, true keeps the scroll view from taking over the drag.
    return true;
  }

  function handleAccessibilityAction({nativeEvent}) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    moveCursor(shownM + (direction * lengthM) / ACCESSIBLE_STEP_COUNT);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="subheading" role="heading">
          {t('trails.profile.title')}{' '}
          <Text variant="caption" color="textSecondary">
            {t('trails.profile.unit')}
          </Text>
        </Text>
        <Text variant="micro" color={cursorM === null ? 'danger' : 'primary'}>
          {cursorM === null ? steepText : cursorText}
        </Text>
      </View>
      <View style={styles.body}>
        <AxisLabels
          labels={gridlinesM.map(heightM => formatNumber(heightM, language))}
          style={styles.heightAxis}
        />
        <View
          accessible
          role="slider"
          aria-label={t('trails.profile.summary', {
            lowest: formatHeight(axis.lowestM, locale),
            highest: formatHeight(axis.highestM, locale),
          })}
          aria-valuemin={0}
          aria-valuemax={Math.round(lengthM)}
          aria-valuenow={Math.round(shownM)}
          aria-valuetext={cursorText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={handleTouch}
          onResponderMove={handleTouch}
          style={styles.plot}>
          <ElevationChart
            profile={profile}
            axis={axis}
            width={width}
            height={CHART_HEIGHT}
            cursorM={shownM}
            cursorColor="route"
            highlight={steepSection}
            gridlinesM={gridlinesM}
          />
          <AxisLabels
            labels={[0, lengthM / 2, lengthM].map(distanceM =>
              formatDistance(distanceM, locale),
            )}
            style={styles.distanceAxis}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.md},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  body: {flexDirection: 'row'},
  plot: {flex: 1, minWidth: 0},
  axis: {justifyContent: 'space-between', pointerEvents: 'none'},
  heightAxis: {height: CHART_HEIGHT + 4, marginTop: -2, alignItems: 'flex-end'},
  distanceAxis: {flexDirection: 'row', paddingHorizontal: CHART_INSET},
});
