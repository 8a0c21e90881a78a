import {useId, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';

import {useTheme} from '../../Hooks/useTheme';
import {downsample} from '../../Services/Tracks/geometry';
import {getSampleAt} from '../../Services/Tracks/profile';

const MAX_DRAWN_SAMPLE_COUNT = 160;
/** Room for the cursor's dot at the edges. */
export const CHART_INSET = 7;

/**
 * Draws `profile` between the heights `axis.minM` and `axis.maxM`, with a dot at `cursorM`.
 * `highlight` is a `{startM, endM}` section, and `gridlinesM` are heights.
 */
export function ElevationChart({
  profile,
  axis,
  width,
  height,
  cursorM,
  cursorColor,
  highlight,
  gridlinesM = [],
}) {
  const {colors} = useTheme();
  const gradientId = useId();
  const samples = useMemo(
    () => downsample(profile, MAX_DRAWN_SAMPLE_COUNT),
    [profile],
  );
  const lengthM = profile.at(-1).distanceM;
  const toX = distanceM =>
    CHART_INSET + (distanceM / lengthM) * (width - 2 * CHART_INSET);
  const toY = elevationM =>
    CHART_INSET +
    ((axis.maxM - elevationM) / (axis.maxM - axis.minM)) *
      (height - 2 * CHART_INSET);
  const toPath = section =>
    `M${section.map(sample => `${toX(sample.distanceM)} ${toY(sample.elevationM)}`).join('L')}`;
  const baseY = toY(axis.minM);
  const cursor = getSampleAt(profile, cursorM);
  const cursorX = toX(cursor.distanceM);
  const cursorY = toY(cursor.elevationM);
  const stroke = {
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };

  return (
    <View aria-hidden style={[styles.chart, {height}]}>
      {width > 0 && (
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.primary} stopOpacity={0.3} />
              <Stop offset="1" stopColor={colors.primary} stopOpacity={0.03} />
            </LinearGradient>
          </Defs>
          {gridlinesM.map(heightM => (
            <Line
              key={heightM}
              x1={toX(0)}
              x2={toX(lengthM)}
              y1={toY(heightM)}
              y2={toY(heightM)}
              stroke={colors.border}
            />
          ))}
          <Path
            d={`${toPath(samples)}V${baseY}H${toX(samples[0].distanceM)}Z`}
            fill={`url(#${gradientId})`}
          />
          <Path
            d={toPath(samples)}
            stroke={colors.primary}
            strokeWidth={2.5}
            {...stroke}
          />
          {highlight && (
            <Path
              d={toPath(
                [highlight.startM, highlight.endM].map(distanceM =>
                  getSampleAt(profile, distanceM),
                ),
              )}
              stroke={colors.route}
              strokeWidth={3.5}
              {...stroke}
            />
          )}
          <Line
            x1={cursorX}
            x2={cursorX}
            y1={cursorY}
            y2={baseY}
            stroke={colors.textSecondary}
            strokeDasharray="2 3"
          />
          <Circle
            cx={cursorX}
            cy={cursorY}
            r={6}
            fill={colors[cursorColor]}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </Svg>
      )}
    </View>
  );
}

// Touches then report their position within the parent, which handles them.
const styles = StyleSheet.create({chart: {pointerEvents: 'none'}});
