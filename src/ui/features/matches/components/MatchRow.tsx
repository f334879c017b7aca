import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Match } from '@data/api/generated/types.gen';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { Tag } from '@ui/shared/components/Tag';
import { getLongestWordLength } from '@ui/shared/format/names';
import { radii, spacing, toneColors, useIsLargeText, useIsNarrow, useTheme } from '@ui/shared/theme';
import { hasKickedOff, useMatchStatus, type MatchStatusText } from '../hooks/useMatchStatus';
import { usePredictionChip } from '../hooks/usePredictionChip';
import { GoalFlash } from './GoalFlash';
import { LargeTextLayout, MIN_SIDE_BY_SIDE_WIDTH, SideBySideLayout, StackedLayout } from './MatchRowLayouts';
import { PredictionChip } from './PredictionChip';

/** The Postponed or Abandoned tag would truncate a longer word of the away name, so it goes below the score. */
const MAX_WORD_LENGTH_BESIDE_TAG = 6;

interface MatchRowProps {
  match: Match;
  /** Must keep its identity between renders, or every row re-renders. */
  onPress: (matchId: string) => void;
  alwaysShowsValue?: boolean;
}

export const MatchRow = memo(function MatchRow({ match, onPress, alwaysShowsValue = false }: MatchRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow(MIN_SIDE_BY_SIDE_WIDTH);
  const ColumnLayout = isNarrow ? StackedLayout : SideBySideLayout;
  const Layout = isLargeText ? LargeTextLayout : ColumnLayout;
  const status = useMatchStatus(match);
  const predictionChip = usePredictionChip(match, alwaysShowsValue);
  const prediction = status.isInterrupted ? undefined : predictionChip;
  const isDelayed = match.group === 'live' && match.isDataDelayed;
  const tag = status.isInterrupted && <Tag label={status.label} style={!isLargeText && styles.tag} />;
  const isTagBelow = !isNarrow && getLongestWordLength(match.away) > MAX_WORD_LENGTH_BESIDE_TAG;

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
      <Layout
        match={match}
        status={status.label !== '' && !status.isInterrupted && <StatusPill {...status} />}
        trailing={prediction ? <PredictionChip {...prediction} /> : !isTagBelow && tag}
      />
      {isTagBelow && tag && <View style={styles.tagLine}>{tag}</View>}
      {isDelayed && (
        <AppText variant="micro" color="warning" align="center">
          {t('matches.dataDelayed')}
        </AppText>
      )}
    </TouchTarget>
  );
});

function StatusPill({ label, tone }: MatchStatusText) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const paddingHorizontal = useIsLargeText() ? spacing.lg : spacing.xs;
  return (
    <View style={[styles.pill, { paddingHorizontal, backgroundColor: colors[background] }]}>
      <AppText variant={label.length > 4 ? 'code' : 'caption'} weight="bold" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 51, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  pill: {
    minWidth: 34,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  tag: { paddingHorizontal: spacing.xs },
  tagLine: { alignItems: 'center', marginTop: spacing.xxs },
});
