import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Match } from '@data/api/generated/types.gen';
import { OUTCOMES } from '@domain/matchFilters';
import { type OutcomePercents } from '@domain/predictions';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Dot } from '@ui/shared/components/Dot';
import { spacing } from '@ui/shared/theme';
import { useOutcomeStyles } from '../hooks/useOutcomeStyles';

const ROW_COUNT = 5;
const COLUMN_COUNT = 20;
const DOT_RADIUS = 0.39;

/** One dot for each of 100 matches, filled column by column. */
export function OutcomeGrid({ match, percents }: { match: Match; percents: OutcomePercents }) {
  const { t } = useTranslation();
  const outcomes = useOutcomeStyles(match);
  const dotColors = OUTCOMES.flatMap(outcome =>
    Array<string>(percents[outcome]).fill(outcomes[outcome].color),
  );
  return (
    <Card tone="inset">
      <View aria-hidden style={styles.grid}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${COLUMN_COUNT} ${ROW_COUNT}`}>
          {dotColors.map((color, index) => (
            <Circle
              key={index}
              cx={Math.floor(index / ROW_COUNT) + 0.5}
              cy={(index % ROW_COUNT) + 0.5}
              r={DOT_RADIUS}
              fill={color}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.legend}>
        {OUTCOMES.map(outcome => (
          <View key={outcome} style={styles.legendItem}>
            <Dot color={outcomes[outcome].color} size={8} />
            <AppText variant="label" style={styles.legendLabel}>
              {outcome === 'draw'
                ? t('predictions.explanation.winProbability.drawCount', { count: percents.draw })
                : `${percents[outcome]} ${outcomes[outcome].name}`}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { aspectRatio: COLUMN_COUNT / ROW_COUNT },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  legendLabel: { flexShrink: 1 },
});
