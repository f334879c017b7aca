import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text, type TextProps } from 'react-native-svg';
import type { Match, Outcome, ProbabilityPoint } from '@data/api/generated/types.gen';
import { separateLabels } from '@domain/chartLabels';
import { getMatchAxis } from '@domain/matchAxis';
import { getOutcomeProbability, OUTCOMES } from '@domain/matchFilters';
import { getGoalChange, toOutcomePercents } from '@domain/predictions';
import { ChartMarker } from '@ui/shared/components/ChartMarker';
import { formatMinute, formatScore } from '@ui/shared/format/matchClock';
import { formatPercent } from '@ui/shared/format/numbers';
import { useLayoutWidth } from '@ui/shared/hooks/useLayoutWidth';
import { fonts, useTheme } from '@ui/shared/theme';
import { useOutcomeStyles } from '../hooks/useOutcomeStyles';

const HEIGHT = 190;
const PLOT_LEFT = 36;
const PLOT_TOP = 26;
const PLOT_BOTTOM = 168;
const GOAL_ICON_SIZE = 14;
const GOAL_LABEL_WIDTH = 40;
const LINE_HEIGHT = 14;
const BASELINE_OFFSET = 4;
const MIN_TICK_DISTANCE = 36;
const SERIES_LABEL_WIDTH = { withPercent: 68, codeOnly: 40 };
const SERIES_DRAW_ORDER = ['draw', 'away', 'home'] as const;

type Scale = ReturnType<typeof createScale>;

/** The axis spans the whole match, and narrows when the series labels would not fit after `lastPoint`. */
function createScale(
  points: ProbabilityPoint[],
  lastPoint: ProbabilityPoint,
  width: number,
  labelWidth: number,
) {
  const axis = getMatchAxis(points);
  const minuteWidth = Math.min(
    (width - PLOT_LEFT) / axis.length,
    (width - PLOT_LEFT - labelWidth) / Math.max(1, lastPoint.playingMinute),
  );
  const maxProbability = Math.max(...points.flatMap(point => [point.pHome, point.pDraw, point.pAway]));
  const axisMax = maxProbability > 0.75 ? 1 : 0.75;
  return {
    axis,
    gridValues: [0, 0.25, 0.5, 0.75, 1].filter(value => value <= axisMax),
    toX: (playingMinute: number) => PLOT_LEFT + playingMinute * minuteWidth,
    toY: (probability: number) => PLOT_BOTTOM - (probability / axisMax) * (PLOT_BOTTOM - PLOT_TOP),
  };
}

/** A change of score is drawn as a vertical step. */
function buildSeriesPath(points: ProbabilityPoint[], outcome: Outcome, { toX, toY }: Scale): string {
  return points
    .map((point, index) => {
      const x = toX(point.playingMinute);
      const y = toY(getOutcomeProbability(point, outcome));
      if (index === 0) return `M${x} ${y}`;
      return getGoalChange(point, points[index - 1]) === 0 ? `L${x} ${y}` : `H${x}V${y}`;
    })
    .join('');
}

function ChartText(props: TextProps) {
  const { colors } = useTheme();
  return <Text fontSize={11} fontFamily={fonts.medium} fill={colors.textMuted} {...props} />;
}

function Axes({ scale, currentPoint }: { scale: Scale; currentPoint?: ProbabilityPoint }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { axis, gridValues, toX, toY } = scale;
  const endX = toX(axis.length);
  const currentX = currentPoint ? toX(currentPoint.playingMinute) : Infinity;
  const ticks = [
    { x: PLOT_LEFT, anchor: 'start', text: formatMinute(0) },
    { x: toX(axis.halfTime), anchor: 'middle', text: t('matches.status.ht') },
    { x: endX, anchor: 'end', text: formatMinute(axis.endMinute) },
  ] as const;
  return (
    <>
      {gridValues.map(value => (
        <G key={value}>
          <Line
            x1={PLOT_LEFT}
            x2={value === 0 ? endX : Math.min(currentX, endX)}
            y1={toY(value)}
            y2={toY(value)}
            stroke={colors.border}
          />
          <ChartText x={PLOT_LEFT - 6} y={toY(value) + BASELINE_OFFSET} textAnchor="end">
            {formatPercent(value)}
          </ChartText>
        </G>
      ))}
      {ticks
        .filter(tick => Math.abs(tick.x - currentX) > MIN_TICK_DISTANCE)
        .map(({ x, anchor, text }) => (
          <ChartText key={text} x={x} y={HEIGHT - 3} textAnchor={anchor}>
            {text}
          </ChartText>
        ))}
      {currentPoint && (
        <ChartText
          x={currentX}
          y={HEIGHT - 3}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fill={colors.primaryText}
        >
          {formatMinute(currentPoint.minute, currentPoint.addedMinute)}
        </ChartText>
      )}
    </>
  );
}

