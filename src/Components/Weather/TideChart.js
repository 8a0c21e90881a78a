import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {selectRegion} from '../../Reducers/regionSelectors';
import {formatClockTime} from '../../Services/formatting';
import {toLocalTime} from '../../Services/localTime';
import {findTideTurns, interpolateLevelM} from '../../Services/sea';
import {SPACING} from '../../Theme/layout';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';

const HEIGHT = 60;
const VERTICAL_INSET = 10;
const MIN_LEVEL_RANGE_M = 0.5;
const MAX_TURN_COUNT = 2;

/** Returns a Catmull-Rom spline through `points` as SVG path data. */
function buildCurve(points) {
  const segments = points.slice(1).map((end, index) => {
    const start = points[index];
    const before = points[index - 1] ?? start;
    const after = points[index + 2] ?? end;
    return [
      `C${start.x + (end.x - before.x) / 6},${start.y + (end.y - before.y) / 6}`,
      `${end.x - (after.x - start.x) / 6},${end.y - (after.y - start.y) / 6}`,
      `${end.x},${end.y}`,
    ].join(' ');
  });
  return `M${points[0].x},${points[0].y} ${segments.join(' ')}`;
}

function TideCurve({points, nowMs, width}) {
  const {colors} = useTheme();
  const levels = points.map(point => point.levelM);
  const maxLevelM = Math.max(...levels);
  const rangeM = Math.max(maxLevelM - Math.min(...levels), MIN_LEVEL_RANGE_M);
  const durationMs = points.at(-1).timeMs - points[0].timeMs;
  const project = ({timeMs, levelM}) => ({
    x: (width * (timeMs - points[0].timeMs)) / durationMs,
    y:
      VERTICAL_INSET +
      ((HEIGHT - 2 * VERTICAL_INSET) * (maxLevelM - levelM)) / rangeM,
  });
  const curve = buildCurve(points.map(project));
  const levelM = interpolateLevelM(points, nowMs);
  const marker = levelM !== null && project({timeMs: nowMs, levelM});

  return (
    <Svg width={width} height={HEIGHT}>
      <Path d={`${curve} V${HEIGHT} H0 Z`} fill={colors.primarySubtle} />
      <Path d={curve} fill="none" stroke={colors.primary} strokeWidth={2} />
      {marker && (
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={6}
          fill={colors.primaryStrong}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

/** The sea level through `points` with a dot at `nowMs`, above the next high and low tides. */
export function TideChart({points, nowMs}) {
  const {t} = useLocale();
  const {timeZone} = useSelector(selectRegion);
  const [width, setWidth] = useState(0);
  const turns = findTideTurns(points)
    .filter(turn => turn.timeMs >= nowMs)
    .slice(0, MAX_TURN_COUNT);

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={t(`sea.tideChart.${turns[0]?.type ?? 'steady'}`)}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.curve}>
        {width > 0 && <TideCurve points={points} nowMs={nowMs} width={width} />}
      </View>
      <View style={styles.turns}>
        {turns.map(({type, timeMs}) => (
          <View key={timeMs} style={styles.turn}>
            <Icon
              name={type === 'high' ? 'arrow-up' : 'arrow-down'}
              size={14}
              color="primary"
            />
            <Text variant="label">
              {t(`sea.tides.${type}`, {
                time: formatClockTime(toLocalTime(timeMs, timeZone).minute),
              })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: SPACING.sm},
  curve: {height: HEIGHT},
  turns: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl},
  turn: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
