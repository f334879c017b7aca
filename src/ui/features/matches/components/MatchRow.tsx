import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Match } from '@data/api/generated/types.gen';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { Tag } from '@ui/shared/components/Tag';
import { DENSE_FONT_SCALE, FontScaleLimit, radii, spacing, toneColors, useTheme } from '@ui/shared/theme';
import { hasKickedOff, useMatchStatus, type MatchStatusText } from '../hooks/useMatchStatus';
import { usePredictionChip } from '../hooks/usePredictionChip';
import { GoalFlash } from './GoalFlash';
import { KickoffTime, SideBySideTeams, StackedTeams } from './MatchTeams';
import { PREDICTION_CHIP_WIDTH, PredictionChip } from './PredictionChip';

/** Below this window width, divided by the font scale, two team names do not fit on one line. */
const MIN_SIDE_BY_SIDE_WIDTH = 350;

interface MatchRowProps {
  match: Match;
  /** Must keep its identity between renders, or every row re-renders. */
  onPress: (matchId: string) => void;
  alwaysShowsValue?: boolean;
}

export const MatchRow = memo(function MatchRow({ match, onPress, alwaysShowsValue = false }: MatchRowProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  const status = useMatchStatus(match);
  const predictionChip = usePredictionChip(match, alwaysShowsValue);
  const prediction = status.isInterrupted ? undefined : predictionChip;
  const isDelayed = match.group === 'live' && match.isDataDelayed;

  const { home, away, homeScore, awayScore } = match;
  const describeRedCards = (team: string, count: number | null) =>
    count && t('matches.spoken.redCards', { team, count });
  const label = [
    hasKickedOff(match)
      ? t('matches.spoken.result', { home, away, homeScore, awayScore })
      : t('matches.spoken.fixture', { home, away }),
    status.spokenLabel,
    isDelayed && t('matches.dataDelayed'),
    describeRedCards(home, match.homeRedCards),
    describeRedCards(away, match.awayRedCards),
    prediction?.spokenLabel,
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <TouchTarget
      role="button"
      label={label}
      testID="match-row"
      style={styles.row}
      onPress={() => onPress(match.id)}
    >
      <GoalFlash matchId={match.id} goalCount={homeScore + awayScore} />
      <View style={styles.status}>
        {status.label !== '' && !status.isInterrupted && <StatusPill {...status} />}
        {isStacked && !hasKickedOff(match) && <KickoffTime match={match} />}
      </View>
      <View style={styles.teams}>
        <FontScaleLimit value={DENSE_FONT_SCALE}>
          {isStacked ? <StackedTeams match={match} /> : <SideBySideTeams match={match} />}
          {isDelayed && (
            <AppText variant="micro" color="warning" align="center">
              {t('matches.dataDelayed')}
            </AppText>
          )}
          {status.isInterrupted && <Tag label={status.label} style={styles.tag} />}
        </FontScaleLimit>
      </View>
      <View style={styles.prediction}>{prediction && <PredictionChip {...prediction} />}</View>
    </TouchTarget>
  );
});

function StatusPill({ label, tone }: MatchStatusText) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      <AppText
        variant={label.length > 4 ? 'code' : 'caption'}
        weight="bold"
        color={foreground}
        allowFontScaling={false}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 51,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  status: { minWidth: PREDICTION_CHIP_WIDTH, alignItems: 'flex-start' },
  pill: {
    minWidth: 34,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  teams: { flex: 1, gap: spacing.xxs, paddingHorizontal: spacing.xxs },
  prediction: { width: PREDICTION_CHIP_WIDTH },
  tag: { minHeight: 18, alignSelf: 'center' },
});