/** A score is omitted when the next goal's icon would cover it. */
function GoalLines({ goals }: { goals: { x: number; score: string }[] }) {
  const { colors } = useTheme();
  return goals.map(({ x, score }, index) => (
    <G key={index}>
      <Line
        x1={x}
        x2={x}
        y1={GOAL_ICON_SIZE + 4}
        y2={PLOT_BOTTOM}
        stroke={colors.outline}
        strokeDasharray="2 3"
      />
      {(goals[index + 1]?.x ?? Infinity) - x >= GOAL_LABEL_WIDTH && (
        <ChartText x={x + 10} y={12} fontFamily={fonts.semibold} fill={colors.textSecondary}>
          {score}
        </ChartText>
      )}
    </G>
  ));
}

export function ProbabilityChart({ match, points }: { match: Match; points: ProbabilityPoint[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const outcomes = useOutcomeStyles(match);
  const { width, onLayout } = useLayoutWidth();
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const isFinished = match.status === 'finished';
  const scale = createScale(
    points,
    lastPoint,
    width,
    SERIES_LABEL_WIDTH[isFinished ? 'codeOnly' : 'withPercent'],
  );
  const lastX = scale.toX(lastPoint.playingMinute);
  const getLastY = (outcome: Outcome) => scale.toY(getOutcomeProbability(lastPoint, outcome));
  const firstPercents = toOutcomePercents(firstPoint);
  const lastPercents = toOutcomePercents(lastPoint);
  const labels = separateLabels(
    OUTCOMES.map(outcome => ({ outcome, y: getLastY(outcome) })),
    LINE_HEIGHT,
    PLOT_BOTTOM - 2 * BASELINE_OFFSET,
  );
  const goals = points
    .filter((point, index) => getGoalChange(point, points[index - 1]) > 0)
    .map(point => ({
      x: scale.toX(point.playingMinute),
      score: formatScore(point.homeScore, point.awayScore),
    }));
  const summary = t('predictions.history.summary', {
    minute: formatMinute(lastPoint.minute, lastPoint.addedMinute),
    changes: OUTCOMES.map(outcome =>
      t('predictions.history.change', {
        outcome: outcomes[outcome].name,
        from: firstPercents[outcome],
        to: lastPercents[outcome],
      }),
    ).join(' '),
  });

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={styles.chart}>
      <Svg width={width} height={HEIGHT}>
        <Axes scale={scale} currentPoint={isFinished ? undefined : lastPoint} />
        <GoalLines goals={goals} />
        {SERIES_DRAW_ORDER.map(outcome => (
          <G key={outcome}>
            <Path
              d={buildSeriesPath(points, outcome, scale)}
              fill="none"
              stroke={outcomes[outcome].color}
              strokeWidth={outcome === 'draw' ? 1.5 : 2.5}
              strokeDasharray={outcome === 'draw' ? '4 3' : undefined}
              strokeLinejoin="round"
            />
            <Circle cx={lastX} cy={getLastY(outcome)} r={3.5} fill={outcomes[outcome].color} />
          </G>
        ))}
        {labels.map(({ outcome, y }) => (
          <ChartText
            key={outcome}
            x={lastX + 9}
            y={y + BASELINE_OFFSET}
            fontFamily={fonts.semibold}
            fill={outcome === 'draw' ? colors.textSecondary : outcomes[outcome].color}
          >
            {isFinished ? outcomes[outcome].code : `${outcomes[outcome].code} ${lastPercents[outcome]}%`}
          </ChartText>
        ))}
      </Svg>
      {goals.map(({ x }, index) => (
        <ChartMarker key={index} icon="soccer" size={GOAL_ICON_SIZE} x={x} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
