import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DescribedEvent } from '@domain/matchEvents';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { formatMinute } from '@ui/shared/format/matchClock';
import { spacing } from '@ui/shared/theme';

const MAX_LINE_COUNT = 3;
const LEADING_INITIAL_PATTERN = /^\S\. /;
const TEXT_PROPS = { variant: 'caption', color: 'textSecondary' } as const;

export function ScorerList({ teamName, goals }: { teamName: string; goals: DescribedEvent[] }) {
  const { t } = useTranslation();
  if (goals.length === 0) return null;

  const scorers = goals.map(({ kind, subject, minute, addedMinute }) => {
    const mark = kind === 'penaltyGoal' || kind === 'ownGoal' ? t(`matchDetail.scorerMarks.${kind}`) : '';
    return {
      name: subject.replace(LEADING_INITIAL_PATTERN, ''),
      time: formatMinute(minute, addedMinute) + mark,
    };
  });
  const shownScorers = scorers.length > MAX_LINE_COUNT ? scorers.slice(0, MAX_LINE_COUNT - 1) : scorers;
  const hiddenCount = scorers.length - shownScorers.length;
  const label = t('matchDetail.scorers', {
    team: teamName,
    scorers: scorers.map(({ name, time }) => `${name} ${time}`).join(', '),
  });

  return (
    <View accessible aria-label={label} style={styles.list}>
      {shownScorers.map(({ name, time }, index) => (
        <View key={index} style={styles.scorer}>
          <Icon name="soccer" size={12} />
          <AppText {...TEXT_PROPS} numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <AppText {...TEXT_PROPS} style={styles.time}>
            {time}
          </AppText>
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText {...TEXT_PROPS}>{t('matchDetail.moreScorers', { count: hiddenCount })}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { maxWidth: '100%', alignItems: 'center', gap: spacing.xxs },
  scorer: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
