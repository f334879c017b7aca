import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';
import type { HeadToHead } from '@data/api/generated/types.gen';
import { ChartText } from '@ui/shared/components/ChartText';
import { StatBar } from '@ui/shared/components/StatBar';
import { useLayoutWidth } from '@ui/shared/hooks/useLayoutWidth';
import { fonts, useIsLargeText, useTheme, type SeriesColors } from '@ui/shared/theme';

const PERIOD_LABELS = ['1–15', '16–30', '31–45', '46–60', '61–75', '76–90'];
const HEIGHT = 156;
const BASELINE_Y = 136;
const MAX_BAR_HEIGHT = 114;
const MAX_BAR_WIDTH = 18;
const BAR_GAP = 2;
const BAR_RADIUS = 4;

interface BarProps {
  x: number;
  width: number;
  count: number;
  maxCount: number;
  color: string;
}

function Bar({ x, width, count, maxCount, color }: BarProps) {
  const { colors } = useTheme();
  const height = (MAX_BAR_HEIGHT * count) / maxCount;
  const top = BASELINE_Y - height;
  const radius = Math.min(BAR_RADIUS, height);
  const outline = `M${x} ${BASELINE_Y}V${top + radius}q0 ${-radius} ${radius} ${-radius}H${x + width - radius}q${radius} 0 ${radius} ${radius}V${BASELINE_Y}z`;
  return (
    <>
      <Path d={outline} fill={color} />
      <ChartText
        x={x + width / 2}
        y={top - 5}
        fill={colors.textSecondary}
        fontFamily={fonts.semibold}
        textAnchor="middle"
      >
        {String(count)}
      </ChartText>
    </>
  );
}

export function PeriodHistogram({ headToHead, colors }: { headToHead: HeadToHead; colors: SeriesColors }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const { width, onLayout } = useLayoutWidth();
  const { teamA, teamB, teamARecord, teamBRecord } = headToHead;
  const periods = PERIOD_LABELS.map((period, index) => ({
    period,
    home: teamARecord.goalsByPeriod[index] ?? 0,
    away: teamBRecord.goalsByPeriod[index] ?? 0,
  }));
  const summary = t('headToHead.periods.summary', {
    home: teamA,
    away: teamB,
    periods: periods.map(counts => t('headToHead.periods.periodSummary', counts)).join(' '),
  });
  const maxCount = Math.max(1, ...teamARecord.goalsByPeriod, ...teamBRecord.goalsByPeriod);

  if (isLargeText) {
    return periods.map(({ period, ...counts }) => (
      <StatBar key={period} label={period} {...counts} colors={colors} max={maxCount} />
    ));
  }

  const periodWidth = width / periods.length;
  const barProps = {
    width: Math.min(MAX_BAR_WIDTH, periodWidth / 3),
    maxCount,
  };

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={styles.chart}>
      <Svg width={width} height={HEIGHT}>
        <Line x1={0} x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={theme.colors.border} />
        {periods.map(({ period, home, away }, index) => {
          const centerX = (index + 0.5) * periodWidth;
          return (
            <G key={period}>
              <Bar
                {...barProps}
                x={centerX - BAR_GAP / 2 - barProps.width}
                count={home}
                color={colors.home}
              />
              <Bar {...barProps} x={centerX + BAR_GAP / 2} count={away} color={colors.away} />
              <ChartText x={centerX} y={HEIGHT - 3} textAnchor="middle">
                {period}
              </ChartText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
