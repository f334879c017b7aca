import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Prediction } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { formatScore } from '@ui/shared/format/matchClock';
import { radii, spacing, useIsNarrow, useStyles, type Theme } from '@ui/shared/theme';
import type { PredictionProps } from '../types';
import { Explanation } from './Explanation';

/** Below this window width, at the default font scale, the tiles take two rows. */
const MIN_SINGLE_ROW_WIDTH = 375;

function listProjections({ projScore, xGoals, xCorners, xCards, current }: Prediction) {
  return [
    {
      key: 'score',
      value: projScore.replace('-', '–'),
      currentValue: current && formatScore(current.homeScore, current.awayScore),
    },
    {
      key: 'goals',
      value: xGoals.toFixed(1),
      currentValue: current && current.homeScore + current.awayScore,
    },
    { key: 'corners', value: xCorners.toFixed(1), currentValue: current?.corners ?? null },
    { key: 'cards', value: xCards.toFixed(1), currentValue: current?.cards ?? null },
  ] as const;
}

export function ProjectionTiles(props: PredictionProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  const isNarrow = useIsNarrow(MIN_SINGLE_ROW_WIDTH);
  return (
    <View style={styles.tiles}>
      {listProjections(props.prediction).map(({ key, value, currentValue }) => (
        <View key={key} style={[styles.tile, isNarrow && styles.halfWidth]}>
          <View style={styles.header}>
            <AppText variant="caption" weight="medium" color="textSecondary">
              {t(`predictions.explanation.${key}.label`)}
            </AppText>
            <Explanation
              {...props}
              title={t(`predictions.explanation.${key}.title`)}
              question={t(`predictions.explanation.${key}.question`, { value })}
            >
              <AppText color="textSecondary">{t(`predictions.explanation.${key}.body`, { value })}</AppText>
            </Explanation>
          </View>
          <AppText variant="figure" tabular>
            {value}
          </AppText>
          {currentValue !== null && (
            <AppText variant="caption" color="textMuted">
              {t('predictions.live.currentValue', { value: currentValue })}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      flexGrow: 1,
      flexBasis: '20%',
      padding: spacing.md,
      paddingRight: spacing.xs,
      borderRadius: radii.tile,
      backgroundColor: colors.surfaceRaised,
    },
    halfWidth: { flexBasis: '40%' },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  });
