import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import type { Match, Outcome, ProbabilityPoint } from '@data/api/generated/types.gen';
import { separateLabels } from '@domain/chartLabels';
import { getMatchAxis } from '@domain/matchAxis';
import { getOutcomeProbability, OUTCOMES } from '@domain/matchFilters';
import { getGoalChange, toOutcomePercents } from '@domain/predictions';
import { ChartMarker } from '@ui/shared/components/ChartMarker';
import { ChartText } from '@ui/shared/components/ChartText';
import { formatMinute, formatScore } from '@ui/shared/format/matchClock';
import { formatPercent } from '@ui/shared/format/numbers';
import { useLayoutWidth } from '@ui/shared/hooks/useLayoutWidth';
import { fonts, useFontScale, useIsLargeText, useTheme } from '@ui/shared/theme';
import { useOutcomeStyles } from '../hooks/useOutcomeStyles';

// At a font scale of 1.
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
  fontScale: number,
) {
  const left = PLOT_LEFT * fontScale;
  const top = PLOT_TOP * fontScale;
  const bottom = PLOT_BOTTOM * fontScale;
  const axis = getMatchAxis(points);
  const minuteWidth = Math.min(
    (width - left) / axis.length,
    (width - left - labelWidth * fontScale) / Math.max(1, lastPoint.playingMinute),
  );
  const maxProbability = Math.max(...points.flatMap(point => [point.pHome, point.pDraw, point.pAway]));
  const axisMax = maxProbability > 0.75 ? 1 : 0.75;
  return {
    axis,
    gridValues: [0, 0.25, 0.5, 0.75, 1].filter(value => value <= axisMax),
    toX: (playingMinute: number) => left + playingMinute * minuteWidth,
    toY: (probability: number) => bottom - (probability / axisMax) * (bottom - top),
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

function Axes({ scale, currentPoint }: { scale: Scale; currentPoint?: ProbabilityPoint }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { axis, gridValues, toX, toY } = scale;
  const fontScale = useFontScale();
  const tickY = (HEIGHT - 3) * fontScale;
  const endX = toX(axis.length);
  const currentX = currentPoint ? toX(currentPoint.playingMinute) : Infinity;
  const ticks = [
    { x: toX(0), anchor: 'start', text: formatMinute(0) },
    { x: toX(axis.halfTime), anchor: 'middle', text: t('matches.status.ht') },
    { x: endX, anchor: 'end', text: formatMinute(axis.endMinute) },
  ] as const;
  return (
    <>
      {gridValues.map(value => (
        <G key={value}>
          <Line
            x1={toX(0)}
            x2={value === 0 ? endX : Math.min(currentX, endX)}
            y1={toY(value)}
            y2={toY(value)}
            stroke={colors.border}
          />
          <ChartText x={toX(0) - 6} y={toY(value) + BASELINE_OFFSET * fontScale} textAnchor="end">
            {formatPercent(value)}
          </ChartText>
        </G>
      ))}
      {ticks
        .filter(tick => Math.abs(tick.x - currentX) > MIN_TICK_DISTANCE * fontScale)
        .map(({ x, anchor, text }) => (
          <ChartText key={text} x={x} y={tickY} textAnchor={anchor}>
            {text}
          </ChartText>
        ))}
      {currentPoint && (
        <ChartText
          x={currentX}
          y={tickY}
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
  const fontScale = useFontScale();
  return goals.map(({ x, score }, index) => (
    <G key={index}>
      <Line
        x1={x}
        x2={x}
        y1={GOAL_ICON_SIZE + 4}
        y2={PLOT_BOTTOM * fontScale}
        stroke={colors.outline}
        strokeDasharray="2 3"
      />
      {(goals[index + 1]?.x ?? Infinity) - x >= GOAL_LABEL_WIDTH * fontScale && (
        <ChartText x={x + 10} y={12 * fontScale} fontFamily={fonts.semibold} fill={colors.textSecondary}>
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
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const isFinished = match.status === 'finished';
  const showsPercent = !isFinished && !isLargeText;
  const height = HEIGHT * fontScale;
  const scale = createScale(
    points,
    lastPoint,
    width,
    SERIES_LABEL_WIDTH[showsPercent ? 'withPercent' : 'codeOnly'],
    fontScale,
  );
  const lastX = scale.toX(lastPoint.playingMinute);
  const getLastY = (outcome: Outcome) => scale.toY(getOutcomeProbability(lastPoint, outcome));
  const firstPercents = toOutcomePercents(firstPoint);
  const lastPercents = toOutcomePercents(lastPoint);
  const labels = separateLabels(
    OUTCOMES.map(outcome => ({ outcome, y: getLastY(outcome) })),
    LINE_HEIGHT * fontScale,
    (PLOT_BOTTOM - 2 * BASELINE_OFFSET) * fontScale,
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
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
      <Svg width={width} height={height}>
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
            y={y + BASELINE_OFFSET * fontScale}
            fontFamily={fonts.semibold}
            fill={outcome === 'draw' ? colors.textSecondary : outcomes[outcome].color}
          >
            {showsPercent ? `${outcomes[outcome].code} ${lastPercents[outcome]}%` : outcomes[outcome].code}
          </ChartText>
        ))}
      </Svg>
      {goals.map(({ x }, index) => (
        <ChartMarker key={index} icon="soccer" size={GOAL_ICON_SIZE} x={x} />
      ))}
    </View>
  );
}
