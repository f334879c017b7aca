import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import type { Match, MatchEvent, MomentumPoint } from '@data/api/generated/types.gen';
import { getMatchAxis, toPlayingMinute, type MatchClock } from '@domain/matchAxis';
import { ChartMarker } from '@ui/shared/components/ChartMarker';
import { ChartText } from '@ui/shared/components/ChartText';
import { formatMinute } from '@ui/shared/format/matchClock';
import { useLayoutWidth } from '@ui/shared/hooks/useLayoutWidth';
import { fonts, typography, useFontScale, useIsLargeText, useSeriesColors, useTheme } from '@ui/shared/theme';

const MARKER_SIZE = 16;
const PLOT_TOP = MARKER_SIZE + 2;
const HALF_PLOT_HEIGHT = 50;
const BASELINE = PLOT_TOP + HALF_PLOT_HEIGHT;
const PLOT_BOTTOM = BASELINE + HALF_PLOT_HEIGHT;
const AXIS_TOP = PLOT_BOTTOM + MARKER_SIZE + 4;
const MIN_LABEL_DISTANCE = 30;
const TICK_MINUTES = [15, 30, 60, 75];

interface MomentumChartProps {
  match: Pick<Match, 'homeTeam' | 'awayTeam'>;
  points: readonly MomentumPoint[];
  events: readonly MatchEvent[];
  /** Where an alert matched. */
  alertClocks: readonly MatchClock[];
  /** Marked on the axis, with the time after it shaded. Omit it for a finished match. */
  currentClock?: MatchClock;
}

export function MomentumChart({ match, points, events, alertClocks, currentClock }: MomentumChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const series = useSeriesColors(match.homeTeam.primaryColor, match.awayTeam.primaryColor);
  const { width, onLayout } = useLayoutWidth();
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const height = AXIS_TOP + typography.micro.lineHeight * fontScale;

  const axis = getMatchAxis(points);
  const minuteWidth = width / axis.length;
  const toX = (clock: MatchClock) => Math.min(width, toPlayingMinute(points, clock) * minuteWidth);
  const halfTimeX = axis.halfTime * minuteWidth;
  const currentX = currentClock && toX(currentClock);

  const homePoints = points.filter(point => point.momentum > 0);
  const awayPoints = points.filter(point => point.momentum < 0);
  const buildBarsPath = (sidePoints: MomentumPoint[]) =>
    sidePoints
      .map(
        point =>
          `M${(point.playingMinute - 0.5) * minuteWidth} ${BASELINE}v${(-point.momentum / 100) * HALF_PLOT_HEIGHT}`,
      )
      .join('');

  const ticks = [
    { x: 0, text: formatMinute(0) },
    ...(isLargeText ? [] : TICK_MINUTES).map(minute => ({
      x: toX({ minute, addedMinute: 0 }),
      text: formatMinute(minute),
    })),
    { x: halfTimeX, text: t('matches.status.ht') },
    { x: width, text: formatMinute(axis.endMinute) },
  ].filter(tick => currentX === undefined || Math.abs(tick.x - currentX) > MIN_LABEL_DISTANCE * fontScale);

  const summary = t('matchDetail.momentum.summary', {
    home: match.homeTeam.name,
    away: match.awayTeam.name,
    homeMinutes: homePoints.length,
    awayMinutes: awayPoints.length,
  });

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
      <Svg width={width} height={height}>
        {currentX !== undefined && (
          <Rect
            x={currentX}
            y={PLOT_TOP}
            width={width - currentX}
            height={2 * HALF_PLOT_HEIGHT}
            rx={4}
            fill={colors.surfaceRaised}
            opacity={0.5}
          />
        )}
        <Line x1={0} x2={width} y1={BASELINE} y2={BASELINE} stroke={colors.border} />
        <Line
          x1={halfTimeX}
          x2={halfTimeX}
          y1={PLOT_TOP}
          y2={PLOT_BOTTOM + MARKER_SIZE}
          stroke={colors.outline}
          strokeDasharray="2 3"
        />
        <Path d={buildBarsPath(homePoints)} stroke={series.home} strokeWidth={minuteWidth * 0.72} />
        <Path d={buildBarsPath(awayPoints)} stroke={series.away} strokeWidth={minuteWidth * 0.72} />
        {ticks.map(tick => (
          <AxisLabel key={tick.text} {...tick} chartWidth={width} />
        ))}
        {currentClock && currentX !== undefined && (
          <>
            <Line
              x1={currentX}
              x2={currentX}
              y1={PLOT_TOP}
              y2={PLOT_BOTTOM + MARKER_SIZE}
              stroke={colors.primaryText}
              strokeWidth={1.5}
            />
            <AxisLabel
              x={currentX}
              text={formatMinute(currentClock.minute, currentClock.addedMinute)}
              chartWidth={width}
              isCurrent
            />
          </>
        )}
      </Svg>
      {events
        .filter(event => event.type === 'goal')
        .map((goal, index) => (
          <ChartMarker
            size={MARKER_SIZE}
            key={index}
            icon="soccer"
            x={toX(goal)}
            top={goal.side === 'home' ? 0 : PLOT_BOTTOM}
          />
        ))}
      {alertClocks.map((clock, index) => (
        <ChartMarker size={MARKER_SIZE} key={index} icon="bell" color="warning" x={toX(clock)} />
      ))}
    </View>
  );
}

function AxisLabel(props: { x: number; text: string; chartWidth: number; isCurrent?: boolean }) {
  const { x, text, chartWidth, isCurrent } = props;
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const edgeDistance = (MIN_LABEL_DISTANCE * fontScale) / 2;
  const getAnchor = () => {
    if (x < edgeDistance) return 'start';
    return x > chartWidth - edgeDistance ? 'end' : 'middle';
  };
  return (
    <ChartText
      x={x}
      y={AXIS_TOP + typography.micro.fontSize * fontScale}
      textAnchor={getAnchor()}
      fontFamily={isCurrent ? fonts.bold : fonts.medium}
      fill={isCurrent ? colors.primaryText : colors.textMuted}
    >
      {text}
    </ChartText>
  );
}
